// Lists the short phrases beside and below a name that may be its producer or its style.
const { classifyDetail } = require('../lines/details');
const { getLetterCase, isProse } = require('../lines/wording');
const { TASTING_WORDS, findTerms } = require('../vocabulary');

const MAX_DETAIL_LINES = 2;
const MAX_BEER_ABV = 16;
// Without an ABV, a line with this many parts lists ingredients: "Gin • Campari • Vermouth".
const MIN_INGREDIENT_COUNT = 3;

/** A whisky's region ("Islay") is its style. */
function isWhiskyRegion(text) {
  const [term, ...otherTerms] = findTerms(text);
  return term?.collection === 'Whisky' && otherTerms.length === 0;
}

function isWineStyle({ name, detailKind }) {
  return ['style', 'origin'].includes(detailKind) && findTerms(name)[0]?.collection === 'Wine';
}

function classifyTableCell(text) {
  const kind = classifyDetail(text);
  if (kind) return kind === 'origin' && isWhiskyRegion(text) ? 'style' : kind;
  const isSentence = isProse(text) && !text.includes(' - ');
  return isSentence || getLetterCase(text) === 'lower' ? 'prose' : 'properNoun';
}

function classifyPhrase(text) {
  const isRunningText =
    /[,+&]/.test(text) ||
    TASTING_WORDS.occursIn(text) ||
    ['lower', 'sentence'].includes(getLetterCase(text));
  const kind = classifyTableCell(text);
  return isRunningText && !(kind === 'producer' && !text.includes(',')) ? 'prose' : kind;
}

/** Returns `[{ text, kind }]`, where `kind` is style, producer, origin, properNoun or prose. */
function listDetails({ nameLine, details, descriptionLines, abv }) {
  const classifyAll = (texts, classifyText) =>
    texts.map((text) => ({ text, kind: classifyText(text) }));
  const classifyLine = (texts) =>
    abv === null && texts.length >= MIN_INGREDIENT_COUNT ? [] : classifyAll(texts, classifyPhrase);

  const detailsBeside = nameLine.isTabular
    ? classifyAll(details, classifyTableCell)
    : classifyLine(details);
  const detailsBelow = descriptionLines
    .slice(0, MAX_DETAIL_LINES)
    .filter((line, index, lines) => !line.isProse && !lines[index - 1]?.isProse)
    .flatMap((line) => classifyLine([line.name, ...line.details]))
    // Under a beer or a bare grape a proper noun is the producer. Elsewhere it may be a tasting note.
    .filter(
      ({ kind }) =>
        kind !== 'properNoun' || (abv !== null && abv <= MAX_BEER_ABV) || isWineStyle(nameLine),
    );
  return [...detailsBeside, ...detailsBelow];
}

module.exports = { listDetails };
