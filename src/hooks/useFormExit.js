import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useCloseScreen } from './useCloseScreen.js';
import { useServices } from '../contexts/ServicesContext.jsx';
import { STORAGE_FAILURE_MESSAGE } from '../utils/toasts.js';

/**
 * Controls how a form screen closes. While `hasUnsavedChanges`, leaving needs confirmation through
 * `<ConfirmDialog {...discardDialogProps} />`.
 */
export function useFormExit(hasUnsavedChanges) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { crashReporter } = useServices();
  const isCommittingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const [commitErrorMessage, setCommitErrorMessage] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isCommittingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  /** Awaits `writeRecord` and closes the screen. Ignores further calls unless the write fails. */
  async function commitAndClose(writeRecord) {
    if (isCommittingRef.current) {
      return;
    }
    isCommittingRef.current = true;
    try {
      await writeRecord();
      closeScreen();
    } catch (error) {
      isCommittingRef.current = false;
      crashReporter.captureError(error);
      setCommitErrorMessage(STORAGE_FAILURE_MESSAGE);
    }
  }

  const discardDialogProps = {
    isVisible: blockedAction !== null,
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    onConfirm: () => navigation.dispatch(blockedAction),
    onClose: () => setBlockedAction(null),
  };

  return { commitAndClose, commitErrorMessage, discardDialogProps };
}
