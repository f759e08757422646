import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { photoLibrary } from '../photoLibrary.js';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('saveImage adds the image with write-only permission', async () => {
  requestPermissionsAsync.mockImplementation(async (isWriteOnly) => ({ granted: isWriteOnly }));

  expect(await photoLibrary.saveImage('file:///cache/june.png')).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/june.png');
});

test('saveImage returns denied without permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoLibrary.saveImage('file:///cache/june.png')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
