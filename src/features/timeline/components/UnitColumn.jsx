import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import GridText from './GridText.jsx';
import SwipeToEditPanel from './SwipeToEditPanel.jsx';
import UnitCard from './UnitCard.jsx';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { listReorderedUnitIds } from '../../../domain/units.js';
import { useAddUnit } from '../../../hooks/useAddUnit.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useRecordReader, useUnits } from '../../../hooks/useRecords.js';
import { showStorageFailure } from '../../../utils/toasts.js';
import { ROW_HEIGHT } from '../geometry.js';
import { useMountedUnits } from '../hooks/useMountedUnits.js';
import { useOpenScreen } from '../hooks/useOpenScreen.js';
import { useUnitGestures } from '../hooks/useUnitGestures.js';
import { useTimeline } from '../TimelineContext.jsx';

function UnitCards(cardProps) {
  return useMountedUnits().map((row) => <UnitCard key={row.unit.id} {...row} {...cardProps} />);
}

/** `bottomInset` is the space to leave below the last row. */
export default function UnitColumn({ width, bottomInset }) {
  const styles = useStyles(createStyles);
  const { store } = useTimeline();
  const unitCount = useUnits().length;
  const readRecords = useRecordReader();
  const { reorderUnits } = useRecordActions();
  const openScreen = useOpenScreen();
  const addUnit = useAddUnit();

  const moveUnit = useCallback(
    (units, fromIndex, toIndex) =>
      reorderUnits(listReorderedUnitIds(units, fromIndex, toIndex)).catch(showStorageFailure),
    [reorderUnits],
  );

  const runAction = useCallback(
    (actionName, rowIndex) => {
      const { units } = readRecords();
      const unitId = units[rowIndex]?.id;
      const actions = {
        open: () => openScreen('UnitReservations', { unitId }),
        edit: () => openScreen('UnitEdit', { unitId }),
        book: () => openScreen('ReservationEdit', { unitId, checkIn: store.getState().focusDate }),
        moveUp: () => moveUnit(units, rowIndex, rowIndex - 1),
        moveDown: () => moveUnit(units, rowIndex, rowIndex + 1),
      };
      if (unitId) {
        actions[actionName]();
      }
    },
    [store, readRecords, openScreen, moveUnit],
  );

  const { gesture, swipeRowIndex, swipeDistance } = useUnitGestures({
    onMove: moveUnit,
    onAction: runAction,
  });

  return (
    <View style={[styles.column, { width, paddingBottom: bottomInset }]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} testID="unit-cards" style={{ height: unitCount * ROW_HEIGHT }}>
          <UnitCards unitCount={unitCount} onAction={runAction} />
          <SwipeToEditPanel rowIndex={swipeRowIndex} distance={swipeDistance} width={width} />
        </View>
      </GestureDetector>
      <Touchable aria-label="Add unit" onPress={addUnit} style={styles.addButton}>
        <Icon name="add" size={18} color="accent" />
        <GridText variant="label" color="accent">
          Add unit
        </GridText>
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    column: { overflow: 'hidden', borderRightWidth: 1, borderRightColor: colors.border },
    addButton: {
      height: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.sm + 2,
    },
  });
