import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import AppText from './AppText.jsx';
import Button from './Button.jsx';
import Icon from './Icon.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { sizes, spacing } from '../styles/theme.js';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'accent' },
  info: { name: 'information-circle', color: 'info' },
  error: { name: 'alert-circle', color: 'danger' },
};

function ToastCard({ type, text1: message, props: { action }, isVisible, hide }) {
  const styles = useStyles(createStyles);
  if (!isVisible) {
    return null;
  }

  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <View role="status" style={[styles.card, !action && styles.passiveCard]}>
      <Icon {...ICONS[type]} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && <Button isCompact variant="tinted" label={action.label} onPress={runAction} />}
    </View>
  );
}

const renderToast = (toast) => <ToastCard {...toast} />;
const RENDERERS = { success: renderToast, info: renderToast, error: renderToast };

/** Shows the messages of `showToast` below the header, which stays usable. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={RENDERERS} topOffset={insets.top + sizes.header + spacing.xs} />;
}

const createStyles = ({ colors, radii, shadows }) =>
  StyleSheet.create({
    card: {
      width: '92%',
      maxWidth: 440,
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs + 2,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.raisedSurface,
      boxShadow: shadows.raised,
    },
    passiveCard: { pointerEvents: 'none' },
    message: { flex: 1 },
  });
