import { buildReservation, buildUnit } from '../../../test/builders.js';
import {
  buildReservationFields,
  createSignedInDevice,
  getGuestName,
  launchDevice,
  syncWithRejection,
} from '../../../test/syncDevices.js';

const unit = buildUnit();
const marta = buildReservation({ id: 'aa-marta', unitId: unit.id });
const kenFields = buildReservationFields({
  unitId: unit.id,
  guestName: 'Ken Ito',
  checkIn: '2031-06-20',
  checkOut: '2031-06-22',
});

function createDevice() {
  return createSignedInDevice({ units: [unit], reservations: [marta] });
}

function corruptRow({ values }, keyPart) {
  const key = [...values.keys()].find((candidate) => candidate.includes(keyPart));
  values.set(key, values.get(key).slice(0, 40));
}

test('an unsent save survives a restart and is then sent', async () => {
  const { device, server, services } = await createDevice();
  await device.saveReservation(kenFields);

  await (await launchDevice(services)).runSync();

  expect(server.listRecords('reservation').map(getGuestName)).toEqual(['Marta Silva', 'Ken Ito']);
});

test('a save that storage rejects throws and shows nothing', async () => {
  const { device, services } = await createDevice();
  services.storage.writeError = new Error('disk full');

  await expect(device.saveReservation(kenFields)).rejects.toThrow('disk full');

  expect(device.listGuestNames()).toEqual(['Marta Silva']);
});

test('the records open while storage rejects writes', async () => {
  const { services } = await createDevice();
  services.storage.writeError = new Error('disk full');

  expect((await launchDevice(services)).listGuestNames()).toEqual(['Marta Silva']);
});

test('a mutation stays in the outbox until the server’s record is stored', async () => {
  const { device, services } = await createDevice();
  await device.saveReservation(kenFields);
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

  await expect(device.runSync()).rejects.toThrow('disk full');

  expect((await launchDevice(services)).listGuestNames()).toEqual(['Marta Silva', 'Ken Ito']);
});

test('a rejection whose correction is stored is gone after a restart', async () => {
  const { device, server, services } = await createDevice();
  const { id } = await device.saveReservation(kenFields);
  await syncWithRejection(device, server);
  jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('crash'));
  await expect(device.saveReservation({ id, adults: 1 })).rejects.toThrow('crash');

  const restartedDevice = await launchDevice(services);

  expect(restartedDevice.getSyncState()).toMatchObject({ pendingCount: 1, rejectedMutations: [] });
});

test('a save and its sync rewrite one bucket', async () => {
  const { device, services } = await createDevice();
  services.storage.writtenKeys.length = 0;

  await device.saveReservation({ ...kenFields, id: 'bb-ken' });
  await device.runSync();

  expect(services.storage.writtenKeys.filter((key) => key.includes('/records/'))).toEqual([
    expect.stringMatching(/records\/reservation\/bb$/),
  ]);
});

test('no row grows with the length of the outbox', async () => {
  const { device, services } = await createDevice();

  for (let index = 0; index < 200; index += 1) {
    await device.saveReservation(kenFields);
  }

  const rowLengths = Array.from(services.storage.values.values(), (text) => text.length);
  expect(Math.max(...rowLengths)).toBeLessThan(1_000);
});

describe('a corrupt bucket', () => {
  test('leaves the outbox untouched', async () => {
    const { device, services } = await createDevice();
    await device.saveReservation(kenFields);
    corruptRow(services.storage, 'records/reservation/aa');

    expect((await launchDevice(services)).listGuestNames()).toEqual(['Ken Ito']);
  });

  test('is pulled again, also after a second restart', async () => {
    const { services } = await createDevice();
    corruptRow(services.storage, 'records/reservation/aa');
    await launchDevice(services);
    const device = await launchDevice(services);

    await device.runSync();

    expect(device.listGuestNames()).toEqual(['Marta Silva']);
  });
});

test('a corrupt mutation is reported and the others are kept', async () => {
  const { device, services } = await createDevice();
  await device.updateSettings({ theme: 'dark' });
  await device.saveReservation(kenFields);
  corruptRow(services.storage, 'mutations/');

  const restartedDevice = await launchDevice(services);

  expect(restartedDevice.listGuestNames()).toEqual(['Marta Silva', 'Ken Ito']);
  expect(services.crashReporter.errors).toEqual([
    new Error('Skipped corrupt storage rows: rowCount=1'),
  ]);
});
