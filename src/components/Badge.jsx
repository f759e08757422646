import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import { useStyles, useTheme } from '../contexts/ThemeContext.jsx';

/** `tone` is a key of `theme.tones`. */
export default function Badge({ label, tone = 'accent' }) {
  const { colors, tones } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="smallLabel" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.pill },
  });
