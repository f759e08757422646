import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import SignedInEffects from './SignedInEffects.jsx';
import { signedInRoutes } from './signedInRoutes.js';
import { useTheme } from '../contexts/ThemeContext.jsx';
import { signedOutRoutes } from '../features/auth/routes.js';
import ReminderEffects from '../features/reminders/ReminderEffects.jsx';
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
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  return (
    <NavigationContainer theme={navigationTheme} onReady={handleReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(owner ? signedInRoutes : signedOutRoutes).map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      {isReady && <ReminderEffects />}
      {owner && <SignedInEffects />}
    </NavigationContainer>
  );
}
