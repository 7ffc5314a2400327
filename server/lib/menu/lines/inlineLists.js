// Expands a list of brands in running text ("Vodka: Absolut, Ketel One, Tito's") into lines.
const { computeFraction } = require('../../text/statistics');
const { parseHeading } = require('../headings');
const { findTerms } = require('../vocabulary');

const LIST_SEPARATOR_PATTERN = /[,•·|、]| \/ /;
const MIN_LIST_LENGTH = 3;
const MIN_KNOWN_FRACTION = 0.5;
// Elsewhere a run of styles or places describes one drink: "Grenache, Syrah, Rhône".
const COLLECTIONS_LISTED_BY_STYLE = ['Cocktails', 'Coffee', 'Tea', 'Other'];
// A run of spirits may be a recipe unless it follows its heading. A run of beers never is.
const COLLECTIONS_LISTED_ANYWHERE = ['Beer'];

function isDrinkOf(text, collections) {
  return findTerms(text).some(
    ({ kind, collection }) =>
      collections.includes(collection) &&
      (kind === 'producer' || COLLECTIONS_LISTED_BY_STYLE.includes(collection)),
  );
}

/** Returns the names that `text` lists if most are known drinks of `collections`, otherwise null. */
function splitList(text, collections) {
  const names = text
    .split(LIST_SEPARATOR_PATTERN)
    .map((name) => name.trim())
    .filter(Boolean);
  const isList =
    names.length >= MIN_LIST_LENGTH &&
    computeFraction(names, (name) => isDrinkOf(name, collections)) > MIN_KNOWN_FRACTION;
  return isList ? names : null;
}

function listExpectedCollections(precedingText) {
  const heading = parseHeading(precedingText);
  return heading?.certainty === 'category' ? heading.collections : COLLECTIONS_LISTED_ANYWHERE;
}

function expandInlineLists(lines) {
  let precedingText = '';
  return lines.flatMap((line) => {
    const text = line.texts.join(', ');
    const label = text.slice(0, text.indexOf(':') + 1);
    const mayBeList = !line.isTabular && line.abv === null && LIST_SEPARATOR_PATTERN.test(text);
    const names =
      mayBeList &&
      splitList(text.slice(label.length), listExpectedCollections(label || precedingText));
    if (!names) {
      precedingText = text;
      return [line];
    }
    precedingText = label || precedingText;
    return [
      ...(label ? [{ ...line, texts: [label], price: null }] : []),
      ...names.map((name) => ({
        ...line,
        texts: [name],
        hasListMarker: true,
        mayBeWrapped: false,
        gapAbove: 0,
      })),
    ];
  });
}

module.exports = { expandInlineLists };
