import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useToday } from '../../../contexts/LocaleContext.jsx';
import { getMonth, getMonthRange } from '../../../domain/dates.js';

/**
 * Like `useState`, for the range of the Revenue screen. It follows the current month until the
 * owner sets it, and each navigation with a `month` parameter sets it to that month.
 */
export function useRevenueRange() {
  const { params } = useRoute();
  const currentMonth = getMonth(useToday());
  const currentMonthRange = useMemo(() => getMonthRange(currentMonth), [currentMonth]);
  const [range = currentMonthRange, setRange] = useState();
  const [appliedParams, setAppliedParams] = useState();

  if (params?.month && params !== appliedParams) {
    setAppliedParams(params);
    setRange(getMonthRange(params.month));
  }
  return [range, setRange];
}
