import { MINUTE } from '../time';
import type { Direction } from '../vocabulary';

const WRONG_PINS_ALLOWED = 5;

/** A barrier can have a keypad on each side. */
export function keypadAt(barrierId: string, direction: Direction): string {
  return `${barrierId} ${direction}`;
}

/**
 * Too many wrong PINs in a minute block that keypad for a minute.
 * Pass monotonic times, so that setting the date neither lifts nor stretches a block.
 */
export class KeypadLimit {
  private readonly wrongAt = new Map<string, number[]>();
  private readonly freeAt = new Map<string, number>();

  /** How many milliseconds the keypad stays blocked: 0 if it is free. */
  blockedFor(keypad: string, now: number): number {
    return Math.max(0, Math.ceil((this.freeAt.get(keypad) ?? now) - now));
  }

  /** Returns whether this PIN began a block. One entered during a block does not extend it. */
  countWrong(keypad: string, now: number): boolean {
    if (this.blockedFor(keypad, now) > 0) return false;
    const earlier = this.wrongAt.get(keypad) ?? [];
    const recent = [...earlier.filter(at => now - at < MINUTE), now];
    this.wrongAt.set(keypad, recent);
    if (recent.length < WRONG_PINS_ALLOWED) return false;
    this.freeAt.set(keypad, now + MINUTE);
    return true;
  }
}
