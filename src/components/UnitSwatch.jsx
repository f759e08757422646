import { StyleSheet, View } from 'react-native';

/** The colour chip beside a unit's name. */
export default function UnitSwatch({ color }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 11, height: 11, borderRadius: 3.5 },
});
