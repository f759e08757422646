import { PixelRatio, StyleSheet, View } from 'react-native';

import GridText from './GridText.jsx';
import { spacing } from '../../../styles/theme.js';

/** At the default text size. */
const INDICATORS_PER_LINE = 2;
const NO_BREAK_SPACE = '\u00a0';

/** A unit's colour, name and `indicators`. Long indicators take the name's second line. */
export default function UnitLabel({ unit, indicators }) {
  const indicatorLineCount =
    indicators.length * PixelRatio.getFontScale() > INDICATORS_PER_LINE ? 2 : 1;
  return (
    <View style={styles.label}>
      <View style={[styles.chip, { backgroundColor: unit.color }]} />
      <GridText variant="label" numberOfLines={3 - indicatorLineCount} style={styles.name}>
        {unit.name}
      </GridText>
      {indicators.length > 0 && (
        <GridText
          variant="smallCaption"
          color="secondary"
          numberOfLines={indicatorLineCount}
          style={styles.indicators}
        >
          {indicators.map((text) => text.replace(' ', NO_BREAK_SPACE)).join(' · ')}
        </GridText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center', gap: 1, paddingLeft: 18, paddingRight: 2 },
  chip: { position: 'absolute', left: spacing.sm, width: 4, height: 32, borderRadius: 2 },
  name: { lineHeight: 15 },
  indicators: { lineHeight: 14, letterSpacing: -0.2 },
});
