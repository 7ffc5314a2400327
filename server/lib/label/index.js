// Turns the text read from a label into the fields of a drink. See docs/labels.md.
const { inferAttributes } = require('./fields/attributes');
const { isPlausibleAbv, selectCollection } = require('./fields/collection');
const { hasDrinkEvidence } = require('./fields/evidence');
const { formatName } = require('./fields/formatting');
const { composeName } = require('./fields/name');
const { readNumbers } = require('./fields/numbers');
const { selectProducer } = require('./fields/producer');
const { listVotes } = require('./fields/votes');
const { findSiteName } = require('./fields/website');
const { buildBlocks } = require('./layout/blocks');
const { selectDrinkLines } = require('./layout/columns');
const { buildLines } = require('./layout/lines');
const { removeOtherScripts } = require('./layout/otherScripts');
const { rankByProminence } = require('./layout/prominence');
const { classifyLine } = require('./layout/roles');
const { reconcileTitles, selectTitles } = require('./layout/titles');
const { correctBlock } = require('./vocabulary/misreadings');

/** Returns `{ collection, numbers, blocks, titles, siteName }`, or null if `page` shows no drink. */
function analyzeLabel(page) {
  const pageLines = removeOtherScripts(buildLines(page).map((line) => classifyLine(line)));
  const lines = selectDrinkLines(pageLines, page.width);
  const numbers = readNumbers(lines);
  const rankedBlocks = rankByProminence(reconcileTitles(buildBlocks(lines)), page.width);
  const votes = listVotes(rankedBlocks);
  if (!hasDrinkEvidence(rankedBlocks, votes, numbers)) return null;
  const collection = selectCollection(votes, numbers);

  // Within one collection, looser matches are safe and words such as "Blonde" become styles.
  const blocks = rankedBlocks.map((block) =>
    classifyLine({ ...block, text: correctBlock(block, collection) }, collection),
  );
  const titles = selectTitles(blocks, collection);
  return { collection, numbers, blocks, titles, siteName: findSiteName(lines) };
}

/** Returns `{ name, producer, collection, style, origin, abv }`, or null if `page` shows no drink. */
function parseLabel(page) {
  const label = analyzeLabel(page);
  if (!label) return null;
  const { collection, numbers } = label;

  const producer = selectProducer(label);
  const producerName = (producer && formatName(producer.text)) || null;
  const { style, origin } = inferAttributes(label, producer);
  const name = formatName(composeName(label, producer) ?? style ?? '');
  const isOnlyPlace = origin !== null && !producerName && !style && origin.startsWith(name);
  if (!name || isOnlyPlace) return null;

  const abv = isPlausibleAbv(numbers.abv, collection) ? numbers.abv : null;
  return { name, producer: producerName, collection, style, origin, abv };
}

module.exports = { parseLabel };
