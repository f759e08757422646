import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import ReservationRow from '../../../components/ReservationRow.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import { findOverlappingReservation } from '../../../domain/overlap.js';
import { holdsNights } from '../../../domain/reservations.js';
import { useReservation, useReservationsByUnitId } from '../../../hooks/useRecords.js';
import CancelAction from '../components/CancelAction.jsx';
import DuplicateAction from '../components/DuplicateAction.jsx';
import MoveAction from '../components/MoveAction.jsx';
import OverlapDiagram from '../components/OverlapDiagram.jsx';

/** Shows one overlap of the reservation at a time, until none is left. */
export default function ConflictResolutionScreen({ navigation, route }) {
  const reservation = useReservation(route.params.reservationId);
  const reservationsByUnitId = useReservationsByUnitId();
  const otherReservation =
    reservation &&
    holdsNights(reservation) &&
    findOverlappingReservation(reservationsByUnitId.get(reservation.unitId), reservation);

  const openReservation = ({ id }) => navigation.navigate('ReservationEdit', { reservationId: id });

  return (
    <Screen title="Double booking">
      {otherReservation ? (
        <ScrollContent>
          <OverlapDiagram reservation={reservation} otherReservation={otherReservation} />
          <Section title="Choose what to do">
            <RowGroup>
              <MoveAction reservation={reservation} />
              <MoveAction reservation={otherReservation} />
              {!otherReservation.calendarFeedId && <CancelAction reservation={otherReservation} />}
              <DuplicateAction reservation={reservation} otherReservation={otherReservation} />
            </RowGroup>
          </Section>
          <Section title="The two reservations">
            <ReservationRow
              reservation={reservation}
              note={reservation.calendarFeedId && 'Change or cancel it where it was booked.'}
              onPress={openReservation}
            />
            <ReservationRow reservation={otherReservation} onPress={openReservation} />
          </Section>
        </ScrollContent>
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          title="No longer double booked"
          message="Nothing overlaps on these nights any more."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
