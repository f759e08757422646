import PropertyScreen from './screens/PropertyScreen.jsx';

export const propertyRoutes = [{ name: 'Property', component: PropertyScreen }];
