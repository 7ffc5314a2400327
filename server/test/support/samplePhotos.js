// The photos that the API tests and the server benchmark upload.
const sharp = require('sharp');

const { renderLabelImage } = require('./labelImages');
const { renderMenuImage } = require('./menuImages');

function renderSampleLabel() {
  return renderLabelImage({
    lines: [
      { text: 'Northgate Brewing', fontSize: 44 },
      { text: 'Harbor IPA', fontSize: 96 },
      { text: 'India Pale Ale', fontSize: 40 },
      { text: '6.5% ABV', fontSize: 36 },
    ],
  });
}

function renderSampleMenu() {
  const items = [
    { name: 'Harbor IPA', price: '6.50' },
    { name: 'Midnight Stout', price: '7.00' },
    { name: 'Meadow Pilsner', price: '5.00' },
  ];
  return renderMenuImage({ sections: [{ heading: 'Beer', items }] });
}

function renderBlankImage({ width = 320, height = 240, format = 'jpeg' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .toFormat(format)
    .toBuffer();
}

/** Resolves with a small file whose dimensions exceed 50 megapixels. */
function renderOversizedImage() {
  return renderBlankImage({ width: 10_000, height: 5001, format: 'png' });
}

module.exports = { renderBlankImage, renderOversizedImage, renderSampleLabel, renderSampleMenu };
