// Draws the app's icons into mobile/assets. Run it after changing the mark or the colours.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const require = createRequire(import.meta.url);
const { colors } = require('../mobile/src/styles/colors.js');
const mark = require('../mobile/src/styles/mark.json');

// `share` is the mark's part of the width; Android crops an adaptive icon to its middle 61%.
const ICONS = [
  { name: 'icon', size: 1024, share: 0.68, ground: true, corner: 0 },
  { name: 'adaptive-icon', size: 1024, share: 0.5 },
  { name: 'splash', size: 1024, share: 1 },
  { name: 'favicon', size: 96, share: 0.78, ground: true, corner: 22 },
  { name: 'notification-icon', size: 96, share: 1 },
];

function drawIcon({ size, share, ground, corner }) {
  const margin = (100 - 100 * share) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${corner}" fill="${colors.ink}"/>` : ''}
    <path transform="translate(${margin} ${margin}) scale(${share})" fill="${colors.white}"
      fill-rule="evenodd" d="${mark.pin}${mark.briefcase}"/>
  </svg>`;
}

for (const icon of ICONS) {
  const file = fileURLToPath(new URL(`../mobile/assets/${icon.name}.png`, import.meta.url));
  await sharp(Buffer.from(drawIcon(icon)))
    .png({ palette: true })
    .toFile(file);
}
