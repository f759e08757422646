import { screen } from '@testing-library/react-native';

import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';

test('the result of Restore is announced to screen readers', async () => {
  await renderApp({ services: { config: { isPremiumIncluded: false } } });
  await openMenuEntry('Upgrade');
  await screen.findByRole('button', { name: 'Buy for €29.99' });

  await pressControl('Restore purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^No earlier purchase/);
});
