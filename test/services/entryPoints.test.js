// Boots each entry point with its real services, on the Intl of Hermes.
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import Constants from 'expo-constants';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { nativeModules } from '../support/phone/nativeModules';
import { pressText, settleApp } from '../support/phone/user';

// Takes the place of the network, so that no request leaves the process.
const httpAdapter = jest.fn(() => Promise.reject(new Error('Network Error')));

async function bootEntryPoint(loadEntryPoint, expoConfig) {
  Object.assign(Constants.expoConfig, expoConfig);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntryPoint();
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await settleApp();
}

beforeEach(() => {
  jest.useFakeTimers();
  axios.defaults.adapter = httpAdapter;
});

test('the release entry point runs onboarding, then calls the configured API', async () => {
  const extra = { ...Constants.expoConfig.extra, apiUrl: 'https://api.example.com' };
  await bootEntryPoint(() => require('@aftersip/mobile'), { extra });
  expect(openDatabaseAsync).toHaveBeenCalledWith('aftersip.db');
  expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalled();

  for (const text of ['Continue', 'Continue', 'Continue', 'Not now']) await pressText(text);
  expect(screen.getByText('Log your first drink')).toBeOnTheScreen();
  expect(httpAdapter.mock.calls).toMatchObject([[{ baseURL: extra.apiUrl, url: '/entitlement' }]]);
});

test('the development entry point calls the API on the bundler’s host', async () => {
  const expoConfig = { hostUri: 'laptop.test:8081', extra: { apiPort: 4000, sampleDiary: 'true' } };
  await bootEntryPoint(() => require('../../dev'), expoConfig);
  expect(screen.getByText(/^\d+ drinks$/)).toBeOnTheScreen();
  expect(httpAdapter.mock.calls).toMatchObject([[{ baseURL: 'http://laptop.test:4000' }]]);
});
