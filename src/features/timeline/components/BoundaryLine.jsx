import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { addDays } from '../../../domain/dates.js';
import { getBoundaryKind } from '../boundaries.js';

/** Each dash period divides the row height, so lines that start at different rows align. */
const STROKES = {
  month: { strokeWidth: 1.5, strokeDasharray: [6, 4] },
  year: { strokeWidth: 4, strokeDasharray: [10, 5] },
};

/**
 * The dashed line at the left edge of the parent if `date` starts a month or a year. Android
 * allocates a bitmap for each Svg, so it is only as wide as the line.
 */
export default function BoundaryLine({ date, height }) {
  const { colors } = useTheme();
  const stroke = STROKES[getBoundaryKind(addDays(date, -1), date)];
  if (!stroke) {
    return null;
  }
  const x = stroke.strokeWidth / 2;
  return (
    <View style={[styles.line, { left: -x }]}>
      <Svg width={Math.ceil(stroke.strokeWidth)} height={height}>
        <Line x1={x} x2={x} y2={height} stroke={colors.boundary} {...stroke} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0 },
});
