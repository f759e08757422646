import { useMemo, useState } from 'react';

import FilterButton from '../../../components/FilterButton.jsx';
import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import Screen from '../../../components/Screen.jsx';
import { searchReservations, warmSearchCache } from '../../../domain/reservationSearch.js';
import { useFilterVisibility } from '../../../hooks/useFilterVisibility.js';
import { useReservations, useUnits } from '../../../hooks/useRecords.js';
import FilteredReservations from '../components/FilteredReservations.jsx';
import SearchBox from '../components/SearchBox.jsx';

export default function AllReservationsScreen() {
  const reservations = useReservations();
  const units = useUnits();
  const filter = useFilterVisibility('allReservations');
  const [typedQuery, setTypedQuery] = useState('');
  const query = typedQuery.trim();
  const matchingReservations = useMemo(
    () => searchReservations(reservations, units, query),
    [reservations, units, query],
  );

  return (
    <Screen title="All reservations" actions={<FilterButton filter={filter} />}>
      <FirstSyncGate>
        <FilteredReservations
          reservations={matchingReservations}
          isFilterVisible={filter.isVisible}
          query={query}
          searchBox={
            <SearchBox
              query={typedQuery}
              onChange={setTypedQuery}
              onFocus={() => warmSearchCache(reservations)}
            />
          }
        />
      </FirstSyncGate>
    </Screen>
  );
}
