// The first step of an import: from a file to rows of text, keyed by field.
import { resolveAmbiguousColumns } from './ambiguousColumns';
import { mapInBatches } from './batches';
import { readCsvTable } from './csvTable';
import { FileError } from './FileError';
import { isJsonText, readJsonTable } from './jsonTable';
import { BYTES_PER_MEGABYTE, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from './limits';
import { listSources } from './sources';

const TOTAL_LABEL_PATTERN = /^(?:(?:grand |sub)?totals?|sum|average):?$/i;

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new FileError('encoding', { cause: error });
  }
}

function findStructureError(row, cells) {
  if (row.isMisaligned) return 'skipReasons.columns';
  const describesDrink = Boolean(cells.producer || cells.collection || cells.date);
  return TOTAL_LABEL_PATTERN.test(cells.name) && !describesDrink ? 'skipReasons.total' : null;
}

/**
 * `file` is `{ size, readBytes(offset, length) }`. Resolves with `{ layout, rows }`, where a row is
 * `{ rowNumber, cells, errorKey }` and `cells` lacks the fields that have no column.
 * Rejects with FileError.
 */
export async function readTable(file, { fieldLabels }, onProgress) {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new FileError('tooLarge', { limit: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE });
  }
  const text = decodeText(await file.readBytes(0, file.size));
  if (!/\S/.test(text)) throw new FileError('empty');

  const readRawTable = isJsonText(text) ? readJsonTable : readCsvTable;
  const rawTable = await readRawTable(text, listSources(fieldLabels));
  const { rows, getCell } = rawTable;
  if (rows.length === 0) throw new FileError('empty');
  if (rows.length > MAX_IMPORT_ROWS) throw new FileError('tooManyRows', { limit: MAX_IMPORT_ROWS });
  const layout = resolveAmbiguousColumns(rawTable, fieldLabels);

  function extractFields(row) {
    const cells = {};
    for (const { field, index } of layout.columns) {
      cells[field] = layout.source.cleanCell(getCell(row, index));
    }
    return { rowNumber: row.rowNumber, cells, errorKey: findStructureError(row, cells) };
  }
  return { layout, rows: await mapInBatches(rows, extractFields, onProgress) };
}
