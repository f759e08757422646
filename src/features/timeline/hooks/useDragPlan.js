import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useRecordReader } from '../../../hooks/useRecords.js';
import { findPlacementError, listPlacements } from '../placements.js';
import { useTimelineState } from '../TimelineContext.jsx';

/** Returns the `plan` of the drag in progress, and an `errorMessage` if a drop would be rejected. */
export function useDragPlan() {
  const formatter = useFormatter();
  const readRecords = useRecordReader();
  const plan = useTimelineState((state) => state.dragPlan);
  const errorMessage = plan && findPlacementError(listPlacements(plan), readRecords(), formatter);
  return { plan, errorMessage };
}
