import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import { getReservationTitle } from '../../../domain/reservations.js';
import { useUnitsById } from '../../../hooks/useRecords.js';

export default function SwapDialog({ plan: { reservation, otherReservation }, ...dialogProps }) {
  const unitsById = useUnitsById();
  const describeMove = (moved, replaced) =>
    `${getReservationTitle(moved)} moves to ${unitsById.get(replaced.unitId)?.name}`;
  const moves = [
    describeMove(reservation, otherReservation),
    describeMove(otherReservation, reservation),
  ];
  return (
    <ConfirmDialog
      isVisible
      title="Swap units?"
      message={`${moves.join(', and ')}. Dates and prices stay the same.`}
      confirmLabel="Swap"
      confirmVariant="primary"
      {...dialogProps}
    />
  );
}
