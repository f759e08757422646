import { useMutation } from '@tanstack/react-query';

import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Row from '../../../components/Row.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useSyncStatus } from '../../../hooks/useSyncStatus.js';
import { markDuplicate } from '../../../services/api/calendarApi.js';
import { showToast } from '../../../utils/toasts.js';
import { describeDuplicateRemoval, selectDuplicate } from '../conflicts.js';

export default function DuplicateAction({ reservation, otherReservation }) {
  const apiClient = useApiClient();
  const formatter = useFormatter();
  const { syncNow } = useRecordActions();
  const { isOnline } = useSyncStatus();
  const dialog = useDisclosure();

  const { duplicate, original } = selectDuplicate(reservation, otherReservation);
  const mutation = useMutation({
    mutationFn: () =>
      markDuplicate(apiClient, { reservationId: duplicate.id, originalId: original.id }),
    onError: ({ message }) => showToast({ type: 'error', message }),
    onSuccess: () => syncNow(),
  });

  return (
    <>
      <Row
        icon="git-merge-outline"
        title="Same booking"
        subtitle={isOnline ? 'One stay that is listed twice' : 'Needs a connection'}
        disabled={!isOnline || mutation.isPending}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title="Same booking?"
        message={describeDuplicateRemoval({ duplicate, original }, formatter)}
        confirmLabel="Keep one"
        confirmVariant="primary"
        onConfirm={mutation.mutate}
        onClose={dialog.close}
      />
    </>
  );
}
