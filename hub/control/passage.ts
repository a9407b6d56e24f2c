import type { Direction, Position } from '../../domain/vocabulary';
import type { Loop } from './loop';
import type { ReviewScheduler } from './reviewScheduler';

export const CLEAR_MS = 2000;
export const CONVOY_CLEAR_MS = 5000;

/** `escape` and `emergency` run whatever the locks; `convoy` is the one opening that Convoy on makes. */
export type PassageKind =
  'ordinary' | 'operator' | 'convoy' | 'escape' | 'emergency';

/** Who is let through, and on whose word. */
export interface Admission {
  /** The id of the read, event or command. The outcome is reported under it. */
  id: string;
  kind: PassageKind;
  direction: Direction;
  /** The monotonic time after which the relay must no longer be switched for it. */
  deadline?: number;
}

/** One admission: it lasts until its vehicle has passed, or its time is up. */
export class Passage {
  /** A hold took its place, so the vehicles that follow get movements of their own. */
  replaced = false;
  /** Null until the relay is switched for it. So long it waits its turn, and what the barrier does is for whoever went before. */
  private until: number | null = null;
  private passed = false;
  private stoodOpen = false;

  constructor(
    readonly kind: PassageKind,
    readonly direction: Direction,
  ) {}

  get outranksLock(): boolean {
    return this.kind === 'escape' || this.kind === 'emergency';
  }

  get awaitsVehicle(): boolean {
    return !this.passed;
  }

  begin(until: number): void {
    this.until = until;
  }

  vehicleCame(): void {
    this.passed = true;
  }

  isOver(
    position: Position,
    loop: Loop,
    convoy: boolean,
    scheduler: ReviewScheduler,
  ): boolean {
    if (this.until === null) return false;
    this.stoodOpen ||= position === 'open';
    if (this.stoodOpen && position === 'closed') return true;
    const spent = this.passed || scheduler.passed(this.until);
    return (
      spent &&
      position !== 'opening' &&
      loop.clearFor(convoy ? CONVOY_CLEAR_MS : CLEAR_MS)
    );
  }
}
