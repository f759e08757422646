import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import ReservationRow from '../../../components/ReservationRow.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import { BOOKING_SOURCE_LABELS } from '../../../domain/reservations.js';
import { useAttentionItems } from '../../../hooks/useAttentionItems.js';
import { useUnitsById } from '../../../hooks/useRecords.js';
import RejectionSection from '../components/RejectionSection.jsx';

export default function NeedsAttentionScreen({ navigation }) {
  const unitsById = useUnitsById();
  const { conflicts, rejections, failingFeeds } = useAttentionItems();
  const itemCount = conflicts.length + rejections.length + failingFeeds.length;

  return (
    <Screen title="Needs attention">
      {itemCount === 0 ? (
        <EmptyState icon="checkmark-done" title="All clear" message="Nothing needs your attention.">
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <ScrollContent>
          {conflicts.length > 0 && (
            <Section title="Double bookings">
              {conflicts.map((reservation) => (
                <ReservationRow
                  key={reservation.id}
                  reservation={reservation}
                  onPress={({ id }) =>
                    navigation.navigate('ConflictResolution', { reservationId: id })
                  }
                />
              ))}
            </Section>
          )}
          {rejections.length > 0 && <RejectionSection rejections={rejections} />}
          {failingFeeds.length > 0 && (
            <Section title="Calendars not updating">
              <RowGroup>
                {failingFeeds.map(({ id, unitId, bookingSource, errorMessage }) => (
                  <Row
                    key={id}
                    icon="sync-outline"
                    tone="warning"
                    title={`${unitsById.get(unitId)?.name ?? 'No unit'} · ${BOOKING_SOURCE_LABELS[bookingSource]}`}
                    subtitle={errorMessage}
                    onPress={() => navigation.navigate('UnitCalendars', { unitId })}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
