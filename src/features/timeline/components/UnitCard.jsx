import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import RowSlot from './RowSlot.jsx';
import UnitLabel from './UnitLabel.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { useFocusMonth } from '../hooks/useFocusMonth.js';
import { DRAGGABLE_PRESS_PROPS } from '../hooks/useHoldAndDrag.js';
import { useIndicators } from '../hooks/useIndicators.js';

/** The screen reader's alternatives to the gestures on a unit's card and row. */
function listAccessibilityActions(rowIndex, unitCount) {
  return [
    { name: 'book', label: 'New reservation' },
    { name: 'edit', label: 'Edit unit' },
    rowIndex > 0 && { name: 'moveUp', label: 'Move up' },
    rowIndex < unitCount - 1 && { name: 'moveDown', label: 'Move down' },
  ].filter(Boolean);
}

function UnitButton({ unit, unitReservations, rowIndex, unitCount, isDragged, onAction }) {
  const styles = useStyles(createStyles);
  const indicators = useIndicators(unitReservations, useFocusMonth());
  return (
    <Pressable
      {...DRAGGABLE_PRESS_PROPS}
      role="button"
      aria-label={[unit.name, ...indicators].join(', ')}
      accessibilityHint="Opens the unit’s reservations"
      accessibilityActions={listAccessibilityActions(rowIndex, unitCount)}
      onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName, rowIndex)}
      onPress={() => onAction('open', rowIndex)}
      style={({ pressed }) => [styles.card, pressed && styles.pressed, isDragged && styles.dragged]}
    >
      {!isDragged && <UnitLabel unit={unit} indicators={indicators} />}
    </Pressable>
  );
}

/** Calls `onAction(actionName, rowIndex)` with `open` or the name of an accessibility action. */
function UnitCard(buttonProps) {
  return (
    <RowSlot rowIndex={buttonProps.rowIndex}>
      <UnitButton {...buttonProps} />
    </RowSlot>
  );
}

export default memo(UnitCard);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      flex: 1,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      pointerEvents: 'box-only',
    },
    pressed: { backgroundColor: colors.subtle },
    dragged: { backgroundColor: colors.tint },
  });
