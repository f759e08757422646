import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import UnitOccupancyCard from './UnitOccupancyCard.jsx';
import VirtualList from '../../../components/VirtualList.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { listMonthWeeks } from '../../../domain/dates.js';
import { useSplitLayout } from '../../../hooks/useSplitLayout.js';
import { spacing } from '../../../styles/theme.js';

const MIN_CARD_WIDTH = 310;
const CARD_GAP = spacing.md;

const getUnitId = (entry) => entry.unit.id;

/** A card for each of `entries`, in as many columns as fit. */
export default function UnitOccupancyList({ entries, month }) {
  const { firstWeekday } = useFormatter();
  const { gutter, listWidth, listStyle } = useSplitLayout();
  const weeks = useMemo(() => listMonthWeeks(month, firstWeekday), [month, firstWeekday]);

  const renderCard = useCallback(
    ({ item }) => (
      <View style={styles.cell}>
        <UnitOccupancyCard month={month} weeks={weeks} {...item} />
      </View>
    ),
    [month, weeks],
  );

  return (
    <VirtualList
      data={entries}
      keyExtractor={getUnitId}
      renderItem={renderCard}
      numColumns={Math.max(1, Math.floor(listWidth / MIN_CARD_WIDTH))}
      contentContainerStyle={{ ...listStyle, paddingHorizontal: gutter - CARD_GAP / 2 }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
});
