import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { calculateOccupancy } from '../../../domain/occupancy.js';
import { useSettings } from '../../../hooks/useRecords.js';
import { listIndicators } from '../labels.js';

/** Returns the texts of a unit's occupancy indicators for `month`. */
export function useIndicators(unitReservations, month) {
  return listIndicators(calculateOccupancy(unitReservations, month), useSettings(), useFormatter());
}
