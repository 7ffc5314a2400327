// Renders freely positioned text, for tests of the reader.
const sharp = require('sharp');

const buildTextElement = ({ text, x = 40, y = 100, fontSize = 40, degrees = 0 }) =>
  `<text transform="translate(${x} ${y}) rotate(${degrees})" font-size="${fontSize}">${text}</text>`;

/** Resolves to a PNG of `lines`, each `{ text, x?, y?, fontSize?, degrees? }`. */
function renderTextImage(
  lines,
  { width = 640, height = 400, color = 'black', background = 'white' } = {},
) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g font-family="Liberation Sans" fill="${color}">${lines.map(buildTextElement).join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

module.exports = { renderTextImage };
