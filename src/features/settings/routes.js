import CurrencyScreen from './screens/CurrencyScreen.jsx';
import PrivacyScreen from './screens/PrivacyScreen.jsx';
import SettingsScreen from './screens/SettingsScreen.jsx';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Currency', component: CurrencyScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
