import Banner from './Banner.jsx';
import { useIsConnected } from '../hooks/useIsConnected.js';
import { useSession } from '../hooks/useSession.js';

export default function OfflineBanner() {
  const { owner } = useSession();
  const isConnected = useIsConnected();
  if (!owner || isConnected) {
    return null;
  }
  return (
    <Banner tone="warning" icon="cloud-offline-outline" message="Offline — changes will sync." />
  );
}
