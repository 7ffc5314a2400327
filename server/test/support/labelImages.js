// Renders a drink label as a photo, for tests that use the real reader.
const sharp = require('sharp');

const LABEL_WIDTH = 760;
const LABEL_PADDING = 70;
const PHOTO_MARGIN = 90;
const LINE_GAP = 34;
const BACKDROP_COLOR = '#2b2622';

const escapeXml = (text) => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

function buildLabelSvg({ lines, fontFamily, textColor, paperColor }) {
  let baseline = LABEL_PADDING - LINE_GAP;
  const textElements = lines.map(({ text, fontSize, marginTop = LINE_GAP }) => {
    baseline += marginTop + fontSize;
    return `<text x="50%" y="${baseline}" font-size="${fontSize}">${escapeXml(text)}</text>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${LABEL_WIDTH}" height="${baseline + LABEL_PADDING}">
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

module.exports = { renderLabelImage };
