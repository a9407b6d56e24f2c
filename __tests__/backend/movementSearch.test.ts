import { afterAll, beforeAll, expect, test } from 'vitest';
import { principalOf } from '../../backend/principal';
import { isFoundBy, searchTerms } from '../../domain/access/search';
import { MAX_PDF_MOVEMENTS, type Movement } from '../../domain/movement';
import { clockTimeOf } from '../../domain/siteTime';
import { startTestBackend, type TestBackend } from '../support/backend';
import { FakeClock } from '../support/fakeClock';
import {
  fillHistory,
  holderNumber,
  seededRandom,
} from '../support/longHistory';

// Enough for a common search text to match more holders than are read from their index straight away.
const MOVEMENTS = 16_000;

let backend: TestBackend;
let site: Awaited<ReturnType<typeof fillHistory>>;
let all: Movement[];

beforeAll(async () => {
  backend = await startTestBackend({ clock: new FakeClock() });
  site = await fillHistory(backend, {
    barriers: 8,
    permissions: 1500,
    movements: MOVEMENTS,
  });
  all = await backend.services.movements.bySeq(
    Array.from({ length: MOVEMENTS }, (_, index) => index + 1),
  );
}, 60_000);
afterAll(() => backend.stop());

test('any mix of filters and search lists what reading every row would', async () => {
  const random = seededRandom(5);
  const texts = [
    'b',
    'h',
    'hh',
    'go a',
    'badge',
    'delivery',
    'van 4',
    'ha',
    '1',
    'zzz',
    '-',
    'a-10',
    '00',
    holderNumber(7).value,
    holderNumber(40).value.toLowerCase(),
    holderNumber(901).name,
  ];
  const byText = new Map(
    texts.map(text => {
      const terms = searchTerms(text, true);
      return [text, all.filter(row => isFoundBy(terms, row))];
    }),
  );
  const { timezone } = backend.services.settings.current();
  const clockTimes = new Map(
    all.map(row => [row, clockTimeOf(Date.parse(row.at), timezone)]),
  );
  const isBetween = ({ fromTime, toTime }, time: string) =>
    fromTime < toTime
      ? fromTime <= time && time < toTime
      : fromTime <= time || time < toTime;
  let filled = 0;
  for (let round = 0; round < 200; round += 1) {
    const maybe = <Value>(chance: number, values: readonly Value[]) =>
      random() < chance ? random.pick(values) : undefined;
    const exact = {
      barrierId: maybe(0.3, site.barriers)?.id,
      permissionId: maybe(0.05, site.holders.slice(0, 5))?.permissionId,
      method: maybe(0.3, ['anpr', 'rfid', 'cloud'] as const),
      result: maybe(0.3, ['granted', 'denied'] as const),
      outcome: maybe(0.2, ['passed', 'nobody_passed'] as const),
      reasonCode: maybe(0.2, [
        'valid_permission',
        'revoked',
        'unknown_credential',
      ] as const),
    };
    const group = maybe(0.25, site.groups);
    const hours = maybe(0.25, [
      { fromTime: '22:00', toTime: '05:30' },
      { fromTime: '12:00', toTime: '12:10' },
    ]);
    const q = maybe(0.7, texts);
    const [from, to] = [
      maybe(0.3, all.slice(MOVEMENTS / 2))?.at,
      maybe(0.3, all.slice(0, MOVEMENTS / 2))?.at,
    ];
    const given = Object.entries(exact).filter(([, value]) => value) as [
      keyof Movement,
      string,
    ][];
    const expected = (q ? byText.get(q)! : all).filter(
      row =>
        given.every(([field, value]) => row[field] === value) &&
        (!group || group.barrierIds.includes(row.barrierId)) &&
        (!hours || isBetween(hours, clockTimes.get(row)!)) &&
        (!from || row.at >= from) &&
        (!to || row.at <= to),
    );

    const filter = {
      ...exact,
      groupId: group?.id,
      ...hours,
      q,
      from,
      to,
      limit: random.pick([3, 50]),
    };
    const first = await backend.services.movements.list(
      principalOf(backend.admin),
      filter,
    );
    const second = first.next
      ? await backend.services.movements.list(principalOf(backend.admin), {
          ...filter,
          cursor: first.next,
        })
      : null;
    const listed = [...first.items, ...(second?.items ?? [])];
    expect({ filter, ids: listed.map(({ id }) => id) }).toEqual({
      filter,
      ids: expected.slice(0, 2 * filter.limit).map(({ id }) => id),
    });
    if (listed.length > 0) filled += 1;
  }
  expect(filled).toBeGreaterThan(80);
}, 60_000);

test('a long CSV holds every row once, and the same as a PDF is refused with advice', async () => {
  const expected = all
    .filter(({ method }) => method === 'loop')
    .map(({ id }) => id);
  expect(expected.length).toBeGreaterThan(MAX_PDF_MOVEMENTS);
  const csv: string = await backend.viewer.ok.get(
    '/movements/export?format=csv&method=loop',
  );
  expect(
    csv
      .trim()
      .split('\r\n')
      .slice(1)
      .map(line => line.split(',')[15]),
  ).toEqual(expected);
  expect(
    await backend.viewer.get('/movements/export?format=pdf&method=loop'),
  ).toMatchObject({
    status: 400,
    body: { code: 'pdf_too_long', message: expect.stringContaining('CSV') },
  });
});
