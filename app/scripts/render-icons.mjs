// Renders the app's icons from assets/mark.svg.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

const icons = [
  { name: 'icon.png', size: 1024, margin: 104, background: '#000' },
  // Android masks all but the middle 61% of an adaptive icon.
  { name: 'adaptive-icon.png', size: 1024, margin: 200, background: '#0000' },
  { name: 'splash.png', size: 512, margin: 0, background: '#0000' },
  { name: 'favicon.png', size: 96, margin: 2, background: '#000' },
];

for (const { name, size, margin, background } of icons) {
  const mark = await sharp(asset('mark.svg'))
    .resize(size - 2 * margin)
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(asset(name));
}
