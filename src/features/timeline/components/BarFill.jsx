import { StyleSheet, View } from 'react-native';

import BarShape from './BarShape.jsx';
import Hatching from '../../../components/Hatching.jsx';
import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { DAY_WIDTH, getDateX } from '../geometry.js';

/**
 * The body of a bar: solid when confirmed, outlined when tentative and hatched when blocked. The
 * hatching covers only the dates of `hatchedRange`.
 */
export default function BarFill({ reservation, color, hasConflict, hatchedRange, ...shapeProps }) {
  const { colors } = useTheme();
  const conflictColor = hasConflict ? colors.danger : undefined;

  if (reservation.status === 'blocked') {
    const barRange = { start: reservation.checkIn };
    return (
      <BarShape
        {...shapeProps}
        color={colors.subtle}
        outlineColor={conflictColor ?? colors.controlTrack}
      >
        <Hatching
          startX={Math.max(0, getDateX(hatchedRange.start, barRange))}
          endX={Math.min(shapeProps.frame.width, getDateX(hatchedRange.end, barRange) + DAY_WIDTH)}
          color={colors.controlTrack}
        />
      </BarShape>
    );
  }
  if (reservation.status === 'tentative') {
    return (
      <BarShape {...shapeProps} color={colors.surface} outlineColor={conflictColor ?? color}>
        <View style={[styles.tint, { backgroundColor: color }]} />
      </BarShape>
    );
  }
  return <BarShape {...shapeProps} color={color} outlineColor={conflictColor} />;
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DAY_WIDTH,
    right: -DAY_WIDTH,
    opacity: 0.12,
  },
});
