import type { Check } from '../../../domain/access/checks';
import type { Clock } from '../../../domain/clock';
import { MINUTE } from '../../../domain/time';
import type { Direction } from '../../../domain/vocabulary';
import { pinEntriesBetween } from '../../database/queries/movements';
import type { Context } from '../../context';

const WRONG_PINS_ALLOWED = 5;

export function keypadAt(barrierId: string, direction: Direction): string {
  return `${barrierId} ${direction}`;
}

/** Five wrong PINs in a minute block that keypad for a minute. A stepped date neither lifts nor stretches the block. */
export class Keypads {
  private readonly wrongAt = new Map<string, number[]>();
  private readonly freeAt = new Map<string, number>();

  private constructor(private readonly clock: Clock) {}

  /** Counts the recorded PINs again: a block that still stands began in the last minute, for PINs of the minute before. */
  static async load({ db, clock }: Context): Promise<Keypads> {
    const keypads = new Keypads(clock);
    const [now, monotonic] = [clock.now(), clock.monotonic()];
    for (const entry of await pinEntriesBetween(db, now - 2 * MINUTE, now)) {
      const passed = new Map(
        (JSON.parse(entry.checks) as Check[]).map(each => [
          each.check,
          each.passed,
        ]),
      );
      if (passed.get('attempts') && !passed.get('credential')) {
        keypads.count(
          keypadAt(entry.barrierId, entry.direction),
          monotonic - (now - entry.at),
        );
      }
    }
    return keypads;
  }

  blockedUntil(keypad: string): number | null {
    const left =
      (this.freeAt.get(keypad) ?? -Infinity) - this.clock.monotonic();
    return left > 0 ? this.clock.now() + Math.ceil(left) : null;
  }

  /** Returns the end of the block, if this PIN began one. */
  countWrong(keypad: string): number | null {
    if (this.blockedUntil(keypad) !== null) return null;
    this.count(keypad, this.clock.monotonic());
    return this.blockedUntil(keypad);
  }

  private count(keypad: string, at: number): void {
    const recent = [
      ...(this.wrongAt.get(keypad) ?? []).filter(then => at - then < MINUTE),
      at,
    ];
    this.wrongAt.set(keypad, recent);
    if (recent.length >= WRONG_PINS_ALLOWED)
      this.freeAt.set(keypad, at + MINUTE);
  }
}
