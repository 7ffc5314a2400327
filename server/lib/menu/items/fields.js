// Assigns the texts of an entry to fields: name, producer, style and description, as printed.
const { classifyDetail } = require('../lines/details');
const { getLetterCase, isProse } = require('../lines/wording');
const { findTerms } = require('../../knowledge');

const MAX_DESCRIPTION_LINES = 6;

const mentionsStyle = (text) =>
  findTerms(text).some((term) => ['style', 'collection'].includes(term.kind));
const isProperName = (text) =>
  !isProse(text) && ['title', 'upper', 'none'].includes(getLetterCase(text));

function assignByHeader({ name, details, tableFields }) {
  const cells = [name, ...details];
  const getCell = (field) => cells[tableFields.indexOf(field)];
  return { name: getCell('name') ?? name, producer: getCell('producer'), style: getCell('style') };
}

/** Reads `Name | Producer | Style`, where either of the last two may be missing or swapped. */
function assignByContent({ name, details, descriptionLines, nameLine }) {
  const laterDetails = descriptionLines.slice(0, 2).flatMap((line) => [line.name, ...line.details]);
  const findDetail = (texts, kind) => texts.findLast((text) => classifyDetail(text) === kind);
  const isRecipe = (text) => /[,+&]/.test(text) && !nameLine.isTabular;

  const unknownDetails = details.filter((text) => classifyDetail(text) === null);
  const style =
    findDetail(
      details.filter((text) => !isRecipe(text)),
      'style',
    ) ??
    unknownDetails.findLast(
      (text) =>
        !isRecipe(text) &&
        !text.includes(',') &&
        getLetterCase(text) === 'title' &&
        mentionsStyle(text),
    );
  const producer =
    details.find((text) => classifyDetail(text) === 'producer') ??
    unknownDetails.find((text) => text !== style && isProperName(text) && !text.includes(',')) ??
    findDetail(
      laterDetails.filter((text) => !text.includes(',')),
      'producer',
    );
  const isThirdCellStyle =
    nameLine.isTabular &&
    producer === details[0] &&
    unknownDetails.includes(details[1]) &&
    isProperName(details[1]);
  return { name, producer, style: style ?? (isThirdCellStyle ? details[1] : undefined) };
}

/** Returns `entry` with `name`, `producer`, `style`, `description` and its section's price. */
function assignFields(entry) {
  const matchesHeader = entry.tableFields?.length === entry.details.length + 1;
  const {
    name,
    producer = null,
    style = null,
  } = matchesHeader ? assignByHeader(entry) : assignByContent(entry);
  const descriptionTexts = entry.descriptionLines
    .slice(0, MAX_DESCRIPTION_LINES)
    .map((line) => line.text);
  return {
    ...entry,
    name,
    producer,
    style,
    description: [...entry.details.filter((text) => text !== name), descriptionTexts.join(' ')]
      .filter(Boolean)
      .join(', '),
    price: entry.price ?? entry.section.price,
  };
}

module.exports = { assignFields };
