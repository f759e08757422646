import UnitReservationsScreen from './screens/UnitReservationsScreen.jsx';

export const listRoutes = [{ name: 'UnitReservations', component: UnitReservationsScreen }];
