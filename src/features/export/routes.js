import ExportScreen from './screens/ExportScreen.jsx';

export const exportRoutes = [{ name: 'Export', component: ExportScreen }];
