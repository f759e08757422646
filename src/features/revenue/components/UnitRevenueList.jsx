import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ExcludedAmounts from './ExcludedAmounts.jsx';
import UnitRevenueRow from './UnitRevenueRow.jsx';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import VirtualList from '../../../components/VirtualList.jsx';
import { useSplitLayout } from '../../../hooks/useSplitLayout.js';
import { spacing } from '../../../styles/theme.js';

/** A change of range reorders the rows, and the list must not follow its topmost one. */
const KEEP_SCROLL_OFFSET = { disabled: true };

function NoRevenueCard() {
  return (
    <Card style={styles.emptyCard}>
      <AppText role="heading" aria-level={2} variant="title" style={styles.emptyText}>
        No revenue in this range
      </AppText>
      <AppText color="secondary" style={styles.emptyText}>
        Revenue counts on the check-in day. Add a reservation or choose other dates.
      </AppText>
    </Card>
  );
}

/** `revenue` is from `useRevenue`. `ref` receives the FlashList. */
export default function UnitRevenueList({ ref, revenue, selectedKey, onSelect }) {
  const navigation = useNavigation();
  const { listStyle } = useSplitLayout();
  const { entries, revenueCents, tentativeCents, retainedCents } = revenue;

  return (
    <VirtualList
      ref={ref}
      data={revenueCents > 0 ? entries : []}
      renderItem={({ item, index }) => (
        <UnitRevenueRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          isSelected={item.key === selectedKey}
          onPress={() => onSelect(item.key)}
        />
      )}
      ListHeaderComponent={
        <>
          <ExcludedAmounts tentativeCents={tentativeCents} retainedCents={retainedCents} />
          <View style={styles.heading}>
            <AppText role="heading" aria-level={2} variant="label" color="secondary">
              By unit
            </AppText>
            <Button
              isCompact
              variant="text"
              icon="trending-up"
              label="Trends"
              onPress={() => navigation.navigate('Trends')}
            />
          </View>
        </>
      }
      ListEmptyComponent={NoRevenueCard}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={listStyle}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
  emptyCard: { gap: spacing.sm, paddingVertical: spacing.xl },
  emptyText: { textAlign: 'center' },
});
