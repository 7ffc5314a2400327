// Words stored values in the user's language.
import { MAX_ABV, MAX_MENU_TEXT_LENGTH, MAX_NAME_LENGTH } from '@aftersip/common/limits';
import { getBuiltInCollectionId } from '../lib/diary/collections';
import { MAX_NOTES_LENGTH } from '../lib/diary/formSchemas';
import { PRICE_LIMIT } from '../lib/numberInput';

export function getCollectionName(collection, t) {
  return collection.builtIn ? t(`collectionNames.${collection.id}`) : collection.name;
}

export function buildCurrencyOption(code, t) {
  return { value: code, label: t(`currencies.${code}`), hint: code };
}

/** `errorKey` is the message of a form schema's issue. */
export function describeValidationError(errorKey, t) {
  return t(errorKey, {
    maxAbv: MAX_ABV,
    maxMenuLength: MAX_MENU_TEXT_LENGTH,
    maxNameLength: MAX_NAME_LENGTH,
    maxNotesLength: MAX_NOTES_LENGTH,
    priceLimit: PRICE_LIMIT,
  });
}

/** A code that only a newer server knows gives an empty string. */
export function describeReason({ code, collection, trait, ...values }, t) {
  return t(`reasons.${code}`, {
    defaultValue: '',
    replace: {
      ...values,
      collection: collection && t(`collectionNames.${getBuiltInCollectionId(collection)}`),
      trait: trait && t(`traits.${trait}`),
    },
  });
}
