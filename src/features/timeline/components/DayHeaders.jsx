import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import DayColumn from './DayColumn.jsx';
import GridText from './GridText.jsx';
import { useToday } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { SHORT_WEEKDAY_NAMES } from '../../../domain/dateFormatter.js';
import { getWeekday, splitDate } from '../../../domain/dates.js';
import { HEADER_HEIGHT, listDates } from '../geometry.js';

const DAY_CIRCLE_SIZE = 27;

const DayHeader = memo(function DayHeader({ date, range, isToday }) {
  const styles = useStyles(createStyles);
  return (
    <DayColumn testID={`day-${date}`} date={date} range={range} height={HEADER_HEIGHT}>
      <GridText variant="smallCaption" color="secondary">
        {SHORT_WEEKDAY_NAMES[getWeekday(date)]}
      </GridText>
      <View style={[styles.circle, isToday && styles.todayCircle]}>
        <GridText variant="label" color={isToday ? 'onPrimary' : 'text'} style={styles.day}>
          {splitDate(date).day}
        </GridText>
      </View>
    </DayColumn>
  );
});

/** The weekday and day of each date of `mountedRange`, positioned within `range`. */
export default function DayHeaders({ range, mountedRange }) {
  const today = useToday();
  return listDates(mountedRange).map((date) => (
    <DayHeader key={date} date={date} range={range} isToday={date === today} />
  ));
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    circle: {
      width: DAY_CIRCLE_SIZE,
      height: DAY_CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    todayCircle: { borderRadius: radii.pill, backgroundColor: colors.todayFill },
    day: { fontSize: 14 },
  });
