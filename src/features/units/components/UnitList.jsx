import { useNavigation } from '@react-navigation/native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import UnitListItem from './UnitListItem.jsx';
import { listReorderedUnitIds } from '../../../domain/units.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useContentStyle } from '../../../hooks/useLayout.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { spacing } from '../../../styles/theme.js';
import { showStorageFailure } from '../../../utils/toasts.js';

export default function UnitList({ units, isReordering }) {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const scrollViewRef = useAnimatedRef();
  const playHaptic = useHaptics();
  const { reorderUnits } = useRecordActions();

  function moveUnit(fromIndex, toIndex) {
    reorderUnits(listReorderedUnitIds(units, fromIndex, toIndex)).catch(showStorageFailure);
  }

  function renderUnit({ item: unit, index }) {
    return (
      <UnitListItem
        unit={unit}
        isReordering={isReordering}
        onPress={() => navigation.navigate('UnitEdit', { unitId: unit.id })}
        onMoveUp={index > 0 ? () => moveUnit(index, index - 1) : undefined}
        onMoveDown={index < units.length - 1 ? () => moveUnit(index, index + 1) : undefined}
      />
    );
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={contentStyle}>
      <Sortable.Grid
        customHandle
        data={units}
        renderItem={renderUnit}
        rowGap={spacing.sm}
        activeItemScale={1.02}
        dragActivationDelay={0}
        overDrag="vertical"
        scrollableRef={scrollViewRef}
        onDragStart={() => playHaptic('medium')}
        onDragEnd={({ fromIndex, toIndex }) => moveUnit(fromIndex, toIndex)}
      />
    </Animated.ScrollView>
  );
}
