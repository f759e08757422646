import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import GridText from './GridText.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { listFreeUnits } from '../../../domain/availability.js';
import { buildDailySchedule } from '../../../domain/dailySchedule.js';
import { MONTH_NAMES } from '../../../domain/dateFormatter.js';
import { addDays, getMonthRange, splitDate } from '../../../domain/dates.js';
import { listCheckInsInRange } from '../../../domain/overlap.js';
import { summarizeRevenue } from '../../../domain/revenue.js';
import { useReservations, useReservationsByUnitId, useUnits } from '../../../hooks/useRecords.js';
import { useFocusMonth } from '../hooks/useFocusMonth.js';
import { useOpenScreen } from '../hooks/useOpenScreen.js';

function SummaryItem({ value, label, color, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={`${value} ${label.toLowerCase()}`}
      style={[styles.item, styles.countItem]}
      {...touchableProps}
    >
      <GridText adjustsFontSizeToFit variant="amount" color={color} style={styles.value}>
        {value}
      </GridText>
      <GridText adjustsFontSizeToFit variant="smallCaption" color="secondary" style={styles.label}>
        {label}
      </GridText>
    </Touchable>
  );
}

function RevenueItem() {
  const styles = useStyles(createStyles);
  const openScreen = useOpenScreen();
  const { formatRoundedMoney } = useFormatter();
  const month = useFocusMonth();
  const range = getMonthRange(month);
  const { revenueCents } = summarizeRevenue(listCheckInsInRange(useReservations(), range));
  const amount = formatRoundedMoney(revenueCents);
  const monthName = MONTH_NAMES[splitDate(range.start).monthIndex];
  return (
    <SummaryItem
      aria-label={`${amount} in ${monthName}`}
      value={amount}
      label={monthName}
      color="accent"
      style={[styles.item, styles.revenueItem]}
      onPress={() => openScreen('Revenue', { month })}
    />
  );
}

/** Today's arrivals, departures and free units, and the revenue of the month in the toolbar. */
export default function SummaryStrip() {
  const styles = useStyles(createStyles);
  const openScreen = useOpenScreen();
  const today = useToday();
  const units = useUnits();
  const reservations = useReservations();
  const reservationsByUnitId = useReservationsByUnitId();

  const countsByLabel = useMemo(() => {
    const { arrivals, departures } = buildDailySchedule(reservations, today);
    const tonight = { checkIn: today, checkOut: addDays(today, 1) };
    const freeUnits = listFreeUnits({ units, reservationsByUnitId, ...tonight });
    return {
      Arriving: arrivals.length,
      Leaving: departures.length,
      'Free tonight': freeUnits.length,
    };
  }, [today, units, reservations, reservationsByUnitId]);

  return (
    <View style={styles.strip}>
      {Object.entries(countsByLabel).map(([label, count]) => (
        <Fragment key={label}>
          <SummaryItem value={count} label={label} onPress={() => openScreen('Arrivals')} />
          <View style={styles.divider} />
        </Fragment>
      ))}
      <RevenueItem />
    </View>
  );
}

const createStyles = ({ colors, fonts, spacing }) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    item: { alignItems: 'center', paddingVertical: spacing.sm },
    countItem: { flex: 1 },
    revenueItem: { minWidth: '25%', maxWidth: '36%', paddingHorizontal: spacing.sm },
    value: { fontFamily: fonts.bold, fontSize: 17 },
    label: { fontSize: 12, lineHeight: 16 },
    divider: { width: 1, marginVertical: spacing.sm + 2, backgroundColor: colors.border },
  });
