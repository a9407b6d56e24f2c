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
])('a place pasted as %j is read', text => {
  expect(placeOf(text)).toEqual({ lat: 53.5412, lng: -9.9841 });
});

test.each([
  '',
  '53,54',
  '53.5412',
  '153.54, 9.98',
  '53.54, 190',
  '53.54 N, 9.98 W',
  `53°32'28"N 9°59'02"E`,
  '53.54, 9.98, 17',
])('%j is refused, not guessed at', text => {
  expect(placeOf(text)).toBeNull();
});
