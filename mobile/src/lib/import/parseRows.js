// The second step of an import: from rows of text to values that the editors would accept.
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { createTastingFormSchema, drinkFormSchema } from '../diary/formSchemas';
import { splitTagNames } from '../export/csvFormat';
import { mapInBatches } from './batches';
import { joinCells, normalizeNumericCell, removePlaceholder } from './cells';
import { createCollectionParser } from './collectionNames';
import { inferDateOrder, parseDateCell } from './dateCells';
import { getHeader } from './layout';
import { createMonthLookup } from './monthNames';
import { findCurrencyUnit, splitPrice } from './priceCells';
import { inferRatingScale, parseRating } from './ratings';

const VINTAGE_PATTERN = /^\d{4}\b/;
const AFFIRMATIVE_PATTERN = /^(?:yes|y|true|1|x|✓|★)$/i;

// A row names its collection, whose ID is assigned when the import is planned.
const drinkRowSchema = drinkFormSchema
  .omit({ collectionId: true, photoUri: true })
  .extend({ collection: drinkFormSchema.shape.name });

function appendVintage({ name, vintage = '' }) {
  const year = VINTAGE_PATTERN.exec(normalizeNumericCell(vintage))?.[0];
  return name && year && !name.includes(year) ? `${name} ${year}` : name;
}

function validateForm(schema, formValues) {
  const { success, data, error } = schema.safeParse(formValues);
  if (success) return { value: data };
  const [{ path, message, format }] = error.issues;
  // The editor's date picker cannot produce a malformed date, so the schema has no key for one.
  return { field: path[0], error: format === 'datetime' ? 'skipReasons.date' : message };
}

function parseDrink(cells, { source, parseCollection }) {
  const collection = parseCollection(cells.collection ?? '');
  const result = validateForm(drinkRowSchema, {
    name: appendVintage(cells),
    producer: cells.producer ?? '',
    collection: collection.name,
    tags: { names: splitTagNames(cells.tags ?? ''), draft: '' },
    style: cells.style || removePlaceholder(cells.broadStyle ?? '') || collection.style || '',
    origin: joinCells([cells.origin, cells.country], ', '),
    abv: normalizeNumericCell(cells.abv ?? ''),
  });
  if (result.error) return result;

  const abv = source.isZeroAbvUnknown && result.value.abv === 0 ? null : result.value.abv;
  const isFavorite = AFFIRMATIVE_PATTERN.test(cells.favorite ?? '');
  return { value: { ...result.value, abv, isFavorite } };
}

// The value is null if the row says nothing about a tasting.
function parseTasting(cells, context) {
  const rating = parseRating(cells.rating ?? '', context.ratingScale);
  if (rating.error) return { ...rating, field: 'rating' };
  const dateCell = cells.date ? joinCells([cells.date, cells.timeZone], ' ') : '';
  const date = parseDateCell(dateCell, context);
  if (date.error) return { ...date, field: 'tastedAt' };

  const price = splitPrice(cells, context);
  const result = validateForm(context.tastingSchema, {
    rating: rating.value,
    price,
    location: cells.location ?? '',
    tastedAt: date.value ?? context.startOfToday,
    notes: joinCells([cells.notes, cells.extraNotes, price.note], '\n'),
  });
  if (result.error || date.value) return result;

  const { tastedAt, ...details } = result.value;
  const hasDetails = Object.values(details).some((detail) => detail !== null);
  return { value: hasDetails ? { ...result.value, isUndated: true } : null };
}

function findWishlistedTime(cells, tasting, context) {
  const { now } = context;
  const { value, error } = parseDateCell(cells.wishlistedDate ?? '', context);
  if (value === null || tasting?.rating) return null;
  return error ? now : new Date(Math.min(Date.parse(value), now));
}

function parseRow({ rowNumber, cells, errorKey }, context) {
  const identity = { rowNumber, name: appendVintage(cells) };
  function buildSkippedRow({ error, field = null }) {
    const cell = field === 'tastedAt' ? cells.date : cells[field];
    return { ...identity, errorKey: error, field, cell };
  }

  if (errorKey) return buildSkippedRow({ error: errorKey });
  const drink = parseDrink(cells, context);
  if (drink.error) return buildSkippedRow(drink);
  const tasting = parseTasting(cells, context);
  if (tasting.error) return buildSkippedRow(tasting);
  return {
    ...identity,
    drinkNumber: Number(cells.drinkNumber) || 0,
    drink: drink.value,
    tasting: tasting.value,
    wishlistedAt: findWishlistedTime(cells, tasting.value, context),
  };
}

/** Returns `{ ratingScale, dateOrder }`. Each is null if no cell of `table` depends on it. */
export function inferAssumptions({ layout, rows }, { regionDateOrder }) {
  const dataRows = rows.filter(({ errorKey }) => !errorKey);
  const listCells = (field) => dataRows.map(({ cells }) => cells[field]).filter(Boolean);
  const dateCells = [...listCells('date'), ...listCells('wishlistedDate')];
  return {
    ratingScale: inferRatingScale(listCells('rating'), {
      header: getHeader(layout, 'rating'),
      sourceScale: layout.source.ratingScale,
    }),
    dateOrder: inferDateOrder(dateCells, regionDateOrder),
  };
}

/**
 * `options` holds the import locale, the assumptions, `defaultCurrency`, `customCollections` and
 * `now`. Each of `invalidRows` is `{ rowNumber, name, errorKey, field, cell }`.
 */
export async function parseRows({ layout, rows }, options, onProgress) {
  const context = {
    ...options,
    source: layout.source,
    priceHeaderUnit: findCurrencyUnit(getHeader(layout, 'price')),
    startOfToday: formatISO(startOfDay(options.now)),
    tastingSchema: createTastingFormSchema(options.groupSeparator),
    monthLookup: createMonthLookup(options.languageTags),
    parseCollection: createCollectionParser(layout, options),
  };
  const parsedRows = await mapInBatches(rows, (row) => parseRow(row, context), onProgress);
  return {
    validRows: parsedRows.filter(({ errorKey }) => !errorKey),
    invalidRows: parsedRows.filter(({ errorKey }) => errorKey),
  };
}
