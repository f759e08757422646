import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import DragStatus from './DragStatus.jsx';
import StaticBar from './StaticBar.jsx';
import UnitLabel from './UnitLabel.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { useUnitsById } from '../../../hooks/useRecords.js';
import { getCellsFrame, HEADER_HEIGHT, ROW_HEIGHT } from '../geometry.js';
import { useTimeline, useTimelineState } from '../TimelineContext.jsx';
import { getRequiredRange, OVERSCAN } from '../windowing.js';

function DraggedView({ style, children }) {
  const { dragTranslation } = useTimeline();
  const position = useAnimatedStyle(() => {
    const { x, y } = dragTranslation.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[style, position]}>{children}</Animated.View>;
}

function DraggedBar({ origin: { reservation, rowIndex }, columnWidth, isSlanted }) {
  const styles = useStyles(createStyles);
  const { viewport } = useTimeline();
  const range = useTimelineState((state) => state.range);
  const offset = useTimelineState((state) => state.dragStartOffset);
  const unit = useUnitsById().get(reservation.unitId);
  const frame = getCellsFrame(reservation, range);
  return (
    <View style={[styles.gridArea, { left: columnWidth }]}>
      <DraggedView style={StyleSheet.absoluteFill}>
        <StaticBar
          reservation={reservation}
          color={unit?.color}
          isSlanted={isSlanted}
          cellsFrame={{
            ...frame,
            left: frame.left - offset.x,
            top: rowIndex * ROW_HEIGHT - offset.y,
          }}
          parentWidth={Infinity}
          hatchedRange={getRequiredRange(offset.x, viewport.getSize().width, OVERSCAN.x, range)}
        />
      </DraggedView>
    </View>
  );
}

function DraggedUnitCard({ unitDrag: { units, fromIndex }, columnWidth }) {
  const styles = useStyles(createStyles);
  const offset = useTimelineState((state) => state.dragStartOffset);
  const top = HEADER_HEIGHT + fromIndex * ROW_HEIGHT - offset.y;
  return (
    <DraggedView style={[styles.unitCard, { top, width: columnWidth }]}>
      <UnitLabel unit={units[fromIndex]} indicators={[]} />
    </DraggedView>
  );
}

/** Shows what follows the finger. It lies outside the scroll views, so auto-scroll cannot move it. */
export default function DragOverlay({ columnWidth, isSlanted }) {
  const styles = useStyles(createStyles);
  const origin = useTimelineState((state) => state.dragOrigin);
  const planType = useTimelineState((state) => state.dragPlan?.type);
  const unitDrag = useTimelineState((state) => state.unitDrag);
  return (
    <View style={styles.overlay}>
      {(planType === 'move' || planType === 'swap') && (
        <DraggedBar origin={origin} columnWidth={columnWidth} isSlanted={isSlanted} />
      )}
      {origin && <DragStatus />}
      {unitDrag && <DraggedUnitCard unitDrag={unitDrag} columnWidth={columnWidth} />}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    gridArea: { position: 'absolute', top: HEADER_HEIGHT, right: 0, bottom: 0, overflow: 'hidden' },
    unitCard: {
      position: 'absolute',
      left: spacing.xs,
      height: ROW_HEIGHT,
      borderRadius: radii.control,
      backgroundColor: colors.raisedSurface,
      boxShadow: shadows.raised,
    },
  });
