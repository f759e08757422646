import { render, screen } from '@testing-library/react-native';

import { buildUnit } from '../../../../test/builders.js';
import { createFakeBilling } from '../../../../test/fakes/createFakeBilling.js';
import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';
import App from '../../../App.jsx';

function renderFreeTier(billingOptions) {
  return renderApp({
    units: [buildUnit({ name: 'Room 1' }), buildUnit({ name: 'Room 2' })],
    services: {
      billing: createFakeBilling(billingOptions),
      config: { isPremiumIncluded: false },
    },
  });
}

test('after a purchase, adding the third unit continues', async () => {
  await renderFreeTier();
  await openMenuEntry('Units');
  await pressControl('Add unit');

  await pressControl('Buy for €29.99');

  expect(await screen.findByRole('heading', { name: 'New unit' })).toBeOnTheScreen();
});

test('Export opens Upgrade on the free tier', async () => {
  await renderFreeTier();

  await openMenuEntry('Export');

  expect(await screen.findByText('Your records, in Excel')).toBeOnTheScreen();
});

test.each([
  ['pending', /waiting for approval/],
  ['cancelled', /You weren’t charged/],
  ['failed', /didn’t go through/],
])('a %s purchase shows a message and leaves premium off', async (buyStatus, expectedMessage) => {
  await renderFreeTier({ buyStatus });
  await openMenuEntry('Upgrade');

  await pressControl('Buy for €29.99');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText('You have Premium')).toBeNull();
});

test('without a store, Upgrade says so and Buy is disabled', async () => {
  await renderFreeTier({ product: null });

  await openMenuEntry('Upgrade');

  expect(await screen.findByText(/Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('Restore without an earlier purchase says so', async () => {
  await renderFreeTier();
  await openMenuEntry('Upgrade');

  await pressControl('Restore purchase');

  expect(await screen.findByText(/No earlier purchase/)).toBeOnTheScreen();
});

test('a restored purchase is kept after a restart', async () => {
  const { services } = await renderFreeTier({ restoreStatus: 'purchased' });
  await openMenuEntry('Upgrade');
  await pressControl('Restore purchase');
  await screen.findByText('You have Premium');

  screen.unmount();
  render(<App services={services} />);
  await openMenuEntry('Upgrade');

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});
