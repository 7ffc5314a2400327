// Reads and validates the server's settings. .env.example describes each variable.
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const dotenv = require('dotenv');
const { z } = require('zod');

const { BYTES_PER_MEGABYTE } = require('./lib/photo');

const ENV_FILE = path.join(__dirname, '..', '.env');
const DATA_DIRECTORY = path.join(__dirname, 'data');
// Leaves room for one request of the maximum size.
const MIN_UPLOAD_MEMORY_MB = 9;

/** Returns the `file:` URL of a database in the server's data directory. */
function buildDatabaseUrl(fileName) {
  return pathToFileURL(path.join(DATA_DIRECTORY, fileName)).href;
}

function buildListSchema(itemSchema) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const integerSchema = z.coerce.number().int();
const originSchema = z
  .string()
  .refine(
    (text) => URL.parse(text)?.origin === text,
    'Expected an origin without a path, such as https://example.com',
  );

const serverSchema = z.object({
  HOST: z.string().optional(),
  PORT: integerSchema.min(0).max(65_535).default(4000),
  DATABASE_URL: z
    .string()
    .regex(/^(file|https?|wss?|libsql):/, 'Expected a file:, http(s):, ws(s): or libsql: URL')
    .default(buildDatabaseUrl('aftersip.db')),
  DATABASE_AUTH_TOKEN: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(120),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  CORS_ORIGINS: buildListSchema(originSchema).default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  UPLOAD_MEMORY_MB: integerSchema.min(MIN_UPLOAD_MEMORY_MB).default(48),
  OCR_MODEL_DIRECTORY: z.string().optional(),
  READER_PROCESS_COUNT: integerSchema.min(1).default(1),
  READER_QUEUE_LIMIT: integerSchema.min(1).default(8),
  READER_TIMEOUT_MS: integerSchema.min(1).optional(),
  PREMIUM_PRODUCT_ID: z.string().default('aftersip.premium.monthly'),
});

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: integerSchema.min(1),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_KEY_FILE: z.string(),
    APP_STORE_ROOT_CERTIFICATE_FILES: buildListSchema(z.string()),
    // Apple's library skips the signature check in its other two environments.
    APP_STORE_ENVIRONMENTS: buildListSchema(z.enum(['Production', 'Sandbox'])).prefault(
      'Production',
    ),
  })
  .transform((variables) => ({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    keyFile: variables.APP_STORE_KEY_FILE,
    rootCertificateFiles: variables.APP_STORE_ROOT_CERTIFICATE_FILES,
    environments: variables.APP_STORE_ENVIRONMENTS,
  }));

const googlePlaySchema = z
  .object({ GOOGLE_PLAY_PACKAGE_NAME: z.string(), GOOGLE_PLAY_KEY_FILE: z.string() })
  .transform((variables) => ({
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    keyFile: variables.GOOGLE_PLAY_KEY_FILE,
  }));

function parseVariables(schema, variables) {
  const result = schema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

// A store is optional, but one of its variables makes the others required.
function parseStoreVariables(schema, variables, prefix) {
  const isConfigured = Object.keys(variables).some((name) => name.startsWith(prefix));
  return isConfigured ? parseVariables(schema, variables) : null;
}

/** Returns the configuration for `env`, in which an empty variable counts as unset. */
function parseConfig(env) {
  const variables = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const settings = parseVariables(serverSchema, variables);
  return {
    host: settings.HOST,
    port: settings.PORT,
    database: { url: settings.DATABASE_URL, authToken: settings.DATABASE_AUTH_TOKEN },
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    corsOrigins: settings.CORS_ORIGINS,
    logLevel: settings.LOG_LEVEL,
    uploadMemoryLimitBytes: settings.UPLOAD_MEMORY_MB * BYTES_PER_MEGABYTE,
    reader: {
      modelDirectory: settings.OCR_MODEL_DIRECTORY,
      processCount: settings.READER_PROCESS_COUNT,
      queueLimit: settings.READER_QUEUE_LIMIT,
      timeoutMs: settings.READER_TIMEOUT_MS,
    },
    productId: settings.PREMIUM_PRODUCT_ID,
    appStore: parseStoreVariables(appStoreSchema, variables, 'APP_STORE_'),
    googlePlay: parseStoreVariables(googlePlaySchema, variables, 'GOOGLE_PLAY_'),
  };
}

/** Returns the configuration from the process environment, then the project's .env file. */
function loadConfig() {
  dotenv.config({ path: ENV_FILE, quiet: true });
  return parseConfig(process.env);
}

module.exports = { buildDatabaseUrl, loadConfig, parseConfig };
