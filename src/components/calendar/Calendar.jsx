import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter, useToday } from '../../contexts/LocaleContext.jsx';
import { clampMonth, getMonth, listMonthWeeks, shiftMonth } from '../../domain/dates.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { sizes } from '../../styles/theme.js';
import PeriodHeader from '../PeriodHeader.jsx';
import SwipeArea from '../SwipeArea.jsx';
import CalendarDay from './CalendarDay.jsx';
import MonthPicker from './MonthPicker.jsx';
import WeekdayHeader from './WeekdayHeader.jsx';

const MAX_WEEK_COUNT = 6;

/** A month of days with the selection `start` to `end`. Its title opens a month picker. */
export default function Calendar({ start, end, initialDate = start, isNightBooked, onDatePress }) {
  const today = useToday();
  const { firstWeekday, formatMonth } = useFormatter();
  const [month, setMonth] = useState(getMonth(initialDate || today));
  const monthPicker = useDisclosure();

  function stepMonth(direction) {
    setMonth(clampMonth(shiftMonth(month, direction)));
  }

  function selectMonth(selectedMonth) {
    setMonth(selectedMonth);
    monthPicker.close();
  }

  if (monthPicker.isVisible) {
    return <MonthPicker value={month} onChange={selectMonth} />;
  }
  return (
    <View>
      <PeriodHeader
        title={formatMonth(month)}
        periodName="month"
        onStep={stepMonth}
        onTitlePress={monthPicker.open}
      />
      <WeekdayHeader />
      <SwipeArea onSwipe={stepMonth} style={styles.weeks}>
        {listMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, columnIndex) =>
              date ? (
                <CalendarDay
                  key={date}
                  date={date}
                  start={start}
                  end={end}
                  isBooked={Boolean(isNightBooked?.(date))}
                  onPress={onDatePress}
                />
              ) : (
                <View key={columnIndex} style={styles.emptyCell} />
              ),
            )}
          </View>
        ))}
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the month buttons in place while paging.
  weeks: { height: MAX_WEEK_COUNT * sizes.touchTarget },
  week: { flexDirection: 'row' },
  emptyCell: { flex: 1 },
});
