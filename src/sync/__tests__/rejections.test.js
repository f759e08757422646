import { buildReservation, buildUnit } from '../../../test/builders.js';
import {
  buildReservationFields,
  createSignedInDevice,
  launchDevice,
  syncWithRejection,
} from '../../../test/syncDevices.js';

const FREE_NIGHTS = { checkIn: '2031-06-20', checkOut: '2031-06-22' };
const PAYMENT_FIELDS = { amountCents: 5000, paymentDate: '2031-06-01' };
const kenFields = buildReservationFields({ unitId: 'villa', guestName: 'Ken Ito' });

/** Returns a device whose unsent reservation `ken` overlaps the stored reservation `marta`. */
async function createDeviceWithOverlap() {
  const context = await createSignedInDevice({
    units: [buildUnit({ id: 'villa' }), buildUnit({ id: 'loft', name: 'Loft' })],
    reservations: [buildReservation({ id: 'marta', unitId: 'villa' })],
  });
  await context.device.saveReservation({ ...kenFields, id: 'ken' });
  return context;
}

test('a rejected reservation leaves the screens', async () => {
  const { device } = await createDeviceWithOverlap();

  await device.runSync();

  expect(device.listGuestNames()).toEqual(['Marta Silva']);
});

test('a rejection keeps all fields and the server’s message after a restart', async () => {
  const { device, services } = await createDeviceWithOverlap();
  await device.runSync();

  expect((await launchDevice(services)).listRejections()).toMatchObject([
    {
      type: 'put',
      entity: 'reservation',
      recordId: 'ken',
      record: kenFields,
      error: { code: 'reservation_overlap', message: expect.stringContaining('Marta Silva') },
    },
  ]);
});

test('saving the record removes its rejection and keeps the rejected values', async () => {
  const { device } = await createDeviceWithOverlap();
  await device.runSync();

  await device.saveReservation({ id: 'ken', ...FREE_NIGHTS });

  expect(device.listRejections()).toEqual([]);
  expect(device.listGuestNames()).toEqual(['Marta Silva', 'Ken Ito']);
});

test('a discarded rejection stays gone after a restart', async () => {
  const { device, services } = await createDeviceWithOverlap();
  await device.runSync();

  await device.discardRejection(device.listRejections()[0].id);

  expect((await launchDevice(services)).listRejections()).toEqual([]);
});

test('no rejection is kept when the outbox holds a correction', async () => {
  const { device } = await createDeviceWithOverlap();
  await device.saveReservation({ id: 'ken', ...FREE_NIGHTS });

  await device.runSync();

  expect(device.listRejections()).toEqual([]);
});

test('a record keeps only its latest rejection', async () => {
  const { device } = await createDeviceWithOverlap();
  await device.saveReservation({ id: 'ken', adults: 4 });

  await device.runSync();

  expect(device.listRejections()).toMatchObject([{ record: { adults: 4 } }]);
});

test('a later swap does not drop the rejection that holds a new reservation’s data', async () => {
  const { device } = await createDeviceWithOverlap();
  await device.saveReservation({ ...buildReservationFields({ unitId: 'loft' }), id: 'ana' });
  await device.swapReservationUnits('ken', 'ana');

  await device.runSync();

  expect(device.listRejections()).toMatchObject([
    { type: 'put', record: { guestName: 'Ken Ito' } },
    { type: 'swap', error: { code: 'reservation_not_found' } },
  ]);
});

test('a change of another setting does not drop a rejected one', async () => {
  const { device, server } = await createSignedInDevice();
  await device.updateSettings({ propertyName: 'Casa Azul' });
  await syncWithRejection(device, server);

  await device.updateSettings({ theme: 'dark' });

  expect(device.listRejections()).toMatchObject([{ record: { propertyName: 'Casa Azul' } }]);
});

test('a rejected delete brings the record back', async () => {
  const { device } = await createDeviceWithOverlap();
  await device.deleteUnit('villa');

  await device.runSync();

  expect(device.getRecords().unitsById.has('villa')).toBe(true);
  expect(device.listRejections()[1].error.code).toBe('unit_has_reservations');
});

describe('a payment of a rejected reservation', () => {
  async function createWaitingPayment() {
    const context = await createDeviceWithOverlap();
    await context.device.savePayment({ ...PAYMENT_FIELDS, reservationId: 'ken' });
    await context.device.runSync();
    return context;
  }

  test('waits with it, also after a restart', async () => {
    const { services } = await createWaitingPayment();
    const device = await launchDevice(services);

    await device.runSync();

    expect(device.getRecords().paymentsByReservationId.get('ken')).toMatchObject([PAYMENT_FIELDS]);
    expect(device.getSyncState()).toMatchObject({
      pendingCount: 0,
      rejectedMutations: [{ entity: 'reservation' }],
    });
  });

  test('is sent after its correction', async () => {
    const { device, server } = await createWaitingPayment();

    await device.saveReservation({ id: 'ken', ...FREE_NIGHTS });
    await device.runSync();

    expect(server.listRecords('payment')).toMatchObject([PAYMENT_FIELDS]);
  });

  test.each([
    ['discarded', (device) => device.discardRejection(device.listRejections()[0].id)],
    ['deleted', (device) => device.deleteReservation('ken')],
  ])('is removed when it is %s', async (_description, removeReservation) => {
    const { device } = await createWaitingPayment();

    await removeReservation(device);
    await device.runSync();

    expect(device.getRecords().paymentsByReservationId.size).toBe(0);
    expect(device.listRejections()).toEqual([]);
  });
});

test('a payment is sent when only an edit of its stored reservation was rejected', async () => {
  const { device, server } = await createDeviceWithOverlap();
  await device.saveReservation({ id: 'marta', unitId: 'unknown' });
  await device.savePayment({ ...PAYMENT_FIELDS, reservationId: 'marta' });

  await device.runSync();

  expect(server.listRecords('payment')).toMatchObject([PAYMENT_FIELDS]);
});
