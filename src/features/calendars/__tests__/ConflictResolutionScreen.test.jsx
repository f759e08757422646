import { screen, waitFor } from '@testing-library/react-native';

import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { pressControl, renderApp } from '../../../../test/renderApp.jsx';

const loft = buildUnit({ name: 'Loft' });
const cabin = buildUnit({ name: 'Cabin', sortOrder: 1 });
const directReservation = buildReservation({ unitId: loft.id });
const flaggedReservation = buildReservation({
  unitId: loft.id,
  guestName: '',
  checkIn: '2031-06-11',
  checkOut: '2031-06-14',
  bookingSource: 'airbnb',
  calendarFeedId: 'feed-1',
  hasConflict: true,
});

async function openConflict({ units = [loft, cabin], otherFields } = {}) {
  const reservations = [{ ...directReservation, ...otherFields }, flaggedReservation];
  const { server } = await renderApp({ units, reservations });
  server.setRoute('POST /reservation-duplicates', ({ body }) => {
    const duplicate = reservations.find(({ id }) => id === body.reservationId);
    server.writeRecords('reservation', [{ ...duplicate, deletedAt: new Date().toISOString() }]);
    return { status: 204 };
  });
  await pressControl(/^Needs attention/);
  await pressControl(/^Airbnb guest/);
  return server;
}

async function expectResolution(server, { id }, expectedFields) {
  expect(await screen.findByText('No longer double booked')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.listRecords('reservation')).toContainEqual(
      expect.objectContaining({ id, ...expectedFields }),
    ),
  );
}

test('names the unit and the shared nights', async () => {
  await openConflict();

  expect(screen.getByRole('heading', { name: 'Loft is booked twice' })).toBeOnTheScreen();
  expect(screen.getByText(/^11 – 13 Jun.* · 2 nights$/)).toBeOnTheScreen();
});

test.each([
  [/^Move Airbnb guest/, flaggedReservation],
  [/^Move Marta Silva/, directReservation],
])('%s moves that reservation to a free unit', async (actionName, reservation) => {
  const server = await openConflict();

  await pressControl(actionName);
  await pressControl('Cabin', 'radio');

  await expectResolution(server, reservation, { unitId: cabin.id });
});

test('moving is disabled when no unit is free', async () => {
  await openConflict({ units: [loft] });

  expect(screen.getByRole('button', { name: /^Move Marta Silva/ })).toBeDisabled();
});

test('cancels the direct reservation', async () => {
  const server = await openConflict();

  await pressControl(/^Cancel Marta Silva/);
  await pressControl('Cancel it');

  await expectResolution(server, directReservation, { status: 'cancelled' });
});

test('deletes a block instead of cancelling it', async () => {
  const server = await openConflict({ otherFields: { status: 'blocked', guestName: '' } });

  await pressControl(/^Remove your block/);
  await pressControl('Remove');

  await expectResolution(server, directReservation, { deletedAt: expect.any(String) });
});

test('offers no cancellation of another feed’s reservation', async () => {
  await openConflict({ otherFields: { calendarFeedId: 'feed-2', bookingSource: 'vrbo' } });

  expect(screen.queryByRole('button', { name: /^Cancel/ })).not.toBeOnTheScreen();
});

test('"Same booking" warns about the nights that it frees', async () => {
  await openConflict();

  await pressControl(/^Same booking/);

  expect(screen.getByText(/The copy covers 1 other night,/)).toBeOnTheScreen();
});

test.each([
  ['the flagged reservation', {}, flaggedReservation],
  [
    'a nameless Booking.com reservation',
    { calendarFeedId: 'feed-2', bookingSource: 'bookingCom', guestName: '' },
    directReservation,
  ],
])('"Same booking" deletes %s', async (_, otherFields, expectedDuplicate) => {
  const server = await openConflict({ otherFields });

  await pressControl(/^Same booking/);
  await pressControl('Keep one');

  await expectResolution(server, expectedDuplicate, { deletedAt: expect.any(String) });
});
