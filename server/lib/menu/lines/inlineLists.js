// Expands a list of brands printed as running text ("Vodka: Absolut, Ketel One, Tito's") into lines.
const { findTerms } = require('../vocabulary');
const { computeFraction } = require('../../text/statistics');
const { parseHeading } = require('../headings');

const LIST_SEPARATOR_PATTERN = /[,•·|、]| \/ /;
const MIN_LIST_LENGTH = 3;
const MIN_KNOWN_FRACTION = 0.5;
// Elsewhere a run of styles or places describes one drink: "Grenache, Syrah, Rhône".
const COLLECTIONS_LISTED_BY_STYLE = ['Cocktails', 'Coffee', 'Tea', 'Other'];

function isDrinkOf(text, collections) {
  return findTerms(text).some(
    ({ kind, collection }) =>
      collections.includes(collection) &&
      (kind === 'producer' || COLLECTIONS_LISTED_BY_STYLE.includes(collection)),
  );
}

/** Returns the drinks that `text` lists, if enough of them are known to belong under `heading`. */
function splitList(text, heading) {
  const names = text
    .split(LIST_SEPARATOR_PATTERN)
    .map((name) => name.trim())
    .filter(Boolean);
  const isList =
    names.length >= MIN_LIST_LENGTH &&
    computeFraction(names, (name) => isDrinkOf(name, heading.collections)) > MIN_KNOWN_FRACTION;
  return isList ? names : null;
}

function parseCategory(text) {
  const heading = parseHeading(text);
  return heading?.certainty === 'category' ? heading : null;
}

/** Only a list that directly follows its heading is expanded. Any other may be a recipe. */
function expandInlineLists(lines) {
  let headingAbove = null;
  return lines.flatMap((line) => {
    const text = line.texts.join(', ');
    const labelEnd = text.indexOf(':') + 1;
    const label = text.slice(0, labelEnd);
    const heading = label ? parseCategory(label) : headingAbove;
    const names =
      heading && !line.isTabular && line.abv === null && splitList(text.slice(labelEnd), heading);
    headingAbove = names ? heading : parseCategory(text);
    if (!names) return [line];
    return [
      ...(label ? [{ ...line, texts: [label], price: null }] : []),
      ...names.map((name) => ({ ...line, texts: [name], hasListMarker: true, gapAbove: 0 })),
    ];
  });
}

module.exports = { expandInlineLists };
