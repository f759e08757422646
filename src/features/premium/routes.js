import { BOTTOM_TRANSITION } from '../../styles/transitions.js';
import UpgradeScreen from './screens/UpgradeScreen.jsx';

export const premiumRoutes = [
  { name: 'Upgrade', component: UpgradeScreen, options: BOTTOM_TRANSITION },
];
