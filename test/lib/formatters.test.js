import { getDefaultCurrency } from '@aftersip/mobile/src/lib/currencies';
import { replaceWallClockTime } from '@aftersip/mobile/src/lib/dates';
import { createFormatters, getRegionTag } from '@aftersip/mobile/src/lib/formatters';

test.each([
  ['en-US', 650, 'EUR', '€6.50'],
  ['de-DE', 650, 'EUR', '6,50\u00a0€'],
  ['en-US', 800, 'JPY', '¥800'],
])('%s shows %i minor units of %s as %s', (regionTag, priceMinor, currency, expected) => {
  expect(createFormatters(regionTag).formatPrice(priceMinor, currency)).toBe(expected);
});

test('a tasting from another zone is shown with its own day and time', () => {
  const { formatDate, formatTime } = createFormatters('de-DE');
  const tastedAt = '2026-03-10T00:30:00+09:00';
  expect([formatDate(tastedAt), formatTime(tastedAt)]).toEqual(['10. März 2026', '0:30']);
});

test("the region setting overrides the region of the device's language", () => {
  expect(getRegionTag({ languageTag: 'en-US', languageCode: 'en', regionCode: 'DE' })).toBe(
    'en-DE',
  );
});

test.each([
  [{ currencyCode: 'JPY', regionCode: 'JP' }, 'JPY'],
  [{ currencyCode: null, regionCode: 'AT' }, 'EUR'],
  [{ currencyCode: 'THB', regionCode: 'TH' }, 'USD'],
])('the default currency for %j is %s', (locale, expected) => {
  expect(getDefaultCurrency(locale)).toBe(expected);
});

test('changing the time of a tasting from another zone keeps its offset', () => {
  expect(replaceWallClockTime('2026-03-10T00:30:00+09:00', new Date(2026, 2, 9, 23, 0))).toBe(
    '2026-03-09T23:00:00+09:00',
  );
});

test('moving a local tasting into summer takes the summer offset', () => {
  expect(replaceWallClockTime('2026-03-10T20:00:00+01:00', new Date(2026, 6, 1, 20, 0))).toBe(
    '2026-07-01T20:00:00+02:00',
  );
});
