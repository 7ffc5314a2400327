// Assigns the texts of an entry to fields: name, producer, style and description, as printed.
const { computeFraction } = require('../../text/statistics');
const { findTerms } = require('../vocabulary');
const { listDetails } = require('./details');

const MAX_DESCRIPTION_LINES = 6;
const MIN_PRODUCER_FIRST_COUNT = 3;
const MIN_PRODUCER_FIRST_FRACTION = 0.4;
// Tap list software prints the style after the name, over a line like "5% ABV • 30 IBU • Brewery".
const TAP_LIST_LINE_PATTERN = /^[\d.]{1,5} ?% ?ABV.{0,12}[•·]/i;

function mentionsStyle(text) {
  return findTerms(text).some((term) => ['style', 'collection'].includes(term.kind));
}

function assignByHeader({ name, details, tableFields }) {
  const cells = [name, ...details];
  const getCell = (field) => cells[tableFields.indexOf(field)];
  return { name: getCell('name') ?? name, producer: getCell('producer'), style: getCell('style') };
}

function splitTapListName({ name, descriptionLines }) {
  if (!TAP_LIST_LINE_PATTERN.test(descriptionLines[0]?.cells[0])) return null;
  const term = findTerms(name).at(-1);
  if (term?.kind !== 'style' || term.start === 0 || term.end < name.length) return null;
  return { name: name.slice(0, term.start).trim(), style: name.slice(term.start) };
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
  return { name: entry.name, producer, style, ...(style ? null : splitTapListName(entry)) };
}

/** Returns whether the menu prints `Brewery - Beer`, which shows in the producers that it starts with. */
function isProducerFirstMenu(detailsByEntry) {
  const pairs = [...detailsByEntry].filter(([, [first]]) =>
    ['properNoun', 'producer'].includes(first?.kind),
  );
  if (
    pairs.length <
    Math.max(MIN_PRODUCER_FIRST_COUNT, MIN_PRODUCER_FIRST_FRACTION * detailsByEntry.size)
  )
    return false;
  if (pairs.some(([, [first]]) => first.kind === 'producer')) return false;
  // A brand is also the name of its drink, and a pasted table usually starts with the name.
  const startsWithProducer = ([{ nameLine }]) =>
    nameLine.isTabular && !nameLine.isPhotographed
      ? nameLine.isCompany
      : nameLine.detailKind === 'producer';
  return computeFraction(pairs, startsWithProducer) >= MIN_PRODUCER_FIRST_FRACTION;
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
