// Converts the API's items and menus into the diary's terms.
import { MAX_MENU_TEXT_LENGTH } from '@aftersip/common/limits';
import { z } from '@aftersip/common/zod';
import { getBuiltInCollectionId } from '../diary/collections';

export const menuTextFormSchema = z.object({
  menuText: z
    .string()
    .trim()
    .min(1, 'validation.menuRequired')
    .max(MAX_MENU_TEXT_LENGTH, 'validation.menuTooLong'),
});

export function convertItemToDrinkFields({ name, producer, collection, style, origin, abv }) {
  const collectionId = collection === null ? null : getBuiltInCollectionId(collection);
  return { name, producer, collectionId, style, origin, abv };
}
