import type { Clock } from '../../../domain/clock';
import { MINUTE } from '../../../domain/time';

const WRONG_PINS_ALLOWED = 5;

/** Five wrong PINs in a minute block that keypad for a minute. A stepped date neither lifts nor stretches the block. */
export class Keypads {
  private readonly wrongAt = new Map<string, number[]>();
  private readonly freeAt = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  blockedUntil(keypad: string): number | null {
    const left =
      (this.freeAt.get(keypad) ?? -Infinity) - this.clock.monotonic();
    return left > 0 ? this.clock.now() + Math.ceil(left) : null;
  }

  /** Returns the end of the block, if this PIN began one. */
  countWrong(keypad: string): number | null {
    if (this.blockedUntil(keypad) !== null) return null;
    const now = this.clock.monotonic();
    const recent = [
      ...(this.wrongAt.get(keypad) ?? []).filter(at => now - at < MINUTE),
      now,
    ];
    this.wrongAt.set(keypad, recent);
    if (recent.length >= WRONG_PINS_ALLOWED)
      this.freeAt.set(keypad, now + MINUTE);
    return this.blockedUntil(keypad);
  }
}
