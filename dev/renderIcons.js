// Renders the app's icons and splash image from mobile/assets/mark.svg.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const ASSET_DIRECTORY = path.join(__dirname, '../mobile/assets');
const TRANSPARENT = '#00000000';

const ICONS = [
  { fileName: 'icon.png', size: 1024, margin: 128, background: '#0C0F18' },
  { fileName: 'adaptive-icon.png', size: 1024, margin: 236 },
  { fileName: 'monochrome-icon.png', size: 1024, margin: 236, isMonochrome: true },
  { fileName: 'notification-icon.png', size: 96, margin: 0, isMonochrome: true },
  { fileName: 'splash-icon.png', size: 1024, margin: 0 },
];

async function renderIcon(svgText, { fileName, size, margin, background, isMonochrome }) {
  const source = isMonochrome ? svgText.replace(/#[0-9A-F]{6}/g, '#FFFFFF') : svgText;
  const mark = sharp(Buffer.from(source))
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: background ?? TRANSPARENT,
    });
  // The App Store rejects an icon that has an alpha channel.
  if (background) mark.flatten({ background });
  await mark.toFile(path.join(ASSET_DIRECTORY, fileName));
}

const svgText = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
ICONS.forEach((icon) => renderIcon(svgText, icon));
