import { screen } from '@testing-library/react-native';

import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { GARDEN_VILLA, LOFT } from '../../../../test/reservationForm.js';

const MARTA = buildReservation({ unitId: GARDEN_VILLA.id });

async function openOccupancy(options) {
  await renderApp({ units: [GARDEN_VILLA, LOFT], reservations: [MARTA], ...options });
  await pressControl('Occupancy', 'tab');
}

test('the summary combines all units', async () => {
  await openOccupancy();

  expect(screen.getByLabelText('All units: 5.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Occupied nights: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Vacant nights: 57')).toBeOnTheScreen();
});

test('the rate of no units is a dash', async () => {
  await openOccupancy({ units: [], reservations: [] });

  expect(screen.getByLabelText('All units: —')).toBeOnTheScreen();
});

test.each([
  ['confirmed', 'Garden Villa, 3 occupied, 27 vacant, 10.0%'],
  ['blocked', 'Garden Villa, 0 occupied, 27 vacant, 3 blocked, 0.0%'],
])('three %s nights read "%s"', async (status, expectedLabel) => {
  await openOccupancy({ reservations: [{ ...MARTA, status }] });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a segment names its reservation and opens it', async () => {
  await openOccupancy({ reservations: [{ ...MARTA, status: 'tentative' }] });

  await pressControl('Marta Silva, 10 to 13 June, 3 nights, Tentative');

  expect(await screen.findByLabelText('Guest name')).toHaveDisplayValue('Marta Silva');
});

test('the title opens a month picker', async () => {
  await openOccupancy();

  await pressControl('June 2031');
  await pressControl('February 2031');

  expect(screen.getByLabelText('Vacant nights: 56')).toBeOnTheScreen();
});

test('of 500 units only the cards near the viewport are mounted', async () => {
  const units = Array.from({ length: 500 }, (_unit, index) =>
    buildUnit({ name: `Room ${index}`, sortOrder: index }),
  );
  await openOccupancy({ units, reservations: [] });

  expect(screen.getByLabelText('Vacant nights: 15,000')).toBeOnTheScreen();
  expect(screen.getAllByText('0 occupied · 30 vacant').length).toBeLessThan(50);
});
