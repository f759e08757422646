import Svg, { Polygon, Rect } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext.jsx';

/** `isInverted` swaps the colours, for use on the header colour. */
export default function Logo({ size, isInverted = false }) {
  const { colors } = useTheme();
  const tileColor = isInverted ? colors.onPrimary : colors.primary;
  const barColor = isInverted ? colors.primary : colors.onPrimary;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={tileColor} />
      <Polygon points="25,15 52,15 48,24 21,24" fill={barColor} />
      <Polygon points="16,27.5 52,27.5 48,36.5 12,36.5" fill={barColor} opacity={0.65} />
      <Polygon points="16,40 43,40 39,49 12,49" fill={barColor} />
    </Svg>
  );
}
