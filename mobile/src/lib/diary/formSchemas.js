// The input rules of the editors and the importer. Each schema turns typed text into stored
// values; each error message is a translation key.
import { MAX_NAME_LENGTH, MAX_RATING, MIN_RATING } from '@aftersip/common/limits';
import { z } from '@aftersip/common/zod';
import { CURRENCY_CODES } from '../currencies';
import { parseAbv, parsePrice } from '../numberInput';
import { findByName } from './names';

export const MAX_NOTES_LENGTH = 5000;

const convertBlankToNull = (text) => text || null;

const shortText = z.string().trim().max(MAX_NAME_LENGTH, 'validation.textTooLong');
const requiredName = shortText.min(1, 'validation.nameRequired');
const optionalShortText = shortText.transform(convertBlankToNull);
const optionalNotes = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, 'validation.notesTooLong')
  .transform(convertBlankToNull);

function unwrapParseResult({ value, error }, context) {
  if (!error) return value;
  context.addIssue(error);
  return z.NEVER;
}

export const drinkFormSchema = z.object({
  name: requiredName,
  producer: optionalShortText,
  collectionId: z.string('validation.collectionRequired'),
  // `draft` is a tag that was typed but not yet added; saving keeps it.
  tags: z
    .object({ names: z.array(shortText), draft: shortText })
    .transform(({ names, draft }) => [...names, draft].filter(Boolean)),
  style: optionalShortText,
  origin: optionalShortText,
  abv: z.string().transform((text, context) => unwrapParseResult(parseAbv(text), context)),
  photoUri: z.string().nullable(),
});

/** `groupSeparator` is the region's thousands separator, or null when it is unknown. */
export function createTastingFormSchema(groupSeparator) {
  const price = z
    .object({ amount: z.string(), currency: z.enum(CURRENCY_CODES) })
    .transform(({ amount, currency }, context) => {
      const priceMinor = unwrapParseResult(parsePrice(amount, currency, groupSeparator), context);
      return { priceMinor, currency: priceMinor === null ? null : currency };
    });

  return z
    .object({
      rating: z.int().min(MIN_RATING).max(MAX_RATING).nullable(),
      price,
      location: optionalShortText,
      tastedAt: z.iso
        .datetime({ offset: true })
        .refine((text) => Date.parse(text) <= Date.now(), 'validation.futureDate'),
      notes: optionalNotes,
    })
    .transform(({ price: priceFields, ...fields }) => ({ ...fields, ...priceFields }));
}

export const wishlistFormSchema = z.object({
  name: requiredName,
  producer: optionalShortText,
  collectionId: z.string().nullable(),
  note: optionalNotes,
});

/** For a tag or collection, whose name must differ from those of `otherEntities`. */
export function createNameFormSchema(otherEntities) {
  const isUnique = (name) => !findByName(otherEntities, name);
  return z.object({ name: requiredName.refine(isUnique, 'validation.nameTaken') });
}
