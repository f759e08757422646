import { StyleSheet } from 'react-native';

import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { spacing } from '../styles/theme.js';

/** A pill. It is a radio button when `isSelected` is given, and a plain button otherwise. */
export default function Chip({ label, leading, isSelected, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...touchableProps}
    >
      {leading}
      <AppText
        variant="label"
        color={isSelected ? 'onTint' : 'secondary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      minHeight: sizes.touchTarget - 2 * spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.accent, backgroundColor: colors.tint },
    label: { flexShrink: 1 },
  });
