// Reads a JSON array of objects as a table whose headers are the objects' keys.
import { FileError } from './FileError';
import { getHeader, recognizeLayout } from './layout';

const JSON_START_PATTERN = /^\s*(?:\{|\[\s*[{\]])/;

export const isJsonText = (text) => JSON_START_PATTERN.test(text);

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError('damaged', { cause: error });
  }
}

const isObject = (value) => value !== null && typeof value === 'object';

// An array, such as a list of tags, becomes one cell. `join` gives blank text for null.
function convertToText(value) {
  const items = Array.isArray(value) ? value : [value];
  if (items.some(isObject)) throw new FileError('damaged');
  return items.join(', ');
}

/** Returns `{ layout, rows, getCell(row, columnIndex) }`; throws FileError. */
export function readJsonTable(text, sources) {
  const records = parseJson(text);
  if (!Array.isArray(records) || records.length === 0) throw new FileError('empty');

  const keys = new Set();
  for (const record of records) {
    if (!isObject(record)) throw new FileError('damaged');
    Object.keys(record).forEach((key) => keys.add(key));
  }
  const layout = recognizeLayout([...keys], sources);
  if (!getHeader(layout, 'name')) throw new FileError('noHeader');

  return {
    layout,
    rows: records.map((record, index) => ({ rowNumber: index + 1, record })),
    getCell: ({ record }, columnIndex) => convertToText(record[layout.headers[columnIndex]]),
  };
}
