import ArrivalsScreen from './screens/ArrivalsScreen.jsx';

// On iOS 26 a swipe anywhere would otherwise go back instead of to the previous day.
const options = { fullScreenGestureEnabled: false };

export const arrivalRoutes = [{ name: 'Arrivals', component: ArrivalsScreen, options }];
