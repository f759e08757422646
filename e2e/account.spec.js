import { expect, getDateFromToday, test } from './support/fixtures.js';
import { holdRequest } from './support/holdRequest.js';
import { waitForMail } from './support/mail.js';
import { signInOwner } from './support/registerOwner.js';

const NEW_PASSWORD = crypto.randomUUID();

test('a mailed code sets a new password and signs in', async ({ openApp, owner, server }) => {
  const { page } = await openApp({ owner: null });
  await page.getByLabel('Email').fill(owner.email.toUpperCase());
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  const [code] = /\d{6}/.exec((await waitForMail(server, owner.email)).body);

  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Set new password' }).click();

  await expect(page.getByRole('button', { name: 'Add your first unit' })).toBeVisible();
});

test('a password change signs out only the other device', async ({ openApp, owner }) => {
  const otherDevice = await openApp();
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Settings');
  await page.getByRole('button', { name: 'Change password' }).click();

  await page.getByLabel('Current password').fill(owner.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(otherDevice.page.getByText('Please sign in again')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a password change that finishes after Back closes no other screen', async ({
  openApp,
  owner,
}) => {
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Settings');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(owner.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  const releaseRequest = await holdRequest(page, '**/auth/password-change');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await releaseRequest('continue');

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('deleting the account removes it with its local data and reminders', async ({
  openApp,
  owner,
  server,
}) => {
  const unit = await owner.saveUnit();
  await owner.saveReservation({
    unitId: unit.id,
    checkIn: getDateFromToday(2),
    checkOut: getDateFromToday(3),
    notifyCheckIn: true,
  });
  const { page, openMenuEntry, listReminders } = await openApp({
    scheduler: { permission: 'granted' },
  });
  await expect.poll(listReminders).toHaveLength(1);
  await openMenuEntry('Settings');

  await page.getByRole('button', { name: 'Delete account and data' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(owner.password);
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect.poll(listReminders).toEqual([]);
  const storageKeys = await page.evaluate(() => globalThis.stayline.services.storage.getAllKeys());
  expect(storageKeys.filter((key) => key.includes(owner.id))).toEqual([]);
  await expect(signInOwner(server, owner)).rejects.toThrow('401');
});
