// Compares the names of tags and collections, which are unique regardless of case.

export function normalizeName(name) {
  return name.trim().normalize('NFC').toLowerCase();
}

export function findByName(entities, name) {
  const normalizedName = normalizeName(name);
  return entities.find((entity) => normalizeName(entity.name) === normalizedName);
}
