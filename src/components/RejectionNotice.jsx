import Notice from './Notice.jsx';
import NoticeButton from './NoticeButton.jsx';

/** Heads a form that shows the values of `rejection`, with the server's message. */
export default function RejectionNotice({ rejection, onDiscard }) {
  return (
    <Notice tone="warning" message={`This change wasn’t saved. ${rejection.error.message}`}>
      <NoticeButton label="Discard this change" onPress={onDiscard} />
    </Notice>
  );
}
