// The order and the reasons of Smart Pick, in both modes.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { identifyDrink } = require('../../lib/knowledge');
const { rankMenu } = require('../../lib/ranking');

/** `drink` is a name, or an object with the fields that the name does not imply. */
function buildDrink(drink) {
  const fields = typeof drink === 'string' ? { name: drink } : drink;
  return { collection: identifyDrink(fields).collection ?? 'Other', ...fields };
}

function rankDrinks(menu, ratings, mode = 'solid') {
  const context = ratings.map(([drink, averageRating]) => ({
    ...buildDrink(drink),
    averageRating,
  }));
  return rankMenu({ items: menu.map(buildDrink), context, mode });
}

const getChoice = (...parameters) => rankDrinks(...parameters)[0];
const getNames = (picks) => picks.map((pick) => pick.name);

describe('solid choice', () => {
  test('a liked style leads and cites the rated drink', () => {
    const choice = getChoice(['Pier Lager', 'Night Stout'], [['Coal Stout', 9]]);
    assert.deepEqual(choice.reason, {
      code: 'same_style',
      style: 'Stout',
      drink: 'Coal Stout',
      rating: 9,
    });
  });

  test('a porter is close to a stout', () => {
    const choice = getChoice(['Gueuze', 'Barleywine', 'Porter'], [['Coal Stout', 9]]);
    assert.deepEqual([choice.name, choice.reason.code], ['Porter', 'related_style']);
  });

  test('a liking for Chardonnay leads to Chablis', () => {
    assert.equal(getChoice(['Rioja', 'Sancerre', 'Chablis'], [['Chardonnay', 9]]).name, 'Chablis');
  });

  test('a liking for smoky whisky leads to mezcal', () => {
    const choice = getChoice(['Gin', 'Tequila', 'Mezcal'], [['Laphroaig 10', 9]]);
    assert.deepEqual([choice.name, choice.reason.trait], ['Mezcal', 'smoky']);
  });

  test('a liking for smoky whisky puts mezcal before an unpeated malt', () => {
    assert.equal(getChoice(['Glenfiddich 12', 'Mezcal'], [['Laphroaig 10', 9]]).name, 'Mezcal');
  });

  test('a grape can be close to one of another family', () => {
    assert.equal(getChoice(['Barolo'], [['Slope Pinot Noir', 9]]).reason.code, 'related_style');
  });

  test('in a short history a liked style beats a prestigious one', () => {
    const ratings = [
      [{ name: 'Wedding bottle', collection: 'Wine' }, 9],
      ['Slope Sauvignon Blanc', 8],
    ];
    assert.equal(getChoice(['Champagne', 'Barolo', 'Sancerre'], ratings).name, 'Sancerre');
  });

  test('without ratings a logged style leads', () => {
    assert.equal(getChoice(['Merlot', 'Stout', 'Peroni'], [['Heineken', null]]).name, 'Peroni');
  });

  test('a common trait is no reason across collections', () => {
    assert.equal(getChoice(['Prosecco'], [['Heineken', 9]]).reason.code, 'classic');
  });

  test('a drink logged by its style alone is not compared to that style', () => {
    const choice = getChoice(['Catena Malbec'], [['Malbec', 9]]);
    assert.deepEqual(choice.reason, { code: 'rated_before', drink: 'Malbec', rating: 9 });
  });

  test('a coffee is explained by its country', () => {
    assert.equal(getChoice(['V60 Ethiopia'], [['Yirgacheffe', 9]]).reason.origin, 'Ethiopia');
  });

  test('a single malt is explained by its region', () => {
    const choice = getChoice(['Glenlivet 18', 'Ardbeg 10'], [['Laphroaig 10', 9]]);
    assert.equal(choice.reason.origin, 'Islay, Scotland');
  });

  test('a house cocktail is matched by its ingredients', () => {
    const menu = [
      { name: 'Lagoon', description: 'white rum, pineapple, coconut' },
      { name: 'Ember', description: 'gin, Campari, sweet vermouth' },
    ];
    assert.equal(getChoice(menu, [['Negroni', 9]]).name, 'Ember');
  });

  test('a producer outside the catalog counts', () => {
    const buildBeer = (name, producer) => ({ name, producer, collection: 'Beer' });
    const menu = [buildBeer('Mast', 'Hilltop'), buildBeer('Keel', 'Quayside')];
    assert.equal(getChoice(menu, [[buildBeer('Hull', 'Quayside'), 9]]).reason.producer, 'Quayside');
  });

  test('a logged producer is recognised at the start of a name', () => {
    const ratings = [[{ name: 'Hull', producer: 'Quayside', collection: 'Beer' }, 9]];
    assert.equal(getChoice(['Hilltop IPA', 'Quayside IPA'], ratings).reason.producer, 'Quayside');
  });

  test('a drink in a custom collection counts', () => {
    const ratings = [[{ name: 'Guinness', collection: 'Dublin trip' }, 9]];
    assert.equal(getChoice(['Pier Lager', 'Night Stout'], ratings).name, 'Night Stout');
  });

  test('a disliked style comes last and cites the low rating', () => {
    const picks = rankDrinks(['Pier IPA', 'Night Stout', 'Merlot'], [['Hill IPA', 2]]);
    assert.deepEqual([picks[2].name, picks[2].reason.rating], ['Pier IPA', 2]);
  });

  test('a drink rated low does not lead, even in a loved style', () => {
    const ratings = [
      ['Coal Stout', 10],
      ['Pitch Stout', 10],
      ['Night Stout', 4],
      ['Hill Lager', 1],
    ];
    assert.equal(getChoice(['Night Stout', 'Pier Lager'], ratings).name, 'Pier Lager');
  });

  test('a favourite on the menu leads', () => {
    const choice = getChoice(['Night Stout', 'Coal Stout'], [['Coal Stout', 9]]);
    assert.deepEqual(choice.reason, { code: 'rated_before', drink: 'Coal Stout', rating: 9 });
  });

  test('strength alone does not change the order', () => {
    const menu = [
      { name: 'Pier Stout', abv: 4 },
      { name: 'Night Stout', abv: 11 },
    ];
    assert.equal(getChoice(menu, [['Coal Stout', 9]]).name, 'Pier Stout');
  });
});

