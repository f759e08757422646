import ImportScreen from './screens/ImportScreen.jsx';

export const importRoutes = [{ name: 'Import', component: ImportScreen }];
