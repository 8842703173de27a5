import sharp from 'sharp';
import { getCyclicItem } from './seed-context';

// Each scene is SVG markup on a 320 × 180 canvas.

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawPlant(x: number, y: number): string {
  const leaves = repeatShape(
    5,
    (index) =>
      `<path d="M0 0C-10-14-6-32 0-42C6-32 10-14 0 0" fill="${getCyclicItem(['#059669', '#34d399'], index)}" transform="translate(0 -16) rotate(${index * 22 - 44})"/>`,
  );
  return `<g transform="translate(${x} ${y})">${leaves}<path d="M-12-20H12L9 0H-9Z" fill="#ea8a5b"/></g>`;
}

function drawBicycle(x: number, color: string): string {
  const wheels = repeatShape(
    2,
    (index) =>
      `<circle cx="${index * 62}" r="20" fill="#ffffff55" stroke="#1e293b" stroke-width="3"/>`,
  );
  return `<g transform="translate(${x} 134)">${wheels}
    ${drawLine('M0 0L17-29H51L25 0ZM25 0L15-36M62 0L48-41', color, 3.2)}
    ${drawLine('M9-38H21M42-43H53Q59-42 56-36M25 0L29 8H34', '#1e293b', 2.8)}${drawCircle(25, 0, 4, '#1e293b')}</g>`;
}

function drawBicycles(): string[] {
  return [
    drawRect(0, 0, 320, 180, '#d9f3ea'),
    drawCircle(282, 34, 17, '#fde68a'),
    drawRect(70, 22, 176, 120, '#f8fafc', 4),
    repeatShape(18, (index) =>
      drawRect(82 + (index % 6) * 27, 33 + Math.floor(index / 6) * 27, 17, 17, '#cfe0fb', 2),
    ),
    ...[26, 296].flatMap((x) => [
      drawCircle(x, 84, 31, '#6ee7b7'),
      drawCircle(x + 12, 98, 21, '#34d399'),
      drawLine(`M${x} 142V92M${x} 114l12-12`, '#047857', 3),
    ]),
    drawRect(0, 140, 320, 40, '#a7dcc7'),
    repeatShape(6, (index) =>
      drawLine(`M${55 + index * 39} 146v-22a8 8 0 0 1 16 0v22`, '#b3bfd0', 2.4),
    ),
    drawBicycle(66, '#4f46e5'),
    drawBicycle(192, '#f97316'),
  ];
}

function drawLunch(): string[] {
  const drawGarnish = (x: number, y: number, radius: number, colors: string[]): string =>
    repeatShape(
      22,
      (index) =>
        `<ellipse cx="${radius * Math.sqrt((index + 1) / 22)}" rx="4.6" ry="2.8" fill="${getCyclicItem(colors, index)}" transform="translate(${x} ${y}) rotate(${index * 137.5})"/>`,
    );
  const drawDish = (x: number, y: number, radius: number, fill: string): string =>
    drawCircle(x + 3, y + 4, radius, '#f3b98a') +
    drawCircle(x, y, radius, '#ffffff') +
    drawCircle(x, y, radius * 0.82, '#f1f0f5') +
    drawCircle(x, y, radius * 0.72, fill);
  return [
    drawRect(0, 0, 320, 180, '#fed7aa'),
    repeatShape(8, (index) => drawRect(index * 42, 0, 21, 180, '#fee0bd')),
    drawDish(160, 90, 60, '#f6dfa0'),
    drawGarnish(160, 90, 35, ['#92603a', '#fff7dc', '#b98352', '#4d9c4a']),
    drawDish(40, 54, 35, '#f28c38'),
    drawLine('M40 54a3 3 0 0 1 6 0a7 7 0 0 1-14 0a11 11 0 0 1 22 0', '#fff7ed', 2.2),
    drawDish(282, 122, 37, '#86d98a'),
    drawGarnish(282, 122, 21, ['#15803d', '#ef4444', '#22c55e', '#fefce8']),
    drawDish(274, 42, 17, '#bae6fd'),
    drawDish(42, 136, 23, '#d9964f'),
    drawLine('M33 134l8-8M37 141l12-12M44 145l7-7', '#fbe3bb', 2),
    drawLine('M88 140V50M82 50v16a6 6 0 0 0 12 0V50M232 140V50q7 18 3 44h-3', '#64748b', 2.8),
  ];
}

