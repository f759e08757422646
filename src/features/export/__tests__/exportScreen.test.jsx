import { screen, waitFor } from '@testing-library/react-native';

import { buildReservation } from '../../../../test/builders.js';
import { readWorkbook } from '../../../../test/readWorkbook.js';
import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { GARDEN_VILLA } from '../../../../test/reservationForm.js';

const RESERVATIONS = [
  { guestName: 'Ken Ito', checkIn: '2031-04-29', checkOut: '2031-05-02' },
  { guestName: 'Marta Silva', checkIn: '2031-05-31', checkOut: '2031-06-03' },
].map((fields) => buildReservation({ unitId: GARDEN_VILLA.id, ...fields }));

async function openExport() {
  const { services } = await renderApp({ units: [GARDEN_VILLA], reservations: RESERVATIONS });
  await openMenuEntry('Export');
  return services;
}

async function exportFile({ sharedFiles }) {
  await pressControl('Export to Excel');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const { rows } = await readWorkbook(sharedFiles[0].bytes);
  return { ...sharedFiles[0], guestNames: rows.slice(1).map((row) => row[1]) };
}

test('all reservations go to the share sheet as an .xlsx file', async () => {
  const { fileSharing } = await openExport();

  expect(await exportFile(fileSharing)).toMatchObject({
    fileName: 'Stayline reservations 2031-06-01.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    guestNames: ['Ken Ito', 'Marta Silva'],
  });
});

test('a range selects by check-in, as revenue does', async () => {
  const { fileSharing } = await openExport();

  await pressControl('Last month', 'radio');

  expect(await exportFile(fileSharing)).toMatchObject({
    fileName: 'Stayline reservations 2031-05-01 to 2031-05-31.xlsx',
    guestNames: ['Marta Silva'],
  });
});

test('the button is disabled while an export is in progress', async () => {
  const { fileSharing } = await openExport();
  const shareBytes = jest.spyOn(fileSharing, 'shareBytes').mockReturnValue(new Promise(() => {}));

  await pressControl('Export to Excel');
  await waitFor(() => expect(shareBytes).toHaveBeenCalled());

  expect(screen.getByRole('button', { name: 'Preparing your file…' })).toBeDisabled();
});

test('a failed export shows an error that a successful retry removes', async () => {
  const { fileSharing } = await openExport();
  jest.spyOn(fileSharing, 'shareBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Export to Excel');
  await screen.findByText(/^The file couldn’t be shared/);

  await exportFile(fileSharing);

  expect(screen.queryByRole('alert')).toBeNull();
});
