import type { Cancel, Clock } from '../../domain/clock';
import type { Position } from '../../domain/vocabulary';
import { Signal } from '../signal';

/** The moving part and its two limit switches. */
export class Mechanism {
  readonly opened = new Signal(false);
  readonly closed = new Signal(true);
  position: Position = 'closed';
  private cancelArrival: Cancel | undefined;

  constructor(
    private readonly clock: Clock,
    readonly travelMs: number,
  ) {}

  moveTo(end: 'open' | 'closed'): void {
    const moving = end === 'open' ? 'opening' : 'closing';
    if (this.position === end || this.position === moving) return;
    this.cancelArrival?.();
    if (this.travelMs === 0) return this.show(end);
    this.show(moving);
    this.cancelArrival = this.clock.after(this.travelMs, () => this.show(end));
  }

  /** Halts it between the switches. */
  halt(): void {
    this.cancelArrival?.();
    this.show('unknown');
  }

  private show(position: Position): void {
    this.position = position;
    this.opened.set(position === 'open');
    this.closed.set(position === 'closed');
  }
}
