import path from 'node:path';

import { runPython } from '../../dev/server/python.js';

const WORKBOOK_SCRIPT_PATH = path.resolve('e2e/support/write_workbook.py');

export function getSamplePath(fileName) {
  return path.resolve('server/imports/tests/samples', fileName);
}

export function buildCsvFile(lines, name = 'Bookings.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

export async function buildWorkbookFile(rowsBySheetName) {
  const base64 = await runPython([WORKBOOK_SCRIPT_PATH], {
    input: JSON.stringify(rowsBySheetName),
  });
  const buffer = Buffer.from(base64, 'base64');
  return { name: 'Bookings.xlsx', mimeType: 'application/octet-stream', buffer };
}

/** `file` is a path, or a result of `buildCsvFile` or `buildWorkbookFile`. */
export async function chooseFile(page, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await fileChooserPromise).setFiles(file);
}

/** Goes from the first step to the review without changing anything. */
export async function continueToReview(page) {
  await page.getByRole('heading', { name: 'Check the columns' }).waitFor();
  for (const heading of ['Match your units', 'Review']) {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('heading', { name: heading }).waitFor();
  }
}
