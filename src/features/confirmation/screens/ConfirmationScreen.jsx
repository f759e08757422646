import EmptyState from '../../../components/EmptyState.jsx';
import MissingReservation from '../../../components/MissingReservation.jsx';
import Screen from '../../../components/Screen.jsx';
import { useReservation } from '../../../hooks/useRecords.js';
import ConfirmationContent from '../components/ConfirmationContent.jsx';

/** Another device can delete the reservation or make it a block while this screen is open. */
export default function ConfirmationScreen({ route }) {
  const reservation = useReservation(route.params.reservationId);
  const isBlock = reservation?.status === 'blocked';
  return (
    <Screen title="Share confirmation">
      {!reservation && <MissingReservation />}
      {isBlock && (
        <EmptyState
          icon="ban-outline"
          tone="neutral"
          title="These nights are blocked"
          message="There is no guest to send a confirmation to."
        />
      )}
      {reservation && !isBlock && <ConfirmationContent reservation={reservation} />}
    </Screen>
  );
}
