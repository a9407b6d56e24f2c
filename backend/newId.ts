import { v7 } from 'uuid';

/** A version 7 UUID, later in order than any before it. */
export const newId = (): string => v7();

/** A version 7 UUID of exactly that moment, so that a range of ids is a range of time. */
export const idAt = (at: number): string =>
  v7({ msecs: Math.max(0, Math.floor(at)) });

/** How the ids of a moment begin. It sorts after every earlier id, and before all others. */
export const idPrefixAt = (at: number): string => idAt(at).slice(0, 15);
