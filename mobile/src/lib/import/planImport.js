// The third step of an import: from valid rows to the entities that the diary lacks.
import { getId } from '../arrays';
import { getNextSortValue, listAllCollections } from '../diary/collections';
import { createDrinkMatcher } from '../diary/drinkMatcher';
import { buildDrink, buildTasting, buildWishlistItem } from '../diary/entities';
import { normalizeName } from '../diary/names';
import { findDuplicateTastings } from './duplicateTastings';
import { resolveDrinks } from './resolveDrinks';

function createNameRegistry(storedEntities, generateId) {
  const idsByName = new Map(storedEntities.map(({ id, name }) => [normalizeName(name), id]));
  const newEntities = [];
  function resolveId(name) {
    const key = normalizeName(name);
    if (!idsByName.has(key)) {
      idsByName.set(key, generateId());
      newEntities.push({ id: idsByName.get(key), name });
    }
    return idsByName.get(key);
  }
  return { newEntities, resolveId };
}

function planLibrary(rows, diary, { collections, tags, generateId, now }) {
  const { newEntities: drinks, idsByRow } = resolveDrinks(rows, diary.drinks, (candidate) => {
    const collectionId = collections.resolveId(candidate.collection);
    const tagIds = [...new Set(candidate.tags.map(tags.resolveId))];
    return buildDrink({ ...candidate, collectionId, tagIds }, { id: generateId(), now });
  });

  const tastingsByRow = new Map();
  for (const row of rows.filter(({ tasting }) => tasting !== null)) {
    const fields = { ...row.tasting, drinkId: idsByRow.get(row) };
    const tasting = buildTasting(fields, { id: generateId(), now });
    tastingsByRow.set(row, fields.isUndated ? { ...tasting, isUndated: true } : tasting);
  }
  const tastings = [...tastingsByRow.values()];
  const duplicates = findDuplicateTastings(diary.tastings, tastings);

  const newDrinkIds = new Set(drinks.map(getId));
  const isDuplicateRow = (row) =>
    row.tasting ? duplicates.has(tastingsByRow.get(row)) : !newDrinkIds.has(idsByRow.get(row));
  return {
    drinks,
    tastings: tastings.filter((tasting) => !duplicates.has(tasting)),
    duplicateRows: rows.filter(isDuplicateRow),
  };
}

function planWishlist(rows, diary, { collections, generateId }) {
  const libraryMatcher = createDrinkMatcher(diary.drinks);
  const untriedRows = rows.filter(({ drink }) => !libraryMatcher.findMatch(drink));
  const addedRows = new Set();
  const { newEntities: items } = resolveDrinks(untriedRows, diary.wishlist, (candidate) => {
    const [row] = candidate.rows;
    addedRows.add(row);
    const collectionId = collections.resolveId(candidate.collection);
    const fields = { ...candidate, collectionId, note: row.tasting?.notes };
    return buildWishlistItem(fields, { id: generateId(), now: row.wishlistedAt });
  });
  return { items, duplicateRows: rows.filter((row) => !addedRows.has(row)) };
}

/** Returns `{ additions, duplicateRows }`; `additions` holds the new entities of each table. */
export function planImport(validRows, diary, { generateId, now }) {
  const storedCollections = listAllCollections(diary.collections);
  const collections = createNameRegistry(storedCollections, generateId);
  const tags = createNameRegistry(diary.tags, generateId);
  const context = { collections, tags, generateId, now };

  const libraryRows = validRows.filter(({ wishlistedAt }) => wishlistedAt === null);
  const wishlistRows = validRows.filter(({ wishlistedAt }) => wishlistedAt !== null);
  const library = planLibrary(libraryRows, diary, context);
  const drinks = [...diary.drinks, ...library.drinks];
  const wishlist = planWishlist(wishlistRows, { ...diary, drinks }, context);

  const firstSortValue = getNextSortValue(diary.collections);
  return {
    additions: {
      drinks: library.drinks,
      tastings: library.tastings,
      wishlist: wishlist.items,
      tags: tags.newEntities,
      collections: collections.newEntities.map((collection, index) => ({
        ...collection,
        builtIn: false,
        sort: firstSortValue + index,
      })),
    },
    duplicateRows: [...library.duplicateRows, ...wishlist.duplicateRows],
  };
}
