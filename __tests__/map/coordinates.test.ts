import { expect, test } from 'vitest';
import { placeOf } from '../../src/features/devices/utils/barrierForm';

test.each([
  '53.5412, -9.9841',
  '53.5412,-9.9841',
  ' 53.5412 -9.9841\n',
  '53.5412\t-9.9841',
  '(53.5412, −9.9841)',
  '53,5412, -9,9841',
  '53,5412; -9,9841',
  '53.5412°, -9.9841°',
  '53.5412° N, 9.9841° W',
  '53,5412n 9,9841w',
  'N 53.5412 W 9.9841',
])('a place pasted as %j is read', text => {
  expect(placeOf(text)).toEqual({ lat: 53.5412, lng: -9.9841 });
});

test.each([
  [`53°32'28.3"N 9°59'02.8"E`, 53.541194, 9.984111],
  ['33°51′24″S 151°12′54″E', -33.856667, 151.215],
  ['53° 32′ 28,3″ N, 9° 59′ 2,8″ O', 53.541194, 9.984111],
  ['51°30’26”N 0°07’39”W', 51.507222, -0.1275],
  [`N53°32.472' E009°59.046'`, 53.5412, 9.9841],
])('a place pasted as %s is read', (text, lat, lng) => {
  expect(placeOf(text)).toEqual({
    lat: expect.closeTo(lat, 5),
    lng: expect.closeTo(lng, 5),
  });
});

test.each([
  '',
  '53,54',
  '53.5412',
  '153.54, 9.98',
  '53.54, 190',
  '53.54 N, 9.98',
  '-53.54 N, 9.98 W',
  '53.54 E, 9.98 E',
  `53°72'28"N 9°59'02"E`,
  '53.54, 9.98, 17',
])('%j is refused, not guessed at', text => {
  expect(placeOf(text)).toBeNull();
});
