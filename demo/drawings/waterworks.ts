import { box, drawing, label, repeated, tree } from './svg';

const WATER = 'fill="#cfe4f7" stroke="#3b78b0" stroke-width="2.5"';
const BUILDING = 'fill="#ececec" stroke="#222" stroke-width="3"';

export const works = drawing(1200, 900, '#fff', [
  '<path d="M0 450H800V330M330 450V600M700 450V560" fill="none" stroke="#dcdfe6" stroke-width="46" stroke-linejoin="round"/>',
  box(
    120,
    90,
    970,
    720,
    'rx="12" fill="none" stroke="#555" stroke-width="2.5" stroke-dasharray="10 7"',
  ),
  box(
    620,
    120,
    440,
    210,
    'fill="none" stroke="#555" stroke-width="2" stroke-dasharray="6 6"',
  ),
  box(650, 145, 380, 140, `rx="40" ${WATER}`),
  label(840, 222, 'RESERVOIR', 21, '#1f4f7a'),
  repeated(2, n => `<circle cx="${270 + n * 190}" cy="240" r="76" ${WATER}/>`),
  label(365, 362, 'SETTLING TANKS', 17, '#333'),
  box(210, 600, 240, 150, BUILDING),
  label(330, 700, 'LABORATORY', 19, '#333'),
  box(580, 560, 330, 190, BUILDING),
  label(745, 675, 'PUMP HOUSE', 21, '#333'),
  repeated(5, n => tree(1020, 440 + n * 76, '#d8edd5', '#8dbb87')),
]);
