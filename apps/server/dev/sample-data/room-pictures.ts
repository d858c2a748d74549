import range from 'lodash/range.js';
import sharp from 'sharp';
import {
  CHARCOAL,
  drawCabinets,
  drawEllipse,
  drawFramedPrint,
  drawLamp,
  drawPlant,
  drawPolygon,
  drawRectangle,
  drawShadow,
  drawTable,
  drawWallAndFloor,
  drawWindow,
  LINEN,
  type Palette,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
} from './room-shapes.ts';

const PALETTES = {
  sage: {wall: '#DCE5DA', floor: '#D2B08A', wood: '#A87C55', fabric: '#5F8B7A', accent: '#E0A85A', sky: '#B5DAEA'},
  sand: {wall: '#F0E4D2', floor: '#C49A72', wood: '#8F6544', fabric: '#C47552', accent: '#4F7F76', sky: '#C2E0EE'},
  mist: {wall: '#DAE4EC', floor: '#DCC5A5', wood: '#B08C66', fabric: '#587496', accent: '#E5B567', sky: '#A9D1EC'},
  clay: {wall: '#EEDAD0', floor: '#B98F6C', wood: '#7E5A40', fabric: '#8A9A78', accent: '#C8674A', sky: '#F7D3A9'},
  stone: {wall: '#E6E3DD', floor: '#A98A6D', wood: '#6B5140', fabric: '#D3A24C', accent: '#42626F', sky: '#CBDDE8'},
};

const ROOM_DRAWINGS = {livingRoom: drawLivingRoom, bedroom: drawBedroom, kitchen: drawKitchen, study: drawStudy};

export type PaletteName = keyof typeof PALETTES;
export type RoomType = keyof typeof ROOM_DRAWINGS;

/** Renders an illustration of a furnished room as JPEG. The furniture stays within the band that feed cards show. */
export function renderRoomPicture(roomType: RoomType, paletteName: PaletteName): Promise<Buffer> {
  const palette = PALETTES[paletteName];
  const shapes = [...drawWallAndFloor(palette), ...ROOM_DRAWINGS[roomType](palette)].join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 95}).toBuffer();
}

function drawLivingRoom(palette: Palette): string[] {
  const {fabric, accent, wood} = palette;
  return [
    ...drawWindow(110, 170, 330, 300, palette),
    ...drawFramedPrint(620, 190, 130, 160, palette),
    ...drawFramedPrint(775, 220, 170, 130, palette),
    drawEllipse(740, 650, 360, 52, LINEN, 0.85),
    drawShadow(780, 598, 270),
    ...[565, 981].map((left) => drawRectangle(left, 560, 14, 38, wood, 4)),
    drawRectangle(550, 395, 460, 150, fabric, 32),
    ...[576, 783].map((left) => drawRectangle(left, 412, 201, 95, 'white', 22, 0.14)),
    drawRectangle(600, 432, 82, 76, accent, 18),
    drawRectangle(878, 432, 82, 76, LINEN, 18),
    drawRectangle(540, 500, 480, 70, fabric, 18),
    drawRectangle(570, 500, 420, 34, 'white', 14, 0.22),
    ...[520, 984].map((left) => drawRectangle(left, 460, 56, 110, fabric, 24)),
    ...drawTable(640, 582, 240, 74, wood),
    drawRectangle(680, 568, 70, 14, accent, 3),
    drawRectangle(800, 556, 26, 26, LINEN, 6),
    ...drawLamp(1110, 600, 330),
    ...drawPlant(95, 620, 1.15, LINEN),
  ];
}

