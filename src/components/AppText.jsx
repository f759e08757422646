import { StyleSheet, Text } from 'react-native';

import { useStyles } from '../contexts/ThemeContext.jsx';

export const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `theme.typography`, and `color` a key of `theme.colors`. */
export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { variantStyles, colorStyles } = useStyles(createStyles);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

const createStyles = ({ colors, typography }) => ({
  variantStyles: StyleSheet.create(typography),
  colorStyles: StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  ),
});
