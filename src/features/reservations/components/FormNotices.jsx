import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import Notice from '../../../components/Notice.jsx';
import NoticeButton from '../../../components/NoticeButton.jsx';
import RejectionNotice from '../../../components/RejectionNotice.jsx';
import { useFindOverlap } from '../hooks/useFindOverlap.js';
import { getPlatformName } from '../platformName.js';

/** Shows on both sides of a conflict, of which only the platform's has `hasConflict`. */
function ConflictNotice({ target }) {
  const navigation = useNavigation();
  const findOverlap = useFindOverlap(target);
  const { storedReservation } = target;
  const flaggedReservation = [storedReservation, findOverlap(storedReservation)?.reservation].find(
    (reservation) => reservation?.hasConflict,
  );
  if (!flaggedReservation) {
    return null;
  }
  const reservationId = flaggedReservation.id;
  return (
    <Notice message="Double booked. Another reservation has some of these nights.">
      <NoticeButton
        label="Resolve double booking"
        onPress={() => navigation.navigate('ConflictResolution', { reservationId })}
      />
    </Notice>
  );
}

function CancellationNotice({ reservation, onReinstate }) {
  const isReinstating = useWatch({ name: 'status' }) !== 'cancelled';
  if (reservation.calendarFeedId) {
    const message = `Cancelled on ${getPlatformName(reservation)}. Its nights are free.`;
    return <Notice tone="info" message={message} />;
  }
  if (isReinstating) {
    return <Notice tone="warning" message="Not reinstated yet. Correct it below, then save." />;
  }
  return (
    <Notice tone="info" message="Cancelled. It no longer holds its nights.">
      <NoticeButton label="Reinstate" onPress={onReinstate} />
    </Notice>
  );
}

/** The messages above the form of an existing reservation. */
export default function FormNotices({ target, actions }) {
  const { storedReservation, rejection, isDeleted } = target;
  return (
    <>
      {rejection && <RejectionNotice rejection={rejection} onDiscard={actions.discardRejection} />}
      {isDeleted && (
        <Notice tone="warning" message="This reservation has been deleted. Saving restores it." />
      )}
      {storedReservation && <ConflictNotice target={target} />}
      {storedReservation?.status === 'cancelled' && (
        <CancellationNotice
          reservation={storedReservation}
          onReinstate={actions.reinstateReservation}
        />
      )}
    </>
  );
}
