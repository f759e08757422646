import { expect, getDateFromToday, test } from './support/fixtures.js';
import {
  buildCsvFile,
  buildWorkbookFile,
  chooseFile,
  continueToReview,
  getSamplePath,
} from './support/importFiles.js';
import { registerOwner } from './support/registerOwner.js';
import { buildSampleGuesthouse } from '../dev/sample/buildSampleGuesthouse.js';
import { parseAmount } from '../src/domain/money.js';

const HEADER = 'Unit,Guest,Check-in,Check-out,Total';
const CURRENT_FILE = buildCsvFile([
  HEADER,
  `Loft,Marta Silva,${getDateFromToday(0)},${getDateFromToday(7)},500.00`,
  `Sea View,Ken Ito,${getDateFromToday(1)},${getDateFromToday(3)},180.50`,
]);
const EXPORTED_KEYS = [
  'unitName',
  'guestName',
  'checkIn',
  'checkOut',
  'adults',
  'children',
  'nightlyFee',
  'priceAdjustment',
  'total',
  'description',
  'status',
  'bookingSource',
  'guestPhone',
  'guestEmail',
];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function openFile({ page, openMenuEntry }, file) {
  await openMenuEntry('Import');
  await chooseFile(page, file);
  return page;
}

async function confirmImport(page, reservationsText) {
  await getButton(page, `Import ${reservationsText}`).click();
  await expect(page.getByRole('heading', { name: `${reservationsText} imported` })).toBeVisible();
}

async function listReservations(owner, keys) {
  const units = await owner.listRecords('units');
  return (await owner.listRecords('reservations')).map((reservation) => {
    const unitName = units.find(({ id }) => id === reservation.unitId).name;
    return keys.map((key) => ({ ...reservation, unitName })[key]);
  });
}

async function sumPaidCents(owner) {
  const payments = await owner.listRecords('payments');
  return payments.reduce((sum, { amount }) => sum + parseAmount(amount), 0);
}

async function readRevenue({ page }) {
  await page.getByRole('tab', { name: 'Revenue' }).click();
  return page.getByLabel(/^Total revenue, /).getAttribute('aria-label');
}

test('imports from the empty timeline, and a second device pulls the result', async ({
  openApp,
  owner,
}) => {
  const secondDevice = await openApp();
  const { page } = await openApp();

  await page.getByRole('button', { name: /^Import/ }).click();
  await chooseFile(page, CURRENT_FILE);
  await continueToReview(page);
  await confirmImport(page, '2 reservations');
  await getButton(page, 'Open the timeline').click();

  await expect(page.getByLabel(/^Marta Silva, Loft/)).toBeVisible();
  await expect(secondDevice.page.getByLabel(/^Ken Ito, Sea View/)).toBeVisible();
  expect(await listReservations(owner, ['total'])).toEqual([['500.00'], ['180.50']]);
});

test('gives the same reservations and revenue when an export is imported', async ({
  openApp,
  owner,
  server,
}) => {
  const now = new Date('2031-06-10T12:00:00Z');
  await owner.insertRecords(buildSampleGuesthouse('2031-06-10'));
  const newOwner = await registerOwner(server);
  const source = await openApp({ now });
  const target = await openApp({ owner: newOwner, now });
  const expectedRevenue = await readRevenue(source);
  await source.openMenuEntry('Export');
  const downloadPromise = source.page.waitForEvent('download');
  await getButton(source.page, 'Export to Excel').click();

  await openFile(target, await (await downloadPromise).path());
  await continueToReview(target.page);
  await getButton(target.page, /^Import \d+ reservations$/).click();
  await getButton(target.page, 'Open the timeline').click();

  const expectedRows = await listReservations(owner, EXPORTED_KEYS);
  expect(new Set((await listReservations(owner, ['status'])).flat())).toEqual(
    new Set(['confirmed', 'tentative', 'blocked', 'cancelled']),
  );
  expect((await listReservations(newOwner, EXPORTED_KEYS)).sort()).toEqual(expectedRows.sort());
  expect(await sumPaidCents(newOwner)).toBe(await sumPaidCents(owner));
  expect(await readRevenue(target)).toBe(expectedRevenue);
});

test('adds nothing when a file is imported twice, even after its unit was renamed', async ({
  openApp,
  owner,
}) => {
  const page = await openFile(await openApp(), getSamplePath('booking-reservations-biff8.xls'));
  await continueToReview(page);
  await confirmImport(page, '4 reservations');
  const [unit] = await owner.listRecords('units');
  await owner.saveUnit({ id: unit.id, name: 'Loft' });

  await getButton(page, 'Import another file').click();
  await chooseFile(page, getSamplePath('booking-reservations-biff8.xls'));
  await continueToReview(page);

  await expect(page.getByRole('radio', { name: '4 duplicate' })).toBeChecked();
  await expect(getButton(page, 'Import')).toBeDisabled();
});

