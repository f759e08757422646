import { StyleSheet } from 'react-native';

import AppText from './AppText.jsx';
import Field from './Field.jsx';
import { createFieldStyles } from './fieldStyles.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { spacing } from '../styles/theme.js';

/** A field that shows `valueText` and opens a picker when pressed. */
export default function PickerField({
  label,
  valueText,
  placeholder = 'Choose',
  hint,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  isActive = false,
  leading,
  trailingIcon,
  ...touchableProps
}) {
  const fieldStyles = useStyles(createFieldStyles);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}, ${valueText || placeholder}`}
        style={[
          fieldStyles.box,
          isActive && fieldStyles.focusedBox,
          isInvalid && fieldStyles.invalidBox,
        ]}
        disabledStyle={fieldStyles.readOnlyBox}
        {...touchableProps}
      >
        {leading}
        <AppText color={valueText ? 'text' : 'secondary'} style={styles.value}>
          {valueText || placeholder}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color="secondary" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
