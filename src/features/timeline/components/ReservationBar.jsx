import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import BarFill from './BarFill.jsx';
import BarShape from './BarShape.jsx';
import StickyBarLabel from './StickyBarLabel.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { getBarFrame, getCellsFrame } from '../geometry.js';
import { DRAGGABLE_PRESS_PROPS } from '../hooks/useHoldAndDrag.js';
import { describeBar } from '../labels.js';
import { isDoubleBooked } from '../lanes.js';

const HIGHLIGHT_OUTSET = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'reassign', label: 'Move to another unit' }];

function ReservationBar({
  reservation,
  unit,
  lane,
  range,
  hatchedRange,
  isSlanted,
  isHighlighted,
  isDragged,
  onPress,
  onReassign,
}) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const cellsFrame = getCellsFrame(reservation, range, lane);
  const shapeProps = { frame: getBarFrame(cellsFrame), isSlanted };
  const hasConflict = isDoubleBooked(reservation, lane);

  return (
    <Pressable
      {...DRAGGABLE_PRESS_PROPS}
      role="button"
      aria-label={describeBar({ reservation, unitName: unit.name, hasConflict }, formatter)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onReassign(reservation)}
      onPress={() => onPress(reservation)}
      style={({ pressed }) => [
        styles.cells,
        cellsFrame,
        pressed && styles.pressed,
        isHighlighted && styles.highlighted,
        isDragged && styles.dragged,
      ]}
    >
      {isHighlighted && (
        <BarShape
          {...shapeProps}
          outset={HIGHLIGHT_OUTSET}
          color={colors.surface}
          outlineColor={colors.text}
        />
      )}
      <BarFill
        {...shapeProps}
        reservation={reservation}
        color={unit.color}
        hasConflict={hasConflict}
        hatchedRange={hatchedRange}
      />
      <StickyBarLabel
        reservation={reservation}
        hasConflict={hasConflict}
        left={cellsFrame.left}
        width={cellsFrame.width}
      />
    </Pressable>
  );
}

export default memo(ReservationBar);

const styles = StyleSheet.create({
  cells: { position: 'absolute', justifyContent: 'center', pointerEvents: 'box-only' },
  pressed: { opacity: 0.75 },
  highlighted: { zIndex: 1 },
  dragged: { opacity: 0.3 },
});
