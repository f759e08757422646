import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  /** Resolves with the `file:` URI of a PNG of `width` × `height` pixels. */
  async captureView(viewRef, { width, height }) {
    if (Platform.OS === 'android') return captureRef(viewRef, { format: 'png', width, height });

    // On iOS, `captureRef` takes the size in points and resolves with a path.
    const pixelRatio = PixelRatio.get();
    const path = await captureRef(viewRef, {
      format: 'png',
      width: width / pixelRatio,
      height: height / pixelRatio,
    });
    return `file://${path}`;
  },
};
