// Immutable operations on arrays of entities.

export const getId = ({ id }) => id;

/** Returns `entities` with `entity` in place of the one that has its `id`, or appended. */
export function upsertById(entities, entity) {
  const index = entities.findIndex(({ id }) => id === entity.id);
  const result = [...entities];
  result[index === -1 ? entities.length : index] = entity;
  return result;
}

export function removeById(entities, id) {
  return entities.filter((entity) => entity.id !== id);
}

export function findById(entities, id) {
  return entities.find((entity) => entity.id === id);
}

export function indexById(entities) {
  return new Map(entities.map((entity) => [entity.id, entity]));
}

/** Returns a Map from each key to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Binary search: returns the length of the prefix of `items` for which `isInPrefix` holds. */
export function findPartitionIndex(items, isInPrefix) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isInPrefix(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `dateField` names a field that holds an ISO date-time. */
export function sortNewestFirst(entities, dateField) {
  return [...entities].sort(
    (left, right) => Date.parse(right[dateField]) - Date.parse(left[dateField]),
  );
}
