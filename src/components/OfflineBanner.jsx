import Banner from './Banner.jsx';
import { useSession } from '../hooks/useSession.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';

export default function OfflineBanner() {
  const { owner } = useSession();
  const { isOnline, isServerReachable } = useSyncStatus();
  if (!owner || (isOnline && isServerReachable)) {
    return null;
  }
  return (
    <Banner tone="warning" icon="cloud-offline-outline" message="Offline — changes will sync." />
  );
}
