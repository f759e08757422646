import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from '../filePicker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ name: uri.split('/').at(-1), size: 2048 })),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };

test('a spreadsheet keeps its original name', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1f3a.csv', name: 'Bookings.csv', mimeType: 'text/csv' }],
  });

  expect(await filePicker.pickSpreadsheet()).toEqual({
    name: 'Bookings.csv',
    size: 2048,
    formDataPart: { uri: 'file:///cache/1f3a.csv', name: 'Bookings.csv', type: 'text/csv' },
  });
});

test('an image without metadata still has a name and a content type', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/9c2e.png' }] });

  const { formDataPart } = await filePicker.pickImage();

  expect(formDataPart).toEqual({
    uri: 'file:///cache/9c2e.png',
    name: '9c2e.png',
    type: 'application/octet-stream',
  });
});

test('the image picker is asked to convert HEIC', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  await filePicker.pickImage();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 0.9, preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('a cancelled picker resolves with null', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});
