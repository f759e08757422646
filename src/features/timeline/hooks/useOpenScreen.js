import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openScreen(name, params)`, which does nothing once another screen has opened. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      if (navigation.isFocused()) {
        navigation.navigate(name, params);
      }
    },
    [navigation],
  );
}
