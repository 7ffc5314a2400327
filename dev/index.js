// The development entry point: the release app, with a billing switch and, in a browser, stand-ins
// for what a browser lacks.
import App from '@aftersip/mobile/App';
import { createServices } from '@aftersip/mobile/src/services/createServices';
import { deviceServices } from '@aftersip/mobile/src/services/deviceServices';
import { registerRootComponent } from 'expo';
import { Platform, StyleSheet, View } from 'react-native';
import { readLaunchOptions } from './launchOptions';
import { seedNewDatabase } from './sample/seedNewDatabase';
import { askPurchaseOutcome, createBillingSwitch } from './standIns/billingSwitch';
import { createBrowserStandIns } from './standIns/browser';
import { preserveCoveredScreenLayout } from './standIns/browser/coveredScreens';

if (Platform.OS === 'web') preserveCoveredScreenLayout();

const { apiUrl, buildSeed } = readLaunchOptions();
const platformServices = {
  ...deviceServices,
  ...(Platform.OS === 'web' && createBrowserStandIns(deviceServices)),
};

const services = createServices(
  {
    ...platformServices,
    billing: createBillingSwitch({
      ...platformServices,
      chooseOutcome: () => askPurchaseOutcome(platformServices.showDialog),
    }),
    async openDatabase() {
      const database = await platformServices.openDatabase();
      if (buildSeed) await seedNewDatabase(database, services.photos, buildSeed);
      return database;
    },
  },
  apiUrl,
);

// For the debugger's console and the browser journeys.
globalThis.aftersipServices = services;

registerRootComponent(() => (
  <View dir={services.system.getLayoutDirection()} style={StyleSheet.absoluteFill}>
    <App services={services} />
  </View>
));
