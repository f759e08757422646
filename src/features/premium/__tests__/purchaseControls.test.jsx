import { render, screen } from '@testing-library/react-native';

import { createSignedInServices } from '../../../../test/createSignedInServices.js';
import { openMenuEntry, pressControl } from '../../../../test/renderApp.jsx';
import App from '../../../App.jsx';

async function openUpgrade(renderOptions) {
  const config = { isPremiumIncluded: false };
  const { services } = await createSignedInServices({ services: { config } });
  render(<App services={services} />, renderOptions);
  await openMenuEntry('Upgrade');
}

test('Upgrade renders no string outside a Text', async () => {
  await openUpgrade({ unstable_validateStringsRenderedWithinText: true });

  expect(await screen.findByRole('button', { name: 'Buy for €29.99' })).toBeOnTheScreen();
});

test('the result of Restore is announced to screen readers', async () => {
  await openUpgrade();

  await pressControl('Restore purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^No earlier purchase/);
});
