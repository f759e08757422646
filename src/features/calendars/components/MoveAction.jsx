import OptionSheet from '../../../components/OptionSheet.jsx';
import Row from '../../../components/Row.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { listFreeUnits } from '../../../domain/availability.js';
import { getReservationTitle } from '../../../domain/reservations.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useReservationsByUnitId, useUnits } from '../../../hooks/useRecords.js';
import { showStorageFailure } from '../../../utils/toasts.js';

export default function MoveAction({ reservation }) {
  const { id, checkIn, checkOut, adults, children } = reservation;
  const { formatCount, formatDateRange } = useFormatter();
  const { saveReservation } = useRecordActions();
  const unitSheet = useDisclosure();
  const freeUnits = listFreeUnits({
    units: useUnits(),
    reservationsByUnitId: useReservationsByUnitId(),
    guestCount: adults + children,
    checkIn,
    checkOut,
  });

  const title = `Move ${getReservationTitle(reservation)}`;
  const unitCount = freeUnits.length === 0 ? 'No unit' : formatCount(freeUnits.length, 'unit');

  return (
    <>
      <Row
        icon="swap-vertical"
        title={title}
        subtitle={`${unitCount} free for ${formatDateRange(checkIn, checkOut)}`}
        disabled={freeUnits.length === 0}
        onPress={unitSheet.open}
      />
      <OptionSheet
        isVisible={unitSheet.isVisible}
        title={`${title} to`}
        options={freeUnits.map((unit) => ({
          value: unit.id,
          label: unit.name,
          leading: <UnitSwatch color={unit.color} />,
        }))}
        onChange={(unitId) => saveReservation({ id, unitId }).catch(showStorageFailure)}
        onClose={unitSheet.close}
      />
    </>
  );
}
