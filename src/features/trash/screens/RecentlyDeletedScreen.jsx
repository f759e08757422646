import { useState } from 'react';

import AppText from '../../../components/AppText.jsx';
import DoubleTapGuard from '../../../components/DoubleTapGuard.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import OptionSheet from '../../../components/OptionSheet.jsx';
import Screen from '../../../components/Screen.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import VirtualList from '../../../components/VirtualList.jsx';
import { useContentStyle } from '../../../hooks/useLayout.js';
import { useDeletedReservations, useUnits } from '../../../hooks/useRecords.js';
import { useRestoreReservation } from '../../../hooks/useRestoreReservation.js';
import DeletedReservationCard from '../components/DeletedReservationCard.jsx';

const RETENTION_MESSAGE =
  'Deleted reservations stay here for 30 days. After that, the guest’s details are erased.';

export default function RecentlyDeletedScreen() {
  const contentStyle = useContentStyle();
  const units = useUnits();
  const reservations = useDeletedReservations();
  const restoreReservation = useRestoreReservation();
  const [reservationWithoutUnit, setReservationWithoutUnit] = useState(null);

  function handleRestore(reservation) {
    const needsAnotherUnit = units.length > 0 && !units.some(({ id }) => id === reservation.unitId);
    if (needsAnotherUnit) {
      setReservationWithoutUnit(reservation);
    } else {
      restoreReservation(reservation);
    }
  }

  return (
    <Screen title="Recently deleted">
      <FirstSyncGate>
        {reservations.length === 0 ? (
          <EmptyState icon="trash-outline" title="Nothing deleted" message={RETENTION_MESSAGE} />
        ) : (
          <DoubleTapGuard contentKey={reservations.length}>
            <VirtualList
              data={reservations}
              keyExtractor={({ id }) => id}
              contentContainerStyle={contentStyle}
              ListHeaderComponent={
                <AppText variant="caption" color="secondary">
                  {RETENTION_MESSAGE}
                </AppText>
              }
              renderItem={({ item }) => (
                <DeletedReservationCard reservation={item} onRestore={handleRestore} />
              )}
            />
          </DoubleTapGuard>
        )}
      </FirstSyncGate>
      <OptionSheet
        isVisible={reservationWithoutUnit !== null}
        title="Restore to which unit?"
        options={units.map((unit) => ({
          value: unit.id,
          label: unit.name,
          leading: <UnitSwatch color={unit.color} />,
        }))}
        onChange={(unitId) => restoreReservation({ ...reservationWithoutUnit, unitId })}
        onClose={() => setReservationWithoutUnit(null)}
      />
    </Screen>
  );
}
