// Removes Cyrillic and Greek text, which the reader returns as similar Latin letters, often with
// high confidence: "КРАСНОЕ" is read as "KPACHOE".
const { buildNameKey } = require('@aftersip/common/text');
const { homoglyphs, labelWords } = require('../data/otherScripts.json');
const { isSameReading } = require('../vocabulary/misreadings');
const { splitWords } = require('../vocabulary/words');

// These letters are a third of Latin text, and resemble no Cyrillic or Greek capital.
const LATIN_ONLY_LETTER_PATTERN = /[DFGLRSUVdfgs]/g;
const MAX_LATIN_ONLY_SHARE = 0.15;

// Latin small print is garbled in the same ways, so only larger text can identify the script.
const MIN_RELATIVE_FONT_SIZE = 0.3;

const MIN_MALFORMED_WORD_LENGTH = 4;
const MIN_INEXACT_KEY_LENGTH = 5;
const MALFORMED_WORD_PATTERNS = [
  /^(?!KN|M[BC]|N[KT])[BCHKMNT][BCKMNPT].*[AEO]/, // Latin words do not start with these pairs.
  /\p{Ll}\p{Lu}+\p{Ll}+\p{Lu}+$|\p{Lu}{2}b\p{Lu}/u, // Lower-case Cyrillic resembles capitals.
  /\p{L}{2}[36]\p{L}{2}/u, // З and б are read as digits.
  /Q[B-DF-HJ-NP-TV-Z]/, // Ω is read as Q.
  /[\p{Script=Greek}\p{Script=Cyrillic}]/u,
];

const LABEL_WORD_KEYS = labelWords.map((word) =>
  buildNameKey(Array.from(word, (letter) => homoglyphs[letter]).join('')),
);

function isMalformedWord(word) {
  return (
    word.length >= MIN_MALFORMED_WORD_LENGTH &&
    MALFORMED_WORD_PATTERNS.some((pattern) => pattern.test(word))
  );
}

function isOtherScriptLabelWord(word) {
  const key = buildNameKey(word);
  return LABEL_WORD_KEYS.some((labelKey) =>
    labelKey.length < MIN_INEXACT_KEY_LENGTH ? key === labelKey : isSameReading(key, labelKey),
  );
}

function isHomoglyphLine({ text, key, spans, unknownWords }) {
  const latinOnlyCount = text.match(LATIN_ONLY_LETTER_PATTERN)?.length ?? 0;
  return (
    unknownWords.length > 0 &&
    !spans.some((span) => span.isExact) &&
    latinOnlyCount <= MAX_LATIN_ONLY_SHARE * key.length
  );
}

/** Returns the classified `lines` without any that could be in a script that one of them is in. */
function removeOtherScripts(lines) {
  const minFontSize = MIN_RELATIVE_FONT_SIZE * Math.max(...lines.map((line) => line.fontSize));
  const homoglyphLines = lines.filter(isHomoglyphLine);
  const hasOtherScript = homoglyphLines
    .filter((line) => line.fontSize >= minFontSize)
    .flatMap((line) => splitWords(line.text))
    .some((word) => isMalformedWord(word) || isOtherScriptLabelWord(word));
  return hasOtherScript ? lines.filter((line) => !homoglyphLines.includes(line)) : lines;
}

module.exports = { removeOtherScripts };
