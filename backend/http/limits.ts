import { MINUTE, SECOND } from '../../domain/time';

/** docs/limits.md states these. */
export const BODY_BYTES = 1024 * 1024;
export const FRAME_BYTES = 1024 * 1024;
export const REQUEST_TIMEOUT_MS = 30 * SECOND;
export const REPORTED_FIELDS = 50;

export const RATES = {
  requests: { max: 200_000, timeWindow: 10 * SECOND },
  costly: { max: 120, timeWindow: MINUTE },
  guessesAtAccount: { max: 10, timeWindow: 5 * MINUTE },
  guessesFromAddress: { max: 100, timeWindow: 5 * MINUTE },
} as const;
