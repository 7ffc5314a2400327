import { CURRENCIES, CURRENCY_CODES } from '@aftersip/mobile/src/lib/currencies';
import { createFormatters } from '@aftersip/mobile/src/lib/formatters';
import { parseAbv, parsePrice, PRICE_LIMIT } from '@aftersip/mobile/src/lib/numberInput';
import fc from 'fast-check';

const REGION_TAGS = [
  'en-US',
  'de-DE',
  'de-CH',
  'fr-FR',
  'en-IN',
  'ar-EG',
  'fa-IR',
  'mr-IN',
  'ja-JP',
];

describe('parsePrice', () => {
  test.each([
    '6.50',
    '6,50',
    '6,5',
    ' 6.5 ',
    '€6.50',
    '6,50 €',
    '6.50 eur',
    '٦٫٥٠',
    '६.५०',
    '６．５０',
  ])('reads %s as 650 cents', (text) => expect(parsePrice(text, 'EUR')).toEqual({ value: 650 }));

  test.each(['1,234.50', '1.234,50', '1 234,50', '1\u202f234,50', '1’234.50'])(
    'reads the grouped amount %s',
    (text) => expect(parsePrice(text, 'EUR')).toEqual({ value: 123_450 }),
  );

  test.each([
    ['', 'EUR', null],
    ['0', 'EUR', 0],
    ['12,-', 'EUR', 1200],
    ['999999.99', 'EUR', 99_999_999],
    ['1,23,456', 'INR', 12_345_600],
    ['800', 'JPY', 800],
    ['12,000', 'KRW', 12_000],
  ])('reads "%s" in %s as %s minor units', (text, currency, expected) => {
    expect(parsePrice(text, currency)).toEqual({ value: expected });
  });

  test("reads 1.200 as thousands where the point is the region's group separator", () => {
    expect(parsePrice('1.200', 'EUR', '.')).toEqual({ value: 120_000 });
  });

  test.each([
    ['1.200', 'EUR', 'priceAmbiguous'],
    ['-1', 'EUR', 'priceRange'],
    ['1000000', 'JPY', 'priceRange'],
    ['6.5055', 'EUR', 'priceDecimals'],
    ['800.5', 'JPY', 'priceDecimals'],
    ['$6.50', 'EUR', 'priceFormat'],
    ['1e3', 'EUR', 'priceFormat'],
    ['6.5.0', 'EUR', 'priceFormat'],
    [',', 'EUR', 'priceFormat'],
  ])('refuses "%s" in %s with %s', (text, currency, errorName) => {
    expect(parsePrice(text, currency, ',')).toEqual({ error: `validation.${errorName}` });
  });

  test('reads back every price as the editor shows it, in every region and currency', () => {
    const formattersByTag = new Map(REGION_TAGS.map((tag) => [tag, createFormatters(tag)]));
    fc.assert(
      fc.property(
        fc.constantFrom(...REGION_TAGS),
        fc.constantFrom(...CURRENCY_CODES),
        fc.nat(),
        (tag, currency, amount) => {
          const { formatPriceInput, groupSeparator } = formattersByTag.get(tag);
          const priceMinor = amount % (PRICE_LIMIT * 10 ** CURRENCIES[currency].minorDigits);
          const text = formatPriceInput(priceMinor, currency);
          expect(parsePrice(text, currency, groupSeparator)).toEqual({ value: priceMinor });
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('gives an error or a whole, non-negative amount for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(..."019.,' -€٦") }),
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { value, error } = parsePrice(text, 'EUR');
        expect(Boolean(error) || value === null || (Number.isInteger(value) && value >= 0)).toBe(
          true,
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('parseAbv', () => {
  test.each(['5.2', '5,2', '5,2 %', '5.2% vol.', '٥٫٢'])('reads %s as 5.2', (text) => {
    expect(parseAbv(text)).toEqual({ value: 5.2 });
  });

  test.each(['-1', '100.1', 'strong', '%'])('refuses %s', (text) => {
    expect(parseAbv(text)).toEqual({ error: 'validation.abvRange' });
  });
});
