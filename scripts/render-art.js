// Renders the drawings in apps/mobile/assets/art to the PNG files that app.config.ts names.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SIDES = {
  icon: 1024,
  'adaptive-icon': 1024,
  'splash-dark': 512,
  'splash-light': 512,
  'notification-icon': 96,
  favicon: 48,
};

const asset = (path) => fileURLToPath(new URL(`../apps/mobile/assets/${path}`, import.meta.url));

for (const [name, side] of Object.entries(SIDES)) {
  const image = sharp(asset(`art/${name}.svg`)).resize(side, side);
  // The App Store refuses an icon that has an alpha channel.
  if (name === 'icon') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(asset(`${name}.png`));
}
