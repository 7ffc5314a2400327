// Reads the header row of a table: "Brewery | Beer | Style | ABV".

const phrasesByField = require('../data/tableHeaders.json');
const { SERVINGS, listPhraseKeys, listUncoveredWords } = require('../vocabulary');

const FIELDS_BY_KEY = new Map(
  Object.entries(phrasesByField).flatMap(([field, phrases]) =>
    listPhraseKeys(phrases).map((key) => [key, field]),
  ),
);

/** Returns the key of `text` without the labels of the price columns after it: "Beer Half Pint". */
function getLabelKey(text) {
  return listUncoveredWords(text, SERVINGS.findPhrases(text))
    .map((word) => word.key)
    .join('');
}

/** Returns the field of each text cell (name, producer, style or other), or null for a data row. */
function parseTableHeader(line) {
  if (line.cells.length < 2 || line.price !== null || line.abv !== null) return null;
  const fields = line.texts.map((text) => FIELDS_BY_KEY.get(getLabelKey(text)));
  // A numeric column has no text in the data rows.
  return fields.every(Boolean) ? fields.filter((field) => field !== 'number') : null;
}

module.exports = { parseTableHeader };
