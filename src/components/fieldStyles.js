import { StyleSheet } from 'react-native';

/** The bordered box that text fields, pickers and steppers share. */
export const createFieldStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md + 2,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.accent },
    readOnlyBox: { backgroundColor: colors.subtle },
    invalidBox: { borderColor: colors.boundary },
  });
