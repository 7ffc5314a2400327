import { countUndatedTastings } from '@aftersip/mobile/src/lib/import/previewImport';
import { BRITISH_LOCALE, previewContent, previewLines } from './previewContent';

describe('Untappd', () => {
  const CSV_LINES = [
    'beer_name,brewery_name,beer_type,beer_abv,comment,venue_name,rating_score,created_at,brewery_country,global_rating_score',
    'Tide Table,Gull Works,Pilsner - Czech,4.8,"Crisp, clean",The Slipway,4.25,2022-07-02 19:05:11,Ireland,3.1',
    'Tide Table,Gull Works,Pilsner - Czech,4.8,,,,2022-11-20 13:00:00,Ireland,3.1',
    'Tide Table,Fjell Bryggeri,Porter,0,,,0.25,2023-01-05 22:10:00,Norway,3.9',
  ];
  const FIRST_TASTING = {
    rating: 9,
    notes: 'Crisp, clean',
    location: 'The Slipway',
    tastedAt: '2022-07-02T19:05:11+02:00',
  };

  test('two breweries with one beer name give two drinks, and ABV 0 is unknown', async () => {
    expect((await previewLines(CSV_LINES)).drinks).toMatchObject([
      { name: 'Tide Table', producer: 'Gull Works', collectionId: 'beer', abv: 4.8 },
      { producer: 'Fjell Bryggeri', style: 'Porter', origin: 'Norway', abv: null },
    ]);
  });

  test("the user's stars are doubled and the global score is ignored", async () => {
    const { tastings } = await previewLines(CSV_LINES);
    expect(tastings).toMatchObject([FIRST_TASTING, { rating: null }, { rating: 1 }]);
  });

  test.each([4.25, '4.25'])('JSON with rating_score %j reads as the CSV does', async (score) => {
    const checkIn = {
      beer_name: 'Tide Table',
      brewery_name: null,
      comment: 'Crisp, clean',
      venue_name: 'The Slipway',
      rating_score: score,
      created_at: '2022-07-02 19:05:11',
    };
    expect((await previewContent(JSON.stringify([checkIn]))).tastings).toMatchObject([
      FIRST_TASTING,
    ]);
  });

  test('the older header is recognised', async () => {
    const preview = await previewLines([
      'Beer,Brewery,Style,ABV,Comments,Venue,Venue Region,Score,Date,Checkin URL,Beer Country',
      'Tide Table,Gull Works,Pilsner,4.8,"Crisp, clean",The Slipway,Cork,4.25,2022-07-02 19:05:11,,Ireland',
    ]);
    expect(preview).toMatchObject({ source: 'untappd', tastings: [FIRST_TASTING] });
  });
});

describe('Vivino', () => {
  const HEADER =
    'Winery,Wine name,Vintage,Region,Country,Average rating,Scan date,Your rating,Your review,Personal Note,Wine type,Wishlisted date,Wine price';
  const previewRow = (row) => previewLines([HEADER, row]);

  test('a full row gives a wine named with its vintage, and a priced tasting', async () => {
    const { drinks, tastings } = await previewRow(
      'Quinta Fria,Tinto,2017,Dão,Portugal,3.2,2021-02-03 20:00:00,4.0,Firm,Gift,Red Wine,,EUR 14.5',
    );
    expect(drinks).toMatchObject([
      { name: 'Tinto 2017', collectionId: 'wine', origin: 'Dão, Portugal', style: 'Red Wine' },
    ]);
    expect(tastings).toMatchObject([
      { rating: 8, notes: 'Firm\nGift', priceMinor: 1450, currency: 'EUR' },
    ]);
  });

  test('a wishlisted, unrated wine goes to the wishlist with its own date', async () => {
    const preview = await previewRow(
      'Quinta Fria,Bruto,N.V.,,,3.2,2021-02-03,,,,,2021-02-04 10:00:00,',
    );
    expect(preview).toMatchObject({
      drinks: [],
      wishlist: [{ name: 'Bruto', collectionId: 'wine', addedAt: '2021-02-04T09:00:00.000Z' }],
    });
  });

  test('a wishlisted wine with a rating goes to the library', async () => {
    const preview = await previewRow('Quinta Fria,Bruto,,,,3.2,2021-02-03,3,,,,2021-02-04,');
    expect(preview).toMatchObject({ tastings: [{ rating: 6 }], wishlist: [] });
  });
});

