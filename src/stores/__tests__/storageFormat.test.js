/** `storageVersion1.json` is what installed apps hold. A new format gets a new fixture. */
import rowsByKey from './storageVersion1.json';
import { createFakeServices } from '../../../test/fakes/createFakeServices.js';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage.js';
import { createFakeTokenStorage } from '../../../test/fakes/deviceFakes.js';
import { launchDevice } from '../../../test/syncDevices.js';

const OPTIONAL_RESERVATION_FIELDS = {
  status: 'confirmed',
  priceAdjustmentCents: 0,
  guestPhone: '',
  guestEmail: '',
  bookingSource: 'direct',
  calendarFeedId: null,
  hasConflict: false,
  deletedAt: null,
};

function launchFromFixture(omittedFieldNames = []) {
  const omitFields = (name, value) => (omittedFieldNames.includes(name) ? undefined : value);
  const entries = Object.entries(rowsByKey).map(([key, row]) => [
    key,
    JSON.stringify(row, omitFields),
  ]);
  return launchDevice(
    createFakeServices({
      storage: createFakeStorage(Object.fromEntries(entries)),
      tokenStorage: createFakeTokenStorage({ accessToken: 'access', refreshToken: 'refresh' }),
    }),
  );
}

test('version 1 opens with its session', async () => {
  const device = await launchFromFixture();

  expect(device.getSession().owner.email).toBe('owner@example.com');
});

test('version 1 opens with the records of every entity', async () => {
  const records = (await launchFromFixture()).getRecords();

  expect(records).toMatchObject({
    settings: { currency: 'EUR', theme: 'dark', timelinePeriod: 'pm3' },
    units: [{ name: 'Garden Villa', defaultNightlyFeeCents: 8000 }],
    calendarFeeds: [{ bookingSource: 'airbnb' }],
    reservations: [
      { guestName: 'Marta Silva', status: 'tentative', totalCents: 22_500 },
      { guestName: 'Ken Ito' },
    ],
  });
  expect([...records.paymentsByReservationId.values()]).toMatchObject([[{ amountCents: 5000 }]]);
});

test('version 1 opens with its outbox and rejections', async () => {
  const device = await launchFromFixture();

  expect(device.getSyncState()).toMatchObject({
    hasCompletedFirstSync: true,
    pendingCount: 1,
    rejectedMutations: [
      { record: { guestName: 'Ana Costa' }, error: { code: 'reservation_overlap' } },
    ],
  });
});

test('stored and pending reservations without the optional fields get their defaults', async () => {
  const device = await launchFromFixture(Object.keys(OPTIONAL_RESERVATION_FIELDS));

  expect(device.getRecords().reservations).toMatchObject([
    { guestName: 'Marta Silva', ...OPTIONAL_RESERVATION_FIELDS },
    { guestName: 'Ken Ito', ...OPTIONAL_RESERVATION_FIELDS },
  ]);
});

test('a unit without the optional fields gets their defaults', async () => {
  const device = await launchFromFixture(['defaultNightlyFeeCents', 'maxGuestCount']);

  expect(device.getRecords().units).toMatchObject([
    { defaultNightlyFeeCents: null, maxGuestCount: null },
  ]);
});
