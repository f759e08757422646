import { useNavigation } from '@react-navigation/native';

import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useReservations } from '../../../hooks/useRecords.js';

/** Confirms the deletion of `unit`, or explains that its reservations prevent it. */
export default function DeleteUnitDialog({ unit, onConfirm, onClose }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const reservationCount = useReservations().filter(({ unitId }) => unitId === unit.id).length;

  if (reservationCount > 0) {
    return (
      <ConfirmDialog
        isVisible
        title={`${unit.name} has ${formatCount(reservationCount, 'reservation')}`}
        message="Delete its reservations or move them to another unit first."
        confirmLabel="Show them"
        confirmVariant="primary"
        onConfirm={() => navigation.navigate('UnitReservations', { unitId: unit.id })}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      isVisible
      title={`Delete ${unit.name}?`}
      message="It will be removed from all your devices."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
