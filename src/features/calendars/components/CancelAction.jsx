import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Row from '../../../components/Row.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { showStorageFailure } from '../../../utils/toasts.js';

/** Frees the nights of the owner's own `reservation`: cancels a guest's, and deletes a block. */
export default function CancelAction({ reservation: { id, guestName, status } }) {
  const { deleteReservation, saveReservation } = useRecordActions();
  const dialog = useDisclosure();

  const { title, message, confirmLabel, freeNights } =
    status === 'blocked'
      ? {
          title: 'Remove your block',
          message: 'All its nights are unblocked. You can restore it from Recently deleted.',
          confirmLabel: 'Remove',
          freeNights: () => deleteReservation(id),
        }
      : {
          title: `Cancel ${guestName}`,
          message: 'The reservation stays in your lists as cancelled. Remember to tell the guest.',
          confirmLabel: 'Cancel it',
          freeNights: () => saveReservation({ id, status: 'cancelled' }),
        };

  return (
    <>
      <Row
        icon="close-circle-outline"
        title={title}
        subtitle="Lets the platform’s guest stay"
        onPress={dialog.open}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title={`${title}?`}
        message={message}
        confirmLabel={confirmLabel}
        cancelLabel="Keep it"
        onConfirm={() => freeNights().catch(showStorageFailure)}
        onClose={dialog.close}
      />
    </>
  );
}
