import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import BoundaryLine from './BoundaryLine.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { getWeekday } from '../../../domain/dates.js';
import { DAY_WIDTH, getDateX } from '../geometry.js';

const WEEKEND_DAYS = [0, 6];

/** The background of one date, with its weekend shading and boundary line. */
function DayColumn({ date, range, height, testID, children }) {
  const styles = useStyles(createStyles);
  const isWeekend = WEEKEND_DAYS.includes(getWeekday(date));
  const frame = { left: getDateX(date, range), height };
  return (
    <View testID={testID} style={[styles.column, isWeekend && styles.weekend, frame]}>
      {children}
      <BoundaryLine date={date} height={height} />
    </View>
  );
}

export default memo(DayColumn);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    column: {
      position: 'absolute',
      top: 0,
      width: DAY_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      paddingRight: 1,
      borderLeftWidth: 1,
      borderLeftColor: colors.subtle,
    },
    weekend: { backgroundColor: colors.subtle },
  });
