// Splits a line into a name and details, and records what its wording suggests.
const { isSubheading, parseHeading } = require('../headings');
const { NOTICES, PAGE_LINKS, WINE_COLORS } = require('../vocabulary');
const {
  classifyDetail,
  endsWithPlace,
  isAppellation,
  isCompany,
  isDrinkName,
  sharesTerm,
} = require('./details');
const { splitSegments } = require('./segments');
const { endsMidPhrase, getLetterCase, isProse } = require('./wording');

const NOTICE_PATTERNS = [
  /www\.|https?:|\w\.(?:com|net|org|co\.uk)\b|@[a-z]{3}|©/i,
  // A telephone number, opening hours, a street address, and "Est. 1998".
  /\d{3}[ -]\d{2,4}-\d{2,4}/,
  /\d ?[ap]m ?(?:[-–]|to|till?)|day ?(?:[-–]|to) ?\w{3,6}day/i,
  /^\d{1,5} ?[a-z]{2,20} ?(?:street|st|road|rd|avenue|ave|blvd)[.,]/i,
  /^(?:estd?\.?|established|since) ?\d{4}/i,
  // A date, and the header of a column of bin numbers.
  /^(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? ?\d\d?, ?20\d\d$/i,
  /^bin\b\D*$/i,
];
const FLAT_PRICE_PATTERN = /\d ?\p{Sc}? ?each\b|\ball (?:at )?\p{Sc}?\d/iu;
const VINTAGE_PATTERN = /\b(?:19|20)\d\d(?:er)?\b|['’]\d\d\b|\bNV\b/;

function isNotice(name, firstCell) {
  return (
    NOTICES.occursIn(name) ||
    PAGE_LINKS.hasPhrase(firstCell) ||
    NOTICE_PATTERNS.some((pattern) => pattern.test(firstCell))
  );
}

function isProseLine(line) {
  const { name, detailKind, letterCase } = line;
  if (line.isTabular && !line.isPhotographed) return false;
  // "Prosecco, Orange Juice"
  if (detailKind === 'style' && /[,+]/.test(name) && line.price === null) return true;
  // "Ridge, Three Valleys, Zinfandel, Sonoma 2018" has commas but is a name.
  const isWineListing =
    detailKind === null &&
    ['title', 'upper'].includes(letterCase) &&
    (line.endsWithPlace || line.hasVintage);
  return !isWineListing && isProse(name);
}

function describeLine(line, previousLine) {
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
    isWineColor: WINE_COLORS.hasPhrase(name),
    isDrinkName: isDrinkName(name),
    completesTerm:
      line.isPhotographed &&
      previousLine !== undefined &&
      sharesTerm(previousLine.texts.at(-1), text),
    hasFlatPrice: FLAT_PRICE_PATTERN.test(line.cells.join(' ')),
    isNotice: isNotice(name, line.cells[0]),
    hasVintage: VINTAGE_PATTERN.test(text),
    endsMidPhrase: line.endsInText && endsMidPhrase(text),
    endsWithPlace: endsWithPlace(text),
  };
  return { ...describedLine, isProse: isProseLine(describedLine) };
}

function describeLines(lines) {
  return lines.map((line, index) => describeLine(line, lines[index - 1]));
}

module.exports = { describeLines };
