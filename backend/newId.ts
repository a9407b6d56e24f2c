import { randomUUID } from 'node:crypto';
import { v7 } from 'uuid';

const ZEROS = new Uint8Array(16);

/** A version 7 UUID, later in order than any before it. */
export const newId = (): string => v7();

/** How the ids of a moment begin. It sorts after every earlier id, and before all others. */
export const idPrefixAt = (at: number): string =>
  v7({ msecs: Math.max(0, Math.floor(at)), random: ZEROS }).slice(0, 15);

/** A version 7 UUID of exactly that moment, so that a range of ids is a range of time. */
export const idAt = (at: number): string =>
  idPrefixAt(at) + randomUUID().slice(15);
