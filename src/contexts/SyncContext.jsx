import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext.jsx';
import { createSyncEngine } from '../sync/syncEngine.js';
import { showToast } from '../utils/toasts.js';

const SyncContext = createContext(null);

function showEditOverridden() {
  showToast({ message: 'Changed on another device' });
}

/** Loads the stored session and records, renders `children` once it has, and keeps them synced. */
export function SyncProvider({ children }) {
  const services = useServices();
  const [engine] = useState(() =>
    createSyncEngine(services, { onEditOverridden: showEditOverridden }),
  );
  const [hydration, setHydration] = useState({ isComplete: false, error: null });

  useEffect(() => {
    engine.restoreSession().then(
      () => setHydration({ isComplete: true, error: null }),
      (error) => setHydration({ isComplete: false, error }),
    );
    return engine.startSync();
  }, [engine]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState !== 'background');
    });
    return () => subscription.remove();
  }, []);

  if (hydration.error) {
    throw hydration.error;
  }
  return (
    <SyncContext value={engine}>
      <QueryClientProvider client={engine.queryClient}>
        {hydration.isComplete ? children : null}
      </QueryClientProvider>
    </SyncContext>
  );
}

export function useSyncEngine() {
  return use(SyncContext);
}
