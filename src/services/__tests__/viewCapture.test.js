import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapture } from '../viewCapture.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };

function captureOnPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  return viewCapture.captureView(viewRef, { width: 3000, height: 1500 });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'pixels', { width: 3000, height: 1500 }],
  ['ios', 'points', { width: 1000, height: 500 }],
])('on %s the size is passed in %s', async (platform, _, expectedSize) => {
  await captureOnPlatform(platform);

  expect(captureRef).toHaveBeenLastCalledWith(viewRef, { format: 'png', ...expectedSize });
});

test.each([
  ['android', 'file:///cache/capture.png'],
  ['ios', '/cache/capture.png'],
])('on %s the result is a file URI', async (platform, nativeResult) => {
  captureRef.mockResolvedValue(nativeResult);

  expect(await captureOnPlatform(platform)).toBe('file:///cache/capture.png');
});
