import { StyleSheet, View } from 'react-native';

import Field from '../../../components/Field.jsx';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { UNIT_COLORS } from '../../../domain/units.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { sizes, spacing } from '../../../styles/theme.js';

const SWATCH_SIZE = 36;
const EIGHT_COLUMN_MIN_WIDTH = 8 * sizes.touchTarget + 2 * spacing.lg;

export default function ColorPicker({ value, onChange }) {
  const columnCount = useLayout().safeWidth >= EIGHT_COLUMN_MIN_WIDTH ? 8 : 6;
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.palette}>
        {UNIT_COLORS.map(({ value: color, label }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={label}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.option, { width: `${99.9 / columnCount}%` }]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="checkmark" color="onPrimary" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_SIZE / 2,
  },
});
