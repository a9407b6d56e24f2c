import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { liveClient } from '../__tests__/support/liveClient';
import { ScriptedHub } from '../__tests__/support/scriptedHub';
import { FRAME_BYTES } from '../backend/http/limits';
import type { Barrier } from '../domain/barrier';
import { until, type Findings, type Rig } from './rig';

const SCRIPT = { channels: { gate: [] } };
const NOISE_MS = 3000;
/** Well past what the backend and both ends' socket buffers may hold for one client. */
const BYTES_FOR_DEAF_CLIENT = 48 * 1024 * 1024;

function peakMegabytes(rig: Rig): number {
  const status = readFileSync(`/proc/${rig.backend.child.pid}/status`, 'utf8');
  return Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
}

/** The simulated hubs share the machine with the backend, so the time on the clock is partly theirs. */
function processorMs(rig: Rig): number {
  const stat = readFileSync(`/proc/${rig.backend.child.pid}/stat`, 'utf8');
  const [user, system] = stat.split(') ')[1]?.split(' ').slice(11) ?? [];
  return (Number(user) + Number(system)) * 10;
}

async function timed(work: () => Promise<unknown>): Promise<number> {
  const start = performance.now();
  await work();
  return Math.round(performance.now() - start);
}

/** The backend is killed, and every hub dials at the moment that it is back. */
export async function reconnectStorm(
  rig: Rig,
  count: number,
): Promise<Findings> {
  const keys = await Promise.all(
    Array.from({ length: count }, async () => (await rig.addHub(['gate'])).key),
  );
  await rig.killAndRestart();
  const atStart = processorMs(rig);
  const ms = await timed(() =>
    Promise.all(
      keys.map(async key => {
        const hub = await ScriptedHub.connect(rig, key, SCRIPT);
        rig.atEnd(() => hub.socket.terminate());
      }),
    ),
  );
  const spent = processorMs(rig) - atStart;
  const closed = (await rig.all<Barrier>('/barriers')).filter(
    barrier => barrier.state === 'closed',
  );
  assert.equal(closed.length, count);

  const { id } = await rig.admin.ok.post('/commands', {
    action: 'lock',
    site: true,
  });
  await until(
    'every hub has obeyed',
    async () => (await rig.admin.ok.get(`/commands/${id}`)).status === 'done',
  );
  return {
    hubs: count,
    'ms until all are linked': ms,
    'backend processor time, ms': spent,
    'peak memory, MB': peakMegabytes(rig),
  };
}

/** One console stops reading while the site is busy. It is dropped, and its neighbour misses nothing. */
export async function deafClient(rig: Rig): Promise<Findings> {
  const channels = Array.from({ length: 200 }, (_, n) => `gate${n}`);
  const { key } = await rig.addHub(channels);
  const hub = await ScriptedHub.connect(rig, key, {
    channels: Object.fromEntries(channels.map(channel => [channel, []])),
  });
  const [deaf, attentive] = [
    await liveClient(rig, rig.admin.token),
    await liveClient(rig, rig.admin.token),
  ];
  for (const { socket } of [hub, deaf, attentive])
    rig.atEnd(() => socket.terminate());
  deaf.socket.pause();

  let bytes = 0;
  attentive.socket.on('message', (frame: Buffer) => (bytes += frame.length));
  for (let round = 0; bytes < BYTES_FOR_DEAF_CLIENT; round += 1) {
    const position = round % 2 ? 'closed' : 'open';
    attentive.messages.length = 0;
    hub.send(
      channels.map(channel => ({
        type: 'status',
        channel,
        position,
        lock: 'none',
      })),
    );
    await attentive.next(
      'barrier',
      ({ barrier }) =>
        barrier.channel === channels.at(-1) && barrier.position === position,
    );
  }

  deaf.socket.resume();
  await until(
    'the deaf client is dropped',
    () => deaf.socket.readyState === deaf.socket.CLOSED,
    20_000,
  );
  return { 'peak memory, MB': peakMegabytes(rig) };
}

/** One hub sends full frames as fast as it can, of nonsense and of readings, while another asks for decisions. */
export async function noisyHub(rig: Rig): Promise<Findings> {
  const connect = async (): Promise<ScriptedHub> =>
    ScriptedHub.connect(rig, (await rig.addHub(['gate'])).key, SCRIPT);
  const quiet = await connect();
  rig.atEnd(() => quiet.socket.terminate());

  const waits: number[] = [];
  for (const item of [
    '0',
    JSON.stringify({
      type: 'reading',
      channel: 'gate',
      kind: 'noise_db',
      value: 50,
    }),
  ]) {
    const frame = `[${Array(Math.floor(FRAME_BYTES / (item.length + 1)) - 1)
      .fill(item)
      .join()}]`;
    const { socket } = await connect();
    for (
      const end = performance.now() + NOISE_MS;
      performance.now() < end;
      await sleep(5)
    ) {
      if (socket.bufferedAmount < FRAME_BYTES) socket.send(frame);
      waits.push(
        await timed(() =>
          quiet.read('gate', { method: 'rfid', value: '04AA0001' }),
        ),
      );
    }
    socket.terminate();
  }
  return {
    'decisions for the other hub': waits.length,
    'longest wait, ms': Math.max(...waits),
    'peak memory, MB': peakMegabytes(rig),
  };
}
