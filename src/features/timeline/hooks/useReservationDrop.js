import { useMemo, useState } from 'react';

import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useRecordReader } from '../../../hooks/useRecords.js';
import { showStorageFailure, showToast } from '../../../utils/toasts.js';
import { describeSavedPlan } from '../labels.js';
import { findPlacementError, getPlacement, listPlacements } from '../placements.js';

/**
 * `dropReservation(plan)` saves a move or resize and offers Undo, or shows why it cannot. A valid
 * swap becomes `swapPlan`, which the caller confirms with `savePlan` or ends with `cancelSwap`.
 */
export function useReservationDrop() {
  const formatter = useFormatter();
  const readRecords = useRecordReader();
  const playHaptic = useHaptics();
  const { saveReservation, swapReservationUnits } = useRecordActions();
  const [swapPlan, setSwapPlan] = useState(null);

  const actions = useMemo(() => {
    function validatePlacements(placements) {
      const errorMessage = findPlacementError(placements, readRecords(), formatter);
      if (errorMessage) {
        playHaptic('warning');
        showToast({ type: 'error', message: `Not changed. ${errorMessage}` });
      }
      return !errorMessage;
    }

    async function savePlacements(placements, toast) {
      if (placements.length === 0 || !validatePlacements(placements)) {
        return;
      }
      const [first, second] = placements;
      try {
        await (second ? swapReservationUnits(first.id, second.id) : saveReservation(first));
        playHaptic('success');
        showToast({ type: 'success', ...toast });
      } catch {
        showStorageFailure();
      }
    }

    function savePlan(plan) {
      const previousPlacements = [plan.reservation, plan.otherReservation]
        .filter(Boolean)
        .map(getPlacement);
      const undoPlan = () => savePlacements(previousPlacements, { message: 'Change undone' });
      const unitName = readRecords().unitsById.get(plan.unitId)?.name;
      return savePlacements(listPlacements(plan), {
        message: describeSavedPlan(plan, unitName, formatter),
        action: { label: 'Undo', onPress: undoPlan },
      });
    }

    async function dropReservation(plan) {
      if (plan.type !== 'swap') {
        await savePlan(plan);
      } else if (validatePlacements(listPlacements(plan))) {
        setSwapPlan(plan);
      }
    }

    return { dropReservation, savePlan, cancelSwap: () => setSwapPlan(null) };
  }, [formatter, readRecords, playHaptic, saveReservation, swapReservationUnits]);

  return { ...actions, swapPlan };
}
