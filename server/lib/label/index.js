// Turns the text read from a label into the fields of a drink. See docs/labels.md.
const { inferAttributes } = require('./attributes');
const { buildBlocks } = require('./blocks');
const { isPlausibleAbv, selectCollection } = require('./collection');
const { formatName } = require('./formatting');
const { buildLines } = require('./lines');
const { correctText } = require('./misreadings');
const { composeName } = require('./name');
const { readNumbers } = require('./numbers');
const { selectProducer } = require('./producer');
const { rankByProminence } = require('./prominence');
const { classifyLine } = require('./roles');
const { selectTitles } = require('./titles');

/** Returns `{ collection, numbers, blocks, titles }`, or null if `page` shows no drink. */
function analyzeLabel(page) {
  const lines = buildLines(page);
  const numbers = readNumbers(lines);
  const rankedBlocks = rankByProminence(buildBlocks(lines), page.width);
  const collection = selectCollection(rankedBlocks, numbers);
  if (!collection) return null;

  // Within one collection, looser matches are safe and words such as "Blonde" become styles.
  const blocks = rankedBlocks.map((block) =>
    classifyLine({ ...block, text: correctText(block, collection) }, collection),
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
  const { style, origin } = inferAttributes(label, producerName);
  const name = formatName(composeName(label, producer) ?? style ?? '');
  if (!name) return null;

  const abv = isPlausibleAbv(numbers.abv, collection) ? numbers.abv : null;
  return { name, producer: producerName, collection, style, origin, abv };
}

module.exports = { parseLabel };
