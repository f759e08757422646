import TabNavigator from './TabNavigator.jsx';
import { arrivalRoutes } from '../features/arrivals/routes.js';
import { attentionRoutes } from '../features/attention/routes.js';
import { accountRoutes } from '../features/auth/routes.js';
import { calendarRoutes } from '../features/calendars/routes.js';
import { confirmationRoutes } from '../features/confirmation/routes.js';
import { exportRoutes } from '../features/export/routes.js';
import { importRoutes } from '../features/import/routes.js';
import { listRoutes } from '../features/lists/routes.js';
import { premiumRoutes } from '../features/premium/routes.js';
import { propertyRoutes } from '../features/property/routes.js';
import { reservationRoutes } from '../features/reservations/routes.js';
import { revenueRoutes } from '../features/revenue/routes.js';
import { settingsRoutes } from '../features/settings/routes.js';
import { trashRoutes } from '../features/trash/routes.js';
import { unitRoutes } from '../features/units/routes.js';

export const signedInRoutes = [
  { name: 'Tabs', component: TabNavigator },
  ...accountRoutes,
  ...arrivalRoutes,
  ...attentionRoutes,
  ...calendarRoutes,
  ...confirmationRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...listRoutes,
  ...premiumRoutes,
  ...propertyRoutes,
  ...reservationRoutes,
  ...revenueRoutes,
  ...settingsRoutes,
  ...trashRoutes,
  ...unitRoutes,
];
