import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import { spacing } from '../styles/theme.js';

/** Puts `label` above a control, and `errorMessage` or else `hint` below it. */
export default function Field({ label, hint, errorMessage, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {children}
      {Boolean(errorMessage) && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
      {Boolean(hint) && !errorMessage && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
});
