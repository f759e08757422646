import RevenueScreen from './screens/RevenueScreen.jsx';
import TrendsScreen from './screens/TrendsScreen.jsx';

export const revenueRoutes = [
  { name: 'RevenueChart', component: RevenueScreen },
  { name: 'Trends', component: TrendsScreen },
];
