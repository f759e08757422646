import { useState } from 'react';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Sheet from '../../../components/Sheet.jsx';
import SwitchRow from '../../../components/SwitchRow.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { deleteFeed } from '../../../services/api/calendarApi.js';
import { useCalendarMutation } from '../hooks/useCalendarMutation.js';
import { getFeedName } from '../platforms.js';

export default function DisconnectSheet({ feed, upcomingCount, onClose }) {
  const { formatCount } = useFormatter();
  const [deleteUpcoming, setDeleteUpcoming] = useState(false);
  const deletion = useCalendarMutation(deleteFeed);

  const footer = (
    <>
      <Notice message={deletion.error?.message} />
      <Button
        label="Disconnect calendar"
        variant="danger"
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate({ feedId: feed.id, deleteUpcoming }, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <Sheet isVisible title={`Disconnect ${getFeedName(feed)}?`} footer={footer} onClose={onClose}>
      <AppText color="secondary">
        New bookings and cancellations will stop arriving. The reservations you keep become yours to
        change.
      </AppText>
      {upcomingCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={`Delete ${formatCount(upcomingCount, 'upcoming reservation')}`}
            subtitle="For a calendar connected to the wrong unit"
            value={deleteUpcoming}
            onChange={setDeleteUpcoming}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
