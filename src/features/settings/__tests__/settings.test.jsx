import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';

async function openSettings() {
  const { server } = await renderApp();
  await openMenuEntry('Settings');
  return server;
}

test.each([
  ['Parallelogram', 'radio', { timelineStyle: 'diagonal' }],
  ['±6 months', 'radio', { timelinePeriod: 'pm6' }],
  ['Dark', 'radio', { theme: 'dark' }],
  ['Sounds', 'switch', { soundOn: false }],
  ['Vibration', 'switch', { vibrationOn: false }],
  ['Occupancy rate', 'switch', { indicatorRate: false }],
  ['Occupied nights', 'switch', { indicatorOccupied: true }],
  ['Vacant nights', 'switch', { indicatorVacant: false }],
])('the %s %s syncs as %j', async (label, role, expectedFields) => {
  const server = await openSettings();

  await pressControl(label, role);

  await waitFor(() => expect(server.listRecords('settings')[0]).toMatchObject(expectedFields));
});

test('a currency found by its name syncs', async () => {
  const server = await openSettings();

  await pressControl(/Currency/);
  await fillField('Search currencies', 'swiss');
  await pressControl(/Swiss Franc/, 'radio');

  await waitFor(() => expect(server.listRecords('settings')[0].currency).toBe('CHF'));
});

test('signing out warns about a change that has not synced', async () => {
  const server = await openSettings();
  server.isOffline = true;
  await pressControl('Sounds', 'switch');

  await pressControl(/Sign out/);

  expect(
    await screen.findByText('You’ll lose 1 change that only this phone has.'),
  ).toBeOnTheScreen();
});
