import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '../hooks/useRecords.js';
import { darkTheme, lightTheme } from '../styles/theme.js';

const ThemeContext = createContext(lightTheme);

const styleSheetsByTheme = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const settings = useSettings();
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

function getStyleSheet(theme, createStyles) {
  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) {
    styleSheets.set(createStyles, createStyles(theme));
  }
  return styleSheets.get(createStyles);
}

/** Returns `createStyles(theme)`, computed once per theme for all instances of a component. */
export function useStyles(createStyles) {
  return getStyleSheet(useTheme(), createStyles);
}
