import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FRAME_BYTES } from '../../../backend/http/limits';
import { MessageSocket } from '../../support/messageSocket';
import { scriptedSite } from '../../support/scriptedSite';

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    '',
    '\u0000',
    '\ud800',
    'x'.repeat(5000),
    1e308,
    -1,
    '__proto__',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    JSON.parse('{"__proto__":true}'),
  ),
);
const noise = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json({ maxDepth: 3 }),
  fc.uint8Array(),
);

/** A right message with one or two of its fields spoilt. */
function spoilt(messages: object[]) {
  return fc.constantFrom(...messages).chain(message =>
    fc
      .tuple(
        fc.uuid(),
        fc.dictionary(fc.constantFrom(...Object.keys(message)), oddValue, {
          minKeys: 1,
          maxKeys: 2,
        }),
      )
      .map(([id, changes]) => JSON.stringify({ ...message, id, ...changes })),
  );
}

function cutShort(frames: fc.Arbitrary<string>) {
  return fc
    .tuple(frames, fc.nat())
    .map(([frame, at]) => frame.slice(0, at % frame.length));
}

const about = { id: '', channel: 'north' };
const hubFrames = spoilt([
  {
    type: 'hello',
    protocol: 1,
    model: 'M',
    serial: 'S',
    firmware: '1',
    channels: [{ channel: 'north', outputs: [] }],
  },
  {
    type: 'status',
    channel: 'north',
    position: 'closed',
    lock: 'none',
    sensed: true,
    loopOccupied: false,
    fault: null,
    outputs: {},
  },
  { type: 'ack', ...about, ok: true, reason: null, at: null },
  ...['anpr', 'pin', 'rfid', 'phone', 'qr', 'vehicle_ai'].map(method => ({
    type: 'read',
    ...about,
    method,
    direction: 'in',
    value: '1234',
    vehicleClass: 'car',
  })),
  {
    type: 'event',
    ...about,
    at: null,
    kind: 'movement',
    method: 'loop',
    direction: 'out',
    result: 'granted',
    reasonCode: 'free_exit',
    value: null,
  },
  { type: 'event', ...about, at: null, kind: 'forced_open' },
  { type: 'reading', channel: 'north', kind: 'noise_db', value: 50 },
]);

const errorsIn = (logs: string[]) =>
  logs.filter(line => JSON.parse(line).level >= 50);

test('whatever a broken hub sends, nothing opens, nothing fails and its next message counts', async () => {
  const site = await scriptedSite({ north: {} });
  const { hub, backend, admin } = site;
  const live = await site.watch();

  await fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(
          { arbitrary: hubFrames, weight: 6 },
          cutShort(hubFrames),
          noise,
        ),
        { minLength: 10, maxLength: 20 },
      ),
      async frames => {
        for (const frame of frames) hub.socket.send(frame);
        expect(
          await hub.read('north', { method: 'rfid', value: '04AA' }),
        ).toMatchObject({ granted: false });
        expect(errorsIn(backend.logs)).toEqual([]);
      },
    ),
    { seed: 4401, numRuns: 100, endOnFailure: true },
  );

  expect(hub.all('command')).toEqual([]);
  expect(hub.all('decision').filter(decision => decision.granted)).toEqual([]);
  for (const list of [
    '/barriers',
    '/controllers',
    '/movements?limit=500',
    '/alerts',
    '/activity',
  ])
    await admin.ok.get(list);
  hub.status('north', { position: 'open' });
  await live.next('barrier', ({ barrier }) => barrier.state === 'open');
});

test('a live client learns nothing before a right token, whatever else it sends', async () => {
  const { backend, operator } = await scriptedSite({ north: {} });
  const authFrames = spoilt([{ type: 'auth', token: 'wrong' }]);

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(authFrames, cutShort(authFrames), noise), {
        maxLength: 3,
      }),
      async frames => {
        const client = await new MessageSocket(
          MessageSocket.dial(backend, '/events'),
        ).opened();
        for (const frame of frames) client.socket.send(frame);
        client.send({ type: 'auth', token: 'wrong' });
        await client.closed;
        expect(client.messages).toEqual([]);
      },
    ),
    { seed: 4401, numRuns: 60 },
  );

  const client = await new MessageSocket(
    MessageSocket.dial(backend, '/events'),
  ).opened();
  client.socket.send('{"type":');
  client.send({ type: 'auth', token: operator.token });
  expect((await client.next('snapshot')).barriers).toHaveLength(1);
  expect(errorsIn(backend.logs)).toEqual([]);
});

test('a frame past the limit closes that socket alone', async () => {
  const site = await scriptedSite({ north: {} });
  const [live, other] = [await site.watch(), await site.watch()];
  other.socket.send('x'.repeat(FRAME_BYTES + 1));
  expect(await other.closed).toBe(1009);
  site.hub.status('north', { position: 'open' });
  await live.next('barrier', ({ barrier }) => barrier.state === 'open');

  site.hub.socket.send('x'.repeat(FRAME_BYTES + 1));
  expect(await site.hub.closed).toBe(1009);
});
