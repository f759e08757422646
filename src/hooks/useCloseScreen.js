import { CommonActions, useNavigation } from '@react-navigation/native';

/**
 * Returns `closeScreen()`, for use after an `await`. It removes the calling screen if that is still
 * in the stack, whereas `goBack` removes whichever screen is on top by then.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch({ ...CommonActions.goBack(), target: navigation.getState().key });
}
