import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import IconButton from '../../../components/IconButton.jsx';
import { holdsNights } from '../../../domain/reservations.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { getPlatformName } from '../platformName.js';

function describeDeletion(reservation) {
  const restoreHint = 'You can restore it from Recently deleted for 30 days.';
  return reservation.calendarFeedId && holdsNights(reservation)
    ? `Its nights will show as free here, but stay taken on ${getPlatformName(reservation)}. ${restoreHint}`
    : restoreHint;
}

export default function DeleteButton({ reservation, onConfirm }) {
  const dialog = useDisclosure();
  const noun = reservation.status === 'blocked' ? 'block' : 'reservation';
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${noun}`}
        color="onPrimary"
        onPress={dialog.open}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title={`Delete this ${noun}?`}
        message={describeDeletion(reservation)}
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onClose={dialog.close}
      />
    </>
  );
}
