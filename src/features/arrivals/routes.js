import ArrivalsScreen from './screens/ArrivalsScreen.jsx';

export const arrivalRoutes = [{ name: 'Arrivals', component: ArrivalsScreen }];
