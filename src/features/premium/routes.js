import UpgradeScreen from './screens/UpgradeScreen.jsx';
import { BOTTOM_TRANSITION } from '../../styles/transitions.js';

export const premiumRoutes = [
  { name: 'Upgrade', component: UpgradeScreen, options: BOTTOM_TRANSITION },
];
