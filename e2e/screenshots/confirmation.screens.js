import { chooseLogo, TEXT_FILE } from '../pages/propertyPage.js';
import { createReservationFormPage } from '../pages/reservationFormPage.js';
import { createLogoFile } from '../support/createLogoFile.js';
import { findSampleReservation } from '../support/findSampleReservation.js';
import { captureScreen, expect, registerSampleOwner, test } from '../support/screenshots.js';

test('property and confirmation', async ({ browser, openApp, server }) => {
  const owner = await registerSampleOwner(server);
  const { page, setOffline } = await openApp({ owner });
  const form = createReservationFormPage(page);
  await form.openById((await findSampleReservation(owner, 'Marta Silva', -3)).id);
  await form.fillFields({ agreedPrice: '680' });
  await page.getByRole('button', { name: 'Share confirmation' }).click();
  await page.getByRole('button', { name: 'Save and continue' }).click();

  await page.getByRole('button', { name: 'Change name or logo' }).click();
  await chooseLogo(page, TEXT_FILE);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'property-error');

  await chooseLogo(page, await createLogoFile(browser));
  await expect(page.getByText('Logo saved')).toBeVisible();
  await expect(page.getByText('Logo saved')).toBeHidden();
  await captureScreen(page, 'property');

  await setOffline(true);
  await captureScreen(page, 'property-offline');
  await setOffline(false);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('heading', { name: 'Booking confirmation' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'confirmation');

  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share as PDF' }).click();
  // The popup is busy with its print dialog, so a second page prints the same document.
  const documentPage = await page.context().newPage();
  await documentPage.goto((await popup).url());
  await documentPage.pdf({ path: 'screenshots/confirmation.pdf', preferCSSPageSize: true });
});
