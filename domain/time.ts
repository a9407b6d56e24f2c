export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Both links carry a ping this often. */
export const PING_EVERY_MS = 5 * SECOND;
/** A link unheard for this long proves nothing about the present. */
export const SILENT_AFTER_MS = 15 * SECOND;
export const OFFLINE_AFTER_MS = 60 * SECOND;
/** Shorter than the timeout, so that an obeyed command can still be acknowledged in time. */
export const COMMAND_EXPIRES_MS = 8 * SECOND;
export const COMMAND_TIMEOUT_MS = 10 * SECOND;
export const MAX_RANGE_DAYS = 366;

/** Formatting is slow, and most calls in a row are for the same instant. */
let last = { time: NaN, text: '' };

export function toIso(time: number): string;
export function toIso(time: number | null): string | null;
export function toIso(time: number | null): string | null {
  if (time === null) return null;
  if (time !== last.time) last = { time, text: new Date(time).toISOString() };
  return last.text;
}

export function fromIso(text: string): number;
export function fromIso(text: string | null | undefined): number | null;
export function fromIso(text: string | null | undefined): number | null {
  return text ? Date.parse(text) : null;
}
