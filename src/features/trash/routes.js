import RecentlyDeletedScreen from './screens/RecentlyDeletedScreen.jsx';

export const trashRoutes = [{ name: 'RecentlyDeleted', component: RecentlyDeletedScreen }];
