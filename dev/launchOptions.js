// Where the development app finds the API, and which diary a first launch starts with.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { generateDiary } from './sample/generateDiary';
import { buildSampleDiary } from './sample/sampleDiary';

function readBrowserOptions({ apiPort, sampleDiary }) {
  const query = new URLSearchParams(window.location.search);
  return {
    hostname: window.location.hostname,
    apiPort: query.get('apiPort') ?? apiPort,
    usesSample: query.has('sample') || Boolean(sampleDiary),
    drinkCount: Number(query.get('drinks')),
  };
}

// The API runs on the computer that serves the bundle.
function readPhoneOptions({ apiPort, sampleDiary }) {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return { hostname, apiPort, usesSample: Boolean(sampleDiary) };
}

function chooseSeedBuilder({ usesSample, drinkCount }) {
  // Set by a browser journey before the page loads.
  if (globalThis.aftersipSeed) return () => globalThis.aftersipSeed;
  if (drinkCount) return () => ({ diary: generateDiary({ drinkCount }) });
  if (usesSample) return () => ({ diary: buildSampleDiary(), settings: { currency: 'EUR' } });
  return null;
}

export function readLaunchOptions() {
  const readOptions = Platform.OS === 'web' ? readBrowserOptions : readPhoneOptions;
  const options = readOptions(Constants.expoConfig.extra);
  return {
    apiUrl: `http://${options.hostname}:${options.apiPort}`,
    buildSeed: chooseSeedBuilder(options),
  };
}
