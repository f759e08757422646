import UnitEditScreen from './screens/UnitEditScreen.jsx';
import UnitsScreen from './screens/UnitsScreen.jsx';
import { BOTTOM_TRANSITION } from '../../styles/transitions.js';

export const unitRoutes = [
  { name: 'Units', component: UnitsScreen },
  { name: 'UnitEdit', component: UnitEditScreen, options: BOTTOM_TRANSITION },
];
