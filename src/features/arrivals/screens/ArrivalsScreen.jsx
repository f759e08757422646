import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DateSheet from '../../../components/calendar/DateSheet.jsx';
import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import IconButton from '../../../components/IconButton.jsx';
import PeriodHeader from '../../../components/PeriodHeader.jsx';
import Screen from '../../../components/Screen.jsx';
import SwipeArea from '../../../components/SwipeArea.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { addDays } from '../../../domain/dates.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useContentStyle } from '../../../hooks/useLayout.js';
import { spacing } from '../../../styles/theme.js';
import DailySchedule from '../components/DailySchedule.jsx';

export default function ArrivalsScreen() {
  const { paddingHorizontal } = useContentStyle();
  const { formatDateWithWeekday } = useFormatter();
  const today = useToday();
  const dateSheet = useDisclosure();
  // `null` follows `today` past midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const stepDate = (direction) => setSelectedDate(addDays(date, direction));

  return (
    <Screen
      title="Arrivals and departures"
      actions={
        date !== today && (
          <IconButton
            icon="today-outline"
            label="Today"
            color="onPrimary"
            onPress={() => setSelectedDate(null)}
          />
        )
      }
    >
      <View style={[styles.dateBar, { paddingHorizontal }]}>
        <PeriodHeader
          title={`${date === today ? 'Today, ' : ''}${formatDateWithWeekday(date)}`}
          periodName="day"
          onStep={stepDate}
          onTitlePress={dateSheet.open}
        />
      </View>
      <FirstSyncGate>
        <SwipeArea onSwipe={stepDate} style={styles.schedule}>
          <DailySchedule key={date} date={date} />
        </SwipeArea>
      </FirstSyncGate>
      <DateSheet
        isVisible={dateSheet.isVisible}
        title="Choose a day"
        value={date}
        onChange={setSelectedDate}
        onClose={dateSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateBar: { paddingTop: spacing.xs },
  schedule: { flex: 1 },
});
