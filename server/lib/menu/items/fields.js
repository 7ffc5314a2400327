// Assigns the texts of an entry to fields: name, producer, style and description, as printed.

const { findTerms } = require('../vocabulary');
const { listDetails } = require('./details');

const MAX_DESCRIPTION_LINES = 6;
const MIN_PRODUCER_FIRST_COUNT = 2;
const MIN_PRODUCER_FIRST_FRACTION = 0.2;
// Tap list software prints the style after the name, over a line like "5% ABV • 30 IBU • Brewery".
const TAP_LIST_LINE_PATTERN = /^[\d.]{1,5} ?% ?ABV.{0,12}[•·]/i;
// "Sour" alone is no known style, since it also ends the names of cocktails.
const SOUR_FAMILY_PATTERN = /\bsour$/i;

function mentionsStyle(text) {
  return findTerms(text).some((term) => ['style', 'collection'].includes(term.kind));
}

function assignByHeader({ name, details, tableFields }) {
  const cells = [name, ...details];
  const getCell = (field) => cells[tableFields.indexOf(field)];
  return { name: getCell('name') ?? name, producer: getCell('producer'), style: getCell('style') };
}

/** Returns the index of the beer style that ends `name`, or -1. */
function findFinalStyleIndex(name) {
  const term = findTerms(name).at(-1);
  const endsWithStyle = term?.kind === 'style' && term.end === name.length;
  return endsWithStyle ? term.start : name.search(SOUR_FAMILY_PATTERN);
}

/** Splits "Dog Days Kölsch" and "Dog Days IPA - American". */
function splitTapListName({ name, nameLine, details, descriptionLines }) {
  if (!TAP_LIST_LINE_PATTERN.test(descriptionLines[0]?.cells[0])) return null;
  if (details.length > 0 && !nameLine.text.startsWith(`${name} - `)) return null;
  const index = findFinalStyleIndex(name);
  if (index <= 0) return null;
  return { name: name.slice(0, index).trim(), style: [name.slice(index), ...details].join(' - ') };
}

/** Reads `Name | Producer | Style`, where either detail may be missing. */
function assignByContent(entry, details, isProducerFirst) {
  const listTexts = (kind) =>
    details.filter((detail) => detail.kind === kind).map(({ text }) => text);
  const properNouns = listTexts('properNoun');
  if (isProducerFirst && details[0]?.kind === 'properNoun' && !/\d$/.test(entry.name)) {
    return { name: properNouns[0], producer: entry.name, style: listTexts('style')[0] };
  }
  const isStyleCell = (text) => entry.nameLine.isTabular && text === entry.details[1];
  const style =
    listTexts('style').at(-1) ??
    properNouns.findLast((text) => isStyleCell(text) || mentionsStyle(text));
  const producer = listTexts('producer')[0] ?? properNouns.find((text) => text !== style);
  return { name: entry.name, producer, style, ...splitTapListName(entry) };
}

function startsWithBrewery({ nameLine }, detail) {
  if (nameLine.isCompany) return true;
  // A pasted table usually starts with the name, and so does "Peroni - Milan's Own Lager".
  if ((nameLine.isTabular && !nameLine.isPhotographed) || mentionsStyle(detail.text)) return false;
  if (nameLine.detailKind !== 'producer') return false;
  // A brand with a style of its own, such as Guinness, is also the name of its beer.
  const [{ collection, style }] = findTerms(nameLine.name);
  return collection === 'Beer' && style === null;
}

/** Returns whether the menu prints `Brewery - Beer`, judged by the breweries that are recognised. */
function isProducerFirstMenu(detailsByEntry) {
  const pairs = [...detailsByEntry]
    .map(([entry, [detail]]) => ({ entry, detail }))
    .filter(({ detail }) => ['properNoun', 'producer'].includes(detail?.kind));
  const firstCount = pairs.filter(({ entry, detail }) => startsWithBrewery(entry, detail)).length;
  const secondCount = pairs.filter(({ detail }) => detail.kind === 'producer').length;
  return (
    firstCount - secondCount >=
    Math.max(MIN_PRODUCER_FIRST_COUNT, MIN_PRODUCER_FIRST_FRACTION * pairs.length)
  );
}

function buildDescription({ name: firstText, details, descriptionLines }, name) {
  const lineTexts = descriptionLines.slice(0, MAX_DESCRIPTION_LINES).map((line) => line.text);
  return [...[firstText, ...details].filter((text) => text !== name), lineTexts.join(' ')]
    .filter(Boolean)
    .join(', ');
}

/** Returns `entries` with `name`, `producer`, `style`, `description` and their section's price. */
function assignFields(entries) {
  const detailsByEntry = new Map(entries.map((entry) => [entry, listDetails(entry)]));
  const isProducerFirst = isProducerFirstMenu(detailsByEntry);

  return entries.map((entry) => {
    const matchesHeader = entry.tableFields?.length === entry.details.length + 1;
    const { name, producer, style } = matchesHeader
      ? assignByHeader(entry)
      : assignByContent(entry, detailsByEntry.get(entry), isProducerFirst);
    return {
      ...entry,
      name,
      producer: producer ?? entry.byline,
      style: style ?? null,
      description: buildDescription(entry, name),
      price: entry.price ?? entry.section.price,
    };
  });
}

module.exports = { assignFields };
