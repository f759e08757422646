import { useRecordActions } from './useRecordActions.js';
import { useSettings } from './useRecords.js';
import { showStorageFailure } from '../utils/toasts.js';

/** Visibility of the date filter of the screen `screenKey`, stored in the synced settings. */
export function useFilterVisibility(screenKey) {
  const { filtersVisible } = useSettings();
  const { updateSettings } = useRecordActions();
  const isVisible = filtersVisible[screenKey] ?? true;

  function toggleVisibility() {
    updateSettings({ filtersVisible: { ...filtersVisible, [screenKey]: !isVisible } }).catch(
      showStorageFailure,
    );
  }

  return { isVisible, toggleVisibility };
}
