// Tests the label parser on generated photos, through the real reader.
const assert = require('node:assert/strict');
const { after, before, describe, test } = require('node:test');
const { parseLabel } = require('../../lib/label');
const { createReaderPool } = require('../../lib/reader');
const { LABEL_TEMPLATE_COUNT, generateLabel } = require('../support/generatedLabels');
const { renderLabelImage } = require('../support/labelImages');

const READER_TIMEOUT_MS = 120_000;
const TEXTS_BY_SCRIPT = {
  Cyrillic: ['СТАРАЯ ГОРКА', 'ВИНО БЕЛОЕ'],
  Greek: ['ΚΤΗΜΑ ΑΝΕΜΟΣ', 'ΛΕΥΚΟΣ ΞΗΡΟΣ'],
  Hebrew: ['יקב הגבעה', 'יין לבן יבש'],
};

describe('parseLabel on photos', () => {
  const reader = createReaderPool({ processCount: 1, timeoutMs: READER_TIMEOUT_MS });
  const scanImage = async (image) => parseLabel(await reader.readText(image, { kind: 'label' }));

  before(() => reader.start());
  after(() => reader.close());

  for (let seed = 0; seed < LABEL_TEMPLATE_COUNT; seed += 1) {
    test(`reads every field of generated label ${seed}`, async () => {
      const { image, drink } = await generateLabel(seed);
      assert.deepEqual(await scanImage(image), drink);
    });
  }

  for (const [script, texts] of Object.entries(TEXTS_BY_SCRIPT)) {
    test(`returns null for a label in ${script}`, async () => {
      const lines = [...texts, '2019', '13% vol'].map((text) => ({ text, fontSize: 60 }));
      const image = await renderLabelImage({ lines, fontFamily: 'DejaVu Sans' });
      assert.equal(await scanImage(image), null);
    });
  }

  test('returns null for a road sign', async () => {
    const image = await renderLabelImage({ lines: [{ text: 'ROAD CLOSED', fontSize: 80 }] });
    assert.equal(await scanImage(image), null);
  });
});
