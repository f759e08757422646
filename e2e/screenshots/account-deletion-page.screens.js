import { registerOwner } from '../support/registerOwner.js';
import { captureScreen, expect, test } from '../support/screenshots.js';

async function submitForm(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Delete account and data' }).click();
}

test('account deletion web page', async ({ page, server }) => {
  const owner = await registerOwner(server);
  await page.goto(`${server.apiUrl}/delete-account`);
  await captureScreen(page, 'web-deletion-form');

  await submitForm(page, { ...owner, password: 'wrong' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-deletion-error');

  await submitForm(page, owner);
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await captureScreen(page, 'web-deletion-result');
});
