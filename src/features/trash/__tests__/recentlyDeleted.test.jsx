import { screen, waitFor } from '@testing-library/react-native';

import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';

const unit = buildUnit({ name: 'Loft' });
const deletedReservation = buildReservation({
  unitId: unit.id,
  guestName: 'Marta Silva',
  deletedAt: '2031-05-30T10:00:00.000Z',
});

async function restoreMarta(records) {
  const { server } = await renderApp({ units: [unit], ...records });
  await openMenuEntry('Recently deleted');
  await pressControl('Restore Marta Silva');
  return server;
}

test('a reservation deleted on another device is restored', async () => {
  const server = await restoreMarta({ reservations: [deletedReservation] });

  await waitFor(() => expect(server.listRecords('reservation')[0].deletedAt).toBeNull());
});

test('a restore onto taken nights names the guest and changes nothing', async () => {
  const otherReservation = buildReservation({ unitId: unit.id, guestName: 'Ken Ito' });

  await restoreMarta({ reservations: [deletedReservation, otherReservation] });

  expect(screen.getByText('Not restored. Overlaps with Ken Ito (10 – 13 Jun).')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore Marta Silva' })).toBeOnTheScreen();
});

test('a reservation of a deleted unit is restored to the chosen unit', async () => {
  const deletedUnit = buildUnit({ name: 'Cabin', deletedAt: '2031-05-31T10:00:00.000Z' });
  const server = await restoreMarta({
    units: [unit, deletedUnit],
    reservations: [{ ...deletedReservation, unitId: deletedUnit.id }],
  });

  await pressControl('Loft', 'radio');

  await waitFor(() =>
    expect(server.listRecords('reservation')[0]).toMatchObject({
      unitId: unit.id,
      deletedAt: null,
    }),
  );
});

test('a restore without any unit says to add one', async () => {
  await restoreMarta({
    units: [{ ...unit, deletedAt: '2031-05-31T10:00:00.000Z' }],
    reservations: [deletedReservation],
  });

  expect(
    screen.getByText('Not restored. Its unit has been deleted. Add a unit first.'),
  ).toBeOnTheScreen();
});

test('a double tap on Restore does not restore the next row', async () => {
  const nextReservation = buildReservation({
    unitId: unit.id,
    guestName: 'Ken Ito',
    checkIn: '2031-07-01',
    checkOut: '2031-07-04',
    deletedAt: '2031-05-29T10:00:00.000Z',
  });
  await restoreMarta({ reservations: [deletedReservation, nextReservation] });

  await pressControl('Restore Ken Ito');

  expect(screen.getByRole('button', { name: 'Restore Ken Ito' })).toBeOnTheScreen();
});
