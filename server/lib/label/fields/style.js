// Words a drink's style as its label and its drinkers do.
const { buildNameKey } = require('@aftersip/common/text');
const { listSpansOfKind } = require('../vocabulary/spans');
const { formatName } = require('./formatting');

// Grapes and beer styles have a name in each language, and drinkers use the one on the label.
const COLLECTIONS_WITH_LOCAL_STYLES = ['Wine', 'Beer'];

// The collection already says that it is a wine.
const WINE_COLOR_PATTERN = /^(Red|White) Wine$/;

const ROAST_LEVEL_PATTERN = /^(?:roast(?: level)?:? ?)?(light|medium|dark)$/i;

// "Natural" and "honey" have other meanings, so they count only beside the word "process".
const PROCESSES = 'washed|natural|honey|anaerobic';
const PROCESS_PATTERN = new RegExp(
  `^process(?:ing)?:? ?(?:fully )?(${PROCESSES})|(${PROCESSES}) process\\b|^(?:fully )?(washed)$`,
  'i',
);

/** Returns how a coffee's cherries were processed, such as "Washed", or null. */
function findProcess(blocks) {
  const match = blocks.map(({ text }) => PROCESS_PATTERN.exec(text)).find(Boolean);
  return match ? formatName(match.slice(1).find(Boolean)) : null;
}

function findRoast(blocks) {
  const [span] = listSpansOfKind(blocks, ['roast']);
  if (span) return span.name;
  const level = blocks.map(({ text }) => ROAST_LEVEL_PATTERN.exec(text)?.[1]).find(Boolean);
  return level ? formatName(`${level} Roast`) : null;
}

/** Returns the label's own word for `style`, such as "Garnacha" for Grenache. */
function findPrintedStyle(blocks, style) {
  const [printedText] = blocks.flatMap(({ text, spans }) =>
    spans
      .filter((span) => span.kind === 'style' && span.name === style && span.isExact)
      .map(({ start, end }) => text.slice(start, end)),
  );
  const isSynonym = printedText && !buildNameKey(style).includes(buildNameKey(printedText));
  return isSynonym ? formatName(printedText) : style;
}

/** Returns the style to show, given the `knownStyle` (or null) that the drink's terms imply. */
function selectStyle({ blocks, collection }, knownStyle) {
  if (collection === 'Coffee') return findRoast(blocks) ?? findProcess(blocks) ?? knownStyle;
  if (!COLLECTIONS_WITH_LOCAL_STYLES.includes(collection)) return knownStyle;
  if (knownStyle)
    return WINE_COLOR_PATTERN.exec(knownStyle)?.[1] ?? findPrintedStyle(blocks, knownStyle);
  const qualifiers = listSpansOfKind(blocks, ['qualifier']);
  return qualifiers.find((span) => span.collection === collection)?.name ?? null;
}

module.exports = { findProcess, selectStyle };
