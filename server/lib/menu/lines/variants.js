// Completes the variants that are listed under their brand: "Glenfiddich", "12 Year", "15 Year".
const { parseHeading } = require('../headings');
const { VARIANTS, listUncoveredWords } = require('../vocabulary');
const { classifyDetail } = require('./details');

const AGE_PATTERN = /^\d\d? ?(?:years?|yrs?|y\.?o|años|ans|anni|jahre)\b/i;

const CASK_PATTERN = /^\w+ (?:cask|wood)$/i;

const startsWithAge = (text) => AGE_PATTERN.test(text);
const hasPrice = (line) => (line.price ?? line.foldedPrice) !== null;

/** Returns whether `text` only tells apart the products of a brand. */
function isVariant(text) {
  const hasOnlyVariantWords = listUncoveredWords(text, VARIANTS.findPhrases(text)).length === 0;
  return hasOnlyVariantWords || startsWithAge(text) || CASK_PATTERN.test(text);
}

const isVariantLine = (line) => hasPrice(line) && isVariant(line.texts[0]);

function mayBeBrand(line) {
  const [text] = line.texts;
  return !hasPrice(line) && !parseHeading(text) && classifyDetail(text) === 'producer';
}

/** Returns `lines` with each such brand moved from its own line to the start of its variants. */
function completeVariants(lines) {
  let brandLine = null;
  return lines.flatMap((line, index) => {
    if (brandLine && isVariantLine(line)) {
      const texts = line.texts.with(0, `${brandLine.texts[0]} ${line.texts[0]}`);
      return [{ ...line, texts }];
    }
    const next = lines[index + 1];
    brandLine = next && mayBeBrand(line) && isVariantLine(next) ? line : null;
    return brandLine ? [] : [line];
  });
}

module.exports = { completeVariants, isVariant, startsWithAge };
