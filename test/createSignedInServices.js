import { createFakeServices } from './fakes/createFakeServices.js';
import { createInMemoryServer } from './server/createInMemoryServer.js';
import { SETTINGS_ID } from '../src/domain/entities.js';
import { createSyncEngine } from '../src/sync/syncEngine.js';

export const OWNER_CREDENTIALS = { email: 'owner@example.com', password: 'correct-horse-battery' };

/** Returns the fake services of a signed-out device that talks to `server`. */
export function createConnectedServices(server, overrides) {
  const { httpAdapter, createWebSocket } = server;
  return createFakeServices({ httpAdapter, createWebSocket, ...overrides });
}

/**
 * Returns an in-memory `server` that holds the given app records, and the `services` of a device on
 * which `OWNER_CREDENTIALS` are signed in and those records are stored.
 */
export async function createSignedInServices({
  units = [],
  reservations = [],
  payments = [],
  calendarFeeds = [],
  settings = {},
  services: overrides,
} = {}) {
  const server = createInMemoryServer();
  const services = createConnectedServices(server, overrides);
  const engine = createSyncEngine({ ...services, httpAdapter: server.httpAdapter });
  await engine.sessionActions.register(OWNER_CREDENTIALS);
  server.writeRecords('settings', [{ ...settings, id: SETTINGS_ID }]);
  server.writeRecords('unit', units);
  server.writeRecords('calendarFeed', calendarFeeds);
  server.writeRecords('reservation', reservations);
  server.writeRecords('payment', payments);
  await engine.runSync();
  server.requests.length = 0;
  return { services, server };
}
