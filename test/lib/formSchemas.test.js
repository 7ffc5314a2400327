import {
  createNameFormSchema,
  createTastingFormSchema,
  drinkFormSchema,
} from '@aftersip/mobile/src/lib/diary/formSchemas';

const DRINK_FORM = {
  name: 'Harbor IPA',
  producer: '',
  collectionId: 'beer',
  tags: { names: [], draft: '' },
  style: '',
  origin: '',
  abv: '',
  photoUri: null,
};
const TASTING_FORM = {
  rating: null,
  price: { amount: '', currency: 'EUR' },
  location: '',
  tastedAt: '2026-03-10T20:00:00+01:00',
  notes: '',
};
const tastingFormSchema = createTastingFormSchema(',');

function listErrors(schema, values) {
  return schema.safeParse(values).error.issues.map(({ path, message }) => [path[0], message]);
}

test.each([
  ['name', '   ', 'validation.nameRequired'],
  ['name', 'x'.repeat(121), 'validation.textTooLong'],
  ['collectionId', null, 'validation.collectionRequired'],
  ['abv', '101', 'validation.abvRange'],
])('an invalid %s is reported at its field', (field, value, expectedKey) => {
  expect(listErrors(drinkFormSchema, { ...DRINK_FORM, [field]: value })).toEqual([
    [field, expectedKey],
  ]);
});

test('a name of 120 characters is accepted', () => {
  expect(drinkFormSchema.parse({ ...DRINK_FORM, name: 'x'.repeat(120) }).name).toHaveLength(120);
});

test('a tag that was typed but not added is kept', () => {
  const tags = { names: ['winter'], draft: ' cask ' };
  expect(drinkFormSchema.parse({ ...DRINK_FORM, tags }).tags).toEqual(['winter', 'cask']);
});

test('blank tasting fields are stored as null', () => {
  expect(tastingFormSchema.parse(TASTING_FORM)).toMatchObject({
    rating: null,
    priceMinor: null,
    currency: null,
    location: null,
    notes: null,
  });
});

test('a future date is refused', () => {
  const values = { ...TASTING_FORM, tastedAt: '2999-01-01T00:00:00Z' };
  expect(listErrors(tastingFormSchema, values)).toEqual([['tastedAt', 'validation.futureDate']]);
});

test('a name that differs from another only in case is taken', () => {
  const schema = createNameFormSchema([{ name: 'Été' }]);
  expect(listErrors(schema, { name: ' éTÉ' })).toEqual([['name', 'validation.nameTaken']]);
});
