// The real reader on generated photos: text, geometry and image formats.
const assert = require('node:assert/strict');
const { after, before, describe, it } = require('node:test');

const sharp = require('sharp');

const { ImageDecodeError } = require('../../lib/reader');
const { getTexts, startReaderPool } = require('../support/readerPool');
const { renderBlankImage } = require('../support/samplePhotos');
const { renderTextImage } = require('../support/textImages');

const TEXTS = ['Harbor Pale Ale', 'Midnight Oatmeal Stout', 'Meadow Honey Lager'];
const LINES = TEXTS.map((text, index) => ({ text, y: 100 + 100 * index }));

describe('reading photos', () => {
  let pool;
  let image;
  before(async () => {
    pool = await startReaderPool();
    image = await renderTextImage(LINES);
  });
  after(() => pool.close());

  const readMenu = (imageBuffer) => pool.readText(imageBuffer, { kind: 'menu' });
  const readLabel = (imageBuffer) => pool.readText(imageBuffer, { kind: 'label' });

  it('returns the lines from top to bottom, with their spaces', async () => {
    assert.deepEqual(getTexts(await readMenu(image)), TEXTS);
  });

  it('returns corners that enclose the text', async () => {
    const page = await readMenu(await renderTextImage([{ text: 'Porter', x: 200, y: 200 }]));
    const [[left, top], , [right, bottom]] = page.boxes[0].corners;
    assert.ok(left > 170 && left < 205 && right > 305 && right < 340, `x: ${left} to ${right}`);
    assert.ok(top > 145 && top < 175 && bottom > 198 && bottom < 225, `y: ${top} to ${bottom}`);
  });

  it('returns a box for each of two columns', async () => {
    const photo = await renderTextImage([{ text: 'Flat White' }, { text: 'Green Tea', x: 300 }]);
    assert.deepEqual(getTexts(await readMenu(photo)).sort(), ['Flat White', 'Green Tea']);
  });

  for (const degrees of [90, 180, 270]) {
    it(`returns an upright page for a photo rotated by ${degrees} degrees`, async () => {
      const page = await readMenu(await sharp(image).rotate(degrees).toBuffer());
      assert.deepEqual([page.width, page.height, getTexts(page)], [640, 400, TEXTS]);
    });
  }

  it('applies a mirrored EXIF orientation', async () => {
    const photo = await sharp(image).flop().withMetadata({ orientation: 2 }).jpeg().toBuffer();
    assert.deepEqual(getTexts(await readMenu(photo)), TEXTS);
  });

  it('keeps a tilt in the corners', async () => {
    const page = await readMenu(await renderTextImage([{ text: TEXTS[1], degrees: 15 }]));
    const [[leftX, leftY], [rightX, rightY]] = page.boxes[0].corners;
    const degrees = (Math.atan2(rightY - leftY, rightX - leftX) * 180) / Math.PI;
    assert.equal(page.boxes[0].text, TEXTS[1]);
    assert.ok(Math.abs(degrees - 15) < 2, `degrees: ${degrees}`);
  });

  const VARIANTS = {
    'a blurred photo': (pipeline) => pipeline.blur(2).jpeg(),
    'a grayscale PNG': (pipeline) => pipeline.toColourspace('b-w').png(),
    'a 16-bit PNG': (pipeline) => pipeline.toColourspace('rgb16').png(),
    'a CMYK JPEG': (pipeline) => pipeline.toColourspace('cmyk').jpeg(),
    'a WebP image': (pipeline) => pipeline.webp(),
    'a thumbnail': (pipeline) => pipeline.resize(240).png(),
    'a photo of 50 megapixels': (pipeline) => pipeline.resize(8940).jpeg(),
  };
  for (const [description, convertImage] of Object.entries(VARIANTS)) {
    it(`reads ${description}`, async () => {
      const photo = await convertImage(sharp(image)).toBuffer();
      assert.deepEqual(getTexts(await readLabel(photo)), TEXTS);
    });
  }

  for (const color of ['black', 'white']) {
    it(`reads ${color} text on a transparent background`, async () => {
      const photo = await renderTextImage(LINES, { color, background: 'none' });
      assert.deepEqual(getTexts(await readMenu(photo)), TEXTS);
    });
  }

  it('reads upward and downward text on a label', async () => {
    const photo = await renderTextImage([
      ...LINES.map((line) => ({ ...line, x: 110 })),
      { text: 'Northgate', x: 55, y: 300, degrees: -90 },
      { text: 'Brewery', x: 585, y: 120, degrees: 90 },
    ]);
    assert.deepEqual(
      getTexts(await readLabel(photo)).sort(),
      [...TEXTS, 'Northgate', 'Brewery'].sort(),
    );
  });

  it('does not rotate a label because of vertical small print', async () => {
    const text = 'Keep cold and recycle the empty can after use';
    const smallPrint = [560, 585, 610].map((x) => ({ text, x, y: 30, fontSize: 16, degrees: 90 }));
    const page = await readLabel(
      await renderTextImage([{ text: 'HARBOR', y: 220, fontSize: 90 }, ...smallPrint]),
    );
    assert.deepEqual([page.width, page.height], [640, 400]);
  });

  it('reads text on an arc', async () => {
    // The letters are evenly spaced, so they must be of similar width.
    const text = 'BURGUNDY';
    const letters = [...text].map((letter, index) => {
      const radians = (index - text.length / 2) * 0.16;
      const [x, y] = [320 + 190 * Math.sin(radians), 330 - 190 * Math.cos(radians)];
      return { text: letter, x, y, degrees: (radians * 180) / Math.PI };
    });
    assert.deepEqual(getTexts(await readLabel(await renderTextImage(letters))), [text]);
  });

  it('reads large lettering and small print on a label once each', async () => {
    const lines = [
      { text: 'HARBOR', x: 100, y: 600, fontSize: 220 },
      { text: 'Brewed and canned by the sea', x: 480, y: 1050, fontSize: 17 },
    ];
    const page = await readLabel(await renderTextImage(lines, { width: 1200, height: 1600 }));
    assert.deepEqual(getTexts(page), ['HARBOR', 'Brewed and canned by the sea']);
  });

  it('reads each line of a menu in small print once', async () => {
    const lines = Array.from({ length: 30 }, (_, index) => ({
      text: `Reserva ${1990 + index}`,
      x: 40 + 48 * index,
      y: 30 + 52 * index,
      fontSize: 14,
    }));
    const page = await readMenu(await renderTextImage(lines, { width: 1600, height: 1600 }));
    assert.deepEqual(
      getTexts(page),
      lines.map((line) => line.text),
    );
  });

  for (const [width, height] of [
    [320, 240],
    [1, 1],
    [2, 3000],
    [3000, 2],
  ]) {
    it(`returns no boxes for a blank image of ${width}x${height}`, async () => {
      assert.deepEqual((await readLabel(await renderBlankImage({ width, height }))).boxes, []);
    });
  }

  it('rejects bytes that are not an image', async () => {
    await assert.rejects(readMenu(Buffer.from('not an image')), ImageDecodeError);
  });

  it('rejects a truncated JPEG', async () => {
    const photo = await sharp(image).jpeg().toBuffer();
    await assert.rejects(readMenu(photo.subarray(0, photo.length / 2)), ImageDecodeError);
  });
});
