import { useController } from 'react-hook-form';

import Field from '../../../components/Field.jsx';
import Notice from '../../../components/Notice.jsx';
import SegmentedControl from '../../../components/SegmentedControl.jsx';
import { STATUS_LABELS } from '../../../domain/reservations.js';

const HINTS_BY_STATUS = {
  confirmed: 'Takes the nights and counts as revenue.',
  tentative: 'Holds the nights, but doesn’t count as revenue yet.',
  blocked: 'Closes the nights for repairs or your own use.',
};

/** A block has no payments to show, so a reservation that `hasPayments` cannot become one. */
export default function StatusField({ reservation, hasPayments }) {
  const { field } = useController({ name: 'status' });
  const isBlock = field.value === 'blocked';
  const options = Object.keys(HINTS_BY_STATUS)
    .filter((status) => status !== 'blocked' || isBlock || !hasPayments)
    .map((status) => ({ value: status, label: STATUS_LABELS[status] }));
  return (
    <>
      <Field label="Status" hint={HINTS_BY_STATUS[field.value]}>
        <SegmentedControl
          label="Status"
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {isBlock && reservation.guestName !== '' && (
        <Notice
          isAlert
          tone="warning"
          message={`Saving as a block removes ${reservation.guestName}’s details and the price.`}
        />
      )}
    </>
  );
}
