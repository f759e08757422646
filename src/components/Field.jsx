import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import LiveText from './LiveText.jsx';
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
        <LiveText role="alert" variant="caption" color="danger">
          {errorMessage}
        </LiveText>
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
