// SVG fragments from which the seeded floor plans are drawn.

export const PLAN_WIDTH = 1200;
export const PLAN_HEIGHT = 900;

const WALL_COLOR = '#94a3b8';
const FURNITURE = 'fill="#f1f5f9" stroke="#cbd5e1" stroke-width="3"';

export function drawWalls(path: string, width = 6): string {
  return `<path d="${path}" fill="none" stroke="${WALL_COLOR}" stroke-width="${width}" stroke-linecap="square"/>`;
}

export function drawThinLines(path: string): string {
  return `<path d="${path}" fill="none" stroke="#cbd5e1" stroke-width="3"/>`;
}

export function drawArea(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function drawLabel(x: number, y: number, text: string): string {
  return `<text x="${x}" y="${y}" text-anchor="middle" font-family="Inter, Helvetica, Arial, sans-serif" font-size="32" fill="#5b6a80">${text}</text>`;
}

/** `x` and `y` are the center. */
export function drawFurniture(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 10,
): string {
  return `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${radius}" ${FURNITURE}/>`;
}

/** Hinged at `x`, `y`. At 0 degrees it is in a horizontal wall and opens upward. */
export function drawDoor(x: number, y: number, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${drawArea('M0 -7h60v14H0Z', '#fff')}${drawThinLines('M0 0V-60A60 60 0 0 1 60 0')}</g>`;
}

export function drawMeetingTable(x: number, y: number, chairsPerSide: number): string {
  const chairs = Array.from({ length: chairsPerSide }, (_, index) => {
    const chairX = x + (index - (chairsPerSide - 1) / 2) * 56;
    return drawFurniture(chairX, y - 58, 38, 26) + drawFurniture(chairX, y + 58, 38, 26);
  });
  return chairs.join('') + drawFurniture(x, y, chairsPerSide * 56 + 24, 80, 26);
}

export function drawDesk(x: number, y: number): string {
  return drawFurniture(x, y, 150, 66) + drawFurniture(x, y + 54, 44, 30, 14);
}

export function drawStairs(x: number, y: number): string {
  const treads = Array.from({ length: 7 }, (_, index) => `M${x - 60 + index * 20} ${y - 45}v90`);
  return drawFurniture(x, y, 160, 90, 0) + drawThinLines(`${treads.join('')}M${x - 80} ${y}h160`);
}

export function drawPlant(x: number, y: number): string {
  return `<circle cx="${x}" cy="${y}" r="22" fill="#d1fae5" stroke="#a7d7c0" stroke-width="3"/>`;
}

export function drawWindows(): string {
  const panes = [90, 380, 670, 960].map((x) => `M${x} 6h150v8H${x}ZM${x} 886h150v8H${x}Z`);
  return drawArea(panes.join(''), '#dbeafe');
}

export function drawPlan(shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PLAN_WIDTH} ${PLAN_HEIGHT}" width="${2 * PLAN_WIDTH}" height="${2 * PLAN_HEIGHT}">
    <rect width="100%" height="100%" fill="#fff"/>${shapes.join('')}
  </svg>`;
}
