import { useNavigation } from '@react-navigation/native';

import { useUnits } from './useRecords.js';
import { usePremium } from '../contexts/PremiumContext.jsx';
import { MAX_UNIT_COUNT } from '../domain/limits.js';
import { FREE_TIER_UNIT_COUNT } from '../domain/units.js';
import { showToast } from '../utils/toasts.js';

/** Returns a function that opens the form for a new unit, subject to the unit limits. */
export function useAddUnit() {
  const navigation = useNavigation();
  const unitCount = useUnits().length;
  const { requirePremium } = usePremium();
  const openForm = () => navigation.navigate('UnitEdit');

  return function addUnit() {
    if (unitCount >= MAX_UNIT_COUNT) {
      showToast({ type: 'error', message: `An account holds up to ${MAX_UNIT_COUNT} units.` });
    } else if (unitCount >= FREE_TIER_UNIT_COUNT) {
      requirePremium('units', openForm);
    } else {
      openForm();
    }
  };
}
