import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id. Normalised, because keyboards differ in how they compose accented letters. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** With no hash it takes as long to say no, so that timing does not reveal who has an account. */
export async function passwordFits(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}

export function newRandomPassword(): string {
  return randomBytes(15).toString('base64url');
}
