import { renderSvg } from '../seed-context';

const STYLE_BY_KIND = {
  meeting: { label: 'Meeting rooms', fill: '#eef0ff', stroke: '#a5b4fc' },
  work: { label: 'Offices and desks', fill: '#ecfdf5', stroke: '#6ee7b7' },
  shared: { label: 'Shared spaces', fill: '#fffbeb', stroke: '#fcd34d' },
  service: { label: 'Facilities', fill: '#f1f5f9', stroke: '#cbd5e1' },
};

interface Room {
  name: string;
  kind: keyof typeof STYLE_BY_KIND;
  /** The room's width in twelfths of the floor. */
  weight: number;
}

/** Two rows of rooms along a corridor that has stairs at both ends. */
export interface FloorPlan {
  title: string;
  northRooms: Room[];
  southRooms: Room[];
}

const WALL_COLOR = '#0f172a';
const ESCAPE_COLOR = '#047857';
const LEFT = 130;
const UNIT_WIDTH = 95;
const ROOM_DEPTH = 260;
const CORRIDOR_TOP = 440;
const CORRIDOR_BOTTOM = 550;

function drawText(text: string, x: number, y: number, size: number, attributes = ''): string {
  return `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${text}</text>`;
}

/** One table with four chairs for every two units of the room's width. */
function drawFurniture({ kind, weight }: Room, left: number, y: number): string {
  if (kind === 'service') return '';
  const tableCount = Math.floor(weight / 2);
  const cornerRadius = { meeting: 14, work: 3, shared: 26 }[kind];
  return Array.from({ length: tableCount }, (_, index) => {
    const x = left + ((index + 0.5) * weight * UNIT_WIDTH) / tableCount;
    const chairs = [-36, 8].flatMap((chairX) =>
      [-48, 32].map(
        (chairY) => `<rect x="${chairX}" y="${chairY}" width="28" height="16" rx="6"/>`,
      ),
    );
    return `<g transform="translate(${x} ${y})" fill="white" stroke="${STYLE_BY_KIND[kind].stroke}" stroke-width="2">
      <rect x="-55" y="-26" width="110" height="52" rx="${cornerRadius}"/>${chairs.join('')}</g>`;
  }).join('');
}

/** `direction` is -1 for rooms above the corridor's wall at `wallY`, and 1 for rooms below it. */
function drawRooms(rooms: Room[], wallY: number, direction: 1 | -1): string {
  const top = Math.min(wallY, wallY + direction * ROOM_DEPTH);
  let left = LEFT;
  let svg = '';
  for (const room of rooms) {
    const width = room.weight * UNIT_WIDTH;
    const doorSwing = `M${left + 18} ${wallY}v${direction * 40}a40 40 0 0 ${direction < 0 ? 1 : 0} 40 ${-direction * 40}`;
    svg += `<rect x="${left}" y="${top}" width="${width}" height="${ROOM_DEPTH}" fill="${STYLE_BY_KIND[room.kind].fill}" stroke="${WALL_COLOR}" stroke-width="3"/>
      <path d="M${left + 18} ${wallY}h40" stroke="white" stroke-width="5"/>
      <path d="${doorSwing}" fill="white" stroke="#94a3b8" stroke-width="1.5"/>
      ${drawFurniture(room, left, wallY + direction * 175)}
      ${drawText(room.name, left + width / 2, wallY + direction * 85 + 7, 21, 'font-weight="bold" text-anchor="middle"')}`;
    left += width;
  }
  return svg;
}

/** The west stairs with the escape route to them; the east ones are its mirror image. */
function drawEscapeRoute(): string {
  const treads = Array.from({ length: 6 }, (_, index) => `M${70 + index * 10} ${CORRIDOR_TOP}v110`);
  return `<rect x="60" y="${CORRIDOR_TOP}" width="70" height="110" fill="#d1fae5" stroke="${WALL_COLOR}" stroke-width="3"/>
    <g fill="none" stroke="${ESCAPE_COLOR}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${treads.join('')}"/>
      <path d="M670 495H250" stroke-width="4" stroke-dasharray="14 12"/>
      <path d="M256 482L240 495L256 508" stroke-width="4"/>
    </g>
    <rect x="148" y="478" width="72" height="34" rx="8" fill="${ESCAPE_COLOR}"/>
    <circle cx="290" cy="458" r="9" fill="#b91c1c"/>`;
}

function drawLegend(): string {
  const swatches = Object.values(STYLE_BY_KIND).map(({ label, fill, stroke }, index) => {
    const x = 60 + index * 225;
    return `<rect x="${x}" y="882" width="26" height="26" rx="7" fill="${fill}" stroke="${stroke}" stroke-width="2"/>${drawText(label, x + 38, 901, 17)}`;
  });
  return `${swatches.join('')}
    <path d="M920 895h44" stroke="${ESCAPE_COLOR}" stroke-width="4" stroke-dasharray="14 8"/>${drawText('Escape route', 972, 901, 17)}
    <circle cx="1160" cy="895" r="9" fill="#b91c1c"/>${drawText('Fire extinguisher', 1182, 901, 17)}`;
}

/** Returns a PNG that is 2800 pixels wide. */
export function renderFloorPlan({ title, northRooms, southRooms }: FloorPlan): Promise<Buffer> {
  const exitSigns = [184, 1216].map((x) =>
    drawText('EXIT', x, 501, 17, 'fill="white" font-weight="bold" text-anchor="middle"'),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1400 990" width="2800" height="1980" font-family="Inter, Helvetica, Arial, sans-serif" fill="${WALL_COLOR}">
    <rect width="1400" height="990" fill="white"/>
    ${drawText('ALDER HOUSE · ROOMS AND ESCAPE ROUTES', 60, 72, 16, 'fill="#4f46e5" font-weight="bold" letter-spacing="2"')}
    ${drawText(title, 60, 128, 50, 'font-weight="bold"')}
    ${drawRooms(northRooms, CORRIDOR_TOP, -1)}
    ${drawRooms(southRooms, CORRIDOR_BOTTOM, 1)}
    <path d="M130 440V180H1270V440M130 550V810H1270V550" fill="none" stroke="${WALL_COLOR}" stroke-width="8"/>
    ${drawEscapeRoute()}
    <g transform="translate(1400 0) scale(-1 1)">${drawEscapeRoute()}</g>
    ${exitSigns.join('')}
    ${drawLegend()}
  </svg>`;
  return renderSvg(svg);
}
