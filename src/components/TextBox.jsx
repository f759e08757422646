import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE } from './AppText.jsx';
import { createFieldStyles } from './fieldStyles.js';
import Icon from './Icon.jsx';
import { useStyles, useTheme } from '../contexts/ThemeContext.jsx';

/** A bordered text input without a visible label. `trailing` is an `IconButton`. */
export default function TextBox({
  icon,
  leading = icon && <Icon name={icon} size={20} color="secondary" />,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const fieldStyles = useStyles(createFieldStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focusedBox,
        isInvalid && fieldStyles.invalidBox,
        trailing && styles.boxWithButton,
      ]}
    >
      {leading}
      <TextInput
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.colors.secondary}
        cursorColor={theme.colors.accent}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const createStyles = ({ colors, spacing, typography }) =>
  StyleSheet.create({
    boxWithButton: { paddingRight: 2 },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      // The box's border shows focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: { minHeight: 72, maxHeight: 180, textAlignVertical: 'top' },
  });
