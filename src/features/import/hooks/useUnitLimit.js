import { usePremium } from '../../../contexts/PremiumContext.jsx';
import { FREE_TIER_UNIT_COUNT } from '../../../domain/units.js';
import { useUnits } from '../../../hooks/useRecords.js';

/** Only adding units is gated: an import into units that exist is always free. */
export function useUnitLimit(newUnitCount) {
  const { isPremium } = usePremium();
  const unitCount = useUnits().length + newUnitCount;
  const needsUpgrade = !isPremium && newUnitCount > 0 && unitCount > FREE_TIER_UNIT_COUNT;
  return { unitCount, needsUpgrade };
}
