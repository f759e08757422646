import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { getMonth } from '../../../domain/dates.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { listAxisTicks } from '../chartGeometry.js';
import { describeTrendRange, getShortMonthName } from '../trendLabels.js';

const PLOT_HEIGHT = 150;
const AXIS_LABEL_HEIGHT = 16;
const MIN_WIDTH_FOR_MONTH_NAMES = 520;

function AxisLabel({ isEmphasized = false, style, children }) {
  return (
    <AppText
      variant={isEmphasized ? 'smallLabel' : 'smallCaption'}
      color={isEmphasized ? 'accent' : 'secondary'}
      allowFontScaling={false}
      style={[{ lineHeight: AXIS_LABEL_HEIGHT }, style]}
    >
      {children}
    </AppText>
  );
}

function LegendItem({ label, barStyle }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.legendItem}>
      <View style={[styles.legendSwatch, barStyle]} />
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </View>
  );
}

/** Paired bars for the months of two trends. `MonthlyRevenueTable` has the same data as text. */
export default function MonthlyRevenueChart({ trend, previousTrend }) {
  const styles = useStyles(createStyles);
  const { formatRoundedMoney } = useFormatter();
  const currentMonth = getMonth(useToday());
  const monthNameLength = useLayout().safeWidth < MIN_WIDTH_FOR_MONTH_NAMES ? 1 : 3;
  const title = describeTrendRange(trend.range);
  const previousTitle = describeTrendRange(previousTrend.range);
  const allMonths = [...trend.revenueByMonth, ...previousTrend.revenueByMonth];
  const ticks = listAxisTicks(Math.max(...allMonths.map((entry) => entry.revenueCents)));
  const getBarSize = ({ revenueCents }) => ({
    height: Math.ceil((PLOT_HEIGHT * revenueCents) / ticks.at(-1)),
  });

  return (
    <Card
      accessible
      role="img"
      aria-label={`Chart of revenue by month, ${title} against ${previousTitle}`}
      style={styles.card}
    >
      <View style={styles.chart}>
        <View style={styles.amountAxis}>
          {ticks.map((cents) => (
            <AxisLabel key={cents}>{formatRoundedMoney(cents)}</AxisLabel>
          ))}
        </View>
        <View style={styles.plot}>
          <View style={styles.grid}>
            {ticks.map((cents) => (
              <View key={cents} style={styles.gridLine} />
            ))}
          </View>
          {trend.revenueByMonth.map((entry, index) => (
            <View key={index} style={styles.column}>
              <View style={styles.barPair}>
                <View
                  style={[
                    styles.bar,
                    styles.previousBar,
                    getBarSize(previousTrend.revenueByMonth[index]),
                  ]}
                />
                <View style={[styles.bar, styles.currentBar, getBarSize(entry)]} />
              </View>
              <AxisLabel isEmphasized={entry.month === currentMonth} style={styles.monthLabel}>
                {getShortMonthName(entry.month).slice(0, monthNameLength)}
              </AxisLabel>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        <LegendItem label={previousTitle} barStyle={styles.previousBar} />
        <LegendItem label={title} barStyle={styles.currentBar} />
      </View>
    </Card>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md, paddingVertical: spacing.md },
    chart: { flexDirection: 'row', gap: spacing.sm },
    amountAxis: {
      height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
      flexDirection: 'column-reverse',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
    },
    plot: { flex: 1, flexDirection: 'row', marginTop: AXIS_LABEL_HEIGHT / 2 },
    grid: {
      position: 'absolute',
      width: '100%',
      height: PLOT_HEIGHT,
      justifyContent: 'space-between',
    },
    gridLine: { height: 1, backgroundColor: colors.border },
    column: { flex: 1, gap: spacing.xs },
    barPair: {
      height: PLOT_HEIGHT,
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      gap: 1,
    },
    bar: { width: '36%', borderTopLeftRadius: 3, borderTopRightRadius: 3 },
    previousBar: { backgroundColor: colors.controlTrack },
    currentBar: { backgroundColor: colors.accent },
    monthLabel: { textAlign: 'center' },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.lg,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
    legendSwatch: { width: 10, height: 10, borderRadius: 3 },
  });
