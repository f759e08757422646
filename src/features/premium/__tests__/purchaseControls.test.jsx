import { screen } from '@testing-library/react-native';

import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';

/** React Native reports each of these as an error, and the test renderer does not. */
function listStringsOutsideText({ type, children }) {
  if (type === 'Text') {
    return [];
  }
  return children.flatMap((child) =>
    typeof child === 'string' ? [child] : listStringsOutsideText(child),
  );
}

beforeEach(async () => {
  await renderApp({ services: { config: { isPremiumIncluded: false } } });
  await openMenuEntry('Upgrade');
  await screen.findByRole('button', { name: 'Buy for €29.99' });
});

test('Upgrade renders no string outside a Text', () => {
  expect(listStringsOutsideText(screen.root)).toEqual([]);
});

test('the result of Restore is announced to screen readers', async () => {
  await pressControl('Restore purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^No earlier purchase/);
});
