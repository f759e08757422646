import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import { useStyles, useTheme } from '../contexts/ThemeContext.jsx';

const LABEL_COLORS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  tinted: 'onTint',
  outline: 'text',
  text: 'accent',
  dangerText: 'danger',
};

/** `variant` is a key of `LABEL_COLORS`. `isCompact` gives a pill for use inside a row. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      disabledStyle={isLoading ? styles.loading : undefined}
      hitSlop={isCompact ? theme.spacing.xs : 0}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 20} color={color} />}
      <AppText variant={isCompact ? 'label' : 'rowTitle'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
    },
    compact: {
      minHeight: sizes.touchTarget - 2 * spacing.xs,
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
    },
    primary: { backgroundColor: colors.primary },
    danger: { backgroundColor: colors.dangerFill },
    tinted: { backgroundColor: colors.tint },
    outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    loading: { opacity: 0.85 },
    label: { flexShrink: 1, textAlign: 'center' },
  });
