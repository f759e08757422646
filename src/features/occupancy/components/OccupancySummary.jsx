import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import Figure from '../../../components/Figure.jsx';
import RatioBar from '../../../components/RatioBar.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { calculateOccupancyRate } from '../../../domain/occupancy.js';

/** `occupancy` is the result of `sumOccupancies` for all units. */
export default function OccupancySummary({ occupancy }) {
  const styles = useStyles(createStyles);
  const { formatInteger, formatPercent } = useFormatter();
  const rate = calculateOccupancyRate(occupancy);

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure label="All units" value={formatPercent(rate)} color="accent" />
        <Figure
          label="Occupied nights"
          value={formatInteger(occupancy.occupiedNightCount)}
          style={styles.nightFigure}
        />
        <Figure
          label="Vacant nights"
          value={formatInteger(occupancy.vacantNightCount)}
          style={styles.nightFigure}
        />
      </View>
      <View style={styles.footer}>
        <View style={styles.bar}>
          <RatioBar ratio={rate ?? 0} />
        </View>
        {occupancy.blockedNightCount > 0 && (
          <AppText variant="caption" color="secondary">
            {formatInteger(occupancy.blockedNightCount)} blocked
          </AppText>
        )}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, spacing, typography }) =>
  StyleSheet.create({
    card: {
      gap: spacing.xs,
      paddingVertical: spacing.md,
      borderColor: colors.tintBorder,
      backgroundColor: colors.tintSubtle,
    },
    figures: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
    nightFigure: { flexShrink: 1 },
    footer: {
      minHeight: typography.caption.lineHeight,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    bar: { flex: 1 },
  });