test('undoes an import after a restart', async ({ openApp, owner }) => {
  const device = await openApp();
  const page = await openFile(device, CURRENT_FILE);
  await continueToReview(page);
  await confirmImport(page, '2 reservations');
  await device.restart();

  await device.openMenuEntry('Import');
  await getButton(page, 'Undo import of Bookings.csv').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await owner.listRecords('reservations')).toEqual([]);
  expect(await owner.listRecords('units')).toEqual([]);
});

test('asks for the language of a Windows CSV file', async ({ openApp, owner }) => {
  const device = await openApp({ locale: { languageTag: 'de-DE' } });
  const page = await openFile(device, getSamplePath('owner-german-semicolon-windows-1252.csv'));

  await expect(page.getByRole('radio', { name: 'German' })).toBeChecked();
  await getButton(page, 'Continue').click();
  await continueToReview(page);
  await confirmImport(page, '2 reservations');

  expect(await listReservations(owner, ['unitName', 'guestName', 'total'])).toEqual([
    ['Möwe', 'Jürgen Weiß', '240.00'],
    ['Düne', 'Familie Köhler', '1330.00'],
  ]);
});

test('applies the date order, exchange rate and column that the owner chooses', async ({
  openApp,
  owner,
}) => {
  const file = buildCsvFile(['Room,Who,From,To,Total', 'Loft,Marta,03/04/2031,06/04/2031,£200.00']);
  const page = await openFile(await openApp(), file);
  await expect(getButton(page, 'Continue')).toBeDisabled();

  await page.getByRole('radio', { name: '3 April' }).click();
  await page.getByRole('radio', { name: 'Convert to EUR' }).click();
  await page.getByLabel('Exchange rate for GBP').fill('1,15');
  await getButton(page, 'Guest: No column').click();
  await page.getByRole('radio', { name: 'Who' }).click();
  await continueToReview(page);
  await confirmImport(page, '1 reservation');

  expect(await listReservations(owner, ['guestName', 'checkIn', 'total'])).toEqual([
    ['Marta', '2031-04-03', '230.00'],
  ]);
});

test('splits a row with several rooms over the units that the owner picks', async ({
  openApp,
  owner,
}) => {
  await owner.saveUnit({ name: 'Loft' });
  const page = await openFile(
    await openApp(),
    getSamplePath('booking-reservations-multi-room.csv'),
  );
  await getButton(page, 'Continue').click();

  await page.getByRole('button', { name: /^Noe Carrel booked 2 rooms/ }).click();
  await page.getByRole('checkbox', { name: 'Loft' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Continue').click();
  await confirmImport(page, '4 reservations');

  expect(await listReservations(owner, ['guestName', 'unitName', 'total'])).toEqual([
    ['Eloise Brunel', 'Double Room', '210.00'],
    ['Eloise Brunel', 'Family Room', '210.00'],
    ['Noe Carrel', 'Double Room', '90.00'],
    ['Noe Carrel', 'Loft', '90.00'],
  ]);
});

test('imports the sheets of a workbook one after the other', async ({ openApp, owner }) => {
  const file = await buildWorkbookFile({
    2031: [HEADER.split(','), ['Loft', 'Marta', '2031-06-10', '2031-06-13', 240]],
    2032: [HEADER.split(','), ['Loft', 'Ken', '2032-06-10', '2032-06-13', 270]],
  });
  const page = await openFile(await openApp(), file);
  await continueToReview(page);
  await confirmImport(page, '1 reservation');

  await getButton(page, 'Import another sheet').click();
  await getButton(page, 'Sheet, 2031').click();
  await page.getByRole('radio', { name: '2032' }).click();
  await continueToReview(page);
  await confirmImport(page, '1 reservation');

  expect(await listReservations(owner, ['unitName', 'guestName'])).toEqual([
    ['Loft', 'Marta'],
    ['Loft', 'Ken'],
  ]);
});

test('stores the rows once when the response is lost', async ({ openApp, owner, server }) => {
  const page = await openFile(await openApp(), CURRENT_FILE);
  await continueToReview(page);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(`${server.apiUrl}/imports`, dropResponse, { times: 1 });
  await getButton(page, 'Import 2 reservations').click();

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: '2 reservations imported' })).toBeVisible();
  expect(await owner.listRecords('reservations')).toHaveLength(2);
});

test('says which columns a calendar grid lacks', async ({ openApp }) => {
  const page = await openFile(await openApp(), getSamplePath('error-owner-calendar-grid.csv'));

  await expect(page.getByText('a check-in column and a check-out or nights column')).toBeVisible();
});

test('says that import needs a connection', async ({ openApp }) => {
  const { page, openMenuEntry, setOffline } = await openApp();
  await openMenuEntry('Import');
  await getButton(page, 'Choose a file').waitFor();

  await setOffline(true);

  await expect(page.getByRole('heading', { name: 'Import needs a connection' })).toBeVisible();
});
