import { buildReservation, buildUnit } from '../../../test/builders.js';
import {
  buildReservationFields,
  createSignedInDevice,
  getGuestName,
  launchDevice,
} from '../../../test/syncDevices.js';

const unit = buildUnit();
const kenFields = {
  ...buildReservationFields({ unitId: unit.id, checkIn: '2031-06-20', checkOut: '2031-06-22' }),
  id: 'ken',
  guestName: 'Ken Ito',
};

/** Syncs `editRecords(device)` after a backup, then restores that backup on the server. */
async function restoreBackupAfter(editRecords) {
  const context = await createSignedInDevice({
    units: [unit],
    reservations: [buildReservation({ id: 'marta', unitId: unit.id })],
  });
  const restoreBackup = context.server.createBackup();
  await editRecords(context.device, context.server);
  await context.device.runSync();
  restoreBackup();
  return context;
}

test('the device shows the restored state', async () => {
  const { device } = await restoreBackupAfter(async ({ saveReservation }) => {
    await saveReservation(kenFields);
    await saveReservation({ id: 'marta', guestName: 'Marta Costa' });
  });

  await device.runSync();

  expect(device.listGuestNames()).toEqual(['Marta Silva']);
});

test.each([
  [
    'a new reservation',
    (device) => device.saveReservation(kenFields),
    { type: 'put', record: kenFields },
  ],
  [
    'an edit',
    (device) => device.saveReservation({ id: 'marta', adults: 5 }),
    { type: 'put', record: { id: 'marta', adults: 5 } },
  ],
  [
    'a deletion',
    (device) => device.deleteReservation('marta'),
    { type: 'delete', recordId: 'marta' },
  ],
  [
    'a setting',
    (device) => device.updateSettings({ currency: 'GBP' }),
    { entity: 'settings', record: { currency: 'GBP' } },
  ],
])('%s that the backup lacks is the only rejection', async (_name, editRecords, expected) => {
  const { device } = await restoreBackupAfter(editRecords);

  await device.runSync();

  expect(device.listRejections()).toMatchObject([
    { ...expected, error: { code: 'server_restored' } },
  ]);
});

test('rejections list units first, then the edits in their original order', async () => {
  const { device } = await restoreBackupAfter((_device, server) => {
    const [firstTime, secondTime, thirdTime] = ['01', '02', '03'].map(
      (day) => `2100-01-${day}T00:00:00.000Z`,
    );
    server.writeRecords('unit', [buildUnit({ id: 'loft', updatedAt: thirdTime })]);
    server.writeRecords('reservation', [
      { id: 'marta', adults: 5, updatedAt: secondTime },
      buildReservation({ id: 'ken', unitId: 'loft', updatedAt: firstTime }),
    ]);
  });

  await device.runSync();

  expect(device.listRejections().map(({ recordId }) => recordId)).toEqual(['loft', 'ken', 'marta']);
});

test('a reservation that is sent again takes its payments with it', async () => {
  const { device, server } = await restoreBackupAfter(async ({ saveReservation, savePayment }) => {
    await saveReservation(kenFields);
    await savePayment({ reservationId: 'ken', amountCents: 5000, paymentDate: '2031-06-01' });
  });
  await device.runSync();

  await device.saveReservation(device.listRejections()[0].record);
  await device.runSync();

  expect(server.listRecords('reservation').map(getGuestName)).toEqual(['Marta Silva', 'Ken Ito']);
  expect(server.listRecords('payment')).toMatchObject([{ amountCents: 5000 }]);
});

test('sending the settings again removes their rejection', async () => {
  const { device } = await restoreBackupAfter(({ updateSettings }) =>
    updateSettings({ currency: 'GBP' }),
  );
  await device.runSync();

  await device.updateSettings(device.listRejections()[0].record);

  expect(device.listRejections()).toEqual([]);
});

test('a recovery that was interrupted before its checkpoint lists each record once', async () => {
  const { device, services } = await restoreBackupAfter(({ saveReservation }) =>
    saveReservation(kenFields),
  );
  const { multiSet } = services.storage;
  jest
    .spyOn(services.storage, 'multiSet')
    .mockImplementationOnce(multiSet)
    .mockRejectedValueOnce(new Error('crash'));
  await expect(device.runSync()).rejects.toThrow('crash');
  const restartedDevice = await launchDevice(services);

  await restartedDevice.runSync();

  expect(restartedDevice.listRejections()).toMatchObject([{ recordId: 'ken' }]);
});

test('a pending change of one setting does not hide another that the backup lacks', async () => {
  const { device } = await restoreBackupAfter(({ updateSettings }) =>
    updateSettings({ currency: 'CHF' }),
  );
  await device.updateSettings({ theme: 'dark' });

  await device.runSync();

  expect(device.listRejections()).toMatchObject([{ record: { currency: 'CHF', theme: 'dark' } }]);
});

test('a pending swap does not hide an edit that the backup lacks', async () => {
  const { device, server } = await createSignedInDevice({
    units: [unit, buildUnit({ id: 'loft', name: 'Loft' })],
    reservations: [
      buildReservation({ id: 'marta', unitId: unit.id }),
      buildReservation({ id: 'ken', unitId: 'loft' }),
    ],
  });
  const restoreBackup = server.createBackup();
  await device.saveReservation({ id: 'marta', adults: 5 });
  await device.runSync();
  restoreBackup();
  await device.swapReservationUnits('marta', 'ken');

  await device.runSync();

  expect(device.listRejections()).toMatchObject([{ record: { adults: 5, unitId: 'loft' } }]);
});

test('a pending payment waits for its reservation to be sent again', async () => {
  const { device, server } = await restoreBackupAfter(({ saveReservation }) =>
    saveReservation(kenFields),
  );
  await device.savePayment({ reservationId: 'ken', amountCents: 5000, paymentDate: '2031-06-01' });
  await device.runSync();

  await device.saveReservation(kenFields);
  await device.runSync();

  expect(server.listRecords('payment')).toMatchObject([{ amountCents: 5000 }]);
});
