import { findRecentLocations } from '@aftersip/mobile/src/lib/diary/recentLocations';
import {
  EMPTY_FILTERS,
  filterEntries,
  sortEntries,
} from '@aftersip/mobile/src/lib/library/entries';
import { searchEntries } from '@aftersip/mobile/src/lib/library/search';
import {
  selectLibraryEntries,
  selectPickContext,
  selectSearchIndex,
} from '@aftersip/mobile/src/store/selectors/library';
import { buildDiary } from '../../dev/sample/buildDiary';
import { generateDiary } from '../../dev/sample/generateDiary';

const diary = buildDiary({
  drinks: [
    {
      name: 'Crème de Mûre',
      producer: 'Maison Vey',
      style: 'Liqueur',
      origin: 'Dijon',
      collectionId: 'spirits',
      tags: ['Été'],
      tastings: [
        { daysAgo: 3, location: 'Café Nord' },
        { daysAgo: 4, rating: 6, notes: 'Like jam' },
        { daysAgo: 5, rating: 10, location: 'cafe nord' },
      ],
    },
    {
      name: 'Ölands Lager',
      isFavorite: true,
      tastings: [{ daysAgo: 2, rating: 7, location: 'Home' }],
    },
    { name: 'Zwickel', tastings: [{ daysAgo: 1 }] },
  ],
});
const entries = selectLibraryEntries({ diary });
const listNames = (list) => list.map(({ drink }) => drink.name);

test.each(['creme de mure', 'MAISON', 'liqueur', 'dijon', 'ete', 'cafe', 'jam', 'mure jam'])(
  'searching for "%s" finds the drink',
  (query) => {
    expect(listNames(searchEntries(entries, query, selectSearchIndex({ diary })))).toEqual([
      'Crème de Mûre',
    ]);
  },
);

test('a search needs every word to match', () => {
  expect(searchEntries(entries, 'mure lager', selectSearchIndex({ diary }))).toEqual([]);
});

test.each([
  ['recent', 'en', ['Zwickel', 'Ölands Lager', 'Crème de Mûre']],
  ['rating', 'en', ['Ölands Lager', 'Crème de Mûre', 'Zwickel']],
  ['name', 'de', ['Crème de Mûre', 'Ölands Lager', 'Zwickel']],
  ['name', 'sv', ['Crème de Mûre', 'Zwickel', 'Ölands Lager']],
])('sorting by %s in %s', (sortOrder, language, expected) => {
  expect(listNames(sortEntries(entries, sortOrder, language))).toEqual(expected);
});

test.each([
  [{ favoritesOnly: true }, ['Ölands Lager']],
  [{ collectionId: 'spirits' }, ['Crème de Mûre']],
  [{ tagId: diary.tags[0].id }, ['Crème de Mûre']],
  [{ collectionId: 'spirits', favoritesOnly: true }, []],
])('filtering by %j', (filters, expected) => {
  expect(listNames(filterEntries(entries, { ...EMPTY_FILTERS, ...filters }))).toEqual(expected);
});

test('recent places are distinct and newest first', () => {
  expect(findRecentLocations(diary.tastings, '')).toEqual(['Home', 'Café Nord']);
});

test('the pick context holds no note, place, price or date', () => {
  expect(selectPickContext({ diary }).at(-1)).toEqual({
    name: 'Crème de Mûre',
    collection: 'Spirits',
    averageRating: 8,
    style: 'Liqueur',
    producer: 'Maison Vey',
    abv: null,
  });
});

test('the pick context holds at most 50 drinks', () => {
  expect(selectPickContext({ diary: generateDiary({ drinkCount: 60 }) })).toHaveLength(50);
});
