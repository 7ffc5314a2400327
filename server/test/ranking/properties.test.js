// Rules that hold for any menu and history. Reasons are checked against facts stated here, not
// against the catalog that produced them.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { REASON_VALUES } = require('@aftersip/common/reasons');
const fc = require('fast-check');

const { rankMenu } = require('../../lib/ranking');

// name, collection, styles, family, traits, region
const FACT_ROWS = [
  ['Coal Stout', 'Beer', ['Stout'], 'dark', 'roasty'],
  ['Pitch Milk Stout', 'Beer', ['Milk Stout', 'Stout'], 'dark', 'roasty sweet creamy'],
  ['Dock Porter', 'Beer', ['Porter'], 'dark', 'roasty malty'],
  ['Hill IPA', 'Beer', ['IPA', 'Ale'], 'ipa', 'hoppy bitter citrusy'],
  ['Pier Pilsner', 'Beer', ['Pilsner', 'Lager'], 'lager', 'crisp hoppy'],
  ['Slope Merlot', 'Wine', ['Merlot', 'Red Wine'], 'full red', 'fruity'],
  ['Morgon', 'Wine', ['Gamay', 'Red Wine'], 'light red', 'fruity floral', 'Beaujolais, France'],
  ['Ardbeg 10', 'Whisky', ['Single Malt Scotch'], 'malt', 'smoky earthy', 'Islay, Scotland'],
  ['Bowmore 12', 'Whisky', ['Single Malt Scotch'], 'malt', 'smoky earthy', 'Islay, Scotland'],
  ['Cardhu 12', 'Whisky', ['Single Malt Scotch'], 'malt', 'fruity sweet', 'Speyside, Scotland'],
  ['Ember Mezcal', 'Spirits', ['Mezcal'], 'agave', 'smoky earthy'],
  ['Negroni', 'Cocktails', ['Negroni'], 'bitter', 'bitter herbal'],
  ['Ristretto', 'Coffee', ['Ristretto', 'Espresso'], 'espresso', 'roasty bitter'],
  ['Cola', 'Other', ['Cola'], 'soda', 'sweet'],
  ['Harbour Fog', 'Cocktails', [], 'unknown', ''],
];
const PRODUCERS = { 'Coal Stout': 'Quayside', 'Hill IPA': 'Quayside', 'Dock Porter': 'Hilltop' };
const FACTS = new Map(
  FACT_ROWS.map(([name, collection, styles, family, traits, origin]) => [
    name,
    { name, collection, styles, family, traits, origin, producer: PRODUCERS[name] },
  ]),
);

const isRelated = (reason, item, cited) =>
  item.styles[0] === reason.style && item.family === cited.family;
const requireOfBoth = (check) => (reason, item, cited) =>
  check(reason, item) && check(reason, cited);
const hasNoLikedRelative = (_reason, item, _cited, logged) =>
  !logged.some((drink) => drink.family === item.family && drink.averageRating >= 7);
const areBothSmoky = requireOfBoth((_reason, drink) => drink.traits.includes('smoky'));

const TRUTH_CONDITIONS = {
  rated_before: (_reason, item, cited) => item.name === cited.name,
  logged_before: (_reason, item, cited) => item.name === cited.name,
  same_style: requireOfBoth(({ style }, drink) => drink.styles.includes(style)),
  same_producer: requireOfBoth(({ producer }, drink) => drink.producer === producer),
  same_origin: requireOfBoth(({ origin }, drink) => drink.origin === origin),
  same_collection: requireOfBoth(({ collection }, drink) => drink.collection === collection),
  shared_trait: requireOfBoth(({ trait }, drink) => drink.traits.includes(trait)),
  related_style: isRelated,
  new_related_style: (reason, item, cited, logged) =>
    (isRelated(reason, item, cited) || areBothSmoky(reason, item, cited)) &&
    TRUTH_CONDITIONS.new_style(reason, item, cited, logged),
  new_style: ({ style }, item, _cited, logged) =>
    item.styles.includes(style) && !logged.some((drink) => drink.styles.includes(style)),
  new_collection: ({ collection }, item, _cited, logged) =>
    item.collection === collection && !logged.some((drink) => drink.collection === collection),
  not_logged: (_reason, item, _cited, logged) => !logged.some((drink) => drink.name === item.name),
  classic: hasNoLikedRelative,
  no_history: hasNoLikedRelative,
};

const drinkArbitrary = fc
  .tuple(fc.constantFrom(...FACTS.values()), fc.option(fc.integer({ min: 0, max: 60 })))
  .map(([{ name, collection, producer }, abv]) => ({ name, collection, producer, abv }));
const contextDrinkArbitrary = fc
  .tuple(drinkArbitrary, fc.option(fc.integer({ min: 1, max: 10 })))
  .map(([drink, averageRating]) => ({ ...drink, averageRating }));
const requestArbitrary = fc.record({
  items: fc.array(drinkArbitrary, { minLength: 1 }),
  context: fc.uniqueArray(contextDrinkArbitrary, { selector: (drink) => drink.name }),
  mode: fc.constantFrom('solid', 'new'),
});

function assertForAllRequests(check) {
  const property = fc.property(requestArbitrary, (request) => check(request, rankMenu(request)));
  fc.assert(property, { seed: 1, numRuns: 200 });
}

const getNames = (drinks) => drinks.map((drink) => drink.name);

test('every item is returned exactly once', () => {
  assertForAllRequests(({ items }, picks) => {
    assert.deepEqual(getNames(picks).sort(), getNames(items).sort());
  });
});

test('every reason has exactly the values that its code requires', () => {
  assertForAllRequests((_request, picks) => {
    for (const { code, ...values } of picks.map((pick) => pick.reason)) {
      assert.deepEqual(Object.keys(values).sort(), REASON_VALUES[code].toSorted());
    }
  });
});

test('every reason is true of the context', () => {
  assertForAllRequests(({ context }, picks) => {
    const logged = context.map((drink) => ({ ...FACTS.get(drink.name), ...drink }));
    for (const { name, reason } of picks) {
      const cited = logged.find((drink) => drink.name === reason.drink);
      if ('rating' in reason) assert.equal(reason.rating, cited.averageRating ?? 'unrated');
      const isTrue = TRUTH_CONDITIONS[reason.code](reason, FACTS.get(name), cited, logged);
      assert.ok(isTrue, `False reason for ${name}: ${JSON.stringify(reason)}`);
    }
  });
});

test('the choice is never compared to another drink that was rated low', () => {
  assertForAllRequests((_request, [{ name, reason }]) => {
    const citesLowRating = reason.drink !== name && reason.rating < 6;
    assert.equal(citesLowRating, false);
  });
});

test('an excluded drink leads only when the menu has no other', () => {
  assertForAllRequests(({ items, context, mode }, [choice]) => {
    const isExcluded = ({ averageRating }) => mode === 'new' || (averageRating ?? 10) <= 5;
    const excludedNames = getNames(context.filter(isExcluded));
    const hasOtherItem = items.some((item) => !excludedNames.includes(item.name));
    assert.equal(excludedNames.includes(choice.name), !hasOtherItem);
  });
});

test('the first three picks are distinct when the menu allows', () => {
  assertForAllRequests(({ items }, picks) => {
    const expectedCount = Math.min(3, new Set(getNames(items)).size);
    assert.equal(new Set(getNames(picks.slice(0, 3))).size, expectedCount);
  });
});
