import { registerOwner } from '../support/registerOwner.js';
import { captureScreen, test } from '../support/screenshots.js';

test('units', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Units');
  await page.getByRole('button', { name: 'Edit Garden Villa' }).waitFor();
  await captureScreen(page, 'units');

  await page.getByRole('button', { name: 'Reorder units' }).click();
  await captureScreen(page, 'units-reordering');

  await page.getByRole('button', { name: 'Edit Garden Villa' }).click();
  await captureScreen(page, 'unit-edit');

  await page.getByRole('button', { name: 'Delete unit' }).click();
  await captureScreen(page, 'unit-delete-blocked');
});

test('first unit', async ({ openApp, server }) => {
  const { page, openMenuEntry } = await openApp({ owner: await registerOwner(server) });
  await openMenuEntry('Units');
  await captureScreen(page, 'units-empty');

  await page.getByRole('button', { name: 'Add your first unit' }).click();
  await page.getByLabel('Usual nightly fee').fill('1.234');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'unit-errors');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'unit-discard');
});
