import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes the header's arrow, Android's button and the swipe call `onBack`, unless it is `null`. */
export function useBackAction(onBack) {
  const navigation = useNavigation();
  usePreventRemove(onBack !== null, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) {
      onBack();
    } else {
      navigation.dispatch(data.action);
    }
  });
}
