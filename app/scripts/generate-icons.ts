// Derives every icon in assets/ from assets/mark.svg.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { lightColors } from '../src/theme/colors';

interface IconSpec {
  filename: string;
  size: number;
  /** Corner radius of the background as a percentage; without it, the background is transparent. */
  radiusPercent?: number;
  markScale?: number;
}

const ICONS: IconSpec[] = [
  { filename: 'icon.png', size: 1024, radiusPercent: 0 },
  // Android crops an adaptive icon to its central two thirds.
  { filename: 'adaptive-icon.png', size: 1024, markScale: 0.66 },
  { filename: 'splash.png', size: 512, radiusPercent: 27 },
  { filename: 'logo.png', size: 192, radiusPercent: 27 },
  { filename: 'favicon.png', size: 48, radiusPercent: 27 },
];

function resolveAssetPath(filename: string): string {
  return fileURLToPath(new URL(`../assets/${filename}`, import.meta.url));
}

for (const { filename, size, radiusPercent, markScale = 1 } of ICONS) {
  const fill = radiusPercent === undefined ? 'none' : lightColors.accent;
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${radiusPercent ?? 0}%" fill="${fill}"/></svg>`;
  const mark = await sharp(resolveAssetPath('mark.svg'))
    .resize(Math.round(size * markScale))
    .toBuffer();
  await sharp(Buffer.from(background))
    .composite([{ input: mark }])
    .toFile(resolveAssetPath(filename));
}
