/** Draws the phone app's icons and splash image into apps/client/assets. */
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'apps/client/assets';
const BACKGROUND = '<rect x="-8" y="-8" width="48" height="48" fill="#2650CF"/>';
const TILE = '<rect width="32" height="32" rx="8" fill="#2650CF"/>';
const ARCH =
  '<path d="M10 23v-8a6 6 0 0 1 12 0v8" fill="none" stroke="#fff" stroke-width="2.6" stroke-linecap="round"/>';

/** `viewSize` is the side of the area around the 32-unit mark that the image shows. */
const IMAGES = [
  { name: 'icon', pixelSize: 1024, viewSize: 32, shapes: [BACKGROUND, ARCH] },
  // Android shows the middle two thirds of an adaptive icon.
  { name: 'adaptive-icon', pixelSize: 1024, viewSize: 48, shapes: [ARCH] },
  { name: 'notification-icon', pixelSize: 96, viewSize: 20, shapes: [ARCH] },
  { name: 'splash', pixelSize: 1024, viewSize: 32, shapes: [TILE, ARCH] },
];

for (const { name, pixelSize, viewSize, shapes } of IMAGES) {
  const origin = 16 - viewSize / 2;
  const attributes = `width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${viewSize} ${viewSize}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${shapes.join('')}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
