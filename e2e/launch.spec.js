import { expect, test } from './support/fixtures.js';

test('the app opens from storage after a restart without a network', async ({ openApp, owner }) => {
  await owner.saveUnit({ name: 'Garden Villa' });
  const device = await openApp();
  await expect(device.page.getByText('Garden Villa')).toBeVisible();
  await device.setOffline(true);

  await device.restart();

  await expect(device.page.getByText('Garden Villa')).toBeVisible();
  await expect(device.page.getByText('Offline — changes will sync.')).toBeVisible();
});
