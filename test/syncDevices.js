/** Devices for tests of the data layer. A `device` is a sync engine plus its `services`. */
import { buildReservation } from './builders.js';
import {
  createConnectedServices,
  createSignedInServices,
  OWNER_CREDENTIALS,
} from './createSignedInServices.js';
import { createSyncEngine } from '../src/sync/syncEngine.js';

/** Starts the app's data layer on `services`. Called again with the same ones, it is a restart. */
export async function launchDevice(services, engineOptions) {
  const onEditOverridden = jest.fn();
  const engine = createSyncEngine(services, { onEditOverridden, ...engineOptions });
  await engine.restoreSession();
  return {
    ...engine,
    ...engine.recordActions,
    ...engine.sessionActions,
    services,
    onEditOverridden,
    getSession: engine.sessionStore.getState,
    getRecords: engine.recordStore.getState,
    getSyncState: engine.syncStore.getState,
    listRejections: () => engine.syncStore.getState().rejectedMutations,
    listGuestNames: () => engine.recordStore.getState().reservations.map(getGuestName),
  };
}

/** Takes the options of `createSignedInServices`. The device syncs only on `runSync()`. */
export async function createSignedInDevice(options) {
  const { services, server } = await createSignedInServices(options);
  return { device: await launchDevice(services), server, services };
}

export async function signInOtherDevice(server, engineOptions) {
  const device = await launchDevice(createConnectedServices(server), engineOptions);
  await device.signIn(OWNER_CREDENTIALS);
  await device.runSync();
  return device;
}

/** Returns the fields of a new reservation, as a form passes them to `saveReservation`. */
export function buildReservationFields(fields) {
  const { id, createdAt, updatedAt, nights, totalCents, ...formFields } = buildReservation(fields);
  return formFields;
}

export function getGuestName(reservation) {
  return reservation.guestName;
}

/** Returns each request that `server` received as its method and path. */
export function listRequestLines(server) {
  return server.requests.map(({ method, path }) => `${method} ${path}`);
}

/** Runs one sync in which the server rejects every mutation. */
export async function syncWithRejection(device, server) {
  server.rejection = { status: 422, code: 'validation_failed', message: 'Check this booking.' };
  await device.runSync();
  server.rejection = null;
}
