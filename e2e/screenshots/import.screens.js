import { holdRequest } from '../support/holdRequest.js';
import {
  buildWorkbookFile,
  chooseFile,
  continueToReview,
  getSamplePath,
} from '../support/importFiles.js';
import { registerOwner } from '../support/registerOwner.js';
import { captureScreen, test } from '../support/screenshots.js';

const SEASON_ROWS = [
  ['Room', 'Name', 'Arrival', 'Departure', 'Price', 'Status', 'Rooms'],
  ['Garden Villa', 'Marta Silva', '2031-06-07', '2031-06-11', 720],
  ['Garden Villa', 'Ken Ito', '2031-06-10', '2031-06-14', 540],
  ['Sea View', 'Amara Obi', '2031-06-10', '2031-06-15', 700],
  ['Sea View', 'Henriette von Schönberg-Waldenfels', '2031-06-16', '2031-06-28', 11_680, 'Option'],
  ['Sea View', 'Tom Reed', '2031-07-01', 'tbc', 280],
  ['Loft', 'Lucia Rossi', '2031-07-02', '2031-07-04', 220, 'Cancelled'],
  ['Loft', 'Wei Chen', '2031-07-09', '2031-07-12', 660, 'Confirmed', 2],
  ['Total', '', '', '', 14_800],
];
const AMBIGUOUS_ROWS = [
  ['Guest', 'From', 'To', 'Total', 'Status'],
  ['Marta Silva', '03/04/2031', '06/04/2031', '£1,250', 'Pencilled in'],
];

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function captureStep(page, heading, name) {
  await page.getByRole('heading', { name: heading }).waitFor();
  await captureScreen(page, name);
}

test('import steps', async ({ openApp, server }) => {
  const owner = await registerOwner(server);
  const unit = await owner.saveUnit({ name: 'Garden Villa' });
  await owner.saveReservation({ unitId: unit.id, checkIn: '2031-06-07', checkOut: '2031-06-11' });
  const { page, openMenuEntry } = await openApp({ owner });
  await openMenuEntry('Import');
  await captureStep(page, 'Bring your bookings along', 'import-start');

  await chooseFile(page, await buildWorkbookFile({ 2031: SEASON_ROWS }));
  await captureStep(page, 'Check the columns', 'import-columns');
  await pressButton(page, 'Total: Price');
  await captureScreen(page, 'import-column-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'import-units');
  await pressButton(page, /^Wei Chen/);
  await captureScreen(page, 'import-unit-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Continue');
  for (const category of ['new', 'duplicate', 'overlapping', 'unreadable', 'left out']) {
    await page.getByRole('radio', { name: category }).click();
    await captureScreen(page, `import-review-${category.replace(' ', '-')}`);
  }

  const releaseRequest = await holdRequest(page, `${server.apiUrl}/imports`);
  await pressButton(page, 'Import 3 reservations');
  await captureStep(page, 'Importing', 'import-progress');
  await releaseRequest('abort');
  await captureStep(page, 'The import didn’t finish', 'import-failed');
  await pressButton(page, 'Try again');
  await captureStep(page, '3 reservations imported', 'import-done');
  await pressButton(page, 'Import another file');
  await captureStep(page, 'Recent imports', 'import-recent');
  await pressButton(page, 'Undo import of Bookings.xlsx');
  await captureScreen(page, 'import-undo');
});

test('import questions and errors', async ({ openApp, server }) => {
  const { page, openMenuEntry, setOffline } = await openApp({ isPremium: false });
  await openMenuEntry('Import');
  const releaseRequest = await holdRequest(page, `${server.apiUrl}/imports/preview`);
  await chooseFile(page, getSamplePath('error-owner-calendar-grid.csv'));
  await captureStep(page, 'Reading your file', 'import-reading');
  await releaseRequest('continue');
  await captureStep(page, 'This file can’t be imported', 'import-unreadable-file');

  await chooseFile(page, getSamplePath('owner-german-semicolon-windows-1252.csv'));
  await page.getByRole('radio', { name: 'German' }).click();
  await captureScreen(page, 'import-language');
  await pressButton(page, 'Continue');
  await continueToReview(page);
  await pressButton(page, 'Back');
  await captureStep(page, 'Match your units', 'import-unit-limit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await chooseFile(page, await buildWorkbookFile({ 2031: AMBIGUOUS_ROWS, 2032: AMBIGUOUS_ROWS }));
  await captureStep(page, 'Check the columns', 'import-questions');
  await page.getByRole('radio', { name: '3 April' }).click();
  await page.getByRole('radio', { name: '1250' }).click();
  await page.getByRole('radio', { name: 'Convert to EUR' }).click();
  await page.getByLabel('Exchange rate for GBP').fill('1.15');
  await captureScreen(page, 'import-currency');
  await pressButton(page, 'Back');

  await setOffline(true);
  await captureStep(page, 'Import needs a connection', 'import-offline');
});
