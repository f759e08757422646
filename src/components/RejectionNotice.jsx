import ConfirmDialog from './ConfirmDialog.jsx';
import Notice from './Notice.jsx';
import NoticeButton from './NoticeButton.jsx';
import { useDisclosure } from '../hooks/useDisclosure.js';

/** Heads a form that shows the values of `rejection`, with the server's message. */
export default function RejectionNotice({ rejection, onDiscard }) {
  const discardDialog = useDisclosure();
  return (
    <Notice tone="warning" message={`This change wasn’t saved. ${rejection.error.message}`}>
      <NoticeButton label="Discard this change" onPress={discardDialog.open} />
      <ConfirmDialog
        isVisible={discardDialog.isVisible}
        title="Discard this change?"
        message="What you entered will be lost."
        confirmLabel="Discard change"
        onConfirm={onDiscard}
        onClose={discardDialog.close}
      />
    </Notice>
  );
}
