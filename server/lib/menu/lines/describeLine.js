// Splits a line into a name and details, and records what its wording suggests.
const { isSubheading, parseHeading } = require('../headings');
const { NOTICES } = require('../vocabulary');
const { classifyDetail, endsWithPlace, isAppellation, isCompany } = require('./details');
const { splitSegments } = require('./segments');
const { endsMidPhrase, getLetterCase, isProse } = require('./wording');

const CONTACT_PATTERNS = [
  /www\.|https?:|\w\.(?:com|net|org|co\.uk)\b|@[a-z]{3}|©/i,
  // A telephone number, opening hours, a street address, and "Est. 1998".
  /\d{3}[ -]\d{2,4}-\d{2,4}/,
  /\d ?[ap]m ?(?:[-–]|to|till?)|day ?(?:[-–]|to) ?\w{3,6}day/i,
  /^\d{1,5} ?[a-z]{2,20} ?(?:street|st|road|rd|avenue|ave|blvd)[.,]/i,
  /^(?:estd?\.?|established|since) ?\d{4}/i,
];
const VINTAGE_PATTERN = /\b(?:19|20)\d\d\b|['’]\d\d\b|\bNV\b/;

function isProseLine(line) {
  const { name, text, detailKind, letterCase } = line;
  if (line.isTabular && !line.isPhotographed) return false;
  // "Prosecco, Orange Juice"
  if (detailKind === 'style' && /[,+]/.test(name) && line.price === null) return true;
  // "Ridge, Three Valleys, Zinfandel, Sonoma 2018" has commas but is a name.
  const isWineListing =
    detailKind === null &&
    ['title', 'upper'].includes(letterCase) &&
    (line.endsWithPlace || VINTAGE_PATTERN.test(text));
  return !isWineListing && isProse(name);
}

function describeLine(line) {
  const text = line.texts.join(' ');
  const [name = text, ...details] = splitSegments(line);
  const describedLine = {
    ...line,
    text,
    name,
    details,
    heading: parseHeading(name),
    isSubheading: isSubheading(name),
    detailKind: isAppellation(text) ? 'style' : classifyDetail(name),
    letterCase: getLetterCase(name),
    isCompany: isCompany(name),
    isNotice:
      NOTICES.occursIn(name) || CONTACT_PATTERNS.some((pattern) => pattern.test(line.cells[0])),
    endsMidPhrase: line.endsInText && endsMidPhrase(text),
    endsWithPlace: endsWithPlace(text),
  };
  return { ...describedLine, isProse: isProseLine(describedLine) };
}

module.exports = { describeLine };
