import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { UNIT_COLORS } from '../../../domain/units.js';

const CELL_X_POSITIONS = [12, 43, 74];
const CELL_Y_POSITIONS = [14, 36, 56, 76];
const BARS = [
  { x: 164, y: 16, width: 44, colorIndex: 0 },
  { x: 212, y: 16, width: 40, colorIndex: 0 },
  { x: 180, y: 41, width: 58, colorIndex: 1 },
  { x: 164, y: 66, width: 28, colorIndex: 2 },
  { x: 206, y: 66, width: 46, colorIndex: 2 },
];

/** A spreadsheet that becomes a timeline. */
export default function ImportIllustration() {
  const { colors } = useTheme();
  const panel = {
    y: 1,
    width: 110,
    height: 97,
    rx: 12,
    fill: colors.surface,
    stroke: colors.border,
  };
  return (
    <View aria-hidden>
      <Svg width={264} height={108}>
        <Rect x={1} {...panel} />
        <Rect x={153} {...panel} />
        {CELL_Y_POSITIONS.flatMap((y, rowIndex) =>
          CELL_X_POSITIONS.map((x) => (
            <Rect
              key={`${x},${y}`}
              {...{ x, y, width: 26, height: 9, rx: 3 }}
              fill={rowIndex === 0 ? colors.control : colors.border}
            />
          )),
        )}
        <Path
          d="M122 50h20m-7-7 7 7-7 7"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {BARS.map(({ colorIndex, ...bar }) => (
          <Rect
            key={`${bar.x},${bar.y}`}
            {...bar}
            height={17}
            rx={5}
            fill={UNIT_COLORS[colorIndex].value}
          />
        ))}
      </Svg>
    </View>
  );
}
