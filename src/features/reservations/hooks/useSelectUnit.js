import { useFormContext } from 'react-hook-form';

import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useUnitsById } from '../../../hooks/useRecords.js';
import { toFeeText } from '../formValues.js';

/**
 * Returns `selectUnit(unitId)`. A new reservation also takes the unit's default fee, unless the
 * owner has entered another one. An existing reservation keeps its price.
 */
export function useSelectUnit({ isNew }) {
  const { getValues, setValue } = useFormContext();
  const { formatAmountInput } = useFormatter();
  const unitsById = useUnitsById();

  function getDefaultFeeText(unitId) {
    return toFeeText(unitsById.get(unitId)?.defaultNightlyFeeCents, formatAmountInput);
  }

  return function selectUnit(unitId) {
    const { nightlyFee, unitId: previousUnitId } = getValues();
    if (isNew && ['', getDefaultFeeText(previousUnitId)].includes(nightlyFee)) {
      setValue('nightlyFee', getDefaultFeeText(unitId), { shouldDirty: true });
    }
    setValue('unitId', unitId, { shouldDirty: true, shouldValidate: true });
  };
}
