// Batches allow-listed usage events and redacted crash reports to our own server.
import { buildCrashEvent, eventSchema, MAX_EVENTS_PER_BATCH } from '@aftersip/common/events';
import { ignoreFailure } from '../lib/errors';

const FLUSH_DELAY_MS = 30_000;
const FATAL_CRASH_KEY = 'fatalCrash';

/** Records nothing until `setEnabled(true)`. No method rejects: analytics must not break the app. */
export function createAnalytics({ api, secureStorage, appVersion }) {
  let isEnabled = false;
  let queue = [];
  let flushTimer = null;

  async function flushEvents() {
    clearTimeout(flushTimer);
    flushTimer = null;
    if (queue.length === 0) return;
    // An opt-out replaces `queue`, so events that are put back here after it are dropped.
    const sourceQueue = queue;
    const events = sourceQueue.splice(0, MAX_EVENTS_PER_BATCH);
    await api.sendEvents({ appVersion, events }).catch(() => sourceQueue.unshift(...events));
  }

  function trackEvent(name, properties) {
    const { success, data } = eventSchema.safeParse({ name, properties });
    if (!isEnabled || !success) return;
    if (queue.length < MAX_EVENTS_PER_BATCH) queue.push(data);
    flushTimer ??= setTimeout(flushEvents, FLUSH_DELAY_MS);
  }

  async function reportCrash(error, { isFatal }) {
    const event = buildCrashEvent(error, { isFatal });
    if (!isFatal) return trackEvent(event.name, event.properties);
    // The process is about to end, so the report is sent at the next start.
    if (isEnabled) await secureStorage.setItem(FATAL_CRASH_KEY, JSON.stringify(event));
  }

  async function consumeStoredCrash() {
    const storedEvent = await secureStorage.getItem(FATAL_CRASH_KEY);
    if (!storedEvent) return;
    await secureStorage.removeItem(FATAL_CRASH_KEY);
    const { name, properties } = JSON.parse(storedEvent);
    trackEvent(name, properties);
  }

  async function setEnabled(shouldEnable) {
    isEnabled = shouldEnable;
    if (!isEnabled) {
      queue = [];
      await flushEvents();
    }
    await ignoreFailure(consumeStoredCrash());
  }

  return {
    flushEvents,
    setEnabled,
    trackEvent,
    reportCrash: (error, options) => ignoreFailure(reportCrash(error, options)),
  };
}
