// Builds complete diary entities. An absent value is always stored as null.

/** `tastings` is sorted newest first; `collections` holds the custom collections only. */
export const EMPTY_DIARY = {
  drinks: [],
  tastings: [],
  collections: [],
  tags: [],
  wishlist: [],
  picks: [],
};

function getDescriptiveFields(fields) {
  const { name, producer = null, style = null, origin = null, abv = null } = fields;
  return { name, producer, style, origin, abv };
}

export function buildDrink(fields, { id, now }) {
  return {
    id,
    ...getDescriptiveFields(fields),
    collectionId: fields.collectionId,
    tagIds: fields.tagIds ?? [],
    photoUri: fields.photoUri ?? null,
    isFavorite: fields.isFavorite ?? false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function buildTasting(fields, { id, now }) {
  const priceMinor = fields.priceMinor ?? null;
  return {
    id,
    drinkId: fields.drinkId,
    rating: fields.rating ?? null,
    priceMinor,
    currency: priceMinor === null ? null : fields.currency,
    location: fields.location ?? null,
    notes: fields.notes ?? null,
    tastedAt: fields.tastedAt,
    createdAt: now.toISOString(),
  };
}

export function buildWishlistItem(fields, { id, now }) {
  return {
    id,
    ...getDescriptiveFields(fields),
    collectionId: fields.collectionId ?? null,
    note: fields.note ?? null,
    pickId: fields.pickId ?? null,
    reason: fields.reason ?? null,
    addedAt: now.toISOString(),
  };
}

const OPTIONAL_DRINK_FIELDS = ['producer', 'style', 'origin', 'abv', 'photoUri'];

/** Returns the optional fields for which `source` has a value and `drink` has none. */
export function findMissingFields(drink, source) {
  const isMissing = (field) => drink[field] === null && (source[field] ?? null) !== null;
  return Object.fromEntries(
    OPTIONAL_DRINK_FIELDS.filter(isMissing).map((field) => [field, source[field]]),
  );
}
