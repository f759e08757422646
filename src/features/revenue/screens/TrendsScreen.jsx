import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState.jsx';
import PeriodHeader from '../../../components/PeriodHeader.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import SegmentedControl from '../../../components/SegmentedControl.jsx';
import { useToday } from '../../../contexts/LocaleContext.jsx';
import {
  clampMonth,
  getMonth,
  getYearRange,
  shiftMonth,
  splitDate,
} from '../../../domain/dates.js';
import { calculateTrend, TREND_MONTH_COUNT } from '../../../domain/trends.js';
import { useReservations, useUnits } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';
import TrendReport from '../components/TrendReport.jsx';
import { describeTrendRange } from '../trendLabels.js';

const ALIGNMENT_OPTIONS = [
  { value: 'rolling', label: 'Last 12 months' },
  { value: 'calendarYear', label: 'Calendar year' },
];

function getLastMonth(alignment, today) {
  return getMonth(alignment === 'rolling' ? today : getYearRange(splitDate(today).year).end);
}

function useTrend(lastMonth) {
  const reservations = useReservations();
  const unitCount = useUnits().length;
  return useMemo(
    () => calculateTrend(reservations, unitCount, lastMonth),
    [reservations, unitCount, lastMonth],
  );
}

export default function TrendsScreen() {
  const today = useToday();
  const [alignment, setAlignment] = useState('rolling');
  const [lastMonth, setLastMonth] = useState(getLastMonth(alignment, today));
  const trend = useTrend(lastMonth);
  const previousTrend = useTrend(shiftMonth(lastMonth, -TREND_MONTH_COUNT));

  function selectAlignment(selectedAlignment) {
    setAlignment(selectedAlignment);
    setLastMonth(getLastMonth(selectedAlignment, today));
  }

  function stepYear(direction) {
    setLastMonth(clampMonth(shiftMonth(lastMonth, direction * TREND_MONTH_COUNT)));
  }

  return (
    <Screen title="Trends">
      <ScrollContent>
        <View style={styles.controls}>
          <SegmentedControl
            label="Period"
            options={ALIGNMENT_OPTIONS}
            value={alignment}
            onChange={selectAlignment}
          />
          <PeriodHeader
            title={describeTrendRange(trend.range)}
            periodName="year"
            onStep={stepYear}
          />
        </View>
        {trend.reservationCount + previousTrend.reservationCount > 0 ? (
          <TrendReport trend={trend} previousTrend={previousTrend} />
        ) : (
          <EmptyState
            icon="trending-up"
            title="Nothing to compare yet"
            message="Trends appear once a confirmed reservation checks in during these months or the year before."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, marginBottom: -spacing.sm },
});
