import {
  drawArea,
  drawDesk,
  drawDoor,
  drawFurniture,
  drawLabel,
  drawMeetingTable,
  drawPlant,
  drawStairs,
  drawThinLines,
  drawWalls,
  drawWindows,
} from './plan-shapes';

interface PlacedResource {
  name: string;
  x: number;
  y: number;
  shape: string;
}

interface FloorLayout {
  floor: string;
  shapes: string[];
  resources: PlacedResource[];
}

const OUTER_WALLS = drawWalls('M10 10H1190V890H10Z', 12);
const STAIRWELL = [
  drawWalls('M960 680H1190M960 680V890'),
  drawDoor(960, 720, 90),
  drawStairs(1100, 830),
  drawLabel(1100, 750, 'Stairs'),
].join('');

function placeRoom(name: string, x: number, y: number, chairsPerSide: number): PlacedResource {
  return { name, x, y, shape: drawMeetingTable(x, y, chairsPerSide) };
}

function placeDesk(name: string, x: number, y: number): PlacedResource {
  return { name, x, y, shape: drawDesk(x, y) };
}

/** Two rows of three desks, numbered from `firstNumber`. */
function placeDeskBlock(firstNumber: number, left: number, top: number): PlacedResource[] {
  return Array.from({ length: 6 }, (_, index) =>
    placeDesk(
      `Desk ${firstNumber + index}`,
      left + (index % 3) * 170,
      top + Math.floor(index / 3) * 250,
    ),
  );
}

/** Four rows of six bays, on both sides of two lanes. */
function placeParkingSpaces(): PlacedResource[] {
  return [95, 365, 535, 805].flatMap((y, rowIndex) =>
    Array.from({ length: 6 }, (_, columnIndex) => {
      const name = `P${String(rowIndex * 6 + columnIndex + 1).padStart(2, '0')}`;
      const x = 95 + columnIndex * 156;
      return { name, x, y, shape: drawFurniture(x, y, 140, 146, 6) };
    }),
  );
}

export const FLOOR_LAYOUTS: FloorLayout[] = [
  {
    floor: '2',
    shapes: [
      drawArea('M960 470H1190V680H960Z', '#fffbeb'),
      OUTER_WALLS,
      drawWindows(),
      drawWalls(
        'M320 10V890M10 300H320M10 590H320M320 250H1190M610 10V250M900 10V250M960 470H1190M960 470V520M960 630V680',
      ),
      ...[400, 690, 980].map((x) => drawDoor(x - 60, 250)),
      ...[295, 560, 860].map((y) => drawDoor(320, y, -90)),
      STAIRWELL,
      drawFurniture(1075, 505, 190, 44, 4),
      drawLabel(1075, 605, 'Kitchen'),
      drawPlant(915, 845),
    ],
    resources: [
      placeRoom('Birch', 160, 140, 3),
      placeRoom('Juniper', 160, 435, 2),
      placeRoom('Linden', 160, 725, 3),
      placeDesk('Office 2A', 480, 110),
      placeDesk('Office 2B', 765, 110),
      placeDesk('Office 2C', 1055, 110),
      ...placeDeskBlock(21, 470, 430),
      placeDesk('Desk 27', 1070, 350),
    ],
  },
  {
    floor: '3',
    shapes: [
      drawArea('M690 420H930V850H690Z', '#f5f3ff'),
      OUTER_WALLS,
      drawWindows(),
      drawWalls('M10 300H960M540 10V300M960 10V480M960 245H1190M960 480H1190'),
      ...[460, 570].map((x) => drawDoor(x, 300)),
      ...[170, 400].map((y) => drawDoor(960, y, 90)),
      STAIRWELL,
      ...[500, 770].map((y) => drawFurniture(810, y, 180, 60, 22)),
      drawLabel(810, 645, 'Lounge'),
      drawPlant(55, 350),
      drawPlant(1145, 580),
    ],
    resources: [
      placeRoom('Harbour', 260, 145, 6),
      placeRoom('Quay', 750, 145, 4),
      placeRoom('Booth 1', 1080, 115, 1),
      placeRoom('Booth 2', 1080, 350, 1),
      ...placeDeskBlock(31, 170, 470),
    ],
  },
  {
    floor: '5',
    shapes: [
      drawArea('M10 10H1190V400H10Z', '#f0fdf4'),
      OUTER_WALLS,
      drawWalls('M10 400H1190M740 400V890'),
      drawDoor(820, 400),
      drawDoor(740, 860, -90),
      STAIRWELL,
      ...[60, 330, 600, 870, 1140].map((x) => drawPlant(x, 55)),
      ...[220, 980].map((x) => drawMeetingTable(x, 225, 4)),
      drawFurniture(1075, 440, 190, 44, 4),
      drawLabel(1075, 550, 'Bar'),
    ],
    resources: [placeRoom('Terrace', 600, 225, 6), placeRoom('Skylight', 370, 640, 10)],
  },
  {
    floor: '-1',
    shapes: [
      drawArea('M1010 10H1190V330H1010Z', '#f1f5f9'),
      OUTER_WALLS,
      drawWalls('M10 450H950M1010 10V150'),
      STAIRWELL,
      ...[250, 650].map((x) => drawThinLines(`M${x} 230h120M${x + 22} 214l-22 16 22 16`)),
      ...[250, 650].map((x) => drawThinLines(`M${x} 670h120m-22 -16l22 16 -22 16`)),
      drawThinLines('M1100 150v130m-16 -22l16 22 16 -22'),
      drawLabel(1100, 100, 'Ramp'),
    ],
    resources: placeParkingSpaces(),
  },
];