describe('a spreadsheet', () => {
  test('a type names a built-in collection, or one new collection', async () => {
    const { drinks, collections } = await previewLines([
      'Name,Type',
      'A,WHISKEY',
      'B,Mead',
      'C,mead',
      'D,',
    ]);
    expect(collections).toMatchObject([{ name: 'Mead', builtIn: false }]);
    const [{ id }] = collections;
    expect(drinks.map(({ collectionId }) => collectionId)).toEqual(['whisky', id, id, 'other']);
  });

  test('beside a category, the type is the style', async () => {
    const { drinks } = await previewLines(['Name,Type,Category', 'A,Oolong,Tea']);
    expect(drinks).toMatchObject([{ collectionId: 'tea', style: 'Oolong' }]);
  });

  test('the header above the names can give the collection', async () => {
    const { drinks } = await previewLines(['Coffee,Roaster', 'Huila,Ember']);
    expect(drinks).toMatchObject([{ name: 'Huila', producer: 'Ember', collectionId: 'coffee' }]);
  });

  test('a row with only a name is a drink without a tasting', async () => {
    expect(await previewLines(['Name', 'Huila'])).toMatchObject({
      drinks: [{ name: 'Huila' }],
      tastings: [],
    });
  });

  test('an undated tasting takes the day of the import, and is counted', async () => {
    const preview = await previewLines(['Name,Rating', 'A,7'], { now: new Date(2025, 0, 9, 15) });
    expect(countUndatedTastings(preview)).toBe(1);
    expect(preview).toMatchObject({
      tastings: [{ tastedAt: '2025-01-09T00:00:00+01:00' }],
    });
  });

  test('units in headers give the scale and the currency', async () => {
    const { tastings } = await previewLines(['Name,Rating (1-10),Price (€)', 'A,4,3']);
    expect(tastings).toMatchObject([{ rating: 4, priceMinor: 300, currency: 'EUR' }]);
  });

  test('unknown columns are reported', async () => {
    expect((await previewLines(['Name,Glass,Rating', 'A,Tulip,7'])).ignoredHeaders).toEqual([
      'Glass',
    ]);
  });

  test("headers and collections in the user's language are recognised", async () => {
    const locale = {
      ...BRITISH_LOCALE,
      fieldLabels: { name: 'Название', collection: 'Коллекция', rating: 'Оценка' },
      collectionLabels: { ...BRITISH_LOCALE.collectionLabels, tea: 'Чай' },
    };
    const preview = await previewLines(['Название;Коллекция;Оценка', 'Улун;чай;8'], { locale });
    expect(preview).toMatchObject({ drinks: [{ collectionId: 'tea' }], tastings: [{ rating: 8 }] });
  });

  test.each([
    [',7,,,', 'name', 'validation.nameRequired'],
    [`${'x'.repeat(121)},7,,,`, 'name', 'validation.textTooLong'],
    ['B,great,,,', 'rating', 'skipReasons.rating'],
    ['B,7,101,,', 'abv', 'validation.abvRange'],
    ['B,7,,-3,', 'price', 'validation.priceRange'],
    ['B,7,,1.200,', 'price', 'validation.priceAmbiguous'],
    ['B,7,,,2023-02-30', 'tastedAt', 'skipReasons.date'],
    ['B,7,,,2023-02-03 10:00 +25:00', 'tastedAt', 'skipReasons.date'],
    ['B,7,,,2999-01-01', 'tastedAt', 'validation.futureDate'],
    ['B,7,5,2,3,', null, 'skipReasons.columns'],
    ['"B,7,,,"', null, 'skipReasons.columns'],
    ['Total,8,,,', null, 'skipReasons.total'],
  ])('invalid row %# is skipped with its field and reason', async (line, field, errorKey) => {
    const preview = await previewLines(['Name,Rating,ABV,Price,Date', 'A,8,,,', line]);
    expect(preview).toMatchObject({
      drinks: [{ name: 'A' }],
      skippedRows: [{ rowNumber: 3, field, errorKey }],
    });
  });
});