describe('something new', () => {
  test('a new style that is close to a liked one leads', () => {
    const choice = getChoice(['Night Stout', 'Lager', 'Porter'], [['Coal Stout', 9]], 'new');
    assert.deepEqual(choice.reason, {
      code: 'new_related_style',
      style: 'Porter',
      drink: 'Coal Stout',
      rating: 9,
    });
  });

  test('a new collection beats a logged style', () => {
    const choice = getChoice(['Night Stout', 'Merlot'], [['Coal Stout', 9]], 'new');
    assert.deepEqual(choice.reason, { code: 'new_collection', collection: 'Wine' });
  });

  test('a different style beats a variant of a logged one', () => {
    assert.equal(getChoice(['Session IPA', 'Gose'], [['Double IPA', 9]], 'new').name, 'Gose');
  });

  test('a logged drink comes after every other', () => {
    const picks = rankDrinks(['Coal Stout', 'Cola', 'Night Stout'], [['Coal Stout', 10]], 'new');
    assert.deepEqual(getNames(picks), ['Night Stout', 'Cola', 'Coal Stout']);
  });

  test('a style is not new when its synonym is logged', () => {
    assert.equal(getChoice(['Shiraz'], [['Syrah', null]], 'new').reason.code, 'not_logged');
  });

  test('a style is not new when a narrower one is logged', () => {
    assert.equal(getChoice(['Stout'], [['Imperial Stout', null]], 'new').reason.code, 'not_logged');
  });
});

for (const mode of ['solid', 'new']) {
  describe(`shared rules in mode ${mode}`, () => {
    test('without history a classic leads', () => {
      const choice = getChoice(['Harbour Light', 'Zombie', 'Negroni'], [], mode);
      assert.deepEqual([choice.name, choice.reason], ['Negroni', { code: 'classic' }]);
    });

    test('a liked soft drink does not lead', () => {
      const ratings = [
        ['Pepsi', 10],
        ['Hill Lager', 5],
      ];
      assert.equal(getChoice(['Water', 'Coke', 'Pier Lager'], ratings, mode).name, 'Pier Lager');
    });

    test('a soft drink leads for a user who logs nothing else', () => {
      assert.equal(getChoice(['Pier Lager', 'Root Beer'], [['Pepsi', 9]], mode).name, 'Root Beer');
    });

    test('alcohol does not lead for a user who logs only alcohol-free versions', () => {
      const ratings = [
        ['Virgin Colada', 9],
        ['Heineken 0.0', 8],
      ];
      assert.equal(getChoice(['Piña Colada', 'Lemonade'], ratings, mode).name, 'Lemonade');
    });

    test('a line that may not be a drink comes after a certain one', () => {
      const menu = [{ name: 'Negroni', confidence: 0.5 }, 'Gimlet'];
      assert.equal(getChoice(menu, [], mode).name, 'Gimlet');
    });

    test('a repeated drink comes last', () => {
      const picks = rankDrinks(['Merlot', 'MERLOT', 'Gamay', 'Fiano'], [], mode);
      assert.deepEqual(getNames(picks), ['Merlot', 'Gamay', 'Fiano', 'MERLOT']);
    });
  });
}

describe('recognising a logged drink', () => {
  const keel = { name: 'Keel', producer: 'Quayside', style: 'Stout' };

  for (const [description, item, loggedDrinks, expected] of [
    ['ignores case, accents and spaces', 'COTE ROTIE', ['Côte-Rôtie'], true],
    ['ignores the unit of an age', 'Oban 14yo', ['Oban 14 Year Old'], true],
    ['accepts a missing producer', 'Keel', [keel], true],
    ['accepts the producer in the name', 'Quayside Keel', [keel], true],
    ['accepts the style in the name', 'Keel Stout', [keel], true],
    ['rejects another producer', { ...keel, producer: 'Hilltop' }, [keel], false],
    [
      'rejects a name that two drinks have',
      'Keel',
      [keel, { ...keel, producer: 'Hilltop' }],
      false,
    ],
    ['ignores the serving', 'Guinness Draught', ['Pint of Guinness'], true],
    ['accepts a mistyped brand', 'Guinness', ['guiness'], true],
    ['accepts a brand for its usual style', 'Jever Pils', ['Jever'], true],
    ['accepts a name without its known producer', 'BrewDog Punk IPA', ['punk ipa'], true],
    ['rejects another style of a brand', 'Jever Radler', ['Jever Pils'], false],
    ['rejects another alias of a style', 'Vanilla Latte', ['Caramel Latte'], false],
    ['rejects another age', 'Oban 18', ['Oban 14'], false],
  ]) {
    test(description, () => {
      const choice = getChoice(
        [item],
        loggedDrinks.map((drink) => [drink, 8]),
      );
      assert.equal(choice.reason.code === 'rated_before', expected);
    });
  }
});

test('a pick has the fields of the HTTP API and no others', () => {
  const choice = getChoice([{ name: 'Negroni', price: 9, description: 'gin', confidence: 1 }], []);
  assert.deepEqual(choice, {
    name: 'Negroni',
    producer: null,
    collection: 'Cocktails',
    style: null,
    origin: null,
    abv: null,
    price: 9,
    reason: { code: 'classic' },
  });
});
