import { createDrinkMatcher } from '@aftersip/mobile/src/lib/diary/drinkMatcher';

const LIQUEUR = { name: 'Crème de Mûre', producer: 'Maison Vey' };
const NEGRONI = { name: 'Negroni', producer: null };
const NORTH_PALE = { name: 'Pale Ale', producer: 'North Quay' };
const MILL_PALE = { name: 'Pale Ale', producer: 'Old Mill' };
const { findMatch } = createDrinkMatcher([LIQUEUR, NEGRONI, NORTH_PALE, MILL_PALE]);

test('case, accents, spaces and punctuation are ignored', () => {
  expect(findMatch({ name: 'creme-de MURE', producer: 'maisonvey' })).toBe(LIQUEUR);
});

test('the producer chooses between drinks of one name', () => {
  expect(findMatch({ name: 'Pale Ale', producer: 'Old Mill' })).toBe(MILL_PALE);
});

test('another producer is another drink', () => {
  expect(findMatch({ name: 'Crème de Mûre', producer: 'Old Mill' })).toBeNull();
});

test('a candidate without a producer matches the only drink of its name', () => {
  expect(findMatch({ name: 'Crème de Mûre', producer: null })).toBe(LIQUEUR);
});

test('the only drink of a name matches any producer when it has none', () => {
  expect(findMatch({ name: 'Negroni', producer: 'Bar Ottobre' })).toBe(NEGRONI);
});

test('a candidate without a producer matches nothing when two drinks have its name', () => {
  expect(findMatch({ name: 'Pale Ale', producer: null })).toBeNull();
});
