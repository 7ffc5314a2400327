// The release entry point: builds the real services and hands them to App.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App';
import { createBilling } from './src/services/billing';
import { createServices } from './src/services/createServices';
import { deviceServices } from './src/services/deviceServices';
import { reportUncaughtErrors } from './src/services/uncaughtErrors';

const { apiUrl, billing } = Constants.expoConfig.extra;
const services = createServices({ ...deviceServices, billing: createBilling(billing) }, apiUrl);

reportUncaughtErrors(services.analytics);
registerRootComponent(() => <App services={services} />);
