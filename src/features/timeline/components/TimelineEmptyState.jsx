import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import { UNIT_COLORS } from '../../../domain/units.js';
import { useAddUnit } from '../../../hooks/useAddUnit.js';
import { spacing } from '../../../styles/theme.js';
import { useOpenScreen } from '../hooks/useOpenScreen.js';

const ILLUSTRATION_BARS = [
  { marginLeft: 0, width: 90, backgroundColor: UNIT_COLORS[0].value },
  { marginLeft: 56, width: 110, backgroundColor: UNIT_COLORS[1].value },
  { marginLeft: 24, width: 80, backgroundColor: UNIT_COLORS[2].value },
];

export default function TimelineEmptyState() {
  const addUnit = useAddUnit();
  const openScreen = useOpenScreen();
  const illustration = (
    <Card style={styles.illustration}>
      {ILLUSTRATION_BARS.map((bar) => (
        <View key={bar.backgroundColor} style={[styles.bar, bar]} />
      ))}
    </Card>
  );
  return (
    <EmptyState
      illustration={illustration}
      title="Your calendar starts here"
      message="Add each room, villa or apartment you rent out. Each one gets its own row."
    >
      <Button icon="add" label="Add your first unit" onPress={addUnit} />
      <Button
        variant="text"
        label="Import from a spreadsheet"
        onPress={() => openScreen('Import')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xl },
  bar: { height: 24, borderRadius: 7 },
});
