import { LANGUAGES } from '@aftersip/mobile/src/i18n/languages';
import { parseDateCell } from '@aftersip/mobile/src/lib/import/dateCells';
import { createMonthLookup } from '@aftersip/mobile/src/lib/import/monthNames';
import { format } from 'date-fns/format';
import fc from 'fast-check';

function createDateParser(languageTags) {
  const monthLookup = createMonthLookup(languageTags);
  return (cell) => parseDateCell(cell, { dateOrder: 'dayFirst', monthLookup });
}

test.each([
  ['3. März 2024', 'de', '2024-03-03'],
  ['3. MARZ 2024', 'de', '2024-03-03'],
  ['3 October 2024', 'de', '2024-10-03'],
  ['3. Jänner 2024', 'de-AT', '2024-01-03'],
  ['15 janvier 2024', 'fr', '2024-01-15'],
  ['1er août 2024', 'fr', '2024-08-01'],
  ['červen 2024', 'cs', '2024-06-01'],
])('%s in %s is %s', (cell, languageTag, expectedDay) => {
  expect(createDateParser([languageTag])(cell).value).toContain(expectedDay);
});

test.each([
  ['3 jui 2024', ['fr']],
  ['3 listopada 2024', ['hr', 'pl']],
])('%s is ambiguous in %j, and is refused', (cell, languageTags) => {
  expect(createDateParser(languageTags)(cell)).toEqual({ error: 'skipReasons.date' });
});

test.each(LANGUAGES)('a day formatted in %s parses as that day', (language) => {
  const parseDate = createDateParser([language]);
  const dates = fc.date({ min: new Date(1980, 0), max: new Date(2060, 0), noInvalidDate: true });
  const property = fc.property(dates, fc.constantFrom('long', 'short'), (date, month) => {
    const options = { calendar: 'gregory', day: 'numeric', month, year: 'numeric' };
    const { value } = parseDate(date.toLocaleDateString(language, options));
    expect(value).toContain(format(date, 'yyyy-MM-dd'));
  });
  fc.assert(property, { seed: 1 });
});
