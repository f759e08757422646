import { useLayout } from '../../../hooks/useLayout.js';
import { sizes } from '../../../styles/theme.js';

const PHONE_COLUMN_WIDTH = 112;
const TABLET_COLUMN_WIDTH = 184;

export function useUnitColumnWidth() {
  const { safeWidth, isPhoneLandscape } = useLayout();
  const isTablet = safeWidth >= sizes.maxContentWidth && !isPhoneLandscape;
  return isTablet ? TABLET_COLUMN_WIDTH : PHONE_COLUMN_WIDTH;
}
