import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import IconTile from './IconTile.jsx';
import { useLayout } from '../hooks/useLayout.js';
import { spacing } from '../styles/theme.js';

/** Fills its parent with an empty, error or offline message. `children` are its buttons. */
export default function EmptyState({
  icon,
  tone,
  illustration = <IconTile icon={icon} tone={tone} size={64} />,
  title,
  message,
  children,
}) {
  const { isPhoneLandscape } = useLayout();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!isPhoneLandscape && <View style={styles.illustration}>{illustration}</View>}
      <AppText role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: { marginBottom: spacing.md },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { minWidth: 220, gap: spacing.sm, marginTop: spacing.md },
});
