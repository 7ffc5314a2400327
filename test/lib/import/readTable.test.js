import { FileError } from '@aftersip/mobile/src/lib/import/FileError';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@aftersip/mobile/src/lib/import/limits';
import { readTable } from '@aftersip/mobile/src/lib/import/readTable';
import fc from 'fast-check';
import Papa from 'papaparse';
import { createMemoryDocument } from '../../support/memoryFiles';
import { BRITISH_LOCALE, previewContent } from './previewContent';

const readContent = (content, onProgress) =>
  readTable(createMemoryDocument(content), BRITISH_LOCALE, onProgress);

test('delimiter, line ends, case, quoting, a BOM, a title and empty rows change nothing', async () => {
  const expectedCells = [
    { name: 'Côte Sauvage', price: '8,50', notes: 'Salt; "sea"\nspray' },
    { name: 'Huila', price: '3,20', notes: '' },
  ];
  const dialects = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    prefix: fc.constantFrom('', Papa.BYTE_ORDER_MARK),
    titleRows: fc.subarray([['Wine'], ['Tasted, rated; 2021', '', ''], ['']]),
    header: fc.constantFrom(['Name', 'Price', 'Notes'], [' NAME ', 'price:', 'Tasting_Notes']),
    emptyRows: fc.subarray([[''], ['', '', ''], [' ']]),
  });
  const property = fc.asyncProperty(dialects, async (dialect) => {
    const { prefix, titleRows, header, emptyRows, ...csvOptions } = dialect;
    const dataRows = expectedCells.flatMap((cells) => [Object.values(cells), ...emptyRows]);
    const text = prefix + Papa.unparse([...titleRows, header, ...dataRows], csvOptions);
    expect((await readContent(text)).rows.map(({ cells }) => cells)).toEqual(expectedCells);
  });
  await fc.assert(property, { seed: 1 });
});

test('quoted cells survive the chunk boundaries of a large file', async () => {
  const records = Array.from({ length: 3000 }, (_, index) => ({
    name: `Drink ${index}`,
    notes: `${'a "b",\n'.repeat(100 + (index % 7))}end`,
  }));
  const { rows } = await readContent(Papa.unparse(records));
  expect(rows.map(({ cells }) => cells)).toEqual(records);
});

test('progress rises to 1, and timers run in between', async () => {
  const events = [];
  await readContent(`Name\n${'A\n'.repeat(1000)}`, (fraction) => {
    events.push(fraction);
    setTimeout(() => events.push('timer'), 0);
  });
  expect(events).toEqual([0.5, 'timer', 1, 'timer']);
});

test.each([
  ['Latin-1', Buffer.from('Name\nRosé sec', 'latin1'), 'encoding'],
  ['UTF-16', Buffer.from('\ufeffName\nA', 'utf16le'), 'encoding'],
  ['no content', ' \n', 'empty'],
  ['only a header', 'Name,Rating\n', 'empty'],
  ['no name column', 'Label,Type,Rating\nA,Beer,7', 'noHeader'],
  ['no name column and decimal commas', 'Type;Price\nTea;4,20', 'noHeader'],
  ['no header row', 'A,Beer,7\nB,Wine,8', 'noHeader'],
  ['all rows wrapped', '"Name,Rating"\n"A,7"', 'wrappedRows'],
  ['all data rows wrapped', 'Name,Rating\n"A,7"\n"""B, C"",8"', 'wrappedRows'],
  ['truncated JSON', '[{"beer_name":"A"', 'damaged'],
  ['too many rows', `Name\n${'A\n'.repeat(MAX_IMPORT_ROWS + 1)}`, 'tooManyRows'],
])('a file with %s is refused', async (_description, content, code) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});

test('an unclosed quote is refused with its row number', async () => {
  await expect(readContent('Name,Notes\nA,dry\nB,"sweet\nC,sour')).rejects.toMatchObject({
    code: 'quotes',
    values: { row: 3 },
  });
});

test('a file past the size limit is refused without being read', async () => {
  const file = { size: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };
  await expect(readTable(file, BRITISH_LOCALE)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('arbitrary content gives a refusal, or rows whose errors are translation keys', async () => {
  const fragments = fc.constantFrom(...',,,,;\n"/-.:€★ 017', '2021', 'e9', 'May', 'T1:00+99', '\0');
  const contents = fc.oneof(
    fc.uint8Array(),
    fc.array(fc.record({ name: fc.jsonValue(), date: fc.jsonValue() })).map(JSON.stringify),
    fc
      .string({ unit: fragments, maxLength: 40, size: 'max' })
      .map((body) => `Name,Date,Rating,Price,ABV,Tags,Type\nA,${body}`),
  );
  const property = fc.asyncProperty(contents, (content) =>
    previewContent(content).then(
      ({ skippedRows }) => skippedRows.every(({ errorKey }) => /^\w+\.\w+$/.test(errorKey)),
      (error) => error instanceof FileError,
    ),
  );
  await fc.assert(property, { seed: 1, numRuns: 400 });
});
