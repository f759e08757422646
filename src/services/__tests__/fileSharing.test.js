import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileSharing } from '../fileSharing.js';

// expo-file-system runs on the in-memory native mock that it ships for jest-expo.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(80, 75, 3, 4);

function getSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

function shareBytesAs(fileName) {
  return fileSharing.shareBytes({ bytes: BYTES, fileName, mimeType: 'application/zip' });
}

test('shareBytes shares a file with those bytes', async () => {
  await shareBytesAs('Reservations.xlsx');

  expect([...(await getSharedFile().bytes())]).toEqual([80, 75, 3, 4]);
});

test('shareFile shares a copy under fileName', async () => {
  const sourceFile = new File(Paths.cache, '5b1d.pdf');
  sourceFile.write('%PDF');

  await fileSharing.shareFile({
    uri: sourceFile.uri,
    fileName: 'Confirmation.pdf',
    mimeType: 'application/pdf',
  });

  expect(getSharedFile().name).toBe('Confirmation.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

test('path and URI delimiters in fileName are replaced', async () => {
  await shareBytesAs('Ana/Rui#2?.pdf');

  expect(getSharedFile().name).toBe('Ana-Rui-2-.pdf');
});

test('a share deletes the file of the previous share', async () => {
  await shareBytesAs('First.xlsx');
  const firstFile = getSharedFile();

  await shareBytesAs('Second.xlsx');

  expect(firstFile.exists).toBe(false);
});

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await fileSharing.shareText('See you on 10 June');

  expect(Share.share).toHaveBeenCalledWith({ message: 'See you on 10 June' });
});
