import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import DayColumn from './DayColumn.jsx';
import AppText from '../../../components/AppText.jsx';
import { useToday } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { SHORT_WEEKDAY_NAMES } from '../../../domain/dateFormatter.js';
import { getWeekday, splitDate } from '../../../domain/dates.js';
import { HEADER_HEIGHT } from '../geometry.js';
import { listMountedDates } from '../windowing.js';

const DAY_CIRCLE_SIZE = 27;
/** The largest scale at which both lines fit the header. */
const MAX_FONT_SCALE = 1.15;

const DayHeader = memo(function DayHeader({ date, range, isToday }) {
  const styles = useStyles(createStyles);
  const day = (
    <AppText
      variant="label"
      color={isToday ? 'onPrimary' : 'text'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.day}
    >
      {splitDate(date).day}
    </AppText>
  );
  return (
    <DayColumn testID={`day-${date}`} date={date} range={range} height={HEADER_HEIGHT}>
      <AppText variant="smallCaption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {SHORT_WEEKDAY_NAMES[getWeekday(date)]}
      </AppText>
      {isToday ? <View style={styles.todayCircle}>{day}</View> : day}
    </DayColumn>
  );
});

/** The weekday and day of each date of `mountedRange`, positioned within `range`. */
export default function DayHeaders({ range, mountedRange }) {
  const today = useToday();
  return listMountedDates(mountedRange).map(({ date, key }) => (
    <DayHeader key={key} date={date} range={range} isToday={date === today} />
  ));
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    todayCircle: {
      minWidth: DAY_CIRCLE_SIZE,
      alignItems: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.todayFill,
    },
    day: { fontSize: 14, lineHeight: DAY_CIRCLE_SIZE },
  });
