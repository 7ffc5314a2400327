import { MAX_EVENTS_PER_BATCH } from '@aftersip/common/events';
import { createAnalytics } from '@aftersip/mobile/src/services/analytics';
import { secureStorage } from '@aftersip/mobile/src/services/secureStorage';
import { reportUncaughtErrors } from '@aftersip/mobile/src/services/uncaughtErrors';
import { createFakeApi } from '../support/fakeApi';

let api;

async function startAnalytics({ isEnabled = true } = {}) {
  const analytics = createAnalytics({ api, secureStorage, appVersion: '1.0.0' });
  await analytics.setEnabled(isEnabled);
  return analytics;
}

async function listSentBatches() {
  await jest.runAllTimersAsync();
  return api.listRequests('sendEvents').map(({ events }) => events.map(({ name }) => name));
}

beforeEach(() => {
  jest.useFakeTimers();
  api = createFakeApi();
});

describe('events', () => {
  test('are sent together after a delay', async () => {
    const analytics = await startAnalytics();
    analytics.trackEvent('app_opened');
    analytics.trackEvent('tasting_saved', { isRated: true });
    expect(api.listRequests('sendEvents')).toEqual([]);
    expect(await listSentBatches()).toEqual([['app_opened', 'tasting_saved']]);
  });

  test('are dropped when a property is not on the allow-list', async () => {
    const analytics = await startAnalytics();
    analytics.trackEvent('drink_created', { source: 'manual', name: 'Harbor IPA' });
    expect(await listSentBatches()).toEqual([]);
  });

  test('are dropped past the size of a batch', async () => {
    const analytics = await startAnalytics();
    for (let count = 0; count <= MAX_EVENTS_PER_BATCH; count += 1) {
      analytics.trackEvent('app_opened');
    }
    expect((await listSentBatches()).flat()).toHaveLength(MAX_EVENTS_PER_BATCH);
  });

  test('of a failed batch are sent with the next', async () => {
    const analytics = await startAnalytics();
    api.setNextResponse('sendEvents', { errorCode: 'unreachable' });
    analytics.trackEvent('app_opened');
    await analytics.flushEvents();
    analytics.trackEvent('csv_exported');
    expect((await listSentBatches()).at(-1)).toEqual(['app_opened', 'csv_exported']);
  });

  test('from before and during an opt-out are never sent', async () => {
    const analytics = await startAnalytics();
    analytics.trackEvent('app_opened');
    await analytics.setEnabled(false);
    analytics.trackEvent('csv_exported');
    await analytics.setEnabled(true);
    await analytics.flushEvents();
    expect(await listSentBatches()).toEqual([]);
  });
});

describe('a fatal error', () => {
  const error = new TypeError('Harbor IPA is not a function');
  const defaultHandler = jest.fn();

  async function crashApp(options) {
    ErrorUtils.setGlobalHandler(defaultHandler);
    reportUncaughtErrors(await startAnalytics(options));
    await ErrorUtils.getGlobalHandler()(error, true);
  }

  test('still reaches React Native’s own handler', async () => {
    await crashApp();
    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  test('is sent once, at the next start, without its message', async () => {
    await crashApp();
    await startAnalytics();
    await startAnalytics();
    expect(await listSentBatches()).toEqual([['crash']]);
    expect(JSON.stringify(api.listRequests('sendEvents'))).not.toContain('Harbor');
  });

  test('is not stored after an opt-out', async () => {
    await crashApp({ isEnabled: false });
    await startAnalytics();
    expect(await listSentBatches()).toEqual([]);
  });
});
