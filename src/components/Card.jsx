import { StyleSheet, View } from 'react-native';

import { useStyles } from '../contexts/ThemeContext.jsx';

export default function Card({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
  });
