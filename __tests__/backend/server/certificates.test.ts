import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { checkServerIdentity, connect, createServer } from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../../../backend/config';
import { writePrivateFile } from '../../../backend/files';
import {
  loadCertificates,
  storedCa,
  type KeyPair,
} from '../../../backend/tls/certificates';
import { issueCertificate } from '../../../backend/tls/privateCa';
import { DAY } from '../../../domain/time';
import { emptyStorage } from '../../support/storage';

async function folder() {
  const storage = await emptyStorage('');
  onTestFinished(storage.remove);
  const told: string[] = [];
  const config = (env = {}) => parseConfig({ ...storage.env, ...env });
  return {
    config,
    told,
    load: (env = {}, now?: number) =>
      loadCertificates(config(env), line => told.push(line), now),
  };
}

/** What a client on loopback that trusts `ca` makes of the certificate, when it asked for `host`. */
async function verdict(
  { cert, key }: KeyPair,
  ca: string | undefined,
  host: string,
) {
  const server = createServer({ cert, key }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = connect({
    host: '127.0.0.1',
    port: (server.address() as AddressInfo).port,
    ca,
    checkServerIdentity: (_, peer) => checkServerIdentity(host, peer),
  });
  const outcome = await once(client, 'secureConnect').then(
    () => 'trusted',
    error => error.message,
  );
  client.destroy();
  server.close();
  return outcome;
}

test.each([
  ['https://gates.example.org:8443', 'gates.example.org'],
  ['https://192.0.2.10', '192.0.2.10'],
])('the private CA vouches for %s and loopback', async (PUBLIC_URL, host) => {
  const certificates = await (await folder()).load({ PUBLIC_URL });
  for (const name of [host, 'localhost', '127.0.0.1'])
    expect(await verdict(certificates, certificates.ca, name)).toBe('trusted');
});

test('an IPv6 address can be the public one', async () => {
  const certificates = await (
    await folder()
  ).load({ PUBLIC_URL: 'https://[2001:db8::10]:8443' });
  expect(
    new X509Certificate(certificates.cert).checkIP('2001:db8::10'),
  ).toBeTruthy();
  expect(await verdict(certificates, certificates.ca, 'localhost')).toBe(
    'trusted',
  );
});

test.each(['bank.example.org', '192.0.2.99'])(
  "the CA's key cannot vouch for %s",
  async host => {
    const { load, config } = await folder();
    const { ca } = await load({ PUBLIC_URL: 'https://gates.example.org' });
    const other = await issueCertificate(
      storedCa(config())!,
      [host],
      Date.now(),
    );
    expect(await verdict(other, ca, host)).toMatch(
      /permitted subtree|unspecified certificate verification/,
    );
  },
);

test('the certificate is kept until a month before its end, then renewed under the same CA', async () => {
  const { load } = await folder();
  const serial = ({ cert }: KeyPair) => new X509Certificate(cert).serialNumber;
  const first = await load({}, Date.now() - 340 * DAY);
  expect(serial(await load({}, Date.now() - 10 * DAY))).toBe(serial(first));
  const renewed = await load();
  expect(serial(renewed)).not.toBe(serial(first));
  expect(await verdict(renewed, first.ca, 'localhost')).toBe('trusted');
});

test('a new public name makes a new CA and says so; a start without the name keeps it', async () => {
  const { load, told, config } = await folder();
  const first = await load();
  const named = await load({ PUBLIC_URL: 'https://gates.example.org' });
  expect(named.ca).not.toBe(first.ca);
  expect(told).toEqual([expect.stringContaining('ca.pem')]);
  expect(
    readdirSync(config().tlsDir).filter(name => name.includes('replaced')),
  ).toHaveLength(2);
  expect((await load()).ca).toBe(named.ca);
});

test("the customer's own files are served, and a key that does not fit is named", async () => {
  const { load, config } = await folder();
  const own = await load();
  const env = {
    TLS_CERT_FILE: path.join(config().dataDir, 'own.crt'),
    TLS_KEY_FILE: path.join(config().dataDir, 'own.key'),
  };
  writePrivateFile(env.TLS_CERT_FILE, own.cert);
  writePrivateFile(env.TLS_KEY_FILE, own.key);
  expect(await load(env)).toEqual({ cert: own.cert, key: own.key });
  writePrivateFile(env.TLS_KEY_FILE, storedCa(config())!.key);
  await expect(load(env)).rejects.toThrow(/^TLS_CERT_FILE, TLS_KEY_FILE: /);
});
