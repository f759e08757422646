import { getMonth } from '../../../domain/dates.js';
import { useTimelineState } from '../TimelineContext.jsx';

/** Returns the month that the toolbar names. */
export function useFocusMonth() {
  return useTimelineState((state) => getMonth(state.focusDate));
}
