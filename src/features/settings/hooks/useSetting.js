import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useSettings } from '../../../hooks/useRecords.js';
import { showStorageFailure } from '../../../utils/toasts.js';

/** Like `useState`, for the synced setting `name`. */
export function useSetting(name) {
  const settings = useSettings();
  const { updateSettings } = useRecordActions();
  return [settings[name], (value) => updateSettings({ [name]: value }).catch(showStorageFailure)];
}
