import { buildPayment, buildReservation, buildUnit } from '../../../test/builders.js';
import { createSignedInDevice, launchDevice } from '../../../test/syncDevices.js';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.js';

async function createDeviceBehindServer() {
  const context = await createSignedInDevice();
  context.server.pageSize = 2;
  context.server.writeRecords(
    'reservation',
    ['Ana', 'Ken', 'Marta'].map((guestName) => buildReservation({ id: guestName, guestName })),
  );
  return context;
}

test('a pull delivers every entity, with amounts in cents', async () => {
  const { device } = await createSignedInDevice({
    units: [buildUnit({ defaultNightlyFeeCents: 7550 })],
    reservations: [buildReservation({ priceAdjustmentCents: -1 })],
    payments: [buildPayment({ reservationId: 'marta', amountCents: -2005 })],
    calendarFeeds: [{ id: 'feed', bookingSource: 'airbnb', deletedAt: null }],
    settings: { theme: 'dark' },
  });

  const records = device.getRecords();

  expect({ ...records, payments: records.paymentsByReservationId.get('marta') }).toMatchObject({
    units: [{ defaultNightlyFeeCents: 7550 }],
    reservations: [{ nightlyFeeCents: 8000, priceAdjustmentCents: -1, totalCents: 23_999 }],
    payments: [{ amountCents: -2005 }],
    calendarFeeds: [{ bookingSource: 'airbnb' }],
    settings: { theme: 'dark' },
  });
});

test('all pages are applied at once', async () => {
  const { device } = await createDeviceBehindServer();
  const shownLists = [];
  device.recordStore.subscribe(() => shownLists.push(device.listGuestNames()));

  await device.runSync();

  expect(shownLists).toEqual([['Ana', 'Ken', 'Marta']]);
});

test('a pull that fails between pages applies nothing', async () => {
  const { device, server } = await createDeviceBehindServer();
  server.setRoute('GET /sync', (request, handleRequest) => {
    server.isOffline = true;
    return handleRequest(request);
  });

  await expect(device.runSync()).rejects.toThrow('Can’t reach Stayline');

  expect(device.listGuestNames()).toEqual([]);
});

test('a pull whose records could not be stored is repeated', async () => {
  const { device, services } = await createDeviceBehindServer();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  await expect(device.runSync()).rejects.toThrow('disk full');

  await device.runSync();

  expect((await launchDevice(services)).listGuestNames()).toEqual(['Ana', 'Ken', 'Marta']);
});

test('a pull after a restart continues from the stored cursor', async () => {
  const { device, server, services } = await createDeviceBehindServer();
  await device.runSync();

  await (await launchDevice(services)).runSync();

  expect(server.requests.at(-1).params).toEqual({ since: '5' });
});

test('a pulled record does not hide an edit that was saved during the pull', async () => {
  const { device, server } = await createDeviceBehindServer();
  await device.runSync();
  server.writeRecords('reservation', [{ id: 'Ana', guestName: 'Ana from the server' }]);
  server.setRoute('GET /sync', async (request, handleRequest) => {
    await device.saveReservation({ id: 'Ana', guestName: 'Ana Costa' });
    return handleRequest(request);
  });

  await device.runSync();

  expect(device.listGuestNames()).toEqual(['Ana Costa', 'Ken', 'Marta']);
});

describe('a deleted reservation', () => {
  const getTimeInDays = (dayCount) => Date.now() + dayCount * MILLISECONDS_PER_DAY;
  const readAllRows = ({ storage }) => [...storage.values.values()].join();

  function createDeviceWithTombstone(ageInDays) {
    const deletedAt = new Date(getTimeInDays(-ageInDays)).toISOString();
    return createSignedInDevice({ reservations: [buildReservation({ deletedAt })] });
  }

  test('keeps its data on day 29', async () => {
    const { device } = await createDeviceWithTombstone(29);

    expect(device.getRecords().deletedReservations).toMatchObject([{ guestName: 'Marta Silva' }]);
  });

  test('is erased by the sync that pulls it on day 31', async () => {
    const { device, server, services } = await createSignedInDevice();
    const deletedAt = new Date(getTimeInDays(-31)).toISOString();
    server.writeRecords('reservation', [buildReservation({ deletedAt })]);

    await device.runSync();

    expect(readAllRows(services)).not.toContain('Marta Silva');
  });

  test('is erased by an offline launch on day 31', async () => {
    const { services } = await createDeviceWithTombstone(0);

    const device = await launchDevice(services, { getDeviceTime: () => getTimeInDays(31) });

    expect(device.getRecords().deletedReservations).toEqual([]);
    expect(readAllRows(services)).not.toContain('Marta Silva');
  });
});
