// Derives every icon from assets/mark.svg.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { lightColors } from '../src/theme/colors';

interface IconSpec {
  path: string;
  size: number;
  /** Corner radius of the background as a percentage; without it, the background is transparent. */
  radiusPercent?: number;
  markScale?: number;
}

const ICONS: IconSpec[] = [
  { path: 'assets/icon.png', size: 1024, radiusPercent: 0 },
  // Android crops an adaptive icon to its central two thirds.
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: 0.66 },
  { path: 'assets/splash.png', size: 512, radiusPercent: 27 },
  { path: 'assets/logo.png', size: 192, radiusPercent: 27 },
  { path: 'assets/favicon.png', size: 48, radiusPercent: 27 },
  { path: 'public/icons/apple-touch-icon.png', size: 180, radiusPercent: 0 },
  { path: 'public/icons/icon-192.png', size: 192, radiusPercent: 27 },
  { path: 'public/icons/icon-512.png', size: 512, radiusPercent: 27 },
  { path: 'public/icons/maskable-512.png', size: 512, radiusPercent: 0, markScale: 0.8 },
];

function resolveAppPath(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

for (const { path, size, radiusPercent, markScale = 1 } of ICONS) {
  const fill = radiusPercent === undefined ? 'none' : lightColors.accent;
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${radiusPercent ?? 0}%" fill="${fill}"/></svg>`;
  const mark = await sharp(resolveAppPath('assets/mark.svg'))
    .resize(Math.round(size * markScale))
    .toBuffer();
  await sharp(Buffer.from(background))
    .composite([{ input: mark }])
    .toFile(resolveAppPath(path));
}
