import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button.jsx';
import MonthPicker from '../../../components/calendar/MonthPicker.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import PeriodHeader from '../../../components/PeriodHeader.jsx';
import Screen from '../../../components/Screen.jsx';
import Sheet from '../../../components/Sheet.jsx';
import SplitLayout from '../../../components/SplitLayout.jsx';
import SwipeArea from '../../../components/SwipeArea.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { clampMonth, getMonth, shiftMonth } from '../../../domain/dates.js';
import { calculateOccupancy, sumOccupancies } from '../../../domain/occupancy.js';
import { useAddUnit } from '../../../hooks/useAddUnit.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useReservationsByUnitId, useUnits } from '../../../hooks/useRecords.js';
import OccupancySummary from '../components/OccupancySummary.jsx';
import UnitOccupancyList from '../components/UnitOccupancyList.jsx';

function useOccupancyEntries(month) {
  const units = useUnits();
  const reservationsByUnitId = useReservationsByUnitId();
  return useMemo(
    () =>
      units.map((unit) => {
        const reservations = reservationsByUnitId.get(unit.id) ?? [];
        return { unit, reservations, occupancy: calculateOccupancy(reservations, month) };
      }),
    [units, reservationsByUnitId, month],
  );
}

export default function OccupancyScreen() {
  const today = useToday();
  const { formatMonth } = useFormatter();
  const addUnit = useAddUnit();
  const monthSheet = useDisclosure();
  // Until the owner chooses a month, it follows today.
  const [month = getMonth(today), setMonth] = useState();
  const entries = useOccupancyEntries(month);

  function stepMonth(direction) {
    setMonth(clampMonth(shiftMonth(month, direction)));
  }

  function selectMonth(selectedMonth) {
    monthSheet.close();
    setMonth(selectedMonth);
  }

  const summary = (
    <>
      <PeriodHeader
        title={formatMonth(month)}
        periodName="month"
        onStep={stepMonth}
        onTitlePress={monthSheet.open}
      />
      <OccupancySummary occupancy={sumOccupancies(entries.map((entry) => entry.occupancy))} />
    </>
  );

  return (
    <Screen title="Occupancy">
      <FirstSyncGate>
        <SwipeArea onSwipe={stepMonth} style={styles.page}>
          <SplitLayout summary={summary}>
            {entries.length > 0 ? (
              <UnitOccupancyList entries={entries} month={month} />
            ) : (
              <EmptyState
                icon="bed-outline"
                title="No units yet"
                message="Each unit gets a calendar here, with its occupied and vacant nights."
              >
                <Button icon="add" label="Add a unit" onPress={addUnit} />
              </EmptyState>
            )}
          </SplitLayout>
        </SwipeArea>
      </FirstSyncGate>
      <Sheet isVisible={monthSheet.isVisible} title="Choose a month" onClose={monthSheet.close}>
        <MonthPicker value={month} onChange={selectMonth} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
