import { StyleSheet, View } from 'react-native';

import GridText from './GridText.jsx';
import { spacing } from '../../../styles/theme.js';

const INDICATORS_PER_LINE = 2;
/** The largest scale at which a line of indicators fits the unit column of a phone. */
const INDICATOR_MAX_FONT_SCALE = 1.1;

/** A unit's colour, name and `indicators`. A third indicator takes the name's second line. */
export default function UnitLabel({ unit, indicators }) {
  const lines = [indicators.slice(0, INDICATORS_PER_LINE), indicators.slice(INDICATORS_PER_LINE)]
    .map((lineIndicators) => lineIndicators.join(' · '))
    .filter(Boolean);
  return (
    <View style={styles.label}>
      <View style={[styles.chip, { backgroundColor: unit.color }]} />
      <GridText variant="label" numberOfLines={lines.length > 1 ? 1 : 2} style={styles.name}>
        {unit.name}
      </GridText>
      {lines.map((line, lineIndex) => (
        <GridText
          key={lineIndex}
          variant="smallCaption"
          color="secondary"
          maxFontSizeMultiplier={INDICATOR_MAX_FONT_SCALE}
          style={styles.indicators}
        >
          {line}
        </GridText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center', paddingLeft: 18, paddingRight: 2 },
  chip: { position: 'absolute', left: spacing.sm, width: 4, height: 32, borderRadius: 2 },
  name: { lineHeight: 16 },
  indicators: { letterSpacing: -0.2 },
});
