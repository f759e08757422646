import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';
import { getReservationTitle, STATUS_LABELS } from '../../../domain/reservations.js';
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
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const { row, units, category, reason } = entry;
  const message = describeEntry(entry, formatter);
  const hasStatusBadge = Boolean(row.status) && row.status !== 'confirmed';
  const canChooseUnits = category === 'overlapping' || reason === 'tooFewUnits';

  return (
    <Card style={styles.card}>
      <View style={[styles.unitBar, units[0] && { backgroundColor: units[0].color }]} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.titleGroup}>
            <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
              {getEntryTitle(entry)}
            </AppText>
            {hasStatusBadge && <Badge label={STATUS_LABELS[row.status]} tone="neutral" />}
          </View>
          {Boolean(row.totalCents) && (
            <AppText variant="amount">{formatter.formatMoney(row.totalCents)}</AppText>
          )}
        </View>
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
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    unitBar: { width: 4, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
    content: { flex: 1, gap: 2 },
    heading: { flexDirection: 'row', gap: spacing.sm },
    titleGroup: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    action: { alignSelf: 'flex-start', marginTop: spacing.xs },
  });
