import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import RatioBar from '../../../components/RatioBar.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { BOOKING_SOURCE_LABELS } from '../../../domain/reservations.js';
import { spacing } from '../../../styles/theme.js';

function SourceRow({ entry }) {
  const { formatCount, formatMoney, formatPercent } = useFormatter();
  const name = BOOKING_SOURCE_LABELS[entry.key];
  const revenue = formatMoney(entry.revenueCents);
  const share = formatPercent(entry.share);
  const reservations = formatCount(entry.reservationCount, 'reservation');
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${revenue}, ${share}, ${reservations}`}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="option">{name}</AppText>
        <AppText variant="amount">{revenue}</AppText>
      </View>
      <RatioBar ratio={entry.share} />
      <AppText variant="caption" color="secondary">
        {share} · {reservations}
      </AppText>
    </View>
  );
}

/** `entries` are from `listRevenueBySource`. */
export default function SourceBreakdown({ entries }) {
  return (
    <RowGroup>
      {entries.map((entry) => (
        <SourceRow key={entry.key} entry={entry} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs + 2, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
