import { StyleSheet, View } from 'react-native';

import Icon from './Icon.jsx';
import LiveText from './LiveText.jsx';
import { useStyles, useTheme } from '../contexts/ThemeContext.jsx';

const TONE_ICONS = {
  accent: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

/**
 * An inline message with optional `children` below it. Renders nothing without a `message`.
 * With `isAlert`, screen readers announce it when it appears.
 */
export default function Notice({
  message,
  tone = 'danger',
  isAlert = tone === 'danger',
  children,
}) {
  const { colors, tones } = useTheme();
  const styles = useStyles(createStyles);
  if (!message) {
    return null;
  }
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={TONE_ICONS[tone]} size={18} color={foreground} />
      <View style={styles.content}>
        <LiveText
          role={isAlert ? 'alert' : undefined}
          variant="caption"
          color={foreground}
          style={styles.message}
        >
          {message}
        </LiveText>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ fonts, radii, spacing }) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.control,
    },
    content: { flex: 1, gap: spacing.sm },
    message: { fontFamily: fonts.medium },
  });
