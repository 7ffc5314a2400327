// Works out what a heading says about the entries under it.
const { findDrinkWords } = require('../headings');
const { FOODS, findTerms } = require('../vocabulary');

/** The section of entries that have no heading above them. */
const UNTITLED_SECTION = {
  title: null,
  kind: null,
  collections: [],
  price: null,
  isInherited: false,
};

/** Returns the collections of the drinks that `line` names, as "Chardonnay" and "Islay" do. */
function listNamedCollections(line) {
  const terms = findTerms(line.name).filter(
    (term) => term.collection && (!term.isAmbiguous || line.detailKind),
  );
  return [...new Set(terms.map((term) => term.collection))];
}

/** "White" alone means wine, except among teas and spirits, which also come in colours. */
function isWineColor(line, outerSection) {
  const hasOwnColors = outerSection.collections.some((name) => ['Tea', 'Spirits'].includes(name));
  return line.isWineColor && !hasOwnColors;
}

/**
 * Returns `{ title, kind, collections, price, isInherited }` for the heading `line`. A heading that
 * names no kind of section ("Light & Crisp") inherits from `outerSection` if that lists drinks.
 */
function openSection(line, outerSection) {
  const section = { ...UNTITLED_SECTION, title: line.name, price: line.price ?? line.foldedPrice };
  if (line.heading) {
    return { ...section, kind: line.heading.kind, collections: line.heading.collections };
  }
  if (FOODS.occursIn(line.name)) return { ...section, kind: 'food' };

  const collections = isWineColor(line, outerSection) ? ['Wine'] : listNamedCollections(line);
  if (collections.length > 0) return { ...section, kind: 'drinks', collections };
  if (outerSection.kind !== 'drinks') return section;
  return { ...section, kind: 'drinks', collections: outerSection.collections, isInherited: true };
}

/** Returns the section of the table under `headerLine`. A column "Beer" stands in for a heading. */
function openTableSection(headerLine, outerSection) {
  const [drinkWord] = findDrinkWords(headerLine.text);
  if (!drinkWord || outerSection.kind === 'drinks') return outerSection;
  return { ...UNTITLED_SECTION, kind: 'drinks', collections: drinkWord.collections };
}

module.exports = { UNTITLED_SECTION, openSection, openTableSection };
