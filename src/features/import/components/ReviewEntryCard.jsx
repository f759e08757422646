import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import ReservationCard from '../../../components/ReservationCard.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { getReservationTitle, STATUS_LABELS } from '../../../domain/reservations.js';
import { spacing } from '../../../styles/theme.js';
import { CATEGORIES } from '../categories.js';
import { describeEntry } from '../describeEntry.js';

function getEntryTitle({ row, reservations }) {
  return reservations
    ? getReservationTitle(reservations[0])
    : (row.text ?? row.guestName ?? 'No name');
}

function describeUnitsAndDates({ row, units }, formatDateRange) {
  const unitNames = units.map(({ name }) => name).join(', ') || row.unitName;
  const dates = row.checkIn && row.checkOut && formatDateRange(row.checkIn, row.checkOut);
  return [`Row ${row.rowNumber}`, unitNames, dates].filter(Boolean).join(' · ');
}

export default function ReviewEntryCard({ entry, onChooseUnits }) {
  const { tones } = useTheme();
  const formatter = useFormatter();
  const { row, units, category, reason } = entry;
  const message = describeEntry(entry, formatter);
  const hasStatusBadge = Boolean(row.status) && row.status !== 'confirmed';
  const canChooseUnits = category === 'overlapping' || reason === 'tooFewUnits';

  return (
    <ReservationCard
      unit={units[0]}
      title={getEntryTitle(entry)}
      badge={hasStatusBadge && { label: STATUS_LABELS[row.status], tone: 'neutral' }}
      trailing={
        Boolean(row.totalCents) && (
          <AppText variant="amount">{formatter.formatMoney(row.totalCents)}</AppText>
        )
      }
    >
      <AppText variant="caption" color="secondary">
        {describeUnitsAndDates(entry, formatter.formatDateRange)}
      </AppText>
      {Boolean(message) && (
        <AppText variant="caption" color={tones[CATEGORIES[category].tone].foreground}>
          {message}
        </AppText>
      )}
      {canChooseUnits && (
        <Button
          isCompact
          variant="tinted"
          label={row.roomCount > 1 ? 'Choose units' : 'Choose another unit'}
          onPress={() => onChooseUnits(row)}
          style={styles.action}
        />
      )}
    </ReservationCard>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
