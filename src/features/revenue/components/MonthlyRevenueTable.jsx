import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { getShortMonthName } from '../trendLabels.js';

function TableRow({ monthText, previousText, currentText, ...viewProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row} {...viewProps}>
      <AppText variant="label" style={styles.monthCell}>
        {monthText}
      </AppText>
      <AppText variant="caption" color="secondary" style={styles.amountCell}>
        {previousText}
      </AppText>
      <AppText variant="label" style={styles.amountCell}>
        {currentText}
      </AppText>
    </View>
  );
}

export default function MonthlyRevenueTable({ trend, previousTrend }) {
  const { formatMoney, formatMonth } = useFormatter();
  return (
    <RowGroup>
      <TableRow aria-hidden previousText="Year before" currentText="Revenue" />
      {trend.revenueByMonth.map(({ month, revenueCents }, index) => {
        const currentText = formatMoney(revenueCents);
        const previousText = formatMoney(previousTrend.revenueByMonth[index].revenueCents);
        return (
          <TableRow
            key={index}
            accessible
            role="group"
            aria-label={`${formatMonth(month)}: ${currentText}, ${previousText} the year before`}
            monthText={getShortMonthName(month)}
            previousText={previousText}
            currentText={currentText}
          />
        );
      })}
    </RowGroup>
  );
}

const createStyles = ({ spacing, typography }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm + 2 },
    monthCell: { flex: 1 },
    amountCell: { flex: 3, textAlign: 'right', fontVariant: typography.amount.fontVariant },
  });
