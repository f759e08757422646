import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import DayColumn from './DayColumn.jsx';
import { useToday } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { isDateInRange } from '../../../domain/dates.js';
import { DAY_WIDTH, getDateX, ROW_HEIGHT } from '../geometry.js';
import { listMountedDates } from '../windowing.js';

const TODAY_LINE_WIDTH = 2;

const DayColumns = memo(function DayColumns({ mountedRange, ...columnProps }) {
  return listMountedDates(mountedRange).map(({ date, key }) => (
    <DayColumn key={key} date={date} {...columnProps} />
  ));
});

const RowLines = memo(function RowLines({ firstIndex, lastIndex }) {
  const styles = useStyles(createStyles);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_value, index) => {
    const top = (firstIndex + index + 1) * ROW_HEIGHT - 1;
    return <View key={top} style={[styles.rowLine, { top }]} />;
  });
});

/** Everything behind the bars, for the dates of `mountedRange` and the rows of `mountedRows`. */
export default function GridLines({ range, mountedRange, mountedRows, unitCount }) {
  const styles = useStyles(createStyles);
  const today = useToday();
  const { firstIndex, lastIndex } = mountedRows;
  const top = firstIndex * ROW_HEIGHT;
  const height = (lastIndex + 1) * ROW_HEIGHT - top;
  return (
    <>
      <View style={{ top }}>
        <DayColumns range={range} mountedRange={mountedRange} height={height} />
      </View>
      <RowLines firstIndex={firstIndex} lastIndex={Math.min(lastIndex, unitCount - 1)} />
      {isDateInRange(today, mountedRange) && (
        <View style={[styles.todayLine, { left: getDateX(today, range), top, height }]} />
      )}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    rowLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
    todayLine: {
      position: 'absolute',
      width: TODAY_LINE_WIDTH,
      marginLeft: (DAY_WIDTH - TODAY_LINE_WIDTH) / 2,
      backgroundColor: colors.today,
    },
  });
