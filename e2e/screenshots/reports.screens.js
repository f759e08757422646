import { buildDataSet } from '../../bench/support/buildDataSet.js';
import { registerOwner } from '../support/registerOwner.js';
import { captureScreen, expect, getDateFromToday, test } from '../support/screenshots.js';

/** Captures the four reports as `<report>-<stateName>`. */
async function captureReports({ page, openMenuEntry }, stateName) {
  await openMenuEntry('All reservations');
  await captureScreen(page, `reservations-${stateName}`);
  await openMenuEntry('Occupancy');
  await captureScreen(page, `occupancy-${stateName}`);
  await openMenuEntry('Revenue chart');
  await captureScreen(page, `revenue-${stateName}`);
  await page.getByRole('button', { name: 'Trends' }).click();
  await captureScreen(page, `trends-${stateName}`);
}

test('reservation lists', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('All reservations');
  await captureScreen(page, 'reservations');

  await page.getByLabel('Search guest or unit').fill('marta');
  await captureScreen(page, 'reservations-search');
  await page.getByLabel('Search guest or unit').fill('zanzibar');
  await captureScreen(page, 'reservations-no-match');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('radio', { name: 'More dates' }).click();
  await page.getByRole('button', { name: /, today/ }).click();
  await captureScreen(page, 'reservations-custom-dates');
  await page.getByRole('button', { name: /, today/ }).click();
  await page.getByRole('button', { name: 'Hide date filter' }).click();
  await captureScreen(page, 'reservations-arrived-earlier');
});

test('revenue and trends', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Revenue chart');
  await captureScreen(page, 'revenue');
  await page.getByRole('radio', { name: /^Sea View/ }).click();
  await page.getByRole('button', { name: 'Hide date filter' }).click();
  await captureScreen(page, 'revenue-selection');

  await page.getByRole('button', { name: 'Trends' }).click();
  await captureScreen(page, 'trends');
  await page.getByRole('radio', { name: 'Calendar year' }).click();
  await captureScreen(page, 'trends-calendar-year');
  await page.getByRole('heading', { name: 'Month by month' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trends-sources');
});

test('occupancy and the list of one unit', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Occupancy');
  await captureScreen(page, 'occupancy');
  await page.getByRole('button', { name: /^Garden Villa, \d+ occupied/ }).click();
  await captureScreen(page, 'unit-reservations');
});

test('export', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp();
  await openMenuEntry('Export');
  await captureScreen(page, 'export');

  const sharing = await page.evaluateHandle(() => {
    const deferred = Promise.withResolvers();
    globalThis.stayline.services.fileSharing.shareBytes = () => deferred.promise;
    return deferred;
  });
  await page.getByRole('button', { name: 'Export to Excel' }).click();
  await captureScreen(page, 'export-progress');
  await sharing.evaluate(({ reject }) => reject(new Error('No space left on device.')));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'export-failed');
});

test('reports of a new account', async ({ openApp, server }) => {
  await captureReports(await openApp({ owner: await registerOwner(server) }), 'empty');
});

test('reports of one unit with long names and the highest fee', async ({ openApp, server }) => {
  const owner = await registerOwner(server);
  const unit = await owner.saveUnit({ name: 'The Old Lighthouse Keeper’s Family Suite' });
  const statuses = ['confirmed', 'tentative', 'blocked', 'cancelled'];
  for (const [index, status] of statuses.entries()) {
    await owner.saveReservation({
      unitId: unit.id,
      guestName: 'Maria Fernanda de los Ángeles Wolfeschlegelsteinhausen',
      nightlyFee: '99999999.99',
      checkIn: getDateFromToday(4 * index),
      checkOut: getDateFromToday(4 * index + 4),
      status,
    });
  }
  await captureReports(await openApp({ owner }), 'long-names');
});

test('reports of 50 units', async ({ openApp, server }) => {
  const owner = await registerOwner(server);
  await owner.insertRecords(buildDataSet({ reservationCount: 1_000 }));
  await captureReports(await openApp({ owner }), '50-units');
});
