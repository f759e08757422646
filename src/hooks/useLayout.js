import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../styles/theme.js';

const MIN_TABLET_SIDE = 600;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  return {
    safeWidth: width - insets.left - insets.right,
    isLandscape,
    isPhoneLandscape: isLandscape && height < MIN_TABLET_SIDE,
  };
}

/**
 * Returns the `contentContainerStyle` of a screen's scroll view or list: centred within
 * `maxWidth`, and clear of the home indicator and the raised tab button.
 */
export function useContentStyle(maxWidth = sizes.maxContentWidth) {
  const { safeWidth } = useLayout();
  const insets = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: Math.max(spacing.lg, (safeWidth - maxWidth) / 2),
      paddingTop: spacing.lg,
      paddingBottom: spacing.xl + spacing.sm + insets.bottom,
    }),
    [safeWidth, maxWidth, insets.bottom],
  );
}
