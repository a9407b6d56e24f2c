import { MINUTE, SECOND } from '../../domain/time';

// docs/limits.md states these.

const MIB = 1024 * 1024;

export const BODY_BYTES = MIB;
/** The most for a command, and for anyone who is not signed in. */
export const SMALL_BYTES = 16 * 1024;
export const BUFFERED_BYTES = { each: 32 * MIB, total: 96 * MIB };
export const FRAME_BYTES = MIB;
export const REPORTED_FIELDS = 50;

export const TIMEOUTS = {
  request: 30 * SECOND,
  checkedEvery: SECOND / 2,
  unreadAnswer: 30 * SECOND,
};

export const HEAVY_REQUESTS = {
  running: { each: 1, total: 2 },
  /** Running or waiting. */
  admitted: { each: 5, total: 20 },
};

export const READS = { sliceMs: 4, underWay: { each: 2000, total: 10_000 } };
export const WAITING_GUESSES = { each: 200, total: 2000 };

export const RATES = {
  requests: { max: 200_000, timeWindow: 10 * SECOND },
  costly: { max: 120, timeWindow: MINUTE },
  guessesAtAccount: { max: 10, timeWindow: 5 * MINUTE },
  guessesFromAddress: { max: 100, timeWindow: 5 * MINUTE },
} as const;
