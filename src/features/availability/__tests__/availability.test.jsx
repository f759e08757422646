import { screen } from '@testing-library/react-native';

import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { pressControl, renderApp } from '../../../../test/renderApp.jsx';

const room = buildUnit({ name: 'Room 1', defaultNightlyFeeCents: 7000, maxGuestCount: 1 });
const villa = buildUnit({ name: 'Villa' });

beforeEach(async () => {
  await renderApp({
    units: [room, villa],
    reservations: [
      buildReservation({ unitId: villa.id, checkIn: '2031-06-13', checkOut: '2031-06-20' }),
    ],
  });
  await pressControl('Find a free unit');
  await pressControl('Tuesday, 10 June');
});

test('the third tap lists the free units with their price', async () => {
  await pressControl('Saturday, 14 June');

  expect(screen.getByText('1 unit free for 4 nights')).toBeOnTheScreen();
  expect(screen.getByText('€280.00')).toBeOnTheScreen();
});

test('a taken unit is offered on nearby dates', async () => {
  await pressControl('Saturday, 14 June');

  expect(screen.getByText('9 – 13 Jun · 1 day earlier')).toBeOnTheScreen();
});

test('a party that no free unit sleeps gets a message', async () => {
  await pressControl('Saturday, 14 June');

  await pressControl('Increase guests');
  await pressControl('Increase guests');

  expect(screen.getByText('Nothing is free for 2 guests on these dates.')).toBeOnTheScreen();
});

test('a second date before the first becomes the check-in', async () => {
  await pressControl('Sunday, 8 June');

  expect(screen.getByRole('button', { name: 'Check-in, Sun 8 Jun' })).toBeOnTheScreen();
});
