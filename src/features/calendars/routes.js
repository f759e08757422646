import CalendarFeedEditScreen from './screens/CalendarFeedEditScreen.jsx';
import CalendarSyncScreen from './screens/CalendarSyncScreen.jsx';
import ConflictResolutionScreen from './screens/ConflictResolutionScreen.jsx';
import UnitCalendarsScreen from './screens/UnitCalendarsScreen.jsx';
import { BOTTOM_TRANSITION } from '../../styles/transitions.js';

export const calendarRoutes = [
  { name: 'CalendarSync', component: CalendarSyncScreen },
  { name: 'UnitCalendars', component: UnitCalendarsScreen },
  { name: 'CalendarFeedEdit', component: CalendarFeedEditScreen, options: BOTTOM_TRANSITION },
  { name: 'ConflictResolution', component: ConflictResolutionScreen },
];
