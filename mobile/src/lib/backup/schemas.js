// What a backup of format 1 may hold. Fields that are not listed here are dropped.
import { MAX_ABV, MAX_NAME_LENGTH, MAX_RATING, MIN_RATING } from '@aftersip/common/limits';
import { PICK_MODES } from '@aftersip/common/picks';
import { z } from '@aftersip/common/zod';
import { convertToMajorUnits, CURRENCY_CODES } from '../currencies';
import { listAllCollections } from '../diary/collections';
import { MAX_NOTES_LENGTH } from '../diary/formSchemas';
import { PRICE_LIMIT } from '../numberInput';
import { THEME_PREFERENCES } from '../themePreferences';
import { DIARY_TABLE_NAMES, FORMAT_NAME } from './format';

const id = z.string().regex(/^[\w-]{1,64}$/);
const shortText = z.string().max(MAX_NAME_LENGTH);
const name = shortText.min(1);
const notes = z.string().max(MAX_NOTES_LENGTH).nullable();
const instant = z.iso.datetime();
const currency = z.enum(CURRENCY_CODES);
const reason = z.object({ code: z.string() }).catchall(z.union([z.string(), z.number(), z.null()]));

const descriptiveFields = {
  name,
  producer: shortText.nullable(),
  style: shortText.nullable(),
  origin: shortText.nullable(),
  abv: z.number().min(0).max(MAX_ABV).nullable(),
};

const menuItem = z.object({
  ...descriptiveFields,
  collection: z.string().nullable(),
  price: z.number().nullable(),
  reason: reason.optional(),
});

function hasValidPrice(tasting) {
  if (tasting.priceMinor === null) return true;
  if (tasting.currency === null) return false;
  return convertToMajorUnits(tasting.priceMinor, tasting.currency) < PRICE_LIMIT;
}

/** The schema of one entity of each table. */
export const ENTITY_SCHEMAS = {
  drinks: z.object({
    id,
    ...descriptiveFields,
    collectionId: id,
    tagIds: z.array(id),
    photoUri: z
      .string()
      .regex(/^photos\/[\w-]{1,64}\.jpg$/)
      .nullable(),
    isFavorite: z.boolean(),
    createdAt: instant,
    updatedAt: instant,
  }),
  tastings: z
    .object({
      id,
      drinkId: id,
      rating: z.int().min(MIN_RATING).max(MAX_RATING).nullable(),
      priceMinor: z.int().min(0).nullable(),
      currency: currency.nullable(),
      location: shortText.nullable(),
      notes,
      tastedAt: z.iso.datetime({ offset: true }),
      createdAt: instant,
      updatedAt: instant.optional(),
      isUndated: z.boolean().optional(),
    })
    .refine(hasValidPrice),
  collections: z.object({ id, name, builtIn: z.literal(false), sort: z.int() }),
  tags: z.object({ id, name }),
  wishlist: z.object({
    id,
    ...descriptiveFields,
    collectionId: id.nullable(),
    note: notes,
    pickId: id.nullable(),
    reason: reason.nullable(),
    addedAt: instant,
  }),
  picks: z.object({
    id,
    mode: z.enum(PICK_MODES),
    choice: menuItem.required(),
    alternatives: z.array(menuItem.required()),
    menuItems: z.array(menuItem),
    createdAt: instant,
    outcome: z.enum(['none', 'wishlisted', 'ordered']),
  }),
};

export const preferencesSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  currency,
  remindRate: z.boolean(),
  remindWishlist: z.boolean(),
  remindInactive: z.boolean(),
  analyticsOn: z.boolean(),
});

/** The fields of the manifest that every format version keeps. */
export const formatSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const manifestSchema = formatSchema.extend({
  createdAt: instant,
  entityCounts: z.record(z.enum(DIARY_TABLE_NAMES), z.int().min(0)),
  preferences: preferencesSchema,
});

/** Returns whether the IDs of each table are unique and every reference has its target. */
export function hasValidReferences(diary, archivePaths) {
  const tables = { ...diary, collections: listAllCollections(diary.collections) };
  const ids = {};
  for (const tableName of DIARY_TABLE_NAMES) {
    ids[tableName] = new Set(tables[tableName].map((entity) => entity.id));
    if (ids[tableName].size !== tables[tableName].length) return false;
  }

  const isNullOrIn = (targets, reference) => reference === null || targets.has(reference);
  return (
    diary.drinks.every(({ collectionId }) => ids.collections.has(collectionId)) &&
    diary.drinks.every(({ tagIds }) => tagIds.every((tagId) => ids.tags.has(tagId))) &&
    diary.drinks.every(({ photoUri }) => isNullOrIn(archivePaths, photoUri)) &&
    diary.tastings.every(({ drinkId }) => ids.drinks.has(drinkId)) &&
    diary.wishlist.every(({ collectionId }) => isNullOrIn(ids.collections, collectionId)) &&
    diary.wishlist.every(({ pickId }) => isNullOrIn(ids.picks, pickId))
  );
}
