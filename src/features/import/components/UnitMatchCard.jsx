import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { spacing } from '../../../styles/theme.js';

/** A name or row of the file above the `units` it goes to. `prompt` asks for missing ones. */
export default function UnitMatchCard({ title, detail, units, prompt, onPress }) {
  const badgeLabel = prompt || (units.length === 0 && 'Left out');
  const unitTexts = units.map((unit) => (unit.isNew ? `new unit ${unit.name}` : unit.name));
  const label = [title, detail, ...unitTexts, badgeLabel].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.lines}>
          <View style={styles.heading}>
            <AppText variant="label" color="secondary" style={styles.text}>
              {title}
            </AppText>
            <AppText variant="caption" color="secondary">
              {detail}
            </AppText>
          </View>
          {units.map((unit) => (
            <View key={unit.id} style={styles.line}>
              <Icon name="return-down-forward" size={18} color="secondary" />
              <UnitSwatch color={unit.color} />
              <AppText variant="rowTitle" style={styles.text}>
                {unit.name}
              </AppText>
              {unit.isNew && <Badge label="New unit" />}
            </View>
          ))}
          {badgeLabel && (
            <View style={styles.line}>
              <Icon name="return-down-forward" size={18} color="secondary" />
              <Badge label={badgeLabel} tone={prompt ? 'warning' : 'neutral'} />
            </View>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xs },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
