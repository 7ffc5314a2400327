// Turns the text read from a label into the fields of a drink. See docs/labels.md.
const { inferAttributes } = require('./fields/attributes');
const { isPlausibleAbv, selectCollection } = require('./fields/collection');
const { hasDrinkEvidence } = require('./fields/evidence');
const { formatName } = require('./fields/formatting');
const { composeName } = require('./fields/name');
const { readNumbers } = require('./fields/numbers');
const { selectProducer } = require('./fields/producer');
const { listVotes } = require('./fields/votes');
const { buildBlocks } = require('./layout/blocks');
const { buildLines } = require('./layout/lines');
const { rankByProminence } = require('./layout/prominence');
const { classifyLine } = require('./layout/roles');
const { selectTitles } = require('./layout/titles');
const { correctBlock } = require('./vocabulary/misreadings');

/** Returns `{ collection, numbers, blocks, titles }`, or null if `page` shows no drink. */
function analyzeLabel(page) {
  const lines = buildLines(page);
  const numbers = readNumbers(lines);
  const rankedBlocks = rankByProminence(buildBlocks(lines), page.width);
  const votes = listVotes(rankedBlocks);
  if (!hasDrinkEvidence(rankedBlocks, votes, numbers)) return null;
  const collection = selectCollection(votes, numbers);

  // Within one collection, looser matches are safe and words such as "Blonde" become styles.
  const blocks = rankedBlocks.map((block) =>
    classifyLine({ ...block, text: correctBlock(block, collection) }, collection),
  );
  return { collection, numbers, blocks, titles: selectTitles(blocks) };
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
  if (!name) return null;

  const abv = isPlausibleAbv(numbers.abv, collection) ? numbers.abv : null;
  return { name, producer: producerName, collection, style, origin, abv };
}

module.exports = { parseLabel };
