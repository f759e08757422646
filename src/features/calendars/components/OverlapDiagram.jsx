import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { countNights } from '../../../domain/dates.js';
import { getReservationTitle } from '../../../domain/reservations.js';
import { useUnitsById } from '../../../hooks/useRecords.js';
import { measureOverlap } from '../conflicts.js';

/** Returns the style that places `dates` on a horizontal axis that spans `axisDates`. */
function getSpanStyle(dates, axisDates) {
  const percentPerNight = 100 / countNights(axisDates.checkIn, axisDates.checkOut);
  return {
    left: `${countNights(axisDates.checkIn, dates.checkIn) * percentPerNight}%`,
    width: `${countNights(dates.checkIn, dates.checkOut) * percentPerNight}%`,
  };
}

/** Draws two reservations as bars, with their shared nights marked. */
export default function OverlapDiagram({ reservation, otherReservation }) {
  const styles = useStyles(createStyles);
  const { formatCount, formatDateRange, formatDateWithWeekday } = useFormatter();
  const unit = useUnitsById().get(reservation.unitId);
  const { sharedDates, sharedNightCount, combinedDates } = measureOverlap(
    reservation,
    otherReservation,
  );

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="title">
        {unit?.name ?? 'This unit'} is booked twice
      </AppText>
      <AppText variant="label" color="danger">
        {formatDateRange(sharedDates.checkIn, sharedDates.checkOut)} ·{' '}
        {formatCount(sharedNightCount, 'night')}
      </AppText>
      <View aria-hidden style={styles.lanes}>
        <View style={[styles.sharedNights, getSpanStyle(sharedDates, combinedDates)]} />
        {[reservation, otherReservation].map((item) => (
          <View
            key={item.id}
            style={[
              styles.bar,
              unit && item === otherReservation && { backgroundColor: unit.color },
              getSpanStyle(item, combinedDates),
            ]}
          >
            <AppText variant="label" color="onPrimary" numberOfLines={1} style={styles.barLabel}>
              {getReservationTitle(item)}
            </AppText>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {[combinedDates.checkIn, combinedDates.checkOut].map((date) => (
          <AppText key={date} variant="caption" color="secondary">
            {formatDateWithWeekday(date)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    lanes: { gap: spacing.xs, marginTop: spacing.md, paddingVertical: spacing.sm },
    sharedNights: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: radii.small,
      backgroundColor: colors.dangerTint,
    },
    bar: { overflow: 'hidden', borderRadius: radii.small, backgroundColor: colors.dangerFill },
    barLabel: { margin: spacing.sm },
    axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  });
