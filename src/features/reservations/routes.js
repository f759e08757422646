import ReservationEditScreen from './screens/ReservationEditScreen.jsx';
import { BOTTOM_TRANSITION } from '../../styles/transitions.js';

export const reservationRoutes = [
  { name: 'ReservationEdit', component: ReservationEditScreen, options: BOTTOM_TRANSITION },
];
