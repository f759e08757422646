import { createContext, use } from 'react';

const ServicesContext = createContext(null);

/** Provides the device and network adapters that the entry point built. */
export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return use(ServicesContext);
}
