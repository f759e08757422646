import { StyleSheet, View } from 'react-native';

import ReservationSegment from './ReservationSegment.jsx';
import AppText from '../../../components/AppText.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { listOccupancySegments } from '../../../domain/occupancySegments.js';
import { getCellFrame, WEEK_HEIGHT } from '../calendarMetrics.js';

const TEXT_COLORS = {
  confirmed: 'onPrimary',
  tentative: 'text',
  blocked: 'text',
  vacant: 'secondary',
};

/** Returns the shape of `weeks` with a key of `TEXT_COLORS` in each cell. */
function mapCellStatuses(weeks, segments) {
  const statuses = weeks.map((week) => week.map(() => 'vacant'));
  for (const { reservation, weekIndex, columnIndex, nightCount } of segments) {
    statuses[weekIndex].fill(reservation.status, columnIndex, columnIndex + nightCount);
  }
  return statuses;
}

function DayNumber({ day, weekIndex, columnIndex, status, isToday }) {
  return (
    <AppText
      variant={status === 'vacant' && !isToday ? 'caption' : 'label'}
      color={TEXT_COLORS[status]}
      allowFontScaling={false}
      style={[styles.dayNumber, isToday && styles.today, getCellFrame(weekIndex, columnIndex)]}
    >
      {day}
    </AppText>
  );
}

/** The nights of one unit's `reservations` on `weeks`, the result of `listMonthWeeks`. */
export default function OccupancyCalendar({ month, weeks, reservations, color, onPress }) {
  const today = useToday();
  const segments = listOccupancySegments(reservations, month, useFormatter().firstWeekday);
  const statuses = mapCellStatuses(weeks, segments);

  return (
    <View style={{ height: weeks.length * WEEK_HEIGHT }}>
      {/* Index keys let another month or a recycled card reuse the mounted views. */}
      {segments.map((segment, index) => (
        <ReservationSegment key={index} segment={segment} color={color} onPress={onPress} />
      ))}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.dayNumbers]}>
        {weeks.map((week, weekIndex) =>
          week.map(
            (date, columnIndex) =>
              date && (
                <DayNumber
                  key={columnIndex}
                  day={Number(date.slice(-2))}
                  weekIndex={weekIndex}
                  columnIndex={columnIndex}
                  status={statuses[weekIndex][columnIndex]}
                  isToday={date === today}
                />
              ),
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dayNumbers: { pointerEvents: 'none' },
  dayNumber: { lineHeight: WEEK_HEIGHT, textAlign: 'center' },
  today: { textDecorationLine: 'underline' },
});
