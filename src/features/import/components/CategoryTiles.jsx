import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';
import { summarizeRevenue } from '../../../domain/revenue.js';
import { CATEGORIES } from '../categories.js';

function CategoryTile({ category, count, details = [], isSelected, style, onPress }) {
  const { colors, tones } = useTheme();
  const styles = useStyles(createStyles);
  const countText = useFormatter().formatInteger(count);
  const { label, tone } = CATEGORIES[category];
  const { foreground, background } = tones[tone];
  const selectedStyle = { borderColor: colors[foreground], backgroundColor: colors[background] };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[`${countText} ${label.toLowerCase()}`, ...details].join(', ')}
      onPress={onPress}
      style={[styles.tile, isSelected && selectedStyle, style]}
    >
      <AppText variant="figure" color={count > 0 || isSelected ? foreground : 'secondary'}>
        {countText}
      </AppText>
      <AppText variant="label" color={isSelected ? foreground : 'secondary'}>
        {label}
      </AppText>
      {details.length > 0 && (
        <AppText
          variant="caption"
          color={isSelected ? foreground : 'secondary'}
          style={styles.details}
        >
          {details.join('\n')}
        </AppText>
      )}
    </Touchable>
  );
}

/** The number of rows in each category. Selecting a tile lists its rows. */
export default function CategoryTiles({ review, value, onChange }) {
  const styles = useStyles(createStyles);
  const { formatCount, formatMoney } = useFormatter();
  const { revenueCents } = summarizeRevenue(review.reservations);
  const newTileProps = {
    style: styles.wideTile,
    details: [
      revenueCents > 0 && `${formatMoney(revenueCents)} revenue`,
      review.newUnits.length > 0 && formatCount(review.newUnits.length, 'new unit'),
    ].filter(Boolean),
  };

  return (
    <View role="radiogroup" aria-label="Rows" style={styles.tiles}>
      {Object.keys(CATEGORIES).map((category) => (
        <CategoryTile
          key={category}
          category={category}
          count={review.entries[category].length}
          isSelected={category === value}
          onPress={() => onChange(category)}
          {...(category === 'new' && newTileProps)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      minHeight: sizes.control,
      flexGrow: 1,
      flexBasis: 136,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    wideTile: { minHeight: 60, flexBasis: '100%' },
    details: { flexGrow: 1, textAlign: 'right' },
  });
