import { act, screen } from '@testing-library/react-native';

import { pressContinue, renderImport } from './renderImport.js';
import { createFakeLocale } from '../../../../test/fakes/deviceFakes.js';
import { fillField, pressControl } from '../../../../test/renderApp.jsx';

function findContinueButton(state) {
  return screen.findByRole('button', { name: 'Continue', ...state });
}

describe('reading a file', () => {
  test('says that import needs a connection', async () => {
    const { services } = await renderImport();

    await act(() => services.network.setOnline(false));

    expect(screen.getByText('Import needs a connection')).toBeOnTheScreen();
  });

  test('rejects a file over 10 MB without uploading it', async () => {
    const { services, listRequestBodies } = await renderImport();
    services.filePicker.spreadsheet.size = 10 * 1024 * 1024 + 1;

    await pressControl('Choose a file');

    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(listRequestBodies('POST /imports/preview')).toEqual([]);
  });

  test('shows the cause of an unreadable file', async () => {
    await renderImport({ getPreview: () => ({ code: 'empty_file', message: 'It is empty.' }) });

    await pressControl('Choose a file');

    expect(await screen.findByText('It is empty.')).toBeOnTheScreen();
  });

  test('uploads the same file again after a network failure', async () => {
    const { server } = await renderImport();
    server.isOffline = true;
    await pressControl('Choose a file');
    await screen.findByText('The file wasn’t read');
    server.isOffline = false;

    await pressControl('Try again');

    expect(await screen.findByText('1 reservation in Bookings.csv')).toBeOnTheScreen();
  });

  test('asks for the file’s language with the device’s preselected', async () => {
    const { listRequestBodies } = await renderImport({
      services: { locale: createFakeLocale({ languageTag: 'tr-TR' }) },
      getPreview: (form) => (form.has('encoding') ? {} : { code: 'invalid_encoding', message: '' }),
    });
    await pressControl('Choose a file');
    expect(await screen.findByRole('radio', { name: 'Turkish' })).toBeChecked();

    await pressContinue();

    await screen.findByText('Check the columns');
    expect(listRequestBodies('POST /imports/preview')[1].get('encoding')).toBe('windows-1254');
  });
});

describe('checking the columns', () => {
  test.each([
    [{ ambiguousDate: '03/04/2031' }, /March 4/, 'dateOrder', 'monthFirst'],
    [{ ambiguousAmount: '1.250 €' }, /1250/, 'decimalSeparator', 'comma'],
  ])('continues only once %j is settled', async (question, answer, optionName, expectedValue) => {
    const { listRequestBodies } = await renderImport({
      getPreview: (form) => (form.has(optionName) ? {} : question),
    });
    await pressControl('Choose a file');
    await findContinueButton({ disabled: true });

    await pressControl(answer, 'radio');

    await findContinueButton({ disabled: false });
    expect(screen.getByRole('radio', { name: answer })).toBeChecked();
    expect(listRequestBodies('POST /imports/preview')[1].get(optionName)).toBe(expectedValue);
  });

  test('converts a foreign currency once the owner enters a rate', async () => {
    await renderImport({
      getPreview: () => ({ currencies: { USD: ['USD'] }, rows: [{ currency: 'USD' }] }),
    });
    await pressControl('Choose a file');
    await pressControl(/Convert to EUR/, 'radio');
    await findContinueButton({ disabled: true });

    await fillField('Exchange rate for USD', '0,5');
    await pressContinue();
    await pressContinue();

    expect(screen.getByRole('radio', { name: '1 new, €120.00 revenue' })).toBeOnTheScreen();
  });

  test('assigns a column to one field at a time', async () => {
    const { listRequestBodies } = await renderImport();
    await pressControl('Choose a file');

    for (const field of ['Unit', 'Guest']) {
      await pressControl(`${field}: No column`);
      await pressControl(/Column C/, 'radio');
      await findContinueButton({ disabled: false });
    }

    const columnMapping = listRequestBodies('POST /imports/preview')[2].get('columnMapping');
    expect(JSON.parse(columnMapping)).toEqual({ unitName: null, guestName: 2 });
  });

  test('sends the meaning of an unknown status', async () => {
    const { listRequestBodies } = await renderImport({
      getPreview: (form) => (form.has('statusMapping') ? {} : { unknownStatuses: ['Pencilled'] }),
    });
    await pressControl('Choose a file');

    await pressControl(/Pencilled/);
    await pressControl('Tentative', 'radio');

    await findContinueButton({ disabled: false });
    const statusMapping = listRequestBodies('POST /imports/preview')[1].get('statusMapping');
    expect(JSON.parse(statusMapping)).toEqual({ Pencilled: 'tentative' });
  });

  test('keeps the current sheet when another one is unreadable', async () => {
    await renderImport({
      getPreview: (form) =>
        form.has('sheet')
          ? { code: 'missing_date_columns', message: 'No dates.' }
          : { sheetNames: ['2031', 'Notes'], sheet: '2031' },
    });
    await pressControl('Choose a file');

    await pressControl('Sheet, 2031');
    await pressControl('Notes', 'radio');

    expect(await screen.findByText('No dates.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sheet, 2031' })).toBeOnTheScreen();
  });
});
