import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import Figure from '../../../components/Figure.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { describeRange } from '../../../domain/dateRanges.js';
import { listCountedReservations } from '../../../domain/reservationList.js';
import { summarizeRevenue } from '../../../domain/revenue.js';

/** The revenue and count of those of `reservations` that check in inside `range`. */
export default function TotalsCard({ reservations, range }) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const { formatInteger, formatMoney } = formatter;
  const { revenueCents, reservationCount, tentativeCents, tentativeCount } = useMemo(
    () => summarizeRevenue(listCountedReservations(reservations, range)),
    [reservations, range],
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Figure
          label="Total revenue"
          value={formatMoney(revenueCents)}
          color="accent"
          style={styles.figure}
        />
        <Figure
          label="Reservations"
          value={formatInteger(reservationCount)}
          style={styles.figure}
        />
      </View>
      <View style={[styles.row, styles.footer]}>
        <AppText variant="label" color="secondary">
          {describeRange(range, formatter)}
        </AppText>
        {tentativeCount > 0 && (
          <AppText variant="caption" color="warning">
            + {formatInteger(tentativeCount)} tentative · {formatMoney(tentativeCents)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    figure: { minWidth: '30%', maxWidth: '100%' },
    footer: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  });
