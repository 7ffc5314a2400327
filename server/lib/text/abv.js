// Finds the alcohol by volume in a line of label or menu text.
// Every quantifier in the patterns is bounded, so matching is linear in the length of the text.

// The strongest drink on sale, and the strongest that a percentage without a marker can denote.
const MAX_EXPLICIT_ABV = 96;
const MAX_UNMARKED_ABV = 70;
const MIN_PROOF = 30;
const PROOF_PER_ABV = 2;
const CONTEXT_LENGTH = 32;

const DIGIT_BY_MISREAD_LETTER = { O: '0', o: '0', I: '1', l: '1', S: '5' };
const INTEGER = String.raw`(?:(?<!\p{L})[IlS])?\d{1,3}(?:[Oo](?!\p{L}))?`;
const FRACTION = String.raw`\d{1,2}|[OoS](?!\p{L})`;

// A space after the point is accepted only before "% vol", as "No. 12, 5%" is two numbers.
const DECIMAL_POINT = String.raw`[.,·'’]|[.,] (?=\d ?% ?(?:[Vv][Oo]|[Bb][Yy]))`;
const NUMBER_PATTERN = new RegExp(
  String.raw`(?<!\d[.,]?|\b1/)(${INTEGER})(?:(?:${DECIMAL_POINT})(${FRACTION}))?(?!\d)`,
  'gu',
);

const ALCOHOL = String.raw`a[l1i][ck](?:ohol|ool|ol)?`;
const VOLUME = String.raw`(?:v[o0][l1i](?:umen?)?|obj|v/v|об)`;
const ABV = String.raw`a\.?b\.?v`;
const GAP = String.raw`[\s./:-]{0,3}`;
const MARKER_BEFORE_PATTERN = new RegExp(
  String.raw`(?:${ALCOHOL}(?:gehalt|${GAP}content|${GAP}(?:by${GAP})?${VOLUME})?|${ABV}|алк|alco[h]?[oó]lic[ao])${GAP}$`,
  'iu',
);
const MARKER_AFTER_PATTERN = new RegExp(
  String.raw`^${GAP}(?:(?:${ALCOHOL}${GAP})?(?:(?:by|en|em)${GAP})?${VOLUME}|${ALCOHOL}|${ABV}|g\.?l)(?!\p{L}{2})\.?(?:-? ?%)?`,
  'iu',
);
// A number without a unit needs more than one word: "no alcohol 4.50" is a price.
const SUFFICIENT_MARKER_PATTERN = new RegExp(`${ABV}|${ALCOHOL}.{0,16}${VOLUME}|%`, 'iu');
const NEXT_PERCENTAGE_PATTERN = /^[\s:]{0,2}[\d.,]{1,5} ?%/;
const UNIT_PATTERN = /^ ?(?:[%％]|[°o]\/[o0]|[°º])/;
const PERCENT_PATTERN = /[%％]/;
const PROOF_PATTERN = /^ ?°? ?(?:us )?pr[o0]{2}f/i;

// A percentage beside one of these words is a share of the ingredients, a discount or a charge.
const OTHER_MEANING_AFTER_PATTERN =
  /^ ?(?:of |de |di |blue |real |pure )?(?:off\b|discount|rabatt|sconto|descuento|servi[cz]|gratuity|surcharge|tip\b|tax|vat\b|[it]va\b|mwst|btw|less\b|more\b|extra free|agave|arabica|robusta|cacao|cocoa|juice|jus\b|fruit\b|frucht|zumo|succo|corn\b|milk\b(?! stout)|fat\b|sugar|recycled|daily)/i;
const OTHER_MEANING_BEFORE_PATTERN =
  /\b(?:save|discount|service|charge|gratuity|surcharge|tax|vat|[it]va|mwst|btw)(?: of| at| de)?[\s.:]{0,3}$/i;

const restoreDigits = (text) => text.replace(/\D/g, (letter) => DIGIT_BY_MISREAD_LETTER[letter]);
const matchText = (text, pattern) => pattern.exec(text)?.[0] ?? '';

/** Returns the ABV that the number in `match` denotes, given the text around it, or null. */
function parseCandidate(text, match) {
  const [numberText, integerText, fractionText] = match;
  const value = Number(`${restoreDigits(integerText)}.${restoreDigits(fractionText ?? '0')}`);
  const numberEnd = match.index + numberText.length;
  const textBefore = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
  const textAfter = text.slice(numberEnd, numberEnd + CONTEXT_LENGTH);

  const proof = matchText(textAfter, PROOF_PATTERN);
  if (proof) {
    const abv = value / PROOF_PER_ABV;
    if (value < MIN_PROOF || abv > MAX_EXPLICIT_ABV) return null;
    return { abv, start: match.index, end: numberEnd + proof.length, notation: 'proof' };
  }

  const unit = matchText(textAfter, UNIT_PATTERN);
  const textAfterUnit = textAfter.slice(unit.length);
  const markerBefore = matchText(textBefore, MARKER_BEFORE_PATTERN);
  const markerAfter = matchText(textAfterUnit, MARKER_AFTER_PATTERN);
  const textAfterMarker = textAfterUnit.slice(markerAfter.length);
  const start = match.index - markerBefore.length;
  const end = numberEnd + unit.length + markerAfter.length;

  // In "12° alc. 5%" the marker belongs to the second number.
  const isPercentage = PERCENT_PATTERN.test(unit);
  const ownsMarkers = isPercentage || !NEXT_PERCENTAGE_PATTERN.test(textAfterMarker);
  const markers = ownsMarkers ? markerBefore + markerAfter : '';
  if (unit ? markers !== '' : SUFFICIENT_MARKER_PATTERN.test(markers)) {
    const hasLostDecimalPoint = value > 100 && !fractionText && isPercentage;
    const abv = hasLostDecimalPoint ? value / 10 : value;
    return abv <= MAX_EXPLICIT_ABV ? { abv, start, end, notation: 'explicit' } : null;
  }

  const hasOtherMeaning =
    OTHER_MEANING_AFTER_PATTERN.test(textAfterUnit) ||
    OTHER_MEANING_BEFORE_PATTERN.test(textBefore);
  if (!isPercentage || hasOtherMeaning || value > MAX_UNMARKED_ABV) return null;
  return { abv: value, start, end, notation: 'unmarked' };
}

/**
 * Returns `{ abv, start, end, notation }` for the most certain ABV in `text`, or null.
 * `start` and `end` span the number with its markers. `notation` is, in order of preference,
 * 'explicit' ("alc. 13% vol"), 'unmarked' ("5.2%") or 'proof' ("90 proof", on the US scale).
 */
function findAbv(text) {
  const candidates = Array.from(text.matchAll(NUMBER_PATTERN), (match) =>
    parseCandidate(text, match),
  ).filter(Boolean);
  const findByNotation = (notation) =>
    candidates.find((candidate) => candidate.notation === notation);
  return (
    findByNotation('explicit') ?? findByNotation('unmarked') ?? findByNotation('proof') ?? null
  );
}

module.exports = { findAbv };
