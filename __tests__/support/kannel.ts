import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
} from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';

export const OWN_NUMBER = '+4940123456';

const CONFIG = `
group = core
admin-port = 13000
admin-password = admin
smsbox-port = 13001

group = smsc
smsc = fake
port = 10000

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = 13013
global-sender = ${OWN_NUMBER}

group = sendsms-user
username = gates
password = open-sesame
max-messages = 10
concatenation = true
`;

const DOOR = `const net = require('net');
const relay = (...to) => net.createServer(from => from.on('error', () => {}).pipe(net.connect(...to)).on('error', () => {}).pipe(from));
relay('hook').listen(8480, '127.0.0.1');
relay(13013, '127.0.0.1').listen('door', () => console.log('door open'))`;

const START = `
await() { until ss -ltn | grep -q ":$1 "; do sleep 0.05; done; }
ip link set lo up
bearerbox -v 3 kannel.conf & await 13001; await 10000
smsbox -v 3 kannel.conf & await 13013
"$0" -e "$1" & await 8480
exec /usr/lib/kannel/test/fakesmsc -H 127.0.0.1 -r 10000`;

function relayTo(target: NetConnectOpts) {
  const server = createServer(socket => {
    socket
      .on('error', () => undefined)
      .pipe(connect(target))
      .on('error', () => undefined)
      .pipe(socket);
  });
  onTestFinished(() => void server.close());
  return server;
}

/**
 * Debian's Kannel with its fake SMS centre. That centre can only listen on all addresses, so they run in a
 * network namespace that has nothing but loopback, and are reached through a socket file. In there, port 8480
 * leads to a hub's `hookPort`, for the configuration in `service`.
 */
export async function startKannel(inbound?: {
  service: string;
  hookPort: number;
}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'kannel-'));
  writeFileSync(
    path.join(folder, 'kannel.conf'),
    `${CONFIG}\n${inbound?.service ?? ''}`,
  );
  if (inbound)
    relayTo({ host: '127.0.0.1', port: inbound.hookPort }).listen(
      path.join(folder, 'hook'),
    );
  const confined = ['--map-root-user', '--net', '--pid', '--kill-child'];
  const kannel = spawn(
    'unshare',
    [...confined, 'sh', '-ec', START, process.execPath, DOOR],
    {
      cwd: folder,
      env: { PATH: `${process.env.PATH}:/usr/sbin` },
    },
  );
  let output = '';
  for (const stream of [kannel.stdout, kannel.stderr])
    stream.on('data', chunk => (output += chunk));

  const outside = relayTo({ path: path.join(folder, 'door') });
  onTestFinished(() => {
    kannel.kill('SIGKILL');
    rmSync(folder, { recursive: true });
  });
  await once(outside.listen(0, '127.0.0.1'), 'listening');
  await expect.poll(() => output, { timeout: 15_000 }).toContain('door open');

  const { port } = outside.address() as AddressInfo;
  return {
    /** A phone sends a text. */
    receive: (from: string, text: string) =>
      kannel.stdin.write(`${from} ${OWN_NUMBER} text ${text}\n`),
    smsUrl: (password = 'open-sesame') =>
      `http://127.0.0.1:${port}/cgi-bin/sendsms?username=gates&password=${password}&coding=2&charset=UTF-8&to={to}&text={text}`,
    /** The parts that reached the SMS centre, which logs them as percent-encoded UCS-2. */
    parts: () =>
      [...output.matchAll(/Got message \d+: <\S+ (\S+) .*?(\S+)>/g)].map(
        ([, to, data = '']) => {
          const bytes = data
            .replaceAll('+', ' ')
            .replace(/%(..)/g, (_escape, hex) =>
              String.fromCharCode(parseInt(hex, 16)),
            );
          return {
            to,
            text: new TextDecoder('utf-16be').decode(
              Buffer.from(bytes, 'latin1'),
            ),
          };
        },
      ),
  };
}
