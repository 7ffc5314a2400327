// Lays out a drink label, as a photo for the real reader or as the page that it would read.
const sharp = require('sharp');

const LABEL_WIDTH = 760;
const LABEL_PADDING = 70;
const PHOTO_MARGIN = 90;
const LINE_GAP = 34;
const CHARACTER_WIDTH_RATIO = 0.6;
const BACKDROP_COLOR = '#2b2622';

const escapeXml = (text) => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

function positionLines(lines) {
  let baseline = LABEL_PADDING - LINE_GAP;
  return lines.map(({ text, fontSize, marginTop = LINE_GAP, ...line }) => {
    baseline += marginTop + fontSize;
    return { ...line, text, fontSize, baseline };
  });
}

function buildLabelSvg({ lines, fontFamily, textColor, paperColor }) {
  const positionedLines = positionLines(lines);
  const height = positionedLines.at(-1).baseline + LABEL_PADDING;
  const textElements = positionedLines.map(
    ({ text, fontSize, baseline }) =>
      `<text x="50%" y="${baseline}" font-size="${fontSize}">${escapeXml(text)}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${LABEL_WIDTH}" height="${height}">
    <rect width="100%" height="100%" fill="${paperColor}"/>
    <g font-family="${fontFamily}" fill="${textColor}" text-anchor="middle">${textElements.join('')}</g>
  </svg>`;
}

/**
 * Resolves to a JPEG of `lines` (`{ text, fontSize, marginTop? }`), centred on a label that is
 * 760 pixels wide.
 */
function renderLabelImage({
  lines,
  fontFamily = 'Liberation Serif',
  textColor = '#1d1712',
  paperColor = '#f3ecdc',
  tiltDegrees = 0,
}) {
  return sharp(Buffer.from(buildLabelSvg({ lines, fontFamily, textColor, paperColor })))
    .rotate(tiltDegrees, { background: BACKDROP_COLOR })
    .extend({
      top: PHOTO_MARGIN,
      bottom: PHOTO_MARGIN,
      left: PHOTO_MARGIN,
      right: PHOTO_MARGIN,
      background: BACKDROP_COLOR,
    })
    .jpeg()
    .toBuffer();
}

/** Returns the page for `lines` without reading a photo. A line may set `confidence` and `centerX`. */
function buildLabelPage(lines) {
  const boxes = positionLines(lines).map(
    ({ text, fontSize, baseline, confidence = 0.99, centerX = LABEL_WIDTH / 2 }) => {
      const halfWidth = (text.length * fontSize * CHARACTER_WIDTH_RATIO) / 2;
      const [left, right, top] = [centerX - halfWidth, centerX + halfWidth, baseline - fontSize];
      return {
        text,
        confidence,
        corners: [
          [left, top],
          [right, top],
          [right, baseline],
          [left, baseline],
        ],
      };
    },
  );
  return { width: LABEL_WIDTH, height: 2 * LABEL_WIDTH, boxes };
}

module.exports = { buildLabelPage, renderLabelImage };
