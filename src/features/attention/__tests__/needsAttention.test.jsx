import { screen } from '@testing-library/react-native';

import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { fillField, openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';

const unit = buildUnit({ name: 'Loft' });

function buildFailingFeed(failureMinutes) {
  const failingSince = new Date(Date.now() - failureMinutes * 60_000).toISOString();
  return {
    id: 'feed-1',
    unitId: unit.id,
    bookingSource: 'airbnb',
    errorMessage: 'This address no longer exists.',
    failingSince,
    updatedAt: failingSince,
    deletedAt: null,
  };
}

async function openRejectedRename() {
  const { server } = await renderApp({ units: [unit] });
  server.rejection = { status: 409, code: 'duplicate_unit_name', message: 'That name is taken.' };
  await openMenuEntry('Units');
  await pressControl('Edit Loft');
  await fillField('Name', 'Attic');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Needs attention: 1 change not saved');
}

test('reviewing a rejected edit opens the form with its values and the message', async () => {
  await openRejectedRename();

  await pressControl('Review Attic');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Attic');
  expect(screen.getByText(/That name is taken\./)).toBeOnTheScreen();
});

test('discarding the last rejected edit leaves nothing to attend to', async () => {
  await openRejectedRename();

  await pressControl('Discard Attic');
  await screen.findByText('Discard this change?');
  await pressControl('Discard change');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('a conflict shows in the banner', async () => {
  const reservation = buildReservation({ unitId: unit.id, hasConflict: true });

  await renderApp({
    units: [unit],
    reservations: [reservation, buildReservation({ unitId: unit.id })],
  });

  expect(screen.getByText('Needs attention: 1 double booking')).toBeOnTheScreen();
});

test('a flagged reservation whose overlap has ended shows no banner', async () => {
  const reservation = buildReservation({ unitId: unit.id, hasConflict: true });

  await renderApp({ units: [unit], reservations: [reservation] });

  expect(screen.queryByText(/Needs attention/)).toBeNull();
});

test('a feed that has failed for an hour is listed with its error', async () => {
  await renderApp({ units: [unit], calendarFeeds: [buildFailingFeed(61)] });

  await pressControl('Needs attention: 1 calendar not updating');

  expect(screen.getByText('This address no longer exists.')).toBeOnTheScreen();
});

test('a feed that has failed for less than an hour shows no banner', async () => {
  await renderApp({ units: [unit], calendarFeeds: [buildFailingFeed(50)] });

  expect(screen.queryByText(/Needs attention/)).toBeNull();
});
