import { registerRootComponent } from 'expo';

import App from './src/App.jsx';
import { readAppConfig } from './src/config/readAppConfig.js';
import { createDeviceServices } from './src/services/createDeviceServices.js';

const services = createDeviceServices(readAppConfig());

registerRootComponent(() => <App services={services} />);
