import { StyleSheet, View } from 'react-native';

import Field from './Field.jsx';
import { createFieldStyles } from './fieldStyles.js';
import IconButton from './IconButton.jsx';
import LiveText from './LiveText.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';

/** Edits an integer from `min` to `max`. `zeroText` replaces the value 0, as in "Any". */
export default function Stepper({
  label,
  value,
  min,
  max,
  zeroText = '0',
  onChange,
  ...fieldProps
}) {
  const fieldStyles = useStyles(createFieldStyles);
  return (
    <Field label={label} {...fieldProps}>
      <View role="group" aria-label={label} style={[fieldStyles.box, styles.box]}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          color="accent"
          size={20}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <LiveText variant="amount" numberOfLines={1} style={styles.value}>
          {value === 0 ? zeroText : value}
        </LiveText>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          color="accent"
          size={20}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  value: { flex: 1, textAlign: 'center' },
});
