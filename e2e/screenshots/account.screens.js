import { captureScreen, test } from '../support/screenshots.js';

test('signed out', async ({ openApp }) => {
  const { page } = await openApp({ owner: null });
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await page.getByText('Welcome back').waitFor();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Email').fill('nobody@example.com');
  await page.getByLabel('Password', { exact: true }).fill('not-the-password');
  await pressButton('Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await pressButton('Create an account');
  await captureScreen(page, 'register');

  await pressButton('Sign in');
  await pressButton('Forgot password?');
  await captureScreen(page, 'forgot-password');

  await pressButton('Send code');
  await pressButton('Set new password');
  await captureScreen(page, 'reset-password-errors');
});

test('menu and settings', async ({ openApp }) => {
  const { page } = await openApp({ isPremium: false });
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await pressButton('Menu');
  await captureScreen(page, 'menu');

  await pressButton('Settings');
  await captureScreen(page, 'settings');

  for (const [buttonName, screenName] of [
    ['Currency', 'currency'],
    ['Change password', 'change-password'],
    ['Privacy', 'privacy'],
  ]) {
    await pressButton(buttonName);
    await captureScreen(page, screenName);
    await pressButton('Back');
  }

  await pressButton('Sign out');
  await captureScreen(page, 'sign-out');

  await pressButton('Cancel');
  await pressButton('Delete account and data');
  await pressButton('Continue');
  await captureScreen(page, 'delete-account');
});

test('upgrade', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp({ isPremium: false });
  await openMenuEntry('Upgrade');
  await captureScreen(page, 'upgrade');

  for (const [status, expectedText] of [
    ['failed', 'didn’t go through'],
    ['cancelled', 'was cancelled'],
    ['pending', 'waiting for approval'],
    ['purchased', 'You have Premium'],
  ]) {
    await page.evaluate(
      (buyStatus) => Object.assign(globalThis.stayline.services.billing, { buyStatus }),
      status,
    );
    await page.getByRole('button', { name: 'Buy for' }).click();
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, `upgrade-${status}`);
  }
});

test('upgrade without a store', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp({ isPremium: false, billing: { product: null } });
  await openMenuEntry('Upgrade');
  await captureScreen(page, 'upgrade-unavailable');
});
