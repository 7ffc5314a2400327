import { indexById } from '@aftersip/mobile/src/lib/arrays';
import { buildActivity } from '@aftersip/mobile/src/lib/statistics/activity';
import { findPeriodRange } from '@aftersip/mobile/src/lib/statistics/periods';
import { summarizeTastings } from '@aftersip/mobile/src/lib/statistics/summary';
import { buildTimelineRows, isDayRow } from '@aftersip/mobile/src/lib/statistics/timeline';
import fc from 'fast-check';
import { buildDiary } from '../../dev/sample/buildDiary';

const TODAY = '2026-09-15';
const NOW = new Date(`${TODAY}T12:00:00`);
const DAY_MS = 86_400_000;
const PERIOD_DAYS = { month: 30, quarter: 90, year: 365, all: Infinity };

const tastingArbitrary = fc.record({
  daysAgo: fc.oneof(fc.constantFrom(0, 30, 30.01, 90, 365), fc.nat(200), fc.nat(2000)),
  rating: fc.option(fc.integer({ min: 1, max: 10 })),
  priceMinor: fc.option(fc.nat(5000)),
  currency: fc.constantFrom('EUR', 'JPY'),
});
const diaryArbitrary = fc
  .array(
    fc.record({
      name: fc.string(),
      collectionId: fc.constantFrom('beer', 'wine', 'tea'),
      tastings: fc.array(tastingArbitrary),
    }),
    { maxLength: 25, size: 'max' },
  )
  .map((drinks) => buildDiary({ drinks, now: NOW }));

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const listRatings = (tastings) => tastings.map(({ rating }) => rating).filter(Boolean);

function calculateReferenceAverage(tastings) {
  const ratings = listRatings(tastings);
  return ratings.length ? Math.round((10 * sumValues(ratings)) / ratings.length) / 10 : null;
}

/** Calls `check` with the app's results and with the period's tastings by a plain filter. */
function checkGeneratedDiaries(check) {
  const property = fc.property(
    diaryArbitrary,
    fc.constantFrom(...Object.keys(PERIOD_DAYS)),
    (diary, period) => {
      const { startIndex, endIndex } = findPeriodRange(diary.tastings, period, NOW);
      const tastings = diary.tastings.slice(startIndex, endIndex);
      const summary = summarizeTastings(tastings, indexById(diary.drinks));
      const expectedTastings = diary.tastings.filter(
        ({ tastedAt }) => NOW - new Date(tastedAt) <= PERIOD_DAYS[period] * DAY_MS,
      );
      check({ diary, expectedTastings, period, summary, tastings });
    },
  );
  fc.assert(property, { seed: 1 });
}

describe('on generated diaries, a reference calculation agrees with', () => {
  test('the counts and the average', () => {
    checkGeneratedDiaries(({ summary, expectedTastings }) => {
      expect(summary).toMatchObject({
        drinkCount: new Set(expectedTastings.map(({ drinkId }) => drinkId)).size,
        tastingCount: expectedTastings.length,
        averageRating: calculateReferenceAverage(expectedTastings),
      });
    });
  });

  test.each(['EUR', 'JPY'])('the spend in %s', (currency) => {
    checkGeneratedDiaries(({ summary, expectedTastings }) => {
      const prices = expectedTastings
        .filter((tasting) => tasting.currency === currency)
        .map(({ priceMinor }) => priceMinor);
      expect(summary.spendByCurrency[currency] ?? 0).toBe(sumValues(prices));
    });
  });

  test('the bar of a collection', () => {
    checkGeneratedDiaries(({ diary, summary, expectedTastings }) => {
      const wineIds = diary.drinks
        .filter(({ collectionId }) => collectionId === 'wine')
        .map(({ id }) => id);
      const bar = summary.collectionCounts.find(({ collectionId }) => collectionId === 'wine');
      expect(bar?.tastingCount ?? 0).toBe(
        expectedTastings.filter(({ drinkId }) => wineIds.includes(drinkId)).length,
      );
    });
  });

  test('the top ten, where more ratings win a tie', () => {
    checkGeneratedDiaries(({ diary, summary, expectedTastings }) => {
      const expected = diary.drinks
        .map(({ id }) => expectedTastings.filter(({ drinkId }) => drinkId === id))
        .map((tastings) => [calculateReferenceAverage(tastings), listRatings(tastings).length])
        .filter(([average]) => average !== null)
        .sort((left, right) => right[0] - left[0] || right[1] - left[1]);
      expect(summary.topDrinks.map(({ average, ratingCount }) => [average, ratingCount])).toEqual(
        expected.slice(0, 10),
      );
    });
  });

  test('each column of the activity chart', () => {
    checkGeneratedDiaries(({ expectedTastings, period, tastings }) => {
      fc.pre(tastings.length > 0);
      const { buckets } = buildActivity(tastings, period, TODAY);
      const days = expectedTastings.map(({ tastedAt }) => tastedAt.slice(0, 10));
      const expected = buckets.map(
        ({ startDay }, index) =>
          days.filter((day) => day >= startDay && day < (buckets[index + 1]?.startDay ?? '9999'))
            .length,
      );
      expect(buckets.map(({ tastingCount }) => tastingCount)).toEqual(expected);
    });
  });
});

test('the palate merges spellings of a style and counts its ratings', () => {
  const diary = buildDiary({
    drinks: [
      { name: 'A', style: 'Rosé', tastings: [{ rating: 9 }, { rating: 8 }] },
      { name: 'B', style: 'rose', tastings: [{ rating: 7, daysAgo: 1 }] },
    ],
  });
  expect(summarizeTastings(diary.tastings, indexById(diary.drinks)).topStyles).toMatchObject([
    { name: 'Rosé', average: 8, ratingCount: 3 },
  ]);
});

test('the timeline lists each day once, newest first, across time zones', () => {
  const times = [
    '2026-03-09T20:00:00-05:00',
    '2026-03-10T00:30:00+01:00',
    '2026-03-09T12:00:00+01:00',
  ];
  const { tastings } = buildDiary({
    drinks: [{ name: 'A', tastings: times.map((tastedAt) => ({ tastedAt })) }],
  });
  const rows = buildTimelineRows(tastings).map((row) => (isDayRow(row) ? row : row.tastedAt));
  expect(rows).toEqual(['2026-03-10', times[1], '2026-03-09', times[0], times[2]]);
});
