import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 350;

/**
 * Ignores touches for `DOUBLE_TAP_MS` after `contentKey` changes, so that the second tap of a double
 * tap cannot press the control that replaced the first one.
 */
export default function DoubleTapGuard({ contentKey, children }) {
  const [enabledKey, setEnabledKey] = useState(contentKey);

  useEffect(() => {
    if (contentKey !== enabledKey) {
      const timeoutId = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [contentKey, enabledKey]);

  return (
    <View collapsable={false} style={[styles.guard, contentKey !== enabledKey && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guard: { flex: 1 },
  disabled: { pointerEvents: 'none' },
});
