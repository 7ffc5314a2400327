// Runs the steps of an import that write nothing.
import { listIgnoredHeaders } from './layout';
import { inferAssumptions, parseRows } from './parseRows';
import { planImport } from './planImport';

function describeDuplicateRow({ rowNumber, name }) {
  return { rowNumber, name, errorKey: 'skipReasons.duplicate', field: null };
}

/**
 * `table` is the result of readTable, and `locale` that of buildImportLocale. `overrides` holds the
 * assumptions that the user changed. In `skippedRows`, invalid rows precede duplicates.
 */
export async function previewImport(table, options, onProgress) {
  const { diary, locale, overrides, defaultCurrency, generateId, now } = options;
  const assumptions = { ...inferAssumptions(table, locale), ...overrides };
  const { validRows, invalidRows } = await parseRows(
    table,
    { ...locale, ...assumptions, defaultCurrency, customCollections: diary.collections, now },
    onProgress,
  );
  const { additions, duplicateRows } = planImport(validRows, diary, { generateId, now });
  const source = table.layout.source.id;
  return {
    source,
    assumptions,
    validRows,
    additions,
    skippedRows: [...invalidRows, ...duplicateRows.map(describeDuplicateRow)],
    // An app's export has dozens of columns that its user never filled in.
    ignoredHeaders: source === 'spreadsheet' ? listIgnoredHeaders(table.layout) : [],
  };
}

export function countUndatedTastings({ tastings }) {
  return tastings.filter(({ isUndated }) => isUndated).length;
}
