import ConfirmationScreen from './screens/ConfirmationScreen.jsx';

export const confirmationRoutes = [{ name: 'Confirmation', component: ConfirmationScreen }];
