import { useMemo, useState } from 'react';

import ReservationList from './ReservationList.jsx';
import TotalsCard from './TotalsCard.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import RangeFilter from '../../../components/RangeFilter.jsx';
import SplitLayout from '../../../components/SplitLayout.jsx';
import { listReservationsInRange } from '../../../domain/overlap.js';

const PRESET_NAMES = ['allDates', 'thisMonth', 'lastMonth'];

function describeEmptyList({ query, hasOtherDates }) {
  if (hasOtherDates) {
    return query ? `“${query}” has matches on other dates.` : 'Choose other dates to see more.';
  }
  return query ? `No guest or unit matches “${query}”.` : 'Reservations you add will appear here.';
}

/**
 * The date filter, totals and list of `reservations`. When they are the result of a search, `query`
 * is its text and `searchBox` its input. `children` go below the totals.
 */
export default function FilteredReservations({
  reservations,
  isFilterVisible,
  query,
  searchBox,
  children,
}) {
  const [range, setRange] = useState(null);
  const listedReservations = useMemo(
    () => (range ? listReservationsInRange(reservations, range) : reservations),
    [reservations, range],
  );
  const hasOtherDates = reservations.length > listedReservations.length;

  return (
    <SplitLayout
      summary={
        <>
          {searchBox}
          {isFilterVisible && (
            <RangeFilter range={range} presetNames={PRESET_NAMES} onChange={setRange} />
          )}
          <TotalsCard reservations={listedReservations} range={range} />
          {children}
        </>
      }
    >
      {listedReservations.length > 0 ? (
        // The key positions the list at today again when the range changes or a search ends.
        <ReservationList
          key={JSON.stringify([range, Boolean(query)])}
          query={query}
          reservations={listedReservations}
          range={range}
        />
      ) : (
        <EmptyState
          icon={query ? 'search-outline' : 'calendar-clear-outline'}
          title="No reservations in this range."
          message={describeEmptyList({ query, hasOtherDates })}
        >
          {hasOtherDates && (
            <Button label="Show all dates" variant="tinted" onPress={() => setRange(null)} />
          )}
        </EmptyState>
      )}
    </SplitLayout>
  );
}
