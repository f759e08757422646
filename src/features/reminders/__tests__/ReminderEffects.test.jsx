import { act, screen, waitFor } from '@testing-library/react-native';

import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';

const unit = buildUnit();
const reservation = buildReservation({
  unitId: unit.id,
  guestName: 'Ken Ito',
  notifyCheckIn: true,
});
let scheduler;
let server;

beforeEach(async () => {
  const app = await renderApp({ units: [unit], reservations: [reservation] });
  scheduler = app.services.scheduler;
  server = app.server;
  await waitFor(() => expect(scheduler.reminders).toHaveLength(1));
});

test('a reminder switched on by another device is scheduled after the sync', async () => {
  server.writeRecords('reservation', [{ ...reservation, notifyCheckOut: true }]);

  await waitFor(() =>
    expect(scheduler.reminders.map(({ kind }) => kind)).toEqual(['checkIn', 'checkOut']),
  );
});

test('tapping a reminder opens its reservation', async () => {
  act(() => scheduler.emitTap(reservation.id));

  expect(await screen.findByLabelText('Guest name')).toHaveDisplayValue('Ken Ito');
});

test('signing out removes the reminders', async () => {
  await openMenuEntry('Settings');

  await pressControl(/owner@example\.com/);
  await pressControl('Yes, sign out');

  await waitFor(() => expect(scheduler.reminders).toEqual([]));
});

test('an expired session keeps the reminders', async () => {
  server.revokeAllTokens();

  server.writeRecords('unit', [unit]);
  await screen.findByText(/Please sign in again/);

  expect(scheduler.reminders).toHaveLength(1);
});
