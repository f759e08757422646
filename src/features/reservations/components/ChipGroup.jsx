import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';

/** Lays chips out in rows that wrap. */
export default function ChipGroup(viewProps) {
  return <View style={styles.group} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
