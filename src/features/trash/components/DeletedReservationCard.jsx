import { StyleSheet } from 'react-native';

import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import Row from '../../../components/Row.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { fromLocalInstant } from '../../../domain/dates.js';
import { getReservationTitle } from '../../../domain/reservations.js';
import { useUnitsById } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';

export default function DeletedReservationCard({ reservation, onRestore }) {
  const { formatDate, formatDateRange } = useFormatter();
  const unitName = useUnitsById().get(reservation.unitId)?.name ?? 'Deleted unit';
  const title = getReservationTitle(reservation);
  const dates = formatDateRange(reservation.checkIn, reservation.checkOut);
  const deletionDate = formatDate(fromLocalInstant(new Date(reservation.deletedAt)));
  return (
    <Card style={styles.card}>
      <Row
        title={title}
        subtitle={`${unitName} · ${dates}\nDeleted on ${deletionDate}`}
        trailing={
          <Button
            isCompact
            variant="tinted"
            icon="arrow-undo"
            label="Restore"
            aria-label={`Restore ${title}`}
            onPress={() => onRestore(reservation)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingVertical: 2 },
});
