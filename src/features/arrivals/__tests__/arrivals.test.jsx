import { screen } from '@testing-library/react-native';

import { buildPayment, buildReservation, buildUnit } from '../../../../test/builders.js';
import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { setSystemTime } from '../../../../test/setSystemTime.js';

const unit = buildUnit();
const departure = buildReservation({
  unitId: unit.id,
  guestName: 'Ken Ito',
  checkIn: '2031-06-09',
  checkOut: '2031-06-10',
});
const arrival = buildReservation({
  unitId: unit.id,
  guestName: 'Marta Silva',
  checkIn: '2031-06-10',
  checkOut: '2031-06-13',
  nightlyFeeCents: 8000,
});

async function openArrivals(records) {
  setSystemTime('2031-06-10T09:00');
  await renderApp({ units: [unit], reservations: [departure, arrival], ...records });
  await openMenuEntry('Arrivals and departures');
}

test('a same-day turnover names both guests', async () => {
  await openArrivals();

  expect(screen.getByText('Ken Ito leaves, Marta Silva arrives')).toBeOnTheScreen();
});

test('on the next day the arrival is staying', async () => {
  await openArrivals();

  await pressControl('Next day');

  expect(screen.getByRole('heading', { name: 'Staying · 1' })).toBeOnTheScreen();
});

test('no balance shows before the first payment is recorded', async () => {
  await openArrivals();

  expect(screen.queryByText(/due$/)).toBeNull();
});

test('the balance shows once a payment is recorded', async () => {
  await openArrivals({
    payments: [buildPayment({ reservationId: arrival.id, amountCents: 5000 })],
  });

  expect(screen.getByText('€190.00 due')).toBeOnTheScreen();
});
