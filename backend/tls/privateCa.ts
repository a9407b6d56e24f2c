import 'reflect-metadata';
import { createPrivateKey, KeyObject, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { DAY } from '../../domain/time';

export interface KeyPair {
  cert: string;
  key: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const CA_DAYS = 20 * 365;
/** Apple's devices refuse a server certificate that lasts much longer. */
const SERVER_DAYS = 365;

function newKeys(): Promise<webcrypto.CryptoKeyPair> {
  return webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
}

function asPem(
  certificate: x509.X509Certificate,
  keys: webcrypto.CryptoKeyPair,
): KeyPair {
  const key = KeyObject.from(keys.privateKey)
    .export({ type: 'pkcs8', format: 'pem' })
    .toString();
  return { cert: `${certificate.toString('pem')}\n`, key };
}

/** It starts a day early, for devices whose clock is behind. */
function lasting(
  days: number,
  now: number,
): { notBefore: Date; notAfter: Date } {
  return {
    notBefore: new Date(now - DAY),
    notAfter: new Date(now + days * DAY),
  };
}

function subtreeOf(host: string): GeneralSubtree {
  const family = isIP(host);
  const name = family
    ? { iPAddress: `${host}/${family === 4 ? 32 : 128}` }
    : { dNSName: host };
  return new GeneralSubtree({ base: new GeneralName(name) });
}

/** A phone that trusts this CA trusts it for these hosts alone, so its key cannot vouch for any other site. */
export async function createCa(
  hosts: readonly string[],
  now: number,
): Promise<KeyPair> {
  const keys = await newKeys();
  const constraints = new NameConstraints({
    permittedSubtrees: new GeneralSubtrees(hosts.map(subtreeOf)),
  });
  const keyId = await x509.SubjectKeyIdentifierExtension.create(keys.publicKey);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    // Unique, since a device may trust the CAs of several instances.
    name: [{ CN: [`Barrier Access CA ${keyId.keyId.slice(0, 8)}`] }],
    keys,
    signingAlgorithm: ALGORITHM,
    ...lasting(CA_DAYS, now),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      new x509.Extension(
        id_ce_nameConstraints,
        true,
        AsnConvert.serialize(constraints),
      ),
      keyId,
    ],
  });
  return asPem(certificate, keys);
}

export function caCovers(caPem: string, hosts: readonly string[]): boolean {
  const extension = new x509.X509Certificate(caPem).getExtension(
    id_ce_nameConstraints,
  );
  if (!extension) return false;
  const permitted = Buffer.from(extension.value);
  return hosts.every(host =>
    permitted.includes(Buffer.from(AsnConvert.serialize(subtreeOf(host)))),
  );
}

export async function issueCertificate(
  ca: KeyPair,
  hosts: readonly string[],
  now: number,
): Promise<KeyPair> {
  const issuer = new x509.X509Certificate(ca.cert);
  const caKey = createPrivateKey(ca.key).export({
    type: 'pkcs8',
    format: 'der',
  });
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.create({
    subject: [{ O: ['Barrier Access backend'] }],
    issuer: issuer.subjectName,
    publicKey: keys.publicKey,
    signingKey: await webcrypto.subtle.importKey(
      'pkcs8',
      caKey,
      ALGORITHM,
      false,
      ['sign'],
    ),
    signingAlgorithm: ALGORITHM,
    ...lasting(SERVER_DAYS, now),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        hosts.map(value => ({ type: isIP(value) ? 'ip' : 'dns', value })),
      ),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return asPem(certificate, keys);
}
