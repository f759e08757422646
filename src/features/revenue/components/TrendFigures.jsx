import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { calculateChangeRatio } from '../../../domain/trends.js';
import { spacing } from '../../../styles/theme.js';

const FIGURES = [
  { label: 'Revenue', field: 'revenueCents', formatName: 'formatMoney' },
  { label: 'Nights sold', field: 'nightCount', formatName: 'formatInteger' },
  { label: 'Average nightly rate', field: 'averageNightlyRateCents', formatName: 'formatMoney' },
  {
    label: 'Revenue per available night',
    field: 'revenuePerAvailableNightCents',
    formatName: 'formatMoney',
  },
];

function getChangeBadge(changeRatio, formatPercent) {
  if (changeRatio === null) {
    return null;
  }
  const percentage = formatPercent(Math.abs(changeRatio));
  return changeRatio < 0
    ? { label: `−${percentage}`, tone: 'danger' }
    : { label: `+${percentage}`, tone: 'accent' };
}

function FigureRow({ label, value, previousValue, formatValue, showsChange }) {
  const { formatPercent } = useFormatter();
  const valueText = value === null ? '—' : formatValue(value);
  const comparison = Boolean(previousValue) && `${formatValue(previousValue)} the year before`;
  const badge =
    showsChange && getChangeBadge(calculateChangeRatio(value, previousValue), formatPercent);

  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${valueText}`, comparison, badge?.label].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="option" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="amount">{valueText}</AppText>
      </View>
      {comparison && (
        <View style={styles.line}>
          <AppText variant="caption" color="secondary" style={styles.label}>
            {comparison}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
      )}
    </View>
  );
}

/** The totals and averages of `trend` against `previousTrend`, both from `calculateTrend`. */
export default function TrendFigures({ trend, previousTrend, showsChange }) {
  const formatter = useFormatter();
  return (
    <RowGroup>
      {FIGURES.map(({ label, field, formatName }) => (
        <FigureRow
          key={field}
          label={label}
          value={trend[field]}
          previousValue={previousTrend[field]}
          formatValue={formatter[formatName]}
          showsChange={showsChange}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
