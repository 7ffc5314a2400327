// The allow-list of usage and diagnostic events. No property accepts free text, so an event cannot
// carry a user's words or an identifier.
const { z } = require('zod');

const { pickModeSchema } = require('./schemas');

const MAX_EVENTS_PER_BATCH = 50;
const MAX_CRASH_FRAMES = 8;
const APP_VERSION_PATTERN = /^\d{1,4}\.\d{1,4}\.\d{1,4}$/;
const CODE_POSITION_PATTERN = /^\d{1,9}:\d{1,9}$/;
// A stack frame of Hermes or V8, which ends in line:column.
const STACK_FRAME_PATTERN = /^\s+at .*:(\d{1,9}:\d{1,9})\)?$/;

const UNKNOWN_ERROR_CLASS = 'Unknown';
const ERROR_CLASSES = [
  'AggregateError',
  'AxiosError',
  'Error',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'ZodError',
  UNKNOWN_ERROR_CLASS,
];

const readOutcomeSchema = z.enum([
  'success',
  'not_found',
  'quota_used',
  'offline',
  'cancelled',
  'error',
]);

const EVENT_PROPERTIES = {
  app_opened: {},
  onboarding_completed: {},
  drink_created: { source: z.enum(['manual', 'scan', 'pick', 'wishlist']) },
  tasting_saved: { isRated: z.boolean() },
  wishlist_item_added: { source: z.enum(['manual', 'pick']) },
  scan_finished: { outcome: readOutcomeSchema },
  pick_finished: {
    mode: pickModeSchema,
    input: z.enum(['photo', 'text']),
    outcome: readOutcomeSchema,
  },
  paywall_shown: { trigger: z.enum(['drinks', 'scans', 'picks', 'settings']) },
  purchase_finished: { outcome: z.enum(['success', 'cancelled', 'pending', 'error']) },
  import_finished: { source: z.enum(['untappd', 'vivino', 'spreadsheet', 'aftersip']) },
  backup_created: {},
  backup_restored: {},
  csv_exported: {},
  save_failed: {},
  crash: {
    errorClass: z.enum(ERROR_CLASSES),
    isFatal: z.boolean(),
    frames: z.array(z.string().regex(CODE_POSITION_PATTERN)).max(MAX_CRASH_FRAMES),
  },
};

/** One event. `properties` may be omitted when the event has none. */
const eventSchema = z.discriminatedUnion(
  'name',
  Object.entries(EVENT_PROPERTIES).map(([name, properties]) =>
    z.strictObject({ name: z.literal(name), properties: z.strictObject(properties).prefault({}) }),
  ),
);

/** The body of POST /events. */
const eventBatchSchema = z.strictObject({
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().regex(APP_VERSION_PATTERN, 'Expected a version such as 1.0.0'),
  events: z.array(eventSchema).max(MAX_EVENTS_PER_BATCH),
});

function extractCodePositions(error) {
  if (typeof error?.stack !== 'string') return [];
  // The stack begins with the message, whose lines can look like frames.
  return error.stack
    .replace(error.message, '')
    .split('\n')
    .flatMap((line) => STACK_FRAME_PATTERN.exec(line)?.[1] ?? [])
    .slice(0, MAX_CRASH_FRAMES);
}

/** Returns the crash event for any thrown value: its class and code positions, never its text. */
function buildCrashEvent(error, { isFatal }) {
  return {
    name: 'crash',
    properties: {
      errorClass: ERROR_CLASSES.includes(error?.name) ? error.name : UNKNOWN_ERROR_CLASS,
      isFatal: Boolean(isFatal),
      frames: extractCodePositions(error),
    },
  };
}

module.exports = { MAX_EVENTS_PER_BATCH, buildCrashEvent, eventBatchSchema, eventSchema };
