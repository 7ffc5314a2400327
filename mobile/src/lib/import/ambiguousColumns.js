// Assigns the spreadsheet columns whose field depends on the rest of the sheet: Type, Year and Vol.
import { buildNameKey } from '@aftersip/common/text';
import { CSV_HEADERS } from '../export/csvFormat';
import { findCollectionByKeyword, findHeaderCollection } from './collectionNames';
import { getHeader } from './layout';

const VOLUME_HEADER_PATTERN = /^vol\b/i;

const isWine = (collection) => collection?.id === 'wine';

function isWineSheet({ layout, listCells }) {
  if (isWine(findHeaderCollection(layout))) return true;
  if (buildNameKey(getHeader(layout, 'producer')) === 'winery') return true;
  const collections = listCells('collection').map(findCollectionByKeyword);
  return collections.length > 0 && collections.every(isWine);
}

// If the name header gives the collection, a type or category subdivides it.
function resolveCollectionField({ layout, fieldLabels }) {
  const headerKey = buildNameKey(getHeader(layout, 'collection'));
  const explicitKeys = [CSV_HEADERS.collection, fieldLabels.collection].map(buildNameKey);
  const isStyle = findHeaderCollection(layout) && !explicitKeys.includes(headerKey);
  return isStyle ? 'broadStyle' : 'collection';
}

function resolveYearField(sheet) {
  const hasColumn = (field) => getHeader(sheet.layout, field) !== '';
  if (hasColumn('vintage')) return hasColumn('date') ? null : 'date';
  return hasColumn('date') || isWineSheet(sheet) ? 'vintage' : 'date';
}

// Without a percent sign, "Vol" can be the volume of the bottle.
function resolveAbvField({ layout, listCells }) {
  const header = getHeader(layout, 'abv');
  if (!VOLUME_HEADER_PATTERN.test(header)) return 'abv';
  return [header, ...listCells('abv')].some((text) => text.includes('%')) ? 'abv' : null;
}

// Each returns the column's field, or null if the column is not imported.
const FIELD_RESOLVERS = {
  collection: resolveCollectionField,
  year: resolveYearField,
  abv: resolveAbvField,
};

/** Takes the result of readCsvTable or readJsonTable, and returns its final layout. */
export function resolveAmbiguousColumns({ layout, rows, getCell }, fieldLabels) {
  function listCells(field) {
    const column = layout.columns.find((candidate) => candidate.field === field);
    return column ? rows.map((row) => getCell(row, column.index).trim()).filter(Boolean) : [];
  }

  const columns = layout.columns.map(({ field, index }) => {
    const resolveField = FIELD_RESOLVERS[field];
    return {
      field: resolveField ? resolveField({ layout, listCells, fieldLabels }) : field,
      index,
    };
  });
  return { ...layout, columns: columns.filter(({ field }) => field !== null) };
}
