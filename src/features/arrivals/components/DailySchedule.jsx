import { useNavigation } from '@react-navigation/native';

import EmptyState from '../../../components/EmptyState.jsx';
import ReservationRow from '../../../components/ReservationRow.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { buildDailySchedule } from '../../../domain/dailySchedule.js';
import { describeParty, getReservationTitle } from '../../../domain/reservations.js';
import { useReservations, useUnitsById } from '../../../hooks/useRecords.js';

function ReservationSection({ title, reservations, getNote }) {
  const navigation = useNavigation();
  const unitsById = useUnitsById();
  const getSortOrder = ({ unitId }) => unitsById.get(unitId)?.sortOrder ?? 0;
  const sortedReservations = [...reservations].sort(
    (first, second) => getSortOrder(first) - getSortOrder(second),
  );
  if (reservations.length === 0) {
    return null;
  }
  return (
    <Section title={`${title} · ${reservations.length}`}>
      {sortedReservations.map((reservation) => (
        <ReservationRow
          key={reservation.id}
          reservation={reservation}
          note={getNote?.(reservation)}
          onPress={({ id }) => navigation.navigate('ReservationEdit', { reservationId: id })}
        />
      ))}
    </Section>
  );
}

function TurnoverSection({ turnovers }) {
  const unitsById = useUnitsById();
  if (turnovers.length === 0) {
    return null;
  }
  return (
    <Section title={`Clean between guests · ${turnovers.length}`}>
      <RowGroup>
        {turnovers.map(({ departure, arrival }) => (
          <Row
            key={departure.id}
            icon="sparkles-outline"
            title={unitsById.get(departure.unitId)?.name ?? 'No unit'}
            subtitle={`${getReservationTitle(departure)} leaves, ${getReservationTitle(arrival)} arrives`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function DailySchedule({ date }) {
  const formatter = useFormatter();
  const { arrivals, departures, stayovers, turnovers } = buildDailySchedule(
    useReservations(),
    date,
  );

  function describeArrival(reservation) {
    return [describeParty(reservation, formatter), reservation.description]
      .filter(Boolean)
      .join(' · ');
  }

  if (arrivals.length + departures.length + stayovers.length === 0) {
    return (
      <EmptyState
        icon="cafe-outline"
        title="A quiet day"
        message="Nobody arrives, leaves or stays. Swipe to see another day."
      />
    );
  }
  return (
    <ScrollContent>
      <ReservationSection title="Arriving" reservations={arrivals} getNote={describeArrival} />
      <ReservationSection title="Leaving" reservations={departures} />
      <TurnoverSection turnovers={turnovers} />
      <ReservationSection title="Staying" reservations={stayovers} />
    </ScrollContent>
  );
}
