import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

export interface Secrets {
  /** 256 random bits, safe in a header or a URL. */
  newToken(): string;
  /** A keyed hash: a copy of the database alone cannot be searched for short secrets such as PINs. */
  digest(text: string): string;
  /** Encrypts a secret that must be read again. */
  seal(text: string): string;
  open(sealed: string): string;
}

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function createSecrets(secretKey: string): Secrets {
  const derive = (purpose: string): KeyObject =>
    createSecretKey(
      Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32)),
    );
  const digestKey = derive('digest');
  const sealKey = derive('seal');

  return {
    newToken,
    digest: text =>
      createHmac('sha256', digestKey).update(text).digest('base64url'),
    seal(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      return Buffer.concat([
        nonce,
        cipher.update(text),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64url');
    },
    open(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv(
        CIPHER,
        sealKey,
        bytes.subarray(0, NONCE_BYTES),
      );
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}
