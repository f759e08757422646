import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import { useTheme } from '../contexts/ThemeContext.jsx';
import { sizes, spacing } from '../styles/theme.js';

/** A full-width strip below the header. With `onPress` it is a button. */
export default function Banner({ icon, message, tone, onPress }) {
  const { colors, tones } = useTheme();
  const { foreground, background } = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, onPress && styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={17} color={foreground} />
      <AppText variant="label" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={15} color={foreground} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + 2,
  },
  button: { minHeight: sizes.touchTarget },
  message: { flexShrink: 1 },
});
