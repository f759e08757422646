import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Touchable from '../../../components/Touchable.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';

/** One entry of `listRevenueByUnit`. Consecutive rows join into one card. */
export default function UnitRevenueRow({ entry, isFirst, isLast, isSelected, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatCount, formatMoney, formatPercent } = useFormatter();
  const { name, color } = entry.unit ?? { name: 'No unit', color: colors.controlTrack };
  const revenue = formatMoney(entry.revenueCents);
  const share = formatPercent(entry.share);
  const reservations = formatCount(entry.reservationCount, 'reservation');
  const nights = formatCount(entry.nightCount, 'night');
  const tentative = entry.tentativeCents > 0 && `+ ${formatMoney(entry.tentativeCents)} tentative`;
  const label = [name, revenue, share, reservations, nights, tentative].filter(Boolean).join(', ');

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        {isSelected && <View style={[styles.selectionBar, { backgroundColor: color }]} />}
        <UnitSwatch color={color} />
        <View style={styles.details}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {reservations} · {nights}
          </AppText>
          {tentative && (
            <AppText variant="caption" color="warning">
              {tentative}
            </AppText>
          )}
        </View>
        <View style={styles.figures}>
          <AppText variant="amount">{revenue}</AppText>
          <AppText variant="caption" color="secondary">
            {share}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstFrame: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastFrame: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm + 2,
    },
    selectedRow: { backgroundColor: colors.subtle },
    selectionBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
    details: { flex: 1 },
    figures: { alignItems: 'flex-end' },
  });
