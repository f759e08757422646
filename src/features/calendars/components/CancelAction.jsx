import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Row from '../../../components/Row.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { showStorageFailure } from '../../../utils/toasts.js';

/** Frees the nights of the owner's own `reservation`: cancels a guest's, and deletes a block. */
export default function CancelAction({ reservation: { id, guestName, status } }) {
  const { deleteReservation, saveReservation } = useRecordActions();
  const dialog = useDisclosure();

  const { title, subtitle, message, confirmLabel, freeNights } =
    status === 'blocked'
      ? {
          title: 'Remove your block',
          subtitle: 'Lets the guest have these nights',
          message: 'All its nights are unblocked. You can restore it from Recently deleted.',
          confirmLabel: 'Remove',
          freeNights: () => deleteReservation(id),
        }
      : {
          title: `Cancel ${guestName}`,
          subtitle: 'Frees the nights of your own reservation',
          message: 'The reservation stays in your lists as cancelled. Remember to tell the guest.',
          confirmLabel: 'Cancel it',
          freeNights: () => saveReservation({ id, status: 'cancelled' }),
        };

  return (
    <>
      <Row icon="close-circle-outline" title={title} subtitle={subtitle} onPress={dialog.open} />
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
