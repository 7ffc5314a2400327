import { previewLines } from './previewContent';

describe('a Type or Category column', () => {
  test.each([
    ['Wine,Type', 'Red', 'wine'],
    ['Beer name,Category', 'Pilsner', 'beer'],
    ['Cocktail,Type', 'Whisky', 'cocktails'],
    ['Name,Type', 'IPA', 'beer'],
    ['Name,Type', 'Gin', 'spirits'],
  ])('under %s, %s is a style in the collection %s', async (header, style, collectionId) => {
    expect(await previewLines([header, `A,${style}`])).toMatchObject({
      drinks: [{ collectionId, style }],
      collections: [],
    });
  });

  test.each([
    ['Name,Type', 'A,Whiskey', null],
    ['Wine,Type', 'A,N/A', null],
    ['Name,Type,Style', 'A,Gin,Old Tom', 'Old Tom'],
    ['Wine,Type,Grape', 'A,Red,Gamay', 'Gamay'],
  ])('under %s, the style of %s is %s', async (header, line, style) => {
    expect((await previewLines([header, line])).drinks).toMatchObject([{ style }]);
  });
});

test('a Collection column overrides the collection of the name header', async () => {
  const { collections } = await previewLines(['Wine,Collection', 'A,Cellar']);
  expect(collections).toMatchObject([{ name: 'Cellar' }]);
});

describe('a Year column', () => {
  test.each([
    ['Name,Year,Date', '2022-03-01'],
    ['Wine,Year,Rating', '8'],
    ['Name,Year,Winery', 'Quinta Fria'],
    ['Name,Year,Type', 'Red wine'],
  ])('is the vintage under %s, beside %s', async (header, cell) => {
    const { drinks } = await previewLines([header, `Tinto,2015,${cell}`, `Tinto,2018,${cell}`]);
    expect(drinks).toMatchObject([{ name: 'Tinto 2015' }, { name: 'Tinto 2018' }]);
  });

  test.each([
    ['Beer,Year', 'Pils,2021', 'Pils'],
    ['Wine,Year,Vintage', 'Tinto,2021,2015', 'Tinto 2015'],
  ])('is the date under %s', async (header, line, name) => {
    expect(await previewLines([header, line])).toMatchObject({
      drinks: [{ name }],
      tastings: [{ tastedAt: '2021-01-01T00:00:00+01:00' }],
    });
  });

  test('is reported as not imported beside a vintage and a date', async () => {
    const preview = await previewLines(['Wine,Year,Vintage,Date', 'Tinto,2021,2015,2021-03-04']);
    expect(preview.ignoredHeaders).toEqual(['Year']);
  });
});

describe('a Vol column', () => {
  test.each(['Vol (cl)', 'Vol.'])('%s is reported as not imported', async (header) => {
    expect(await previewLines([`Name,${header}`, 'A,75'])).toMatchObject({
      drinks: [{ abv: null }],
      ignoredHeaders: [header],
    });
  });

  test.each([
    ['Vol (%)', '13.5'],
    ['% vol', '13.5'],
    ['Vol', '13.5%'],
  ])('%s with %s is the ABV', async (header, cell) => {
    const { drinks } = await previewLines([`Name,${header}`, `A,${cell}`]);
    expect(drinks).toMatchObject([{ abv: 13.5 }]);
  });
});
