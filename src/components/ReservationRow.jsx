import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import ReservationCard from './ReservationCard.jsx';
import Touchable from './Touchable.jsx';
import { useFormatter, useToday } from '../contexts/LocaleContext.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { getReservationBadge } from '../domain/reservationBadge.js';
import { getReservationTitle, isPriceMissing } from '../domain/reservations.js';
import { useBalanceDueCents } from '../hooks/useBalanceDueCents.js';
import { useUnitsById } from '../hooks/useRecords.js';

function describePrice(reservation, formatMoney) {
  if (reservation.status === 'blocked') {
    return '';
  }
  return isPriceMissing(reservation) ? 'Price missing' : formatMoney(reservation.totalCents);
}

/** A reservation in a list. Calls `onPress(reservation)`. `note` adds a third line. */
export default function ReservationRow({ reservation, note, onPress }) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const unit = useUnitsById().get(reservation.unitId);
  const badge = getReservationBadge(reservation, useToday());
  const balanceDueCents = useBalanceDueCents(reservation);

  const { checkIn, checkOut } = reservation;
  const title = getReservationTitle(reservation);
  const unitName = unit?.name ?? 'No unit';
  const nights = formatter.formatCount(reservation.nights, 'night');
  const price = describePrice(reservation, formatter.formatMoney);
  const balance = balanceDueCents > 0 && `${formatter.formatMoney(balanceDueCents)} due`;
  const spokenDates = formatter.formatLongDateRange(checkIn, checkOut);
  const label = [title, unitName, spokenDates, nights, price, balance, badge?.label, note]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onPress(reservation)}>
      <ReservationCard
        unit={unit}
        title={title}
        badge={badge}
        trailing={
          <AppText
            variant={isPriceMissing(reservation) ? 'label' : 'amount'}
            color={isPriceMissing(reservation) ? 'warning' : 'text'}
            style={reservation.status === 'cancelled' && styles.cancelledPrice}
          >
            {price}
          </AppText>
        }
      >
        <View style={styles.line}>
          <AppText variant="caption" color="secondary" style={styles.detail}>
            {unitName} · {formatter.formatDateRange(checkIn, checkOut)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {nights}
          </AppText>
        </View>
        {Boolean(note || balance) && (
          <View style={styles.line}>
            <AppText variant="caption" color="secondary" numberOfLines={2} style={styles.detail}>
              {note}
            </AppText>
            <AppText variant="label" color="warning">
              {balance}
            </AppText>
          </View>
        )}
      </ReservationCard>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    line: { flexDirection: 'row', gap: spacing.sm },
    detail: { flex: 1 },
    cancelledPrice: { color: colors.secondary, textDecorationLine: 'line-through' },
  });
