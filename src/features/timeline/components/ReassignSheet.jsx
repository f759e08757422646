import OptionSheet from '../../../components/OptionSheet.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useReservationsByUnitId, useUnits } from '../../../hooks/useRecords.js';
import { planMove } from '../dragPlans.js';
import { describePlan } from '../labels.js';

/** The screen reader's alternative to dragging a bar to another row. Calls `onDrop(plan)`. */
export default function ReassignSheet({ reservation, onDrop, onClose }) {
  const formatter = useFormatter();
  const reservationsByUnitId = useReservationsByUnitId();
  const options = useUnits()
    .filter((unit) => unit.id !== reservation.unitId)
    .map((unit) => {
      const unitReservations = reservationsByUnitId.get(unit.id) ?? [];
      const plan = planMove(reservation, { unitId: unit.id, unitReservations }, 0);
      return {
        plan,
        value: unit.id,
        label: unit.name,
        subtitle: plan.type === 'swap' ? describePlan(plan, formatter) : 'Free',
        leading: <UnitSwatch color={unit.color} />,
      };
    });
  return (
    <OptionSheet
      isVisible
      title="Move to another unit"
      options={options}
      onChange={(unitId) => onDrop(options.find(({ value }) => value === unitId).plan)}
      onClose={onClose}
    />
  );
}
