import MissingReservation from '../../../components/MissingReservation.jsx';
import Screen from '../../../components/Screen.jsx';
import ReservationForm from '../components/ReservationForm.jsx';
import { useEditTarget } from '../hooks/useEditTarget.js';

export default function ReservationEditScreen({ route }) {
  const target = useEditTarget(route.params);
  if (!target.reservation) {
    return (
      <Screen title="Reservation" hasCloseButton>
        <MissingReservation />
      </Screen>
    );
  }
  return <ReservationForm key={target.reservation.id} target={target} />;
}
