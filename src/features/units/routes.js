import { BOTTOM_TRANSITION } from '../../styles/transitions.js';
import UnitEditScreen from './screens/UnitEditScreen.jsx';
import UnitsScreen from './screens/UnitsScreen.jsx';

export const unitRoutes = [
  { name: 'Units', component: UnitsScreen },
  { name: 'UnitEdit', component: UnitEditScreen, options: BOTTOM_TRANSITION },
];
