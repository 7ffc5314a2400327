// Recognises a row of headers: which source wrote it, and which column holds each field.
import { buildNameKey } from '@aftersip/common/text';
import { CURRENCY_CODES } from '../currencies';

const MAX_HEADER_LENGTH = 60;
// The unit or scale in "Price (€)", "Price EUR", "Score /100", "Rating 1-5" or "Rating out of 5".
const UNIT_PATTERN = new RegExp(
  String.raw`\(.*?\)|\[.*?\]|(?:/|\bout of|\b[01] ?[-–]) ?\d+|\b(?:in )?(?:${CURRENCY_CODES.join('|')})$`,
  'gi',
);

function buildHeaderKey(header) {
  return buildNameKey(header.trim().slice(0, MAX_HEADER_LENGTH).replace(UNIT_PATTERN, ''));
}

/** Returns `{ source, headers, columns }`; `columns` holds a `{ field, index }` per known header. */
export function recognizeLayout(headers, sources) {
  const headerKeys = headers.map(buildHeaderKey);
  const findIndex = (header) => headerKeys.indexOf(buildHeaderKey(header));
  const source = sources.find(
    ({ markers }) => !markers || markers.some((marker) => findIndex(marker) !== -1),
  );

  const columns = [];
  const isAvailable = (index) => index !== -1 && columns.every((column) => column.index !== index);
  for (const [field, fieldHeaders] of Object.entries(source.columns)) {
    const index = fieldHeaders.map(findIndex).find(isAvailable);
    if (index !== undefined) columns.push({ field, index });
  }
  return { source, headers, columns };
}

/** Returns the header above `field` as the file spells it, or blank text. */
export function getHeader({ headers, columns }, field) {
  const column = columns.find((candidate) => candidate.field === field);
  return column ? headers[column.index].trim() : '';
}

export function listIgnoredHeaders({ headers, columns }) {
  return headers
    .filter((_header, index) => columns.every((column) => column.index !== index))
    .map((header) => header.trim())
    .filter(Boolean);
}
