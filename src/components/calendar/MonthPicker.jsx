import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../contexts/LocaleContext.jsx';
import { useStyles } from '../../contexts/ThemeContext.jsx';
import { SHORT_MONTH_NAMES } from '../../domain/dateFormatter.js';
import { buildMonth, clampMonth, getFirstDate, shiftMonth, splitDate } from '../../domain/dates.js';
import AppText from '../AppText.jsx';
import PeriodHeader from '../PeriodHeader.jsx';
import Touchable from '../Touchable.jsx';

const MONTHS_PER_YEAR = 12;

/** The twelve months of a year. `value` is a `YYYY-MM` string. */
export default function MonthPicker({ value, onChange }) {
  const styles = useStyles(createStyles);
  const { formatMonth } = useFormatter();
  const [visibleMonth, setVisibleMonth] = useState(value);
  const { year } = splitDate(getFirstDate(visibleMonth));

  function stepYear(direction) {
    setVisibleMonth(clampMonth(shiftMonth(visibleMonth, direction * MONTHS_PER_YEAR)));
  }

  return (
    <View>
      <PeriodHeader title={year} periodName="year" onStep={stepYear} />
      <View style={styles.grid}>
        {SHORT_MONTH_NAMES.map((monthName, monthIndex) => {
          const month = buildMonth(year, monthIndex);
          return (
            <Touchable
              key={monthName}
              aria-label={formatMonth(month)}
              onPress={() => onChange(month)}
              style={[styles.month, month === value && styles.selectedMonth]}
            >
              <AppText variant="option" color={month === value ? 'onPrimary' : 'text'}>
                {monthName}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
    month: {
      flexBasis: '22%',
      flexGrow: 1,
      minHeight: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    selectedMonth: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