function drawFireDrill(): string[] {
  return [
    drawRect(0, 0, 320, 180, '#e0e7ff'),
    drawRect(0, 150, 320, 30, '#b9c3f7'),
    drawRect(124, 52, 72, 98, '#ffffff', 2),
    drawRect(130, 58, 60, 92, '#fef3c7'),
    '<path d="M130 150H190L222 180H106Z" fill="#fef3c7" opacity=".6"/><path d="M130 58L158 66V162L130 150Z" fill="#4f46e5"/>',
    drawLine('M136 106l17 5', '#e0e7ff', 3),
    drawRect(136, 22, 48, 23, '#059669', 4),
    drawCircle(154, 27.5, 2.1, '#ffffff'),
    drawLine(
      'M152 31l-2 5l4 2v4M150 36l-3 4h-3M146 33l3-2h3l3 3h3M164 34h13m-4-4l4 4l-4 4',
      '#ffffff',
      1.8,
    ),
    drawRect(228, 92, 24, 58, '#ef4444', 9),
    drawRect(228, 112, 24, 18, '#ffffff'),
    drawLine('M240 91v-7h11M240 84l10-6M240 86q-19 0-19 32', '#1e293b', 3),
    drawCircle(72, 54, 16, '#ef4444'),
    drawCircle(72, 54, 5, '#fecaca'),
    drawLine('M50 42q-6 12 0 24M42 36q-9 18 0 36M94 42q6 12 0 24M102 36q9 18 0 36', '#f87171', 2.4),
    drawRect(226, 30, 54, 36, '#ffffff', 3),
    drawLine('M232 36h42v24h-42zM248 36v10M260 60V50', '#c7d2fe', 1.6),
    drawLine('M238 53h16V43h15', '#059669', 1.6),
    drawPlant(62, 156),
  ];
}

function drawTerrace(): string[] {
  return [
    '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4338ca"/><stop offset=".5" stop-color="#f0a0c0"/><stop offset=".8" stop-color="#fed7aa"/></linearGradient>',
    drawRect(0, 0, 320, 180, 'url(#sky)'),
    drawCircle(208, 96, 22, '#fef3c7'),
    repeatShape(13, (index) =>
      drawRect(index * 25, getCyclicItem([96, 78, 108, 88, 114], index + 1), 23, 80, '#8a72c9', 1),
    ),
    drawRect(0, 146, 320, 34, '#312e81'),
    drawLine(`M0 120H320${repeatShape(17, (index) => `M${index * 20} 120v26`)}`, '#312e81', 1.6),
    drawLine('M0 18Q160 78 320 18', '#1e1b4b', 0.8),
    repeatShape(11, (index) => {
      const fraction = (index + 1) / 12;
      const y = 21 + 120 * fraction * (1 - fraction);
      return (
        drawCircle(320 * fraction, y, 6, '#fef08a44') +
        drawCircle(320 * fraction, y, 2.8, '#fef9c3')
      );
    }),
    drawLine('M138 128h44M160 128v32m-11 0h22', '#ffffff', 3.4),
    drawLine('M108 118l4 23h18v19M112 141l-3 19M212 118l-4 23h-18v19M208 141l3 19', '#fdba74', 3.2),
    drawPlant(44, 162),
    drawPlant(278, 162),
  ];
}

function drawLibrary(): string[] {
  const drawShelf = (row: number): string =>
    repeatShape(11, (index) => {
      const height = getCyclicItem([26, 21, 28, 23], index + row);
      const color = getCyclicItem(
        ['#4f46e5', '#fb923c', '#0d9488', '#f9a8d4', '#1e293b', '#93c5fd', '#fbbf24'],
        index + row * 3,
      );
      return drawRect(32 + index * 10, 54 + row * 40 - height, 8.5, height, color, 1.2);
    }) + drawRect(24, 54 + row * 40, 124, 4, '#b7794b', 2);
  return [
    drawRect(0, 0, 320, 180, '#fdf0d5'),
    drawRect(0, 152, 320, 28, '#ecd0a2'),
    repeatShape(3, drawShelf),
    '<path d="M198 50H226L256 152H168Z" fill="#fffbeb"/>',
    drawLine('M262 156V50q0-26-28-26q-22 0-22 14M252 157h20', '#1e293b', 2.4),
    '<path d="M196 52a16 16 0 0 1 32 0Z" fill="#f59e0b"/>',
    drawLine('M192 144l-3 14M232 144l3 14', '#7c4a21', 3.4),
    drawRect(188, 86, 48, 50, '#0f766e', 13),
    drawRect(186, 126, 52, 20, '#2dd4bf', 6),
    repeatShape(2, (index) => drawRect(177 + index * 56, 112, 14, 34, '#14b8a6', 7)),
    drawRect(201, 106, 22, 20, '#fde68a', 6),
    drawPlant(292, 160),
  ];
}

const SCENES = {
  bicycles: drawBicycles,
  lunch: drawLunch,
  fireDrill: drawFireDrill,
  terrace: drawTerrace,
  library: drawLibrary,
};

export type IllustrationName = keyof typeof SCENES;

export function renderIllustration(name: IllustrationName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 180" width="1600" height="900">${SCENES[name]().join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
