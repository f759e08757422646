import Screen from '../../../components/Screen.jsx';

export default function OccupancyScreen() {
  return <Screen title="Occupancy" />;
}
