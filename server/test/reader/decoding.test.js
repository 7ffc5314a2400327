// From the recognition model's time steps to the boxes of a page.
const assert = require('node:assert/strict');
const { describe, it } = require('node:test');

const fc = require('fast-check');

const { buildBoxes } = require('../../lib/reader/boxes');
const { decodeCtc } = require('../../lib/reader/recognition/ctcDecoder');

const DICTIONARY = [...'abetAET5￡５'];
const CLASSES = ['_', ...DICTIONARY, ' '];
const LINE = { center: [100, 10], angle: 0, length: 200, height: 20, curvature: 0 };

/** Each character of `steps` is one time step's best class; an underscore is blank. */
function decodeBoxes(steps, { kind = 'menu', probability = 1, blankSpaceProbability = 0 } = {}) {
  const spaceProbabilities = { ' ': 1, _: blankSpaceProbability };
  const output = {
    bestClasses: [...steps].map((step) => CLASSES.indexOf(step)),
    bestProbabilities: [...steps].map(() => probability),
    spaceProbabilities: [...steps].map((step) => spaceProbabilities[step] ?? 0),
  };
  return buildBoxes([{ line: LINE, glyphs: decodeCtc(output, DICTIONARY) }], kind);
}

const decodeTexts = (steps, options) => decodeBoxes(steps, options).map((box) => box.text);

describe('decoding time steps', () => {
  it('merges repeated steps unless a blank separates them', () => {
    assert.deepEqual(decodeTexts('bbee_et'), ['beet']);
  });

  it('inserts a space where the space class loses to blank but is plausible', () => {
    assert.deepEqual(decodeTexts('a_tea', { blankSpaceProbability: 0.05 }), ['a tea']);
  });

  it('needs a higher space probability between capitals on a label', () => {
    assert.deepEqual(decodeTexts('T_E_A', { kind: 'label', blankSpaceProbability: 0.05 }), ['TEA']);
  });

  it('trims and collapses spaces', () => {
    assert.deepEqual(decodeTexts(' a  tea '), ['a tea']);
  });

  it('converts full-width characters', () => {
    assert.deepEqual(decodeTexts('￡５'), ['£5']);
  });

  it('splits a line at a gap between columns', () => {
    const [first, second] = decodeBoxes('tea__________beta');
    assert.deepEqual([first.text, second.text], ['tea', 'beta']);
    assert.ok(first.corners[1][0] < second.corners[0][0]);
  });

  it('drops an uncertain reading', () => {
    assert.deepEqual(decodeTexts('tea', { probability: 0.3 }), []);
  });

  it('drops an empty reading', () => {
    assert.deepEqual(decodeTexts('__ _'), []);
  });

  it('decodes any words from their CTC encoding', () => {
    const textArbitrary = fc.stringMatching(/^[abet5]{1,8}( [abet5]{3,8}){0,4}$/);
    const property = fc.property(
      textArbitrary,
      fc.integer({ min: 1, max: 3 }),
      (text, repeatCount) => {
        const steps = [...text].map((character) => character.repeat(repeatCount)).join('_');
        assert.deepEqual(decodeTexts(steps), [text]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
