import { expect, test } from 'vitest';
import { bestMatch, filtered } from '../../src/features/map/utils/filters';

const barriers = ['Gate 12', 'Gate 2', 'Nordtor', 'Südtor', 'Tor Sued'].map(
  name => ({
    id: name,
    name,
    lat: 0,
    lng: 0,
    type: 'gate' as const,
    groupIds: [],
  }),
);

test.each([
  ['suedtor', ['Südtor']],
  ['sudtor', ['Südtor']],
  ['süd', ['Südtor', 'Tor Sued']],
  ['nord tor', ['Nordtor']],
  ['gate12', ['Gate 12']],
])('searching for %s finds %j', (query, names) => {
  expect(filtered(barriers, { query }).map(({ name }) => name)).toEqual(names);
});

test('Enter opens the barrier of that very name before one that only contains it', () => {
  expect(bestMatch(barriers, { query: 'gate 2' })?.name).toBe('Gate 2');
});
