// Builds a whole diary from a short description, for samples, tests and benchmarks.
import {
  buildDrink,
  buildTasting,
  buildWishlistItem,
  EMPTY_DIARY,
} from '@aftersip/mobile/src/lib/diary/entities';
import { sortTastings } from '@aftersip/mobile/src/lib/diary/tastingOrder';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

const MINUTES_PER_DAY = 1440;

function createIdSequence() {
  let idCount = 0;
  return function generateId() {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

/**
 * A drink takes the stored fields, plus `tags` (names) and `tastings`. A tasting or wishlist item
 * takes its stored fields, and `daysAgo` in place of a date. The default collection is Beer.
 */
export function buildDiary({ drinks = [], wishlist = [], now = new Date() }) {
  const generateId = createIdSequence();
  const tagNames = new Set(drinks.flatMap(({ tags = [] }) => tags));
  const tags = [...tagNames].map((name) => ({ id: generateId(), name }));
  const diary = { ...EMPTY_DIARY, tags, drinks: [], tastings: [] };

  for (const { tags: names = [], tastings = [], ...fields } of drinks) {
    const tagIds = tags.filter(({ name }) => names.includes(name)).map(({ id }) => id);
    const drink = buildDrink(
      { collectionId: 'beer', ...fields, tagIds },
      { id: generateId(), now },
    );
    diary.drinks.push(drink);
    for (const { daysAgo = 0, ...tastingFields } of tastings) {
      const tastedAt = formatISO(subMinutes(now, daysAgo * MINUTES_PER_DAY));
      diary.tastings.push(
        buildTasting({ drinkId: drink.id, tastedAt, ...tastingFields }, { id: generateId(), now }),
      );
    }
  }

  return {
    ...diary,
    tastings: sortTastings(diary.tastings),
    wishlist: wishlist.map(({ daysAgo = 0, ...fields }) =>
      buildWishlistItem(fields, { id: generateId(), now: subDays(now, daysAgo) }),
    ),
  };
}
