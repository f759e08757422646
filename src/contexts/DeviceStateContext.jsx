import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext.jsx';
import { createDeviceStore } from '../stores/deviceStore.js';

const DeviceStateContext = createContext(null);

export function DeviceStateProvider({ children }) {
  const { storage } = useServices();
  const [hydratedStore, setHydratedStore] = useState(null);

  useEffect(() => {
    const store = createDeviceStore(storage);
    store.persist.rehydrate().then(() => setHydratedStore(store));
  }, [storage]);

  return hydratedStore && <DeviceStateContext value={hydratedStore}>{children}</DeviceStateContext>;
}

/** Like `useState`, for the field `key` of the device store. */
export function useDeviceState(key) {
  const store = use(DeviceStateContext);
  const value = useStore(store, (state) => state[key]);
  return [value, (nextValue) => store.setState({ [key]: nextValue })];
}
