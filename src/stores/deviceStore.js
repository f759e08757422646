import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const INITIAL_STATE = {
  entitlement: { premium: false, productId: null, verifiedAt: null },
  isGestureHintDismissed: false,
};

/** State that belongs to the device: it is never synced and survives sign-out. */
export function createDeviceStore(storage) {
  return createStore(
    persist(() => INITIAL_STATE, {
      name: 'stayline/device',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
