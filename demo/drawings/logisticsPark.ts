import { box, drawing, label, repeated, tree } from './svg';

const GROUND = '#121629';
const ROAD = '#2a3254';
const PAINT = '#46507c';
const ROOF = 'fill="#222b4d" stroke="#414c7a" stroke-width="2.5"';
const WORDS = '#8f97bd';

const road = (path: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${ROAD}" stroke-width="${width}" stroke-linejoin="round"/>`;
const centreLine = (path: string): string =>
  `<path d="${path}" fill="none" stroke="${PAINT}" stroke-width="2" stroke-dasharray="14 16"/>`;
const bays = (x: number, y: number, count: number): string =>
  repeated(count, n =>
    box(
      x + n * 26,
      y,
      26,
      50,
      `fill="none" stroke="#39436d" stroke-width="1.5"`,
    ),
  );
const car = (x: number, y: number): string =>
  box(x + 5, y + 8, 16, 34, 'rx="5" fill="#39436d"');
const trailer = (x: number, y: number): string =>
  box(x, y, 22, 62, 'rx="2" fill="#3b4672"');
const skylights = (x: number, y: number, count: number): string =>
  repeated(count, n => box(x + n * 52, y, 30, 10, 'rx="2" fill="#2d3862"'));

/** Fades into the app's own ground, so that the public roads seem to run on. */
const fade = (id: string, direction: string): string =>
  `<linearGradient id="${id}" ${direction}>
    <stop offset="0" stop-color="${GROUND}"/><stop offset=".035" stop-color="${GROUND}" stop-opacity="0"/>
    <stop offset=".965" stop-color="${GROUND}" stop-opacity="0"/><stop offset="1" stop-color="${GROUND}"/>
  </linearGradient>${box(0, 0, 1200, 1000, `fill="url(#${id})"`)}`;

const TREES = [
  [680, 205],
  [722, 232],
  [770, 200],
  [822, 228],
  [868, 202],
  [712, 290],
  [800, 288],
  [160, 842],
  [210, 848],
  [470, 846],
  [520, 840],
  [160, 200],
  [160, 260],
  [160, 320],
  [1058, 440],
  [1058, 500],
  [1058, 560],
] as const;

export const grounds = drawing(1200, 1000, GROUND, [
  box(120, 150, 970, 730, 'rx="14" fill="#161c36"'),
  road('M0 78H1200', 52),
  road('M590 78V1000', 52),
  road('M0 500H590', 48),
  road('M960 78V345H590', 52),
  road('M330 500V640', 40),
  road('M350 500V390', 36),
  road('M590 690H1200', 44),
  box(170, 610, 364, 196, `rx="10" fill="#1d2444"`),
  box(700, 345, 310, 105, `fill="${ROAD}"`),
  centreLine('M0 78H1200M590 104V1000M0 500H564M960 104V310M616 690H1200'),
  repeated(5, n => box(570 + n * 9, 545, 5, 28, `fill="${PAINT}"`)),
  bays(196, 620, 4),
  bays(364, 620, 6),
  bays(196, 746, 12),
  car(222, 620),
  car(390, 620),
  car(468, 620),
  car(248, 746),
  car(274, 746),
  car(430, 746),
  label(352, 716, 'VISITORS', 17, WORDS),

  `<path d="M215 195H525V390H290V330H215Z" stroke-linejoin="round" ${ROOF}/>`,
  skylights(250, 220, 5),
  label(380, 296, 'OFFICES', 21, WORDS),
  box(660, 450, 360, 185, `rx="4" ${ROOF}`),
  skylights(695, 602, 6),
  repeated(6, n => box(748 + n * 42, 445, 30, 10, `fill="${PAINT}"`)),
  trailer(752, 381),
  trailer(836, 381),
  trailer(962, 381),
  label(856, 545, 'WAREHOUSE A', 21, WORDS),
  box(660, 742, 360, 112, `rx="4" ${ROOF}`),
  skylights(695, 830, 6),
  label(856, 812, 'WAREHOUSE B', 21, WORDS),
  box(490, 158, 58, 26, `rx="3" ${ROOF}`),
  ...TREES.map(([x, y]) => tree(x, y, '#18323c', '#20434a')),

  box(
    120,
    150,
    970,
    730,
    'rx="14" fill="none" stroke="#626d9e" stroke-width="2.5" stroke-dasharray="10 7"',
  ),
  label(300, 130, 'HARBOUR ROAD', 14, WORDS),
  fade('across', 'x2="1" y2="0"'),
  fade('down', 'x2="0" y2="1"'),
]);

const WALL = 'fill="none" stroke="#111" stroke-linecap="square"';
const THIN = 'fill="none" stroke="#777" stroke-width="1.5"';

/** A gap in a wall that runs across, with the leaf's swing. */
const door = (x: number, y: number, swing: number): string =>
  box(x, y - 7, 50, 14, 'fill="#fff"') +
  `<path d="M${x} ${y}v${swing * 50}a50 50 0 0 ${swing > 0 ? 0 : 1} 50 ${-swing * 50}" ${THIN}/>`;
const desk = (x: number, y: number): string =>
  box(x, y, 64, 32, THIN) +
  `<circle cx="${x + 32}" cy="${y + 48}" r="10" ${THIN}/>`;

/** Black on white, as an architect would hand it over. */
export const officeFloor = drawing(1200, 820, '#fff', [
  box(100, 330, 1000, 100, 'fill="#eef3fb"'),
  box(380, 430, 340, 280, 'fill="#eef3fb"'),
  `<path d="M100 90H1100V710H380V560H100Z" stroke-width="10" ${WALL}/>`,
  `<path d="M100 330H1100M400 90V330M800 90V330M100 430H500M600 430H1100M380 430V560M720 430V710M930 430V710" stroke-width="4" ${WALL}/>`,
  door(320, 330, -1),
  door(430, 330, -1),
  door(830, 330, -1),
  door(300, 430, 1),
  door(750, 430, 1),
  door(960, 430, 1),
  door(525, 710, -1),
  box(160, 185, 150, 70, `rx="35" ${THIN}`),
  repeated(4, n => desk(440 + n * 86, 165)),
  repeated(3, n => desk(835 + n * 86, 165)),
  repeated(9, n => box(1015, 500 + n * 20, 70, 20, THIN)),
  `<path d="M620 520h70v110h-26v-84h-44Z" ${THIN}/>`,
  `<circle cx="825" cy="625" r="38" ${THIN}/>`,
  label(250, 140, 'MEETING', 19, '#333'),
  label(600, 140, 'DISPATCH', 19, '#333'),
  label(950, 140, 'ACCOUNTS', 19, '#333'),
  label(200, 505, 'SECURITY', 19, '#333'),
  label(490, 585, 'RECEPTION', 19, '#333'),
  label(825, 540, 'CANTEEN', 19, '#333'),
  label(240, 690, 'OFFICES', 24, '#111'),
  label(240, 718, 'GROUND FLOOR', 15, '#555'),
]);
