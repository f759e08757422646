import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../src/App.jsx';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

// Required lazily, because expo-media-library throws when a browser imports it.
const services =
  Platform.OS === 'web'
    ? require('./browser/setUpBrowserPreview.js').setUpBrowserPreview(API_PORT)
    : require('./createPhoneServices.js').createPhoneServices(API_PORT);

registerRootComponent(() => <App services={services} />);
