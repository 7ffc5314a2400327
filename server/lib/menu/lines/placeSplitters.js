// The name splitters that cut off an origin or a style. See nameSplitters.js.
const { CONNECTORS, SWEETNESS_LEVELS, findTerms } = require('../vocabulary');
const { classifyDetail, endsWithPlace } = require('./details');
const { splitAt } = require('./wording');

const MIN_NAME_WORDS_BEFORE_PLACE = 2;

function namesWineStyle(text) {
  return findTerms(text).some(
    ({ kind, collection, style }) => kind !== 'producer' && collection === 'Wine' && style,
  );
}

function isOriginOrBeerStyle(text) {
  const kind = classifyDetail(text);
  return kind === 'origin' || (kind === 'style' && findTerms(text).at(-1)?.collection === 'Beer');
}

/** Splits "Finca Alta Malbec, Mendoza, Argentina", but keeps the wine in "Louis Jadot, Chablis". */
function splitAtComma(text) {
  const parts = text.split(/(?=,| \/ )/);
  const namePartCount =
    parts.length > 1 && namesWineStyle(parts[1]) && !namesWineStyle(parts[0]) ? 2 : 1;
  const isDetail = (part) =>
    isOriginOrBeerStyle(part) || (SWEETNESS_LEVELS.hasPhrase(part) && namesWineStyle(parts[0]));
  const detailIndex = parts.findIndex((part, index) => index >= namePartCount && isDetail(part));
  return detailIndex < 0 ? [text] : splitAt(text, parts.slice(0, detailIndex).join('').length);
}

/** Splits "Finca Alta Malbec Argentina", where the reader did not report the change of font. */
function splitAtFinalPlace(text, { isPhotographed }) {
  if (!isPhotographed || !endsWithPlace(text)) return [text];
  const [place, termBefore] = findTerms(text).toReversed();
  const isOrigin =
    place?.kind === 'country' || (place?.kind === 'region' && termBefore?.kind === 'style');
  if (!isOrigin) return [text];
  const words = text.slice(0, place.start).trim().split(' ');
  const isWholeName =
    words.length >= MIN_NAME_WORDS_BEFORE_PLACE && !CONNECTORS.hasPhrase(words.at(-1));
  return isWholeName ? splitAt(text, place.start) : [text];
}

module.exports = { splitAtComma, splitAtFinalPlace };
