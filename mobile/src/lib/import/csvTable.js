// Reads CSV text whose delimiter and header row are unknown.
import Papa from 'papaparse';
import { yieldToEventLoop } from './batches';
import { findCollectionByKeyword } from './collectionNames';
import { FileError } from './FileError';
import { getHeader, recognizeLayout } from './layout';
import { MAX_IMPORT_ROWS } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
const HEADER_SEARCH_ROWS = 30;
const CHUNK_LENGTH = 1_000_000;
// Also matches the cells of a separator row, such as "---".
const BLANK_CELL_PATTERN = /^[\s\-–—=_`]*$/;

const isBlankCell = (cell) => BLANK_CELL_PATTERN.test(cell);

// Papa Parse's delimiter detection fails on a title row and on decimal commas.
function listHeaderCandidates(text) {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  // Splitting at LF covers CRLF and a mix of both, because cells are trimmed.
  const newline = /\r\n|\r|\n/.exec(sample)?.[0] === '\r' ? '\r' : '\n';
  return DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse(sample, { delimiter, newline, preview: HEADER_SEARCH_ROWS });
    return data.map((cells, index) => ({ cells, rowNumber: index + 1, delimiter, newline }));
  });
}

function findHeader(candidates, sources) {
  const [header] = candidates
    .map((candidate) => ({ ...candidate, layout: recognizeLayout(candidate.cells, sources) }))
    .sort((left, right) => right.layout.columns.length - left.layout.columns.length);
  const nameHeader = header && getHeader(header.layout, 'name');
  if (!nameHeader) return null;
  // A lone "Beer" among unknown cells is a value in a row of data.
  const isOnlyKnownCell = header.layout.columns.length === 1 && header.cells.length > 1;
  return isOnlyKnownCell && findCollectionByKeyword(nameHeader) ? null : header;
}

function hasWrappedHeader(candidates, sources) {
  const firstLines = candidates.map(({ cells }) => cells[0].split(/[\r\n]/)[0]);
  return [...new Set(firstLines)].some(
    (line) => findHeader(listHeaderCandidates(line), sources)?.cells.length > 1,
  );
}

// Stops early once the row count is past MAX_IMPORT_ROWS.
function parseDataRows(text, { delimiter, newline, rowNumber: headerRowNumber }) {
  const rows = [];
  let rowNumber = 0;
  return new Promise((resolve, reject) => {
    function collectChunk({ data, errors }, parser) {
      // An unclosed quote merges all later rows into one cell. A chunk's incomplete last row is
      // parsed again with the next chunk.
      const quoteError = errors.find(({ row }) => row < data.length || data.length === 0);
      if (quoteError) reject(new FileError('quotes', { row: rowNumber + quoteError.row + 1 }));
      for (const cells of data) {
        rowNumber += 1;
        if (rowNumber > headerRowNumber && !cells.every(isBlankCell)) {
          rows.push({ rowNumber, cells });
        }
      }
      if (quoteError || rows.length > MAX_IMPORT_ROWS) return parser.abort();
      parser.pause();
      yieldToEventLoop().then(parser.resume).catch(reject);
    }
    Papa.parse(text, {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk: collectChunk,
      complete: () => resolve(rows),
    });
  });
}

function isWrappedRow({ cells }, header) {
  const columnCount = header.cells.length;
  const isSingleCell = cells.length === 1 && columnCount > 1;
  return isSingleCell && cells[0].split(header.delimiter, columnCount).length === columnCount;
}

// An unquoted delimiter inside a value moves the later cells under the wrong headers.
function markMisalignedRows(rows, header) {
  const columnCount = header.cells.length;
  const hasTrailingDelimiters = rows.every(({ cells }) => cells.length > columnCount);
  return rows.map((row) => {
    const extraCells = row.cells.slice(columnCount);
    const isShifted = hasTrailingDelimiters
      ? !extraCells.every(isBlankCell)
      : extraCells.length > 0;
    return { ...row, isMisaligned: isShifted || isWrappedRow(row, header) };
  });
}

/** Resolves with `{ layout, rows, getCell(row, columnIndex) }`; rejects with FileError. */
export async function readCsvTable(text, sources) {
  const candidates = listHeaderCandidates(text);
  const header = findHeader(candidates, sources);
  if (!header) {
    throw new FileError(hasWrappedHeader(candidates, sources) ? 'wrappedRows' : 'noHeader');
  }

  const rows = await parseDataRows(text, header);
  if (rows.length > 0 && rows.every((row) => isWrappedRow(row, header))) {
    throw new FileError('wrappedRows');
  }
  return {
    layout: header.layout,
    rows: markMisalignedRows(rows, header),
    getCell: ({ cells }, columnIndex) => cells[columnIndex] ?? '',
  };
}
