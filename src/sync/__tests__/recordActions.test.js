import { buildReservation, buildUnit } from '../../../test/builders.js';
import {
  buildReservationFields,
  createSignedInDevice,
  launchDevice,
  listRequestLines,
  signInOtherDevice,
  syncWithRejection,
} from '../../../test/syncDevices.js';

const FUTURE_TIME = '2100-01-01T00:00:00.000Z';
const villa = buildUnit({ id: 'villa' });
const loft = buildUnit({ id: 'loft', name: 'Loft', sortOrder: 1 });

function createDevice(martaFields) {
  return createSignedInDevice({
    units: [villa, loft],
    reservations: [buildReservation({ id: 'marta', unitId: 'villa', ...martaFields })],
  });
}

test('a new reservation gets its nights, total and defaults', async () => {
  const { device } = await createDevice();

  const reservation = await device.saveReservation({
    unitId: 'loft',
    guestName: 'Ken Ito',
    adults: 1,
    nightlyFeeCents: 8050,
    checkIn: '2031-06-10',
    checkOut: '2031-06-13',
    status: undefined,
  });

  expect(reservation).toMatchObject({ nights: 3, totalCents: 24_150, status: 'confirmed' });
});

test('a save is visible before any request', async () => {
  const { device, server } = await createDevice();

  await device.saveReservation({ id: 'marta', guestName: 'Marta Costa' });

  expect(device.listGuestNames()).toEqual(['Marta Costa']);
  expect(server.requests).toEqual([]);
});

test('the server’s acknowledgement of a save re-renders no record', async () => {
  const { device } = await createDevice();
  await device.saveReservation(buildReservationFields({ unitId: 'loft' }));
  const recordsAfterSave = device.getRecords();

  await device.runSync();

  expect(device.getRecords()).toBe(recordsAfterSave);
});

test('concurrent saves of one record both apply', async () => {
  const { device } = await createDevice();

  await Promise.all([
    device.saveReservation({ id: 'marta', adults: 3 }),
    device.saveReservation({ id: 'marta', children: 2 }),
  ]);

  expect(device.getRecords().reservations).toMatchObject([{ adults: 3, children: 2 }]);
});

test('a block keeps no guest, fee or reminder', async () => {
  const { device } = await createDevice({ notifyCheckIn: true });

  const block = await device.saveReservation({ id: 'marta', status: 'blocked' });

  expect(block).toMatchObject({ guestName: '', totalCents: 0, notifyCheckIn: false });
});

test('a reservation deleted on one device is restored by saving it on another', async () => {
  const { device, server } = await createDevice();
  await device.deleteReservation('marta');
  await device.runSync();
  const otherDevice = await signInOtherDevice(server);

  await otherDevice.saveReservation({ id: 'marta' });
  await otherDevice.runSync();
  await device.runSync();

  expect(device.listGuestNames()).toEqual(['Marta Silva']);
});

test('reorderUnits sends only the units whose position changed', async () => {
  const { device, server } = await createSignedInDevice({
    units: [villa, loft, buildUnit({ id: 'attic', name: 'Attic', sortOrder: 2 })],
  });

  await device.reorderUnits(['villa', 'attic', 'loft']);
  await device.runSync();

  expect(listRequestLines(server)).toEqual(['PUT /units/attic', 'PUT /units/loft', 'GET /sync']);
});

test('updateSettings sends only the changed fields', async () => {
  const { device, server } = await createDevice();

  const { updatedAt } = await device.updateSettings({ theme: 'dark' });
  await device.runSync();

  const { body } = server.requests.find(({ method }) => method === 'PUT');
  expect(body).toEqual({ theme: 'dark', updatedAt });
});

describe('a swap with no free unit', () => {
  async function swapOffline() {
    const { device, server } = await createDevice();
    server.writeRecords('reservation', [buildReservation({ id: 'ken', unitId: 'loft' })]);
    await device.runSync();
    await device.swapReservationUnits('marta', 'ken');
    return { device, server };
  }

  test('is one outbox entry that moves both reservations', async () => {
    const { device } = await swapOffline();

    expect(device.getSyncState().pendingCount).toBe(1);
    expect(device.getRecords().reservations).toMatchObject([
      { id: 'ken', unitId: 'villa' },
      { id: 'marta', unitId: 'loft' },
    ]);
  });

  test('is stored on the server', async () => {
    const { device, server } = await swapOffline();

    await device.runSync();

    expect(server.listRecords('reservation')).toMatchObject([
      { id: 'marta', unitId: 'loft' },
      { id: 'ken', unitId: 'villa' },
    ]);
  });
});

describe('updatedAt', () => {
  test('is corrected by the stored offset of the server’s clock', async () => {
    const { server, services } = await createDevice();
    server.setRoute('GET /sync', (request, handleRequest) =>
      handleRequest({ ...request, serverTime: '2031-05-01T12:00:00.000Z' }),
    );
    await (await launchDevice(services, { getDeviceTime: () => 0 })).runSync();
    const device = await launchDevice(services, { getDeviceTime: () => 5_000 });

    const { updatedAt } = await device.saveReservation({ id: 'marta' });

    expect(updatedAt).toBe('2031-05-01T12:00:05.000Z');
  });

  test.each([
    ['a record', null],
    ['a tombstone', FUTURE_TIME],
  ])('is later than %s from a clock that runs ahead', async (_description, deletedAt) => {
    const { device } = await createDevice({ updatedAt: FUTURE_TIME, deletedAt });

    const { updatedAt } = await device.saveReservation({ id: 'marta' });

    expect(updatedAt).toBe('2100-01-01T00:00:00.001Z');
  });

  test('is later than a rejected mutation', async () => {
    const { device, server } = await createDevice({ updatedAt: FUTURE_TIME });
    await device.saveReservation({ id: 'marta' });
    await syncWithRejection(device, server);

    const { updatedAt } = await device.saveReservation({ id: 'marta' });

    expect(updatedAt).toBe('2100-01-01T00:00:00.002Z');
  });
});
