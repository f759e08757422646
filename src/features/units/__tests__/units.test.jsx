import { screen, waitFor } from '@testing-library/react-native';

import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { fillField, openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';

const villa = buildUnit({ name: 'Garden Villa', color: '#0f766e', sortOrder: 0 });
const loft = buildUnit({ name: 'Loft', sortOrder: 1 });

async function openUnits(options) {
  const app = await renderApp({ units: [villa], ...options });
  await openMenuEntry('Units');
  return app;
}

function findStoredUnit(server, name) {
  return server.listRecords('unit').find((unit) => unit.name === name);
}

test('a new unit is stored trimmed, last and in the least used colour', async () => {
  const { server } = await openUnits();

  await pressControl('Add unit');
  await fillField('Name', '  Sea View ');
  await pressControl('Save');

  await waitFor(() =>
    expect(findStoredUnit(server, 'Sea View')).toMatchObject({ color: '#2563eb', sortOrder: 1 }),
  );
});

test('the usual fee and the maximum of guests are stored', async () => {
  const { server } = await openUnits();

  await pressControl('Edit Garden Villa');
  await fillField('Usual nightly fee', '80,50');
  await pressControl('Increase maximum guests');
  await pressControl('Save');

  await waitFor(() =>
    expect(findStoredUnit(server, 'Garden Villa')).toMatchObject({
      defaultNightlyFeeCents: 8050,
      maxGuestCount: 1,
    }),
  );
});

test.each([
  ['   ', 'Enter a name.'],
  ['GARDEN villa', 'Another unit already has this name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('the name %j is rejected', async (name, expectedMessage) => {
  await openUnits();

  await pressControl('Add unit');
  await fillField('Name', name);
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('closing with unsaved changes asks first and keeps the text', async () => {
  await openUnits();
  await pressControl('Add unit');
  await fillField('Name', 'Cabin');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
});

test('a failed storage write leaves the form open with an error', async () => {
  const { services } = await openUnits();
  await pressControl('Add unit');
  await fillField('Name', 'Cabin');
  services.storage.multiSet = () => Promise.reject(new Error('Disk full'));

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved on your phone/);
});

test('a unit with a reservation cannot be deleted', async () => {
  await openUnits({ reservations: [buildReservation({ unitId: villa.id })] });

  await pressControl('Edit Garden Villa');
  await pressControl('Delete unit');

  expect(screen.getByText('Garden Villa has 1 reservation')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a unit without reservations is deleted after confirmation', async () => {
  await openUnits();

  await pressControl('Edit Garden Villa');
  await pressControl('Delete unit');
  await pressControl('Delete');

  expect(await screen.findByText('No units yet')).toBeOnTheScreen();
});

test('the arrow buttons reorder units', async () => {
  const { server } = await openUnits({ units: [villa, loft] });

  await pressControl('Reorder units');
  await pressControl('Move Loft up');

  await waitFor(() => expect(findStoredUnit(server, 'Loft').sortOrder).toBe(0));
});

test('a rename keeps a fee that another device set while the form was open', async () => {
  const { server } = await openUnits();
  await pressControl('Edit Garden Villa');
  await fillField('Name', 'Cabin');
  server.writeRecords('unit', [{ ...villa, defaultNightlyFeeCents: 9000 }]);
  await screen.findByDisplayValue('90.00');

  await pressControl('Save');

  await waitFor(() => expect(findStoredUnit(server, 'Cabin').defaultNightlyFeeCents).toBe(9000));
});
