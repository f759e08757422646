import Screen from '../../../components/Screen.jsx';

export default function AllReservationsScreen() {
  return <Screen title="All reservations" />;
}
