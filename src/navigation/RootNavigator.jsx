import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import SignedInEffects from './SignedInEffects.jsx';
import { signedInRoutes } from './signedInRoutes.js';
import { useTheme } from '../contexts/ThemeContext.jsx';
import { signedOutRoutes } from '../features/auth/routes.js';
import { useSession } from '../hooks/useSession.js';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export default function RootNavigator({ onReady }) {
  const theme = useTheme();
  const { owner } = useSession();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(owner ? signedInRoutes : signedOutRoutes).map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      {owner && <SignedInEffects />}
    </NavigationContainer>
  );
}