function drawBedroom(palette: Palette): string[] {
  const {fabric, accent, wood} = palette;
  return [
    ...drawWindow(830, 170, 270, 280, palette),
    ...drawFramedPrint(320, 180, 240, 125, palette),
    drawEllipse(440, 660, 380, 48, LINEN, 0.7),
    drawShadow(440, 652, 290),
    drawRectangle(225, 345, 430, 190, wood, 26),
    ...[258, 450].map((left) => drawRectangle(left, 402, 172, 80, LINEN, 28)),
    drawRectangle(390, 428, 100, 60, accent, 18),
    drawPolygon('232,472 648,472 696,570 184,570', '#F1EBE0'),
    drawPolygon('214,508 666,508 700,574 180,574', fabric),
    ...[204, 658].map((left) => drawRectangle(left, 620, 18, 32, wood, 4)),
    drawRectangle(180, 564, 520, 68, fabric, 14),
    drawRectangle(180, 572, 520, 60, 'black', 12, 0.1),
    drawPolygon('540,508 620,508 646,574 646,640 552,640 552,574', accent),
    drawShadow(115, 592, 70),
    ...drawCabinets(60, 490, 1, 110, 100, wood),
    ...drawLamp(115, 490, 130),
    ...drawPlant(1110, 630, 1.05, accent),
  ];
}

function drawKitchen(palette: Palette): string[] {
  const {fabric, accent, wood} = palette;
  return [
    ...drawWindow(850, 170, 250, 250, palette),
    ...range(40).map((index) =>
      drawRectangle(222 + (index % 10) * 50, 316 + Math.floor(index / 10) * 29, 47, 26, 'white', 3, 0.7),
    ),
    drawShadow(390, 592, 360),
    drawRectangle(60, 240, 150, 350, '#F4F4F1', 14),
    drawRectangle(60, 365, 150, 4, CHARCOAL, 0, 0.2),
    ...[300, 390].map((top) => drawRectangle(186, top, 7, 46, CHARCOAL, 3, 0.6)),
    ...drawCabinets(220, 180, 3, 110, 130, LINEN),
    drawPolygon('610,150 660,150 660,255 712,305 558,305 610,255', '#AEB6B5'),
    ...drawCabinets(220, 448, 4, 125, 140, fabric),
    drawRectangle(214, 432, 512, 18, wood, 4),
    `<path d="M420 432v-52a22 22 0 0 0-44 0v8" fill="none" stroke="${CHARCOAL}" stroke-width="8"/>`,
    drawRectangle(575, 425, 120, 8, CHARCOAL, 3),
    drawRectangle(598, 382, 74, 43, accent, 10),
    drawRectangle(590, 378, 90, 8, CHARCOAL, 4),
    ...drawPlant(270, 432, 0.4, accent),
    ...drawTable(830, 490, 290, 140, wood),
    ...[775, 1095].flatMap((left) => drawTable(left, 555, 84, 92, fabric)),
    ...drawPlant(975, 490, 0.45, LINEN),
  ];
}

function drawStudy(palette: Palette): string[] {
  const {fabric, accent, wood} = palette;
  return [
    ...drawWindow(480, 165, 440, 240, palette),
    drawEllipse(700, 650, 320, 44, fabric, 0.45),
    drawShadow(215, 594, 140),
    drawRectangle(100, 190, 230, 400, wood, 8),
    ...[204, 300, 396].flatMap((top, shelfIndex) => [
      drawRectangle(112, top, 206, 84, 'black', 3, 0.22),
      ...[fabric, LINEN, accent, LINEN, fabric].map((color, bookIndex) => {
        const height = 52 + ((bookIndex + shelfIndex) % 3) * 10;
        return drawRectangle(120 + (shelfIndex % 2) * 66 + bookIndex * 25, top + 84 - height, 22, height, color, 3);
      }),
    ]),
    ...drawCabinets(112, 492, 2, 103, 88, LINEN),
    ...drawTable(470, 465, 460, 145, wood),
    drawRectangle(560, 385, 120, 78, CHARCOAL, 6),
    drawRectangle(567, 392, 106, 62, '#DDEBF0', 3),
    ...drawLamp(865, 465, 125),
    ...drawTable(680, 545, 130, 100, CHARCOAL),
    drawRectangle(678, 440, 134, 120, fabric, 30),
    ...drawPlant(1075, 620, 1.3, accent),
  ];
}
