import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import Button from './Button.jsx';
import Overlay from './Overlay.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';

/** Asks before an action. Either button calls `onClose`; confirming then calls `onConfirm`. */
export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}) {
  const styles = useStyles(createStyles);

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Overlay isVisible={isVisible} label={title} onClose={onClose} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
          <View style={styles.buttons}>
            <Button label={cancelLabel} variant="outline" onPress={onClose} style={styles.button} />
            <Button
              label={confirmLabel}
              variant={confirmVariant}
              onPress={handleConfirm}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
    dialog: {
      width: '100%',
      maxWidth: 400,
      flexShrink: 1,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.raised,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
    button: { flexGrow: 1, minWidth: '40%' },
  });
