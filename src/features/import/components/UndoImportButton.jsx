import { useMutation } from '@tanstack/react-query';

import Button from '../../../components/Button.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { deleteImport } from '../../../services/api/importApi.js';
import { showToast } from '../../../utils/toasts.js';

export default function UndoImportButton({ batch, onUndone, ...buttonProps }) {
  const apiClient = useApiClient();
  const { syncNow } = useRecordActions();
  const { formatCount } = useFormatter();
  const dialog = useDisclosure();
  const undo = useMutation({
    mutationFn: () => deleteImport(apiClient, batch.id),
    onSuccess: async () => {
      await syncNow();
      await onUndone();
      showToast({ type: 'success', message: 'Import undone' });
    },
    onError: ({ message }) => showToast({ type: 'error', message }),
  });
  const reservations = formatCount(batch.reservationCount, 'reservation');

  return (
    <>
      <Button isLoading={undo.isPending} onPress={dialog.open} {...buttonProps} />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title="Undo this import?"
        message={`This deletes the ${reservations} from ${batch.fileName}, with any changes and payments you’ve added since, and its new units that are then empty.`}
        confirmLabel="Delete"
        onConfirm={undo.mutate}
        onClose={dialog.close}
      />
    </>
  );
}
