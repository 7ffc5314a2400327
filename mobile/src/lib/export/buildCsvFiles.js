// Writes the library as CSV: a row per tasting, newest first, then a row per untasted drink.
import Papa from 'papaparse';
import { indexById } from '../arrays';
import { convertToMajorUnits, CURRENCIES } from '../currencies';
import { getWallClockText } from '../dates';
import { listAllCollections } from '../diary/collections';
import { forEachBatch } from '../import/batches';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../import/limits';
import { CSV_HEADERS, FORMULA_PATTERN, joinTagNames } from './csvFormat';

const FIELDS = Object.keys(CSV_HEADERS);

function listRecords({ drinks, tastings }) {
  const recordsByDrinkId = new Map(
    drinks.map((drink, index) => [drink.id, { drink, drinkNumber: index + 1 }]),
  );
  const tastedIds = new Set(tastings.map(({ drinkId }) => drinkId));
  return [
    ...tastings.map((tasting) => ({ ...recordsByDrinkId.get(tasting.drinkId), tasting })),
    ...[...recordsByDrinkId.values()].filter(({ drink }) => !tastedIds.has(drink.id)),
  ];
}

function buildDrinkCells(drink, { collectionsById, tagsById, decimalSeparator }) {
  return {
    ...drink,
    collection: collectionsById.get(drink.collectionId).name,
    abv: drink.abv?.toString().replace('.', decimalSeparator),
    tags: joinTagNames(drink.tagIds.map((id) => tagsById.get(id).name)),
    favorite: drink.isFavorite ? 'yes' : '',
  };
}

function formatAmount({ priceMinor, currency }) {
  if (priceMinor === null) return '';
  return convertToMajorUnits(priceMinor, currency).toFixed(CURRENCIES[currency].minorDigits);
}

function buildTastingCells(tasting, { decimalSeparator }) {
  return {
    ...tasting,
    // Spreadsheets recognise a date-time only without the "T" and the offset.
    date: getWallClockText(tasting.tastedAt).replace('T', ' '),
    timeZone: `UTC${/[+-]\d{2}:\d{2}$/.exec(tasting.tastedAt)?.[0] ?? ''}`,
    price: formatAmount(tasting).replace('.', decimalSeparator),
  };
}

function buildRow({ drink, drinkNumber, tasting }, context) {
  const cells = {
    ...buildDrinkCells(drink, context),
    ...(tasting && buildTastingCells(tasting, context)),
    drinkNumber,
  };
  return FIELDS.map((field) => cells[field]);
}

/**
 * Resolves with an array of files, each an array of byte chunks. There are several files only if
 * one would be too large to import again.
 */
export async function buildCsvFiles(diary, { usesDecimalComma }, onProgress) {
  const context = {
    collectionsById: indexById(listAllCollections(diary.collections)),
    tagsById: indexById(diary.tags),
    decimalSeparator: usesDecimalComma ? ',' : '.',
  };
  // Excel expects semicolons where the comma is the decimal separator, and a BOM before UTF-8.
  const csvOptions = { delimiter: usesDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN };
  const formatRows = (rows) => `${Papa.unparse(rows, csvOptions)}\r\n`;
  const encoder = new TextEncoder();
  const header = encoder.encode(Papa.BYTE_ORDER_MARK + formatRows([Object.values(CSV_HEADERS)]));

  const createFile = () => ({ chunks: [header], byteCount: header.length, rowCount: 0 });
  const files = [createFile()];

  function appendRecords(records) {
    const chunk = encoder.encode(formatRows(records.map((record) => buildRow(record, context))));
    const hasCapacity = ({ byteCount, rowCount }) =>
      byteCount + chunk.length <= MAX_IMPORT_BYTES && rowCount + records.length <= MAX_IMPORT_ROWS;
    if (!hasCapacity(files.at(-1))) files.push(createFile());

    const file = files.at(-1);
    file.chunks.push(chunk);
    file.byteCount += chunk.length;
    file.rowCount += records.length;
  }

  await forEachBatch(listRecords(diary), appendRecords, onProgress);
  return files.map(({ chunks }) => chunks);
}
