import Constants from 'expo-constants';

import { readAppConfig } from '../src/config/readAppConfig.js';
import { createDeviceServices } from '../src/services/createDeviceServices.js';
import { createFakeBilling } from '../test/fakes/createFakeBilling.js';

/** The real adapters with the fake Billing, using the API on the host that serves the bundle. */
export function createPhoneServices(apiPort) {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return {
    ...createDeviceServices({ ...readAppConfig(), apiUrl: `http://${hostname}:${apiPort}` }),
    billing: createFakeBilling({ delayMs: 800 }),
  };
}
