import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme.js';

/** Lays its children out side by side, in columns of equal width. */
export default function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
