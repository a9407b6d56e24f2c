import { createHash } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

const REALM = 'shellyplusuni-000000000000';
const hash = (...parts: unknown[]) =>
  createHash('sha256').update(parts.join(':')).digest('hex');

/** A Shelly with one switch and two inputs, as its RPC documentation describes it. */
export async function shellyStandIn(password?: string) {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    path: '/rpc',
  });
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const broadcast = (text: string) =>
    server.clients.forEach(client => client.send(text));
  const shelly = {
    port: (server.address() as AddressInfo).port,
    status: {
      'switch:0': { output: false },
      'input:0': { state: true },
      'input:1': { state: false },
    } as Record<string, object>,
    sets: [] as object[],
    nonce: 1_700_000_000,
    /** It obeys, and its answers are lost. */
    mute: false,
    /** How many signed calls to refuse with 429, each time with a new nonce. */
    rotations: 0,
    failedSignIns: 0,
    broadcast,
    change(component: string, fields: object) {
      Object.assign(shelly.status[component]!, fields);
      broadcast(
        JSON.stringify({
          src: REALM,
          method: 'NotifyStatus',
          params: { ts: 1, [component]: fields },
        }),
      );
    },
  };

  let timer: NodeJS.Timeout | undefined;
  server.on('connection', socket =>
    socket.on('message', data => {
      const { id, src, method, params, auth } = JSON.parse(String(data));
      const reply = (body: object) =>
        shelly.mute ||
        socket.send(JSON.stringify({ id, src: REALM, dst: src, ...body }));
      const expected = hash(
        hash('admin', REALM, password),
        shelly.nonce,
        auth?.nc,
        auth?.cnonce,
        'auth',
        hash('dummy_method', 'dummy_uri'),
      );
      if (password && auth?.response !== expected) {
        if (auth) shelly.failedSignIns += 1;
        const challenge = {
          auth_type: 'digest',
          nonce: shelly.nonce,
          nc: 1,
          realm: REALM,
          algorithm: 'SHA-256',
        };
        return reply({
          error: { code: 401, message: JSON.stringify(challenge) },
        });
      }
      if (method === 'Shelly.GetStatus')
        return reply({ result: shelly.status });
      if (shelly.rotations > 0) {
        shelly.rotations -= 1;
        shelly.nonce += 1;
        return reply({ error: { code: 429, message: 'Too Many Requests' } });
      }
      shelly.sets.push(params);
      reply({ result: { was_on: !params.on } });
      shelly.change('switch:0', { output: params.on });
      clearTimeout(timer);
      if (params.toggle_after)
        timer = setTimeout(
          () => shelly.change('switch:0', { output: !params.on }),
          params.toggle_after * 1000,
        ).unref();
    }),
  );
  return shelly;
}
