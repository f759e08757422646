import { useQuery } from '@tanstack/react-query';

import { useApiClient } from './useApiClient.js';
import { useSettings } from './useRecords.js';
import { useSession } from './useSession.js';
import { useServices } from '../contexts/ServicesContext.jsx';
import { fetchLogo } from '../services/api/logoApi.js';
import { getOwnerStorageKey } from '../stores/storageKeys.js';

/** Resolves with `null` for a missing or corrupt value. */
async function readStoredLogo(storage, storageKey) {
  try {
    return JSON.parse(await storage.getItem(storageKey));
  } catch {
    return null;
  }
}

/**
 * Returns the property's logo from the device's storage, and downloads it when `logoId` changes.
 * `status` is `none`, `loading`, `ready` (with `dataUri`) or `unavailable` (the download failed).
 */
export function useLogo() {
  const { storage } = useServices();
  const apiClient = useApiClient();
  const { owner } = useSession();
  const { logoId } = useSettings();

  async function loadDataUri() {
    const storageKey = getOwnerStorageKey(owner.id, 'logo');
    const storedLogo = await readStoredLogo(storage, storageKey);
    if (storedLogo?.logoId === logoId) {
      return storedLogo.dataUri;
    }
    const logo = await fetchLogo(apiClient);
    await storage.setItem(storageKey, JSON.stringify(logo));
    return logo.dataUri;
  }

  const { data: dataUri, isError } = useQuery({
    queryKey: ['logo', logoId],
    queryFn: loadDataUri,
    enabled: logoId !== null,
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    retry: false,
  });

  if (logoId === null) {
    return { status: 'none' };
  }
  if (dataUri) {
    return { status: 'ready', dataUri };
  }
  return { status: isError ? 'unavailable' : 'loading' };
}
