import { Text } from 'react-native';

import { useTheme } from '../contexts/ThemeContext.jsx';

export const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `theme.typography`, and `color` a key of `theme.colors`. */
export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[theme.typography[variant], { color: theme.colors[color] }, style]}
      {...textProps}
    />
  );
}
