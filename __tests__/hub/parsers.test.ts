import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Frigate } from '../../hub/readers/frigate';
import { ReaderHealth } from '../../hub/readers/health';
import { Intake } from '../../hub/readers/intake';
import { Lines } from '../../hub/readers/lines';
import { sightingsIn } from '../../hub/readers/message';
import { callsIn } from '../../hub/readers/phone';
import { readerSettings } from '../../hub/readers/settings';
import { Unreadable } from '../../hub/readers/sighting';
import { ageOf, stampOf } from '../../hub/readers/stamp';
import { decodeTag } from '../../hub/readers/tagFormat';
import { conditioned, Signal } from '../../hub/signal';
import { noLog } from '../../hub/log';
import { FakeClock } from '../support/fakeClock';

const seeded = { seed: 8, numRuns: 300 };
const tag = (raw: string, format: any, more = {}) =>
  decodeTag(raw, { format, reverseBytes: false, ...more });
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
      tag('d507d0', 'hex', { bytes: 4 }),
      tag('0A00D507D008', 'rdm6300'),
    ]).toEqual(Array(7).fill('00D507D0'));
  });

  test('a dropped leading zero is put back, and an RDM6300 can keep its version byte', () => {
    expect(tag('4a1b2c3', 'hex')).toBe('04A1B2C3');
    expect(tag('0A00D507D008', 'rdm6300', { bytes: 5 })).toBe('0A00D507D0');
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
    ['04A1G', 'hex'],
    ['0A00D507D108', 'rdm6300'],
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
        const shifted = (hours: number) =>
          new Date((seconds + hours * 3600) * 1000).toISOString();
        const forms = [
          String(seconds),
          `${seconds}000`,
          iso,
          berlin,
          berlin.replace('+01:00', '01:00'),
          berlin.replace('+01:00', ' 0100'),
          berlin.replace('+01:00', '+01'),
          iso.replace('Z', '00:00'),
          shifted(-5).replace('Z', '-5:00'),
          shifted(-3.5).replace('Z', '-330'),
          shifted(5.5).replace('Z', '+05:30'),
        ];
        expect(forms.map(stampOf)).toEqual(
          Array(11).fill({ ms: seconds * 1000 }),
        );
      },
    ),
    seeded,
  );
});

test.each([
  ['2027-01-11 00:09:43.900', '2027-01-10T23:09:44.000Z', 100],
  ['2027-07-11 00:09:43', '2027-07-10T22:09:44Z', 1000],
  ['2027-10-31 02:30:00', '2027-10-31T00:30:01Z', 1000],
  ['2027-10-31 02:30:00', '2027-10-31T01:30:01Z', 1000],
  ['2027-10-31 02:59:59', '2027-10-31T01:00:01Z', 2000],
  ['2027-01-11 00:09:43', '2027-01-11T00:09:43Z', 3_600_000],
])('%s on a clock in Berlin, at %s, is %i ms old', (time, now, age) => {
  expect(ageOf(stampOf(time)!, Date.parse(now), 'Europe/Berlin')).toBe(age);
});

describe('calls and SMS', () => {
  const callers = (fields: object, settings = {}, texts: string[] = []) =>
    callsIn(
      { fields: fields as any, texts },
      reader({ source: 'phone', ...settings }),
    ).map(({ method, value }) => `${method} ${value}`);

  test.each([
    ['+49 211 555010', '0211555010', true],
    ['0211 555010', '+49211555010', true],
    ['0211 555010', '49211555010', true],
    ['+49 (0)211 555010', '0049211555010', true],
    ['+49 211 555010', '+41211555010', false],
    ['+49 211 555010', '0211555011', false],
    ['0211 555010', '555010', false],
    ['+49 211 555010', '', false],
    ['210', '3210', false],
  ])('the number %s, dialled as "%s": %s', (number, to, same) => {
    expect(callers({ from: '1', to }, { to: number })).toHaveLength(+same);
  });

  test.each([
    ['Open.', 1],
    [' OPEN! ', 1],
    ['open?', 0],
    ['do not open', 0],
    ['.', 0],
  ])('the text "%s" asks %i times', (text, times) => {
    expect(callers({ from: '1', text })).toHaveLength(times);
  });

  test('a gateway may post JSON, but an SMS that is JSON does not name its sender', () => {
    const json = '{"from":"+4915112345601","text":"open"}';
    expect(callers({}, {}, [json])).toEqual(['sms +4915112345601']);
    expect(callers({ from: '+4930555', text: json }, {}, [json])).toEqual([]);
    expect(callers({ from: '+4930555' }, {}, [json])).toEqual(['sms +4930555']);
  });

  test.each([
    ['do not open', []],
    ['{"text":"do not open"}', []],
    ['Open', ['sms 1']],
    ['', ['phone 1']],
    ['{"event":"ringing"}', ['phone 1']],
  ])('with its sender in the URL, the body %j gives %j', (body, reads) => {
    expect(callers({ from: '1' }, {}, [body])).toEqual(reads);
  });

  test('the fields of a form are no SMS', () => {
    const form = { from: '1', to: '2' };
    expect(callers(form, {}, Object.values(form))).toEqual(['phone 1']);
  });

  test.each([[{ body: 'do not open' }], [['do not open']]])(
    'an SMS whose text is %j is not taken for a call',
    text => {
      const json = JSON.stringify({ from: '1', text });
      expect(() => callers({}, {}, [json])).toThrow(Unreadable);
    },
  );
});

