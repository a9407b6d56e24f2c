import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Frigate } from '../../hub/readers/frigate';
import { Intake } from '../../hub/readers/intake';
import { Lines } from '../../hub/readers/lines';
import { sightingsIn } from '../../hub/readers/message';
import { readerSettings } from '../../hub/readers/settings';
import { timeOf, Unreadable } from '../../hub/readers/sighting';
import { decodeTag } from '../../hub/readers/tagFormat';
import { conditioned, Signal } from '../../hub/signal';
import { noLog } from '../../hub/log';
import { FakeClock } from '../support/fakeClock';

const seeded = { seed: 8, numRuns: 300 };
const tag = (raw: string, format: any, more = {}) =>
  decodeTag(raw, { format, bytes: 4, reverseBytes: false, ...more });
const reader = (settings: object): any =>
  readerSettings.parse({ channel: 'gate', ...settings });

describe('tag formats', () => {
  test('each spelling of one card gives one id', () => {
    expect([
      tag('0013961168', 'decimal'),
      tag('00:d5:07:d0', 'hex'),
      tag('213,02000', 'wiegand26'),
      tag('11101010100000111110100001', 'wiegand26'),
      tag('D007D500', 'hex', { reverseBytes: true }),
    ]).toEqual(Array(5).fill('00D507D0'));
  });

  test('a seven-byte id keeps every digit, in either byte order', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 7, maxLength: 7 }), bytes => {
        const hex = Buffer.from(bytes).toString('hex').toUpperCase();
        const backwards = bytes.reduceRight(
          (sum, byte) => sum * 256n + BigInt(byte),
          0n,
        );
        expect(tag(String(BigInt(`0x${hex}`)), 'decimal', { bytes: 7 })).toBe(
          hex,
        );
        expect(
          tag(String(backwards), 'decimal', { bytes: 7, reverseBytes: true }),
        ).toBe(hex);
      }),
      seeded,
    );
  });

  test('a Wiegand frame with one wrong bit is refused', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 2 ** 32 - 1 }),
        fc.nat(33),
        (id, wrong) => {
          const data = [...id.toString(2).padStart(32, '0')].map(Number);
          const ones = (bits: number[]) => bits.filter(Boolean).length % 2;
          const frame = [
            ones(data.slice(0, 16)),
            ...data,
            1 - ones(data.slice(16)),
          ];
          expect(parseInt(tag(frame.join(''), 'wiegand34'), 16)).toBe(id);
          frame[wrong] = 1 - frame[wrong]!;
          expect(() => tag(frame.join(''), 'wiegand34')).toThrow(Unreadable);
        },
      ),
      seeded,
    );
  });

  test.each([
    ['4294967296', 'decimal'],
    ['04A1B', 'hex'],
    ['256,1', 'wiegand26'],
  ])('%s is not cut down to fit %s', (raw, format) => {
    expect(() => tag(raw, format)).toThrow(Unreadable);
  });
});

test('lines come out the same however the stream is cut and framed', () => {
  const frames = fc.constantFrom(
    ['', '\r'],
    ['', '\n'],
    ['', '\r\n'],
    ['\x02', '\x03'],
    ['\x02', '\r\n\x03'],
  );
  fc.assert(
    fc.property(
      fc.array(fc.stringMatching(/^[\dA-F]{1,24}$/)),
      frames,
      fc.integer({ min: 1, max: 30 }),
      (ids, [before, after], size) => {
        const stream = ids.map(id => before + id + after).join('');
        const lines = new Lines(cause => expect.fail(cause));
        const chunks = stream.match(new RegExp(`[^]{1,${size}}`, 'g')) ?? [];
        expect(chunks.flatMap(chunk => lines.push(chunk, 0))).toEqual(ids);
      },
    ),
    seeded,
  );
});

