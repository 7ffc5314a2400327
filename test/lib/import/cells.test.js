import { inferDateOrder, parseDateCell } from '@aftersip/mobile/src/lib/import/dateCells';
import { createMonthLookup } from '@aftersip/mobile/src/lib/import/monthNames';
import { inferRatingScale, parseRating } from '@aftersip/mobile/src/lib/import/ratings';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { buildLocale, previewLines } from './previewContent';

describe('ratings', () => {
  test.each([
    ['3.75', 5, 8],
    ['4,5', 5, 9],
    ['4.5E+00', 5, 9],
    ['0.1', 5, 1],
    ['85', 100, 9],
    ['92 pts', 100, 9],
    ['٧', 10, 7],
    ['16/20', 5, 8],
    ['4 out of 5', 10, 8],
    ['0/10', 10, 1],
    ['3 stars', 10, 6],
    ['★★★½☆', 10, 7],
    ['⭐️⭐️', 10, 4],
    ['70%', 5, 7],
    ['0', 5, null],
    ['n/a', 10, null],
  ])('%s on a scale of %i is %s', (cell, scale, expected) => {
    expect(parseRating(cell, scale)).toEqual({ value: expected });
  });

  test.each(['6', '-1', '7/5', '0/0', '3-4', '#DIV/0!'])('%s is no rating out of 5', (cell) => {
    expect(parseRating(cell, 5)).toEqual({ error: 'skipReasons.rating' });
  });

  test.each([
    [['3', '4.5'], 5],
    [['3', '4', '8'], 10],
    [['7', '8', '77'], 10],
    [['7', '90/100'], 10],
    [['14', '17.5'], 20],
    [['88', '91'], 100],
    [['4/5', ''], null],
  ])('the scale of %j is %s', (cells, expected) => {
    expect(inferRatingScale(cells, { header: 'Rating' })).toBe(expected);
  });

  test.each(['Rating (out of 4)', 'Score /4', 'Rating 1-4'])(
    'the header %s states its scale',
    (header) => {
      expect(inferRatingScale(['3', '4'], { header })).toBe(4);
    },
  );
});

describe('dates', () => {
  const monthLookup = createMonthLookup([]);
  const parseDate = (cell, dateOrder) => parseDateCell(cell, { dateOrder, monthLookup });

  test.each([
    ['2021', '2021-01-01T00:00:00+01:00'],
    ['March 2021', '2021-03-01T00:00:00+01:00'],
    ['4.3.21', '2021-03-04T00:00:00+01:00'],
    ['20210304', '2021-03-04T00:00:00+01:00'],
    ['2021年3月4日', '2021-03-04T00:00:00+01:00'],
    ['04-Mar-21', '2021-03-04T00:00:00+01:00'],
    ['March 4th, 2021 at 12:05 AM', '2021-03-04T00:05:00+01:00'],
    ['2021/07/04 9:05 pm', '2021-07-04T21:05:00+02:00'],
    ['44259.75', '2021-03-04T18:00:00+01:00'],
    ['2021-03-04T18:00:00.250Z', '2021-03-04T18:00:00Z'],
    ['Thu, 04 Mar 2021 18:00:00 -0500', '2021-03-04T18:00:00-05:00'],
    ['-', null],
  ])('%s is %s', (cell, expected) => {
    expect(parseDate(cell, 'dayFirst')).toEqual({ value: expected });
  });

  test.each(['4 March', '12', '31/04/2021', '2021-03-04 25:00', 'last summer', '4 Foo 2021'])(
    '%s is refused',
    (cell) => expect(parseDate(cell, 'dayFirst')).toEqual({ error: 'skipReasons.date' }),
  );

  test.each([
    [['01/02/2021', '13/02/2021'], 'monthFirst', 'dayFirst'],
    [['01/02/2021', '02/13/2021'], 'dayFirst', 'monthFirst'],
    [['01/02/2021'], 'monthFirst', 'monthFirst'],
    [['01.02.2021'], 'monthFirst', 'dayFirst'],
    [['2021-02-01'], 'dayFirst', null],
  ])('the order of %j in a %s region is %s', (cells, regionOrder, expected) => {
    expect(inferDateOrder(cells, regionOrder)).toBe(expected);
  });

  test.each([
    ['en-US', 'monthFirst'],
    ['de-DE', 'dayFirst'],
    ['ar-EG', 'dayFirst'],
  ])('the region %s is %s', (regionTag, expected) => {
    expect(buildLocale(regionTag).regionDateOrder).toBe(expected);
  });

  test('every spelling of a day gives that day', () => {
    const dates = fc.date({ min: new Date(1980, 0), max: new Date(2060, 0), noInvalidDate: true });
    const patterns = fc.constantFrom('d/M/yyyy', 'MM-dd-yy', 'yyyy.MM.dd', 'do MMMM yyyy', 'PPPP');
    const property = fc.property(dates, patterns, (date, pattern) => {
      const dateOrder = pattern.startsWith('M') ? 'monthFirst' : 'dayFirst';
      const { value } = parseDate(format(date, pattern), dateOrder);
      expect(value).toContain(format(date, 'yyyy-MM-dd'));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('prices', () => {
  async function importPrice(cell, defaultCurrency) {
    const { tastings } = await previewLines(['Name;Price;Currency', `A;${cell}`], {
      defaultCurrency,
    });
    return tastings[0];
  }

  test.each([
    ['6,5', 'EUR', 650, 'EUR'],
    ['12€', 'GBP', 1200, 'EUR'],
    ['$21', 'EUR', 2100, 'USD'],
    ['$21', 'CAD', 2100, 'CAD'],
    ['$21;aud', 'EUR', 2100, 'AUD'],
    ['21;Euro', 'GBP', 2100, 'EUR'],
    ['R$ 1.234,50', 'EUR', 123450, 'BRL'],
    ['JPY 1,200', 'EUR', 1200, 'JPY'],
    ['89 kr.', 'DKK', 8900, 'DKK'],
    ['free', 'EUR', 0, 'EUR'],
  ])('%s for a user of %s is %i %s', async (cell, defaultCurrency, priceMinor, currency) => {
    expect(await importPrice(cell, defaultCurrency)).toMatchObject({ priceMinor, currency });
  });

  test.each([
    ['ZAR 120', 'ZAR 120'],
    ['89 kr', '89 kr'],
    ['90;pesos', '90 pesos'],
  ])('%s, whose currency cannot be stored, is kept in the notes', async (cell, notes) => {
    expect(await importPrice(cell, 'EUR')).toMatchObject({ priceMinor: null, notes });
  });
});
