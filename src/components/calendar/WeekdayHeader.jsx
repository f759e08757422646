import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../contexts/LocaleContext.jsx';
import { WEEKDAY_NAMES } from '../../domain/dateFormatter.js';
import { spacing } from '../../styles/theme.js';
import AppText from '../AppText.jsx';

/** The initials above a month grid, starting on the device's first weekday. */
export default function WeekdayHeader() {
  const { firstWeekday } = useFormatter();
  const names = [...WEEKDAY_NAMES.slice(firstWeekday), ...WEEKDAY_NAMES.slice(0, firstWeekday)];
  return (
    <View aria-hidden style={styles.header}>
      {names.map((name) => (
        <AppText key={name} variant="smallCaption" color="secondary" style={styles.initial}>
          {name[0]}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingVertical: spacing.xs },
  initial: { flex: 1, textAlign: 'center' },
});
