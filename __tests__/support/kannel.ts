import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';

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
global-sender = 100

group = sendsms-user
username = gates
password = open-sesame
max-messages = 10
concatenation = true
`;

const DOOR = `const net = require('net');
net.createServer(outer => outer.on('error', () => {}).pipe(net.connect(13013, '127.0.0.1')).on('error', () => {}).pipe(outer))
  .listen('door', () => console.log('door open'))`;

const START = `
await() { until ss -ltn | grep -q ":$1 "; do sleep 0.05; done; }
ip link set lo up
bearerbox -v 3 kannel.conf & await 13001; await 10000
smsbox -v 3 kannel.conf & await 13013
/usr/lib/kannel/test/fakesmsc -H 127.0.0.1 -r 10000 -m 0 "1 2 text none" &
exec "$0" -e "$1"`;

/**
 * Debian's Kannel with its fake SMS centre. That centre can only listen on all addresses, so they run in a
 * network namespace that has nothing but loopback, and are reached through a socket file.
 */
export async function startKannel() {
  const folder = mkdtempSync(path.join(tmpdir(), 'kannel-'));
  writeFileSync(path.join(folder, 'kannel.conf'), CONFIG);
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

  const outside = createServer(socket => {
    socket
      .on('error', () => undefined)
      .pipe(connect(path.join(folder, 'door')))
      .on('error', () => undefined)
      .pipe(socket);
  });
  onTestFinished(() => {
    kannel.kill('SIGKILL');
    outside.close();
    rmSync(folder, { recursive: true });
  });
  await once(outside.listen(0, '127.0.0.1'), 'listening');
  await expect.poll(() => output, { timeout: 15_000 }).toContain('door open');

  const { port } = outside.address() as AddressInfo;
  return {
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