test('a time reads the same in each form that cameras send', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1_600_000_000, max: 2_100_000_000 }),
      seconds => {
        const iso = new Date(seconds * 1000).toISOString();
        const berlin = new Date((seconds + 3600) * 1000)
          .toISOString()
          .replace('.000Z', '+01:00');
        const forms = [
          String(seconds),
          `${seconds}000`,
          iso,
          berlin,
          iso.replace('T', ' ').replace('Z', ''),
        ];
        expect(forms.map(timeOf)).toEqual(Array(5).fill(seconds * 1000));
      },
    ),
    seeded,
  );
});

test('whatever a camera sends gives well-formed sightings, or is called unreadable', () => {
  const fields = { value: 'results.*.plate', confidence: 'results.*.score' };
  const camera = reader({ source: 'http', path: 'p', method: 'anpr', fields });
  const frigate = new Frigate(
    reader({ source: 'frigate', device: 'broker', camera: 'entry' }),
  );
  const result = fc.record({
    plate: fc.jsonValue(),
    score: fc.oneof(fc.constant(0.9), fc.jsonValue()),
  });
  const whole = fc.oneof(
    fc.json(),
    fc.array(result).map(results => JSON.stringify({ results })),
    fc.string().map(text => `<a>${text}</a>`),
  );
  const outcomes = new Set<string>();
  fc.assert(
    fc.property(whole, fc.option(fc.nat(40)), (full, cut) => {
      const text = full.slice(0, cut ?? undefined);
      for (const parse of [
        () => sightingsIn({ fields: {}, texts: [text] }, camera),
        () => frigate.event(text),
        () => frigate.update(text),
      ]) {
        try {
          for (const { value } of parse())
            outcomes.add(value === null ? 'no plate' : typeof value);
        } catch (error) {
          outcomes.add(
            error instanceof Unreadable ? 'unreadable' : String(error),
          );
        }
      }
    }),
    seeded,
  );
  expect([...outcomes].sort()).toEqual(['no plate', 'string', 'unreadable']);
});

describe('repeats', () => {
  function intake(method: any) {
    const clock = new FakeClock();
    const reads: unknown[] = [];
    const present = async (_: string, read: any) => reads.push(read.value) > 0;
    const taker = new Intake({ now: clock.now, present }, clock, noLog);
    const settings = reader({ source: 'http', path: 'p', method });
    return {
      clock,
      reads,
      see: (value: string, more = {}) =>
        taker.take('r', settings, { method, value, ...more }),
    };
  }

  test('a tag that stays in range is one read, and a new one when it comes back', async () => {
    const { clock, reads, see } = intake('rfid');
    for (let second = 0; second < 60; second++)
      await see('E200').then(() => clock.advance(1000));
    expect(reads).toHaveLength(1);
    await clock.advance(3000);
    await see('E200');
    expect(reads).toHaveLength(2);
  });

  test('a message with no time is known by its id when it is sent again hours later', async () => {
    const { clock, reads, see } = intake('rfid');
    await see('E200', { id: '41' });
    await clock.advance(9 * 3_600_000);
    await see('E200', { id: '41' });
    expect(reads).toHaveLength(1);
    await see('E200', { id: '42' });
    expect(reads).toHaveLength(2);
  });

  test('each PIN entry counts', async () => {
    const { reads, see } = intake('pin');
    await Promise.all([see('1111'), see('1111')]);
    expect(reads).toHaveLength(2);
  });
});

test('an inverted input ignores bounce, and shows at once that it cannot be read', async () => {
  const clock = new FakeClock();
  const raw = new Signal(true);
  const seen: unknown[] = [];
  conditioned(raw, { invert: true, debounceMs: 40 }, clock).watch(value =>
    seen.push(value),
  );
  for (const level of [false, true, false, true, false]) {
    raw.set(level);
    await clock.advance(30);
  }
  expect(seen).toEqual([]);
  await clock.advance(10);
  raw.set(null);
  expect(seen).toEqual([true, null]);
});
