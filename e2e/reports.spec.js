import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures.js';
import { buildDataSet } from '../bench/support/buildDataSet.js';
import { buildFormatter } from '../test/builders.js';
import { readWorkbook } from '../test/readWorkbook.js';

const TODAY = '2025-06-10';
const NOW = new Date(`${TODAY}T09:00`);

function getReservationRow(page, guestName) {
  return page.getByRole('button', { name: new RegExp(`^${guestName}, .*€`) });
}

/** Stores 600 consecutive reservations of "Guest 1" to "Guest 600"; the 571st is the next one. */
async function seedLongHistory(owner) {
  const dataSet = buildDataSet({ reservationCount: 600, unitCount: 1, today: TODAY });
  const reservations = dataSet.reservations
    .toReversed()
    .map((reservation, index) => ({ ...reservation, guestName: `Guest ${index + 1}` }));
  await owner.insertRecords({ ...dataSet, reservations });
}

async function scrollUntilInViewport(page, locator, deltaY) {
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('a long list opens at today and scrolls to both of its ends', async ({ openApp, owner }) => {
  await seedLongHistory(owner);
  const { page, openMenuEntry } = await openApp({ now: NOW });

  await openMenuEntry('All reservations');
  await expect(getReservationRow(page, 'Guest 571')).toBeInViewport();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('June 2025');

  await scrollUntilInViewport(page, getReservationRow(page, 'Guest 1'), -20_000);
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText(/2016$/);
  await scrollUntilInViewport(page, getReservationRow(page, 'Guest 600'), 20_000);
});

test('a list that fits on screen shows its first row under its own month', async ({
  openApp,
  owner,
}) => {
  const unit = await owner.saveUnit();
  for (let day = 10; day < 19; day += 1) {
    const dates = { checkIn: `2025-03-${day}`, checkOut: `2025-03-${day + 1}` };
    await owner.saveReservation({ unitId: unit.id, guestName: `Guest ${day}`, ...dates });
  }
  await owner.saveReservation({ unitId: unit.id, checkIn: TODAY, checkOut: '2025-06-13' });
  const contextOptions = { viewport: { width: 820, height: 1280 } };
  const { page, openMenuEntry } = await openApp({ now: NOW, contextOptions });

  await openMenuEntry('All reservations');

  await expect(getReservationRow(page, 'Guest 10')).toBeInViewport();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['March 2025', 'June 2025']);
});

test('a search whose matches are all past shows the latest one', async ({ openApp, owner }) => {
  await seedLongHistory(owner);
  const { page, openMenuEntry } = await openApp({ now: NOW });
  await openMenuEntry('All reservations');

  await page.getByLabel('Search guest or unit').pressSequentially('guest 12');

  await expect(getReservationRow(page, 'Guest 129')).toBeInViewport();
  await expect(getReservationRow(page, 'Guest 127')).toBeInViewport();
});

test('a tap on a slice selects its unit and reveals its row', async ({ openApp, owner }) => {
  for (let roomNumber = 1; roomNumber <= 12; roomNumber += 1) {
    const unit = await owner.saveUnit({ name: `Room ${roomNumber}` });
    await owner.saveReservation({ unitId: unit.id, checkIn: TODAY, checkOut: '2025-06-13' });
  }
  const { page, touch, openMenuEntry } = await openApp({ now: NOW });
  await openMenuEntry('Revenue chart');
  const donut = page.getByRole('img', { name: /^Total revenue/ });
  const donutBox = await donut.boundingBox();

  // Of twelve equal slices, the last lies between 11 and 12 o'clock.
  await touch.tap({ x: donutBox.x + 0.4 * donutBox.width, y: donutBox.y + 0.1 * donutBox.height });

  const selectedRow = page.getByRole('radio', { name: /^Room/, checked: true });
  await expect(selectedRow).toHaveAccessibleName(/^Room 12,/);
  await expect(selectedRow).toBeInViewport();
  expect(await donut.boundingBox()).toEqual(donutBox);
});

test('a swipe over an occupancy calendar changes the month', async ({ openApp, owner }) => {
  const unit = await owner.saveUnit();
  await owner.saveReservation({ unitId: unit.id, checkIn: '2025-06-13', checkOut: '2025-06-16' });
  const { page, touch, openMenuEntry } = await openApp({ now: NOW });
  await openMenuEntry('Occupancy');
  const segment = page.getByRole('button', { name: 'Marta Silva, 13 to 16 June, 3 nights' });
  const { y, height } = await segment.boundingBox();

  await touch.drag(segment, { x: 40, y: y + height / 2 });
  await expect(
    page.getByRole('button', { name: 'Garden Villa, 0 occupied, 31 vacant' }),
  ).toBeVisible();

  await touch.drag({ x: 80, y }, { x: 320, y });
  await expect(
    page.getByRole('button', { name: 'Garden Villa, 3 occupied, 27 vacant' }),
  ).toBeVisible();
});

test('the confirmed rows of an offline export sum to the revenue', async ({ openApp, owner }) => {
  await owner.insertRecords(buildDataSet({ reservationCount: 300, unitCount: 3 }));
  const { page, openMenuEntry, setOffline } = await openApp();
  await setOffline(true);
  await openMenuEntry('Export');
  await page.getByRole('radio', { name: 'This year' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export to Excel' }).click(),
  ]);
  await page.getByRole('button', { name: 'Back' }).click();
  await openMenuEntry('Revenue chart');
  await page.getByRole('radio', { name: 'This year' }).click();

  const [headers, ...rows] = (await readWorkbook(await readFile(await download.path()))).rows;
  const totalCents = rows
    .filter((row) => row[headers.indexOf('Status')] === 'Confirmed')
    .reduce((sum, row) => sum + Math.round(100 * row[headers.indexOf('Total')]), 0);
  expect(totalCents).toBeGreaterThan(0);
  await expect(page.getByRole('img', { name: /^Total revenue/ })).toContainText(
    buildFormatter().formatMoney(totalCents),
  );
});