test.each([
  ['20%', 1, 0],
  ['20%', 100, 0],
  ['95%', 1, 1],
  ['95%', 1000, 1],
])(
  'a confidence of %s, on a scale of %i, gives %i reads',
  (score, confidenceScale, reads) => {
    const fields = { value: 'plate', confidence: 'score' };
    const camera = reader({
      source: 'http',
      path: 'p',
      method: 'anpr',
      fields,
      confidenceScale: String(confidenceScale),
    });
    const message = { fields: { plate: 'BXY123', score }, texts: [] };
    expect(sightingsIn(message, camera)).toHaveLength(reads);
  },
);

test('Frigate: with a zone, a plate counts only once its vehicle is in it', () => {
  const frigate = new Frigate(
    reader({ source: 'frigate', device: 'b', camera: 'entry', zone: 'lane' }),
  );
  const plates = (sightings: any[]) => sightings.map(({ value }) => value);
  const seen = { camera: 'entry', label: 'car', frame_time: 1, top_score: 1 };
  const move = (id: string, zone: string, type = 'update') =>
    plates(
      frigate.event(
        JSON.stringify({ type, after: { ...seen, id, current_zones: [zone] } }),
      ),
    );
  const read = (id: string, plate: string) =>
    plates(
      frigate.update(
        JSON.stringify({
          ...seen,
          type: 'lpr',
          id,
          plate,
          score: 1,
          timestamp: 1,
        }),
      ),
    );
  expect([
    move('passer', 'street'),
    read('passer', 'BXY123'),
    move('passer', 'street'),
    move('passer', 'lane', 'end'),
    read('early', 'KX9'),
  ]).toEqual([[], [], [], [], []]);
  expect([move('early', 'lane'), move('early', 'lane')]).toEqual([['KX9'], []]);
  expect(read('early', 'KX98')).toEqual(['KX98']);
  expect([move('early', 'street'), read('early', 'KX98')]).toEqual([[], []]);
});

test('whatever a camera sends gives well-formed sightings, or is called unreadable', () => {
  const fields = { value: 'results.*.plate', confidence: 'results.*.score' };
  const camera = reader({ source: 'http', path: 'p', method: 'anpr', fields });
  const frigate = new Frigate(
    reader({ source: 'frigate', device: 'broker', camera: 'entry' }),
  );
  const result = fc.record({
    plate: fc.oneof(fc.constant('BXY123'), fc.jsonValue()),
    score: fc.oneof(fc.constant(0.9), fc.jsonValue()),
  });
  const whole = fc.oneof(
    fc.json(),
    fc
      .array(result, { maxLength: 3 })
      .map(results => JSON.stringify({ results })),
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
          const sightings = parse();
          if (sightings.length === 0) outcomes.add('no plate');
          for (const { value } of sightings) outcomes.add(typeof value);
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
    const taker = new Intake(
      { now: clock.now, timezone: () => 'UTC', present },
      clock,
    );
    const health = new ReaderHealth('r', noLog);
    const settings = reader({ source: 'http', path: 'p', method });
    return {
      clock,
      reads,
      health,
      see: (value: string, more = {}) =>
        taker.take('r', settings, { method, value, ...more }, health),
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

  test('late news of a vehicle that was read in time does not count against the camera', async () => {
    const { clock, health, see } = intake('anpr');
    const time = { ms: clock.now() };
    await see('BXY123', { id: '41', time });
    await clock.advance(9000);
    for (const id of ['41', '41', '41', '42', '43'])
      await see('BXY123', { id, time });
    expect(health.problem.value).toBeNull();
    await see('BXY123', { id: '44', time });
    expect(health.problem.value).toMatchObject({ cause: 'stale' });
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
