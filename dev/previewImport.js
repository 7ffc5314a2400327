// Prints what the app's importer makes of a file: npm run -s import:preview -- FILE
// The result goes to stdout as JSON; assumptions and refusals go to stderr.
require('./registerBabel');

const { randomUUID } = require('node:crypto');
const { readFile, stat } = require('node:fs/promises');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { createI18n } = require('../mobile/src/i18n/createI18n');
const { describeValidationError } = require('../mobile/src/i18n/wording');
const { indexById } = require('../mobile/src/lib/arrays');
const { CURRENCY_CODES, FALLBACK_CURRENCY } = require('../mobile/src/lib/currencies');
const { BUILT_IN_COLLECTIONS } = require('../mobile/src/lib/diary/collections');
const { EMPTY_DIARY } = require('../mobile/src/lib/diary/entities');
const { createFormatters } = require('../mobile/src/lib/formatters');
const { DATE_ORDERS } = require('../mobile/src/lib/import/dateCells');
const { FileError } = require('../mobile/src/lib/import/FileError');
const { buildImportLocale } = require('../mobile/src/lib/import/importLocale');
const { countUndatedTastings, previewImport } = require('../mobile/src/lib/import/previewImport');
const { RATING_SCALES } = require('../mobile/src/lib/import/ratings');
const { readTable } = require('../mobile/src/lib/import/readTable');

const OPTION_CHOICES = {
  'rating-scale': RATING_SCALES.map(String),
  'date-order': DATE_ORDERS,
  currency: CURRENCY_CODES,
};

// A fixed region makes the output the same on every machine.
const formatters = createFormatters('en-US');
const { t } = createI18n('en', formatters.formatNumber);

function readArguments() {
  const optionNames = Object.keys(OPTION_CHOICES);
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }]));
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error(`Expected one FILE. Options: --${optionNames.join(', --')}`);
  }
  for (const [name, value] of Object.entries(values)) {
    if (!OPTION_CHOICES[name].includes(value)) {
      throw new Error(`--${name}=${value} is not one of ${OPTION_CHOICES[name].join(', ')}`);
    }
  }
  return {
    // npm runs scripts in the package's root, and keeps the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '.', positionals[0]),
    defaultCurrency: values.currency ?? FALLBACK_CURRENCY,
    overrides: {
      ...(values['rating-scale'] && { ratingScale: Number(values['rating-scale']) }),
      ...(values['date-order'] && { dateOrder: values['date-order'] }),
    },
  };
}

async function openFile(filePath) {
  return {
    size: (await stat(filePath)).size,
    readBytes: async (offset, length) =>
      (await readFile(filePath)).subarray(offset, offset + length),
  };
}

// Names take the place of generated IDs.
function formatResult({ additions, skippedRows }) {
  const { collections, drinks, tags, tastings } = additions;
  const entitiesById = indexById([...BUILT_IN_COLLECTIONS, ...collections, ...tags, ...drinks]);
  const getName = (id) => entitiesById.get(id).name;
  return {
    drinks: drinks.map(({ id, collectionId, tagIds, createdAt, updatedAt, ...fields }) => ({
      ...fields,
      collection: getName(collectionId),
      tags: tagIds.map(getName),
    })),
    tastings: tastings.map(({ id, drinkId, createdAt, isUndated, ...fields }) => ({
      drink: getName(drinkId),
      producer: entitiesById.get(drinkId).producer,
      ...fields,
    })),
    skipped: skippedRows.map(({ rowNumber, errorKey, ...fields }) => ({
      row: rowNumber,
      ...fields,
      reason: describeValidationError(errorKey, t),
    })),
  };
}

function listRemarks({ additions, assumptions, ignoredHeaders }) {
  const undatedCount = countUndatedTastings(additions);
  const { dateOrder, ratingScale } = assumptions;
  return [
    ratingScale && `Assumed --rating-scale=${ratingScale}`,
    dateOrder && `Assumed --date-order=${dateOrder}`,
    undatedCount > 0 && t('import.undated', { total: undatedCount }),
    ignoredHeaders.length > 0 && t('import.ignoredColumns', { names: ignoredHeaders.join(', ') }),
    ...additions.wishlist.map(({ name }) => `${t('tabs.wishlist')}: ${name}`),
  ].filter(Boolean);
}

async function main() {
  const { filePath, ...options } = readArguments();
  const locale = buildImportLocale(t, formatters);
  const table = await readTable(await openFile(filePath), locale);
  const preview = await previewImport(table, {
    ...options,
    locale,
    diary: EMPTY_DIARY,
    generateId: randomUUID,
    now: new Date(),
  });
  listRemarks(preview).forEach((remark) => console.error(remark));
  console.log(JSON.stringify(formatResult(preview), null, 2));
}

main().catch((error) => {
  const isRefusal = error instanceof FileError;
  console.error(isRefusal ? t(`fileErrors.${error.code}`, error.values) : error.message);
  process.exitCode = 1;
});
