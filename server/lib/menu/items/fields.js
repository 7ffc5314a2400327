// Assigns the texts of an entry to fields: name, producer, style and description, as printed.
const { findTerms } = require('../../knowledge');
const { computeFraction } = require('../../text/statistics');
const { classifyDetail } = require('../lines/details');
const { getLetterCase, isProse } = require('../lines/wording');

const MAX_DESCRIPTION_LINES = 6;
const MAX_DETAIL_COUNT = 8;
// A line with more parts than `Producer - Style - Origin` lists ingredients.
const MAX_FIELDS_PER_LINE = 3;
const MIN_PRODUCER_FIRST_FRACTION = 0.4;

function mentionsStyle(text) {
  return findTerms(text).some((term) => ['style', 'collection'].includes(term.kind));
}

/** Returns `classifyDetail(text)`, or for other text 'name' (a proper noun) or 'prose'. */
function getDetailKind(text, isTableCell) {
  const kind = classifyDetail(text);
  // A whisky's region is its style.
  if (kind === 'origin')
    return findTerms(text).every((term) => term.collection === 'Whisky') && !text.includes(',')
      ? 'style'
      : kind;
  if (isTableCell)
    return (
      kind ??
      ((isProse(text) && !text.includes(' - ')) || getLetterCase(text) === 'lower'
        ? 'prose'
        : 'name')
    );
  if (/[,+]/.test(text) || ['lower', 'sentence'].includes(getLetterCase(text))) return 'prose';
  return kind ?? 'name';
}

function classifyDetails({ details, nameLine }) {
  const isIngredientList = details.length > MAX_FIELDS_PER_LINE && !nameLine.isTabular;
  return details.slice(0, MAX_DETAIL_COUNT).map((text) => ({
    text,
    kind: isIngredientList ? 'prose' : getDetailKind(text, nameLine.isTabular),
  }));
}

function assignByHeader({ name, details, tableFields }) {
  const cells = [name, ...details];
  const getCell = (field) => cells[tableFields.indexOf(field)];
  return { name: getCell('name') ?? name, producer: getCell('producer'), style: getCell('style') };
}

/** Reads `Name | Producer | Style`, where either detail may be missing. */
function assignByContent({ name, nameLine }, details, isProducerFirst) {
  const listTexts = (kind) =>
    details.filter((detail) => detail.kind === kind).map(({ text }) => text);
  const properNouns = listTexts('name');
  if (isProducerFirst && details[0]?.kind === 'name') {
    return { name: properNouns[0], producer: name, style: listTexts('style')[0] ?? properNouns[1] };
  }
  const [knownProducer] = listTexts('producer');
  const isStylePosition = (text) => nameLine.isTabular && text === details[1]?.text;
  const style =
    listTexts('style').at(-1) ??
    properNouns.findLast((text) => isStylePosition(text) || mentionsStyle(text));
  return { name, style, producer: knownProducer ?? properNouns.find((text) => text !== style) };
}

/** Returns the producer that a line above or below the name gives, if any. */
function findProducerLine({ byline, descriptionLines }) {
  const isProducer = (line) => line.isCompany && !line.isProse && !line.name.includes(',');
  return byline ?? descriptionLines.find(isProducer)?.name;
}

function buildDescription({ details, descriptionLines }, name) {
  const lineTexts = descriptionLines.slice(0, MAX_DESCRIPTION_LINES).map((line) => line.text);
  return [...details.filter((text) => text !== name), lineTexts.join(' ')]
    .filter(Boolean)
    .join(', ');
}

/** Returns `entries` with `name`, `producer`, `style`, `description` and their section's price. */
function assignFields(entries) {
  const detailsByEntry = new Map(entries.map((entry) => [entry, classifyDetails(entry)]));
  // Some menus print `Brewery - Beer`. They show it by starting most lines with a producer.
  const getFirstKind = (entry) => detailsByEntry.get(entry)[0]?.kind;
  const isProducerFirst =
    computeFraction(
      entries.filter((entry) => ['name', 'producer'].includes(getFirstKind(entry))),
      (entry) =>
        getFirstKind(entry) === 'name' &&
        entry.nameLine.detailKind === 'producer' &&
        !/\d/.test(entry.name),
    ) >= MIN_PRODUCER_FIRST_FRACTION;

  return entries.map((entry) => {
    const matchesHeader = entry.tableFields?.length === entry.details.length + 1;
    const { name, producer, style } = matchesHeader
      ? assignByHeader(entry)
      : assignByContent(entry, detailsByEntry.get(entry), isProducerFirst);
    return {
      ...entry,
      name,
      producer: producer ?? findProducerLine(entry) ?? null,
      style: style ?? null,
      description: buildDescription(entry, name),
      price: entry.price ?? entry.section.price,
    };
  });
}

module.exports = { assignFields };
