import { StyleSheet, View } from 'react-native';

import { useFormatter, useToday } from '../../contexts/LocaleContext.jsx';
import { useStyles } from '../../contexts/ThemeContext.jsx';
import AppText from '../AppText.jsx';
import Touchable from '../Touchable.jsx';

const CIRCLE_SIZE = 38;

function getTextColor({ isEndpoint, isBooked }) {
  if (isEndpoint) {
    return 'onPrimary';
  }
  return isBooked ? 'secondary' : 'text';
}

/** One day of a `Calendar` whose selection runs from `start` to `end`; either may be absent. */
export default function CalendarDay({ date, start, end, isBooked, onPress }) {
  const styles = useStyles(createStyles);
  const { formatLongDate } = useFormatter();
  const isToday = useToday() === date;
  const isEndpoint = date === start || date === end;
  const hasRange = Boolean(start && end);
  const label = [
    formatLongDate(date),
    isToday && 'today',
    isBooked && 'booked',
    isEndpoint && 'selected',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onPress(date)} style={styles.cell}>
      {hasRange && date > start && date <= end && <View style={[styles.band, styles.leftBand]} />}
      {hasRange && date >= start && date < end && <View style={[styles.band, styles.rightBand]} />}
      {/* Android loses the radius of a flattened view that later gets a background. */}
      <View
        collapsable={false}
        style={[styles.circle, isToday && styles.todayCircle, isEndpoint && styles.endpoint]}
      >
        <AppText
          variant={isEndpoint || isToday ? 'amount' : 'body'}
          color={getTextColor({ isEndpoint, isBooked })}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </AppText>
        {isBooked && <View style={[styles.bookedMark, isEndpoint && styles.endpointMark]} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    band: { position: 'absolute', width: '51%', height: CIRCLE_SIZE, backgroundColor: colors.tint },
    leftBand: { left: 0 },
    rightBand: { right: 0 },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CIRCLE_SIZE / 2,
    },
    todayCircle: { borderWidth: 1.5, borderColor: colors.today },
    endpoint: { borderWidth: 0, backgroundColor: colors.primary },
    bookedMark: {
      position: 'absolute',
      bottom: 3,
      width: 14,
      height: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.boundary,
    },
    endpointMark: { backgroundColor: colors.onPrimary },
  });
