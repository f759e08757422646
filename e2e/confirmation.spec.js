import { chooseLogo, openProperty, TEXT_FILE } from './pages/propertyPage.js';
import { createTimelinePage } from './pages/timelinePage.js';
import { createLogoFile } from './support/createLogoFile.js';
import { expect, test } from './support/fixtures.js';
import { seedReservation } from './support/seedReservation.js';

/** Returns the page in which the browser preview prints the confirmation. */
async function openPrintedConfirmation(device, guestName) {
  const { page } = device;
  await createTimelinePage(device).tapBar(guestName);
  await page.getByRole('button', { name: 'Share confirmation' }).click();
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share as PDF' }).click();
  return popup;
}

test('an uploaded logo prints offline after a restart', async ({ browser, openApp, owner }) => {
  const { guestName } = await seedReservation(owner);
  const device = await openApp();
  const { page } = device;
  await openProperty(device);
  await chooseLogo(page, await createLogoFile(browser));
  await expect(page.getByRole('img', { name: 'Property logo' })).toBeAttached();

  await device.setOffline(true);
  await device.restart();
  await expect(page.getByText('Offline — changes will sync.')).toBeVisible();
  const printedPage = await openPrintedConfirmation(device, guestName);

  await expect(printedPage.locator('header img')).toHaveJSProperty('naturalWidth', 320);
});

test('a logo that is not an image is rejected with the accepted formats', async ({ openApp }) => {
  const device = await openApp();
  await openProperty(device);

  await chooseLogo(device.page, TEXT_FILE);

  await expect(device.page.getByRole('alert')).toHaveText('Choose a PNG, JPEG, WebP or GIF image.');
});

test('a guest name with markup prints as typed', async ({ openApp, owner }) => {
  const { guestName } = await seedReservation(owner, { guestName: '<b>Ana</b> & Co' });
  const device = await openApp();

  const printedPage = await openPrintedConfirmation(device, guestName);

  await expect(printedPage.getByText('<b>Ana</b> & Co', { exact: true })).toBeVisible();
});
