import { buildReservation, buildUnit } from '../../../test/builders.js';
import {
  buildReservationFields,
  createSignedInDevice,
  listRequestLines,
} from '../../../test/syncDevices.js';

const FUTURE_TIME = '2100-01-01T00:00:00.000Z';
const unit = buildUnit();

function buildErrorResponse(status) {
  return { status, body: { code: 'some_code', message: 'About Marta Silva.' } };
}

/** Returns a device with one pending edit. Every PUT gets `response`, if it is given. */
async function createDeviceWithEdit(response) {
  const context = await createSignedInDevice({
    units: [unit],
    reservations: [buildReservation({ id: 'marta', unitId: unit.id })],
  });
  await context.device.saveReservation({ id: 'marta', checkIn: '2031-06-12' });
  if (response) {
    context.server.setRoute('PUT /reservations/:id', () => response);
  }
  return context;
}

async function runFailingSyncs(device, syncCount) {
  for (let index = 0; index < syncCount; index += 1) {
    await expect(device.runSync()).rejects.toThrow();
  }
}

test('mutations are sent in order and unmerged, before the pull', async () => {
  const { device, server } = await createDeviceWithEdit();
  const fields = buildReservationFields({ unitId: unit.id, checkOut: '2031-06-12' });
  await device.saveReservation({ ...fields, id: 'ken' });
  await device.saveReservation({ id: 'marta', adults: 3 });

  await device.runSync();

  expect(listRequestLines(server)).toEqual([
    'PUT /reservations/marta',
    'PUT /reservations/ken',
    'PUT /reservations/marta',
    'GET /sync',
  ]);
});

test('a mutation whose response was lost is acknowledged by its retry', async () => {
  const { device, server } = await createDeviceWithEdit();
  server.setRoute('PUT /reservations/:id', (request, handleRequest) => {
    const response = handleRequest(request);
    return server.requests.length === 1 ? { status: 504 } : response;
  });
  await runFailingSyncs(device, 1);

  await device.runSync();

  expect(device.getSyncState()).toMatchObject({ pendingCount: 0, rejectedMutations: [] });
  expect(device.onEditOverridden).not.toHaveBeenCalled();
});

test.each([
  ['429', buildErrorResponse(429)],
  ['502', { status: 502, body: '<html>Bad gateway</html>' }],
  ['503', buildErrorResponse(503)],
  ['504', { status: 504 }],
  ['500 from a proxy', { status: 500, body: '<html>Error</html>' }],
  ['200 with HTML', { status: 200, body: '<html>Hotel Wi-Fi</html>' }],
  ['200 with other JSON', { status: 200, body: { portal: true } }],
  ['204 to a PUT', { status: 204 }],
  ['403 with HTML', { status: 403, body: '<html>Blocked</html>' }],
])('%s is retried without limit', async (_description, response) => {
  const { device } = await createDeviceWithEdit(response);

  await runFailingSyncs(device, 7);

  expect(device.getSyncState()).toMatchObject({
    pendingCount: 1,
    rejectedMutations: [],
    isServerReachable: false,
  });
});

test.each([400, 404, 409, 422])(
  '%i rejects the mutation and the outbox continues',
  async (status) => {
    const { device, server } = await createDeviceWithEdit(buildErrorResponse(status));
    await device.updateSettings({ theme: 'dark' });

    await device.runSync();

    expect(device.listRejections()).toMatchObject([{ recordId: 'marta' }]);
    expect(server.listRecords('settings')).toMatchObject([{ theme: 'dark' }]);
  },
);

test('the API’s fifth 500 rejects the mutation', async () => {
  const { device } = await createDeviceWithEdit(buildErrorResponse(500));
  await runFailingSyncs(device, 4);

  await device.runSync();

  expect(device.listRejections()).toMatchObject([{ recordId: 'marta' }]);
});

describe('an edit that is older than the server’s record', () => {
  async function createOverriddenEdit(serverFields) {
    const { device, server } = await createDeviceWithEdit();
    server.writeRecords('reservation', [{ id: 'marta', updatedAt: FUTURE_TIME, ...serverFields }]);
    return device;
  }

  test('is replaced by the server’s record', async () => {
    const device = await createOverriddenEdit({ checkIn: '2031-06-11' });

    await device.runSync();

    expect(device.getRecords().reservations).toMatchObject([{ checkIn: '2031-06-11' }]);
  });

  test.each([
    ['is announced when a field differs', { checkIn: '2031-06-11' }, 1],
    ['is announced when it was deleted', { checkIn: '2031-06-12', deletedAt: FUTURE_TIME }, 1],
    ['is not announced when the fields are equal', { checkIn: '2031-06-12' }, 0],
  ])('%s', async (_description, serverFields, expectedCallCount) => {
    const device = await createOverriddenEdit(serverFields);

    await device.runSync();

    expect(device.onEditOverridden).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('is announced only for the record’s last edit in the outbox', async () => {
    const device = await createOverriddenEdit({ checkIn: '2031-06-11' });
    await device.saveReservation({ id: 'marta', adults: 3 });

    await device.runSync();

    expect(device.onEditOverridden).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['moved', { checkOut: '2031-06-15' }],
  ['cancelled', { status: 'cancelled' }],
])('an edit of a reservation that its feed %s is not announced', async (_description, fields) => {
  const { device, server } = await createSignedInDevice({
    units: [unit],
    reservations: [buildReservation({ id: 'guest', unitId: unit.id, calendarFeedId: 'feed' })],
  });
  await device.saveReservation({ id: 'guest', guestName: 'Ken Ito' });
  server.writeRecords('reservation', [{ id: 'guest', ...fields }]);

  await device.runSync();

  expect(device.getRecords().reservations).toMatchObject([{ guestName: 'Ken Ito', ...fields }]);
  expect(device.onEditOverridden).not.toHaveBeenCalled();
});

describe('crash reports', () => {
  test('a rejection is reported without the message that names a guest', async () => {
    const { device, services } = await createDeviceWithEdit(buildErrorResponse(409));

    await device.runSync();

    expect(services.crashReporter.errors).toEqual([
      new Error('Sync call failed: status=409 code=some_code'),
    ]);
  });

  test('a repeated failure is reported once', async () => {
    const { device, services } = await createDeviceWithEdit({ status: 502 });

    await runFailingSyncs(device, 3);

    expect(services.crashReporter.errors).toEqual([new Error('Sync call failed: status=502')]);
  });

  test('being offline is not reported', async () => {
    const { device, server, services } = await createDeviceWithEdit();
    server.isOffline = true;

    await runFailingSyncs(device, 1);

    expect(services.crashReporter.errors).toEqual([]);
  });
});
