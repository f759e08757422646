import { readFile } from 'node:fs/promises';

import { createReservationFormPage } from './pages/reservationFormPage.js';
import { createTimelinePage } from './pages/timelinePage.js';
import { expect, test } from './support/fixtures.js';
import { readWorkbook } from '../test/readWorkbook.js';

const DEVICE_OPTIONS = {
  now: new Date('2031-06-09T09:00:00+02:00'),
  contextOptions: { timezoneId: 'Europe/Paris' },
};
const MARTA = {
  guestName: 'Marta',
  checkIn: '2031-06-10',
  checkOut: '2031-06-13',
  nightlyFee: '80.00',
};
const KEN = {
  guestName: 'Ken',
  checkIn: '2031-06-13',
  checkOut: '2031-06-15',
  nightlyFee: '50.00',
};

async function seedUnit(owner, name, reservations = []) {
  const unit = await owner.saveUnit({ name });
  for (const reservation of reservations) {
    await owner.saveReservation({ ...reservation, unitId: unit.id });
  }
}

async function fillNewReservation({ page }, fields) {
  const form = createReservationFormPage(page);
  await form.openNew();
  await form.fillFields(fields);
  return form;
}

test('1. a new account starts empty', async ({ openApp }) => {
  const { page, openMenuEntry } = await openApp({ owner: null });

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(`${crypto.randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill(crypto.randomUUID());
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('button', { name: 'Add your first unit' })).toBeVisible();
  await openMenuEntry('All reservations');
  await expect(page.getByText('No reservations in this range.')).toBeVisible();
});

test('2. nights, total and the bar follow from the dates and the fee', async ({
  openApp,
  owner,
}) => {
  await seedUnit(owner, 'Loft');
  const device = await openApp(DEVICE_OPTIONS);
  const timeline = createTimelinePage(device);
  const form = createReservationFormPage(device.page);

  await timeline.tapCell('Loft', '2031-06-10');
  await form.fillFields(MARTA);

  await expect(device.page.getByText('3 nights × €80.00')).toBeVisible();
  await expect(device.page.getByText('€240.00')).toBeVisible();
  await form.saveReservation();
  expect(await timeline.readBarNights('Marta')).toEqual({
    firstNight: '2031-06-10',
    lastNight: '2031-06-12',
  });
});

test('3. a reservation that shares a night is not saved', async ({ openApp, owner }) => {
  await seedUnit(owner, 'Loft', [MARTA]);
  const device = await openApp(DEVICE_OPTIONS);
  const form = await fillNewReservation(device, {
    ...KEN,
    checkIn: '2031-06-12',
    checkOut: '2031-06-14',
  });

  await form.saveButton.click();

  await expect(device.page.getByText('Overlaps with Marta (10 – 13 Jun).')).toBeVisible();
  expect(await owner.listRecords('reservations')).toHaveLength(1);
});

test('3. a reservation that starts on a check-out day is saved', async ({ openApp, owner }) => {
  await seedUnit(owner, 'Loft', [MARTA]);
  const form = await fillNewReservation(await openApp(DEVICE_OPTIONS), KEN);

  await form.saveReservation();

  await expect.poll(() => owner.listRecords('reservations')).toHaveLength(2);
});

test('4. reminders are scheduled on save and removed on delete', async ({ openApp, owner }) => {
  await seedUnit(owner, 'Loft');
  const device = await openApp(DEVICE_OPTIONS);
  const form = await fillNewReservation(device, { ...MARTA, hasReminders: true });

  await form.saveReservation();
  await expect.poll(device.listReminders).toMatchObject([
    { kind: 'checkIn', fireAt: new Date('2031-06-10T14:00:00+02:00') },
    { kind: 'checkOut', fireAt: new Date('2031-06-13T12:00:00+02:00') },
  ]);

  await createTimelinePage(device).tapBar('Marta');
  await form.deleteReservation();
  await expect.poll(device.listReminders).toEqual([]);
});

test('5. a search shows only matching rows and their totals', async ({ openApp, owner }) => {
  await seedUnit(owner, 'Loft', [MARTA, KEN]);
  const { page, openMenuEntry } = await openApp(DEVICE_OPTIONS);
  await openMenuEntry('All reservations');

  await page.getByLabel('Search guest or unit').fill('mar');

  await expect(page.getByRole('button', { name: /^(Marta|Ken), Loft/ })).toHaveText([/Marta/]);
  await expect(page.getByRole('group', { name: 'Total revenue: €240.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: /reservations?: 1$/i })).toBeVisible();
});

test('6. a shake opens Revenue, whose total is the sum of its units', async ({
  openApp,
  owner,
}) => {
  await seedUnit(owner, 'Loft', [MARTA]);
  await seedUnit(owner, 'Cabin', [KEN]);
  const { page, shake } = await openApp(DEVICE_OPTIONS);

  await shake();

  await expect(page.getByRole('img', { name: 'Total revenue' })).toContainText('€340.00');
  await expect(page.getByRole('radio', { name: /^(Loft|Cabin), / })).toHaveText([
    /€240\.00/,
    /€100\.00/,
  ]);
});

test('7. 3 nights in a 30-day month are 10.0% and one block', async ({ openApp, owner }) => {
  await seedUnit(owner, 'Loft', [MARTA]);
  const { page, openMenuEntry } = await openApp(DEVICE_OPTIONS);

  await openMenuEntry('Occupancy');

  await expect(
    page.getByRole('button', { name: 'Loft, 3 occupied, 27 vacant, 10.0%' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Marta, 10 to 13 June, 3 nights' })).toHaveCount(1);
});

test('8. a new unit order and name survive a restart', async ({ openApp, owner }) => {
  await seedUnit(owner, 'Unit A');
  await seedUnit(owner, 'Unit B');
  const device = await openApp(DEVICE_OPTIONS);
  const timeline = createTimelinePage(device);

  await timeline.dragUnitOnto('Unit B', 'Unit A');
  await expect(timeline.unitCards).toContainText(['Unit B', 'Unit A']);
  await timeline.swipeUnitRight('Unit A');
  await device.page.getByLabel('Name', { exact: true }).fill('Attic');
  await device.page.getByRole('button', { name: 'Save' }).click();
  await timeline.getUnitCard('Attic').waitFor();
  await device.restart();

  await expect(timeline.unitCards).toContainText(['Unit B', 'Attic']);
});

test('9. an offline reservation reaches a second device on reconnect', async ({
  openApp,
  owner,
}) => {
  await seedUnit(owner, 'Loft');
  const firstDevice = await openApp(DEVICE_OPTIONS);
  const secondDevice = await openApp(DEVICE_OPTIONS);
  await firstDevice.setOffline(true);
  const form = await fillNewReservation(firstDevice, MARTA);
  await form.saveReservation();
  await expect(firstDevice.page.getByText('Offline — changes will sync.')).toBeVisible();

  await firstDevice.setOffline(false);

  await expect(createTimelinePage(secondDevice).getBar('Marta')).toBeVisible();
});

test('10. Export shares a workbook with a header and 2 rows', async ({ openApp, owner }) => {
  await seedUnit(owner, 'Loft', [MARTA, KEN]);
  const { page, openMenuEntry } = await openApp(DEVICE_OPTIONS);
  await openMenuEntry('Export');
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export to Excel' }).click();

  const download = await downloadPromise;
  const { rows } = await readWorkbook(await readFile(await download.path()));
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
  expect(rows.map(([, guestName]) => guestName)).toEqual(['Guest', 'Marta', 'Ken']);
});

test('11. a third unit on the free tier opens Upgrade', async ({ openApp, owner }) => {
  await seedUnit(owner, 'Loft');
  await seedUnit(owner, 'Cabin');
  const { page } = await openApp({ isPremium: false });

  await page.getByRole('button', { name: 'Add unit' }).click();

  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
});

test('12. the period starts at ±3 months, and "This year" spans January to December', async ({
  openApp,
  owner,
}) => {
  await seedUnit(owner, 'Loft');
  const device = await openApp(DEVICE_OPTIONS);
  await device.openMenuEntry('Settings');
  await expect(device.page.getByRole('radio', { name: '±3 months' })).toBeChecked();

  await device.page.getByRole('radio', { name: 'This year' }).click();
  await device.page.getByRole('button', { name: 'Back' }).click();

  await expect
    .poll(createTimelinePage(device).readRange)
    .toEqual({ start: '2031-01-01', end: '2031-12-31' });
});
