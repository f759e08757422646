import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import ListSkeleton from './ListSkeleton.jsx';
import { useIsConnected } from '../hooks/useIsConnected.js';
import { useRecordActions } from '../hooks/useRecordActions.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';

/** Renders `children` once the owner's records are on the device, and `skeleton` until then. */
export default function FirstSyncGate({ skeleton = <ListSkeleton />, children }) {
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const isConnected = useIsConnected();
  const { syncNow } = useRecordActions();
  if (hasCompletedFirstSync) {
    return children;
  }
  if (isConnected) {
    return skeleton;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="Waiting for a connection"
      message="Your reservations load as soon as you’re online. After that, Stayline works offline too."
    >
      <Button label="Try again" variant="outline" onPress={() => syncNow()} />
    </EmptyState>
  );
}
