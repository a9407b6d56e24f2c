import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import { DAY } from '../../domain/time';
import type { Config } from '../config';
import { writePrivateFile } from '../files';
import { messageOf, StartupError } from '../startupError';
import type { KeyPair } from './privateCa';

export type { KeyPair };

export interface Certificates extends KeyPair {
  /** The private CA's certificate, unless the customer's own files are used. */
  ca?: string;
}

const RENEW_BEFORE_MS = 30 * DAY;

const CA_FILES = { cert: 'ca.pem', key: 'ca.key' } as const;
/** Certificate and key share a file, so that a renewal replaces both or neither. */
const SERVER_FILE = 'server.pem';

function hostsOf({ publicUrl }: Config): string[] {
  const named = publicUrl
    ? [new URL(publicUrl).hostname.replace(/^\[|\]$/g, '')]
    : [];
  return [...new Set(['localhost', '127.0.0.1', ...named])];
}

function ownFiles(certFile: string, keyFile: string): KeyPair {
  try {
    const pair = {
      cert: readFileSync(certFile, 'utf8'),
      key: readFileSync(keyFile, 'utf8'),
    };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE, TLS_KEY_FILE: Use a PEM certificate and its unencrypted key, which ${certFile} and ${keyFile} are not (${messageOf(error)})`,
    );
  }
}

function serves(
  pem: string,
  ca: string,
  hosts: readonly string[],
  now: number,
): boolean {
  let certificate: X509Certificate;
  try {
    certificate = new X509Certificate(pem);
    createSecureContext({ cert: pem, key: pem });
  } catch {
    // Nobody trusts this file by itself, so a damaged one is simply issued again.
    return false;
  }
  return (
    certificate.verify(new X509Certificate(ca).publicKey) &&
    Date.parse(certificate.validFrom) <= now &&
    Date.parse(certificate.validTo) - now > RENEW_BEFORE_MS &&
    hosts.every(host =>
      isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host),
    )
  );
}

function read({ tlsDir }: Config, name: string): string | undefined {
  const file = path.join(tlsDir, name);
  return existsSync(file) ? readFileSync(file, 'utf8') : undefined;
}

function readCaFile(
  config: Config,
  name: string,
  parse: (pem: string) => unknown,
): string {
  try {
    const pem = read(config, name) ?? '';
    parse(pem);
    return pem;
  } catch {
    throw new StartupError(
      `${path.join(config.tlsDir, name)} is missing or damaged. Put it back, or move ${config.tlsDir} away to get a new CA, which every hub and phone must then be given`,
    );
  }
}

/** Undefined if there never was one. A CA that devices trust is not replaced in silence. */
export function storedCa(config: Config): KeyPair | undefined {
  const traces = [CA_FILES.cert, SERVER_FILE];
  if (!traces.some(name => existsSync(path.join(config.tlsDir, name))))
    return undefined;
  return {
    cert: readCaFile(config, CA_FILES.cert, pem => new X509Certificate(pem)),
    key: readCaFile(config, CA_FILES.key, createPrivateKey),
  };
}

/** An earlier CA is set aside and not lost, since devices may still trust it. */
export function storeCa(config: Config, ca: KeyPair): void {
  for (const part of ['key', 'cert'] as const) {
    const file = path.join(config.tlsDir, CA_FILES[part]);
    if (existsSync(file)) renameSync(file, `${file}.replaced-${Date.now()}`);
    writePrivateFile(file, ca[part]);
  }
}

async function privateCertificates(
  config: Config,
  tell: (line: string) => void,
  now: number,
): Promise<Certificates> {
  const hosts = hostsOf(config);
  let ca = storedCa(config);
  const server = read(config, SERVER_FILE);
  if (ca && server && serves(server, ca.cert, hosts, now))
    return { cert: server, key: server, ca: ca.cert };

  // Loaded only here: most starts need no new certificate, and the library is slow to load.
  const { caCovers, createCa, issueCertificate } = await import('./privateCa');
  if (!ca || !caCovers(ca.cert, hosts)) {
    if (ca)
      tell(
        `A new private CA was made for ${hosts.join(', ')}. Give hubs and phones ${caFile(config)}`,
      );
    ca = await createCa(hosts, now);
    storeCa(config, ca);
  }
  const issued = await issueCertificate(ca, hosts, now);
  writePrivateFile(
    path.join(config.tlsDir, SERVER_FILE),
    issued.cert + issued.key,
  );
  return { ...issued, ca: ca.cert };
}

/** The certificate to serve now: the customer's own, or one from the private CA, renewed when due. */
export async function loadCertificates(
  config: Config,
  tell: (line: string) => void,
  now = Date.now(),
): Promise<Certificates> {
  const { tlsCertFile, tlsKeyFile } = config;
  return tlsCertFile && tlsKeyFile
    ? ownFiles(tlsCertFile, tlsKeyFile)
    : privateCertificates(config, tell, now);
}

export function caFile({ tlsDir }: Config): string {
  return path.join(tlsDir, CA_FILES.cert);
}
