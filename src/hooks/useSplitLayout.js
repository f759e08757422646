import { useMemo } from 'react';

import { useContentStyle, useLayout } from './useLayout.js';
import { spacing } from '../styles/theme.js';

/** Returns the content widths of a `SplitLayout`, and the `contentContainerStyle` of its list. */
export function useSplitLayout() {
  const { isLandscape, safeWidth } = useLayout();
  const { paddingHorizontal, paddingBottom } = useContentStyle();

  return useMemo(() => {
    const gutter = isLandscape ? spacing.lg : paddingHorizontal;
    const contentWidth = safeWidth - 2 * gutter;
    const summaryWidth = isLandscape ? contentWidth / 2 : contentWidth;
    return {
      isSideBySide: isLandscape,
      gutter,
      summaryWidth,
      listWidth: isLandscape ? contentWidth - summaryWidth - gutter : contentWidth,
      listStyle: { paddingHorizontal: gutter, paddingBottom },
    };
  }, [isLandscape, safeWidth, paddingHorizontal, paddingBottom]);
}
