import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { ROW_HEIGHT } from '../geometry.js';
import { useTimelineState } from '../TimelineContext.jsx';

/** Positions `children` in the row at `rowIndex`, and slides them while a unit is dragged. */
export default function RowSlot({ rowIndex, children }) {
  const { durations } = useTheme();
  const isAnimated = useTimelineState((state) => state.isMotionEnabled && state.unitDrag !== null);
  const transition = { transitionProperty: 'top', transitionDuration: durations.short };
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.row, { top: rowIndex * ROW_HEIGHT }, isAnimated && transition]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT },
});
