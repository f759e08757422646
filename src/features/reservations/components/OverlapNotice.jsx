import { useWatch } from 'react-hook-form';

import ChipGroup from './ChipGroup.jsx';
import AppText from '../../../components/AppText.jsx';
import Chip from '../../../components/Chip.jsx';
import Notice from '../../../components/Notice.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { listFreeUnits } from '../../../domain/availability.js';
import { describeOverlap } from '../../../domain/overlap.js';
import { useReservationsByUnitId, useUnits } from '../../../hooks/useRecords.js';
import { useSelectUnit } from '../hooks/useSelectUnit.js';

const MAX_OFFERED_UNIT_COUNT = 6;

function FreeUnits({ target, dates, tone }) {
  const { formatCount } = useFormatter();
  const units = useUnits();
  const reservationsByUnitId = useReservationsByUnitId();
  const [adults, children] = useWatch({ name: ['adults', 'children'] });
  const selectUnit = useSelectUnit(target);
  const { id } = target.reservation;
  const guestCount = adults + children;
  const freeUnits = listFreeUnits({ units, reservationsByUnitId, ...dates, id, guestCount });

  if (freeUnits.length === 0) {
    return (
      <AppText variant="caption" color={tone}>
        {`No other unit is free for ${formatCount(guestCount, 'guest')} on these dates.`}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="caption" color={tone}>
        Free on these dates:
      </AppText>
      <ChipGroup>
        {freeUnits.slice(0, MAX_OFFERED_UNIT_COUNT).map((unit) => (
          <Chip
            key={unit.id}
            label={unit.name}
            aria-label={`Move to ${unit.name}`}
            leading={<UnitSwatch color={unit.color} />}
            onPress={() => selectUnit(unit.id)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

/** Names the reservation that overlaps `dates`, and offers a guest the units that are free. */
export default function OverlapNotice({ target, dates, overlap }) {
  const formatter = useFormatter();
  const hasOtherUnits = useUnits().length > 1;
  const isBlock = useWatch({ name: 'status' }) === 'blocked';
  const tone = overlap.preventsSave ? 'danger' : 'warning';
  return (
    <Notice tone={tone} message={describeOverlap(overlap.reservation, formatter)}>
      {hasOtherUnits && !isBlock && <FreeUnits target={target} dates={dates} tone={tone} />}
    </Notice>
  );
}
