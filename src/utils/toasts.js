import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 7_000;

export const STORAGE_FAILURE_MESSAGE =
  'This couldn’t be saved on your phone. Free up some space and try again.';

/**
 * @param {object} toast
 * @param {string} toast.message
 * @param {'success' | 'info' | 'error'} [toast.type]
 * @param {{ label: string, onPress: () => void }} [toast.action] A button such as Undo.
 */
export function showToast({ message, type = 'info', action }) {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action || type === 'error' ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Rejection handler for a record action that runs outside a form. */
export function showStorageFailure() {
  showToast({ type: 'error', message: STORAGE_FAILURE_MESSAGE });
}
