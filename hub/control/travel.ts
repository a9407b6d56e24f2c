import type { Position } from '../../domain/vocabulary';
import { isPassive, type Wiring } from '../wiring';
import type { ReviewScheduler } from './reviewScheduler';

export type End = 'open' | 'closed';

const STOPPED = 'Stopped between open and closed';
const TOWARDS = { open: 'opening', closed: 'closing' } as const;

/** Where the barrier is: from its controller, from limit switches, or assumed from what the hub drove. */
export class Travel {
  position: Position = 'unknown';
  /** Where the hub last drove it, until it arrives, turns back or is overdue. */
  heading: End | null = null;
  /** An end that it was driven to and did not reach. */
  missed: End | null = null;
  fault: string | null = null;
  private abandoned = false;
  private drivenAt = -Infinity;
  /** The end at which a switch last saw it, and when it left there. */
  private lastEnd: End | null = null;
  private leftAt: number | null = null;
  /** It missed an end on the way that it is on now, and not before it set off. */
  private stalled = false;

  constructor(
    private readonly wiring: Wiring,
    private readonly scheduler: ReviewScheduler,
    private assumed: End,
  ) {
    this.review();
  }

  get sensed(): boolean {
    return Boolean(this.wiring.position ?? this.wiring.inputs.closed);
  }

  /** A switch says that it is closed, and the hub has not just told it to open. */
  get isShut(): boolean {
    return this.sensed && this.position === 'closed' && this.heading !== 'open';
  }

  drove(end: End): void {
    if (!isPassive(this.wiring.type) && (this.sensed || end !== this.assumed)) {
      this.heading = end;
      this.drivenAt = this.scheduler.now;
    }
    this.assumed = end;
    this.missed = null;
    this.stalled = false;
    this.abandoned = false;
    this.scheduler.changed();
  }

  /** It never left its closed switch, so an opening from now on is not the hub's doing. */
  failedToOpen(): void {
    if (this.heading !== 'open' || this.position !== 'closed') return;
    this.giveUp();
    this.scheduler.changed();
  }

  /** The hub has released its hold relay and cannot drive the barrier, so a missed end is no fault. */
  abandon(): void {
    this.abandoned = true;
  }

  review(): void {
    if (
      this.heading &&
      this.scheduler.passed(this.drivenAt + this.wiring.travelMs)
    )
      this.giveUp();
    this.fault = null;
    const before = this.position;
    this.position = this.read();
    if (this.position === this.heading) this.heading = null;
    if (this.position === this.missed) this.missed = null;
    const atAnEnd = this.position === 'open' || this.position === 'closed';
    if (this.heading && atAnEnd && this.position !== before) this.giveUp();
  }

  private giveUp(): void {
    if (this.sensed && !this.abandoned) this.missed = this.heading;
    this.stalled = this.missed !== null && this.leftAt !== null;
    this.heading = null;
  }

  private read(): Position {
    const { position, inputs } = this.wiring;
    if (position?.value === null)
      return this.lost('The controller reports no position');
    if (position)
      return position.value === 'unknown' ? this.lost(STOPPED) : position.value;
    const closed = inputs.closed?.value;
    const opened = inputs.opened?.value;
    if (closed === null || opened === null)
      return this.lost('A limit switch cannot be read');
    if (closed && opened) return this.lost('Both limit switches are made');
    if (closed || opened) {
      this.lastEnd = closed ? 'closed' : 'open';
      this.leftAt = null;
      this.stalled = false;
      return this.lastEnd;
    }
    if (!this.sensed)
      return this.heading ? TOWARDS[this.heading] : this.assumed;
    return isPassive(this.wiring.type) ? 'open' : this.between();
  }

  private between(): Position {
    this.leftAt ??= this.scheduler.now;
    if (this.heading) return TOWARDS[this.heading];
    const overdue =
      this.stalled || this.scheduler.passed(this.leftAt + this.wiring.travelMs);
    if (!this.wiring.inputs.opened)
      return this.lastEnd && !overdue ? 'opening' : 'open';
    if (overdue) return this.lost(STOPPED);
    if (!this.lastEnd) return 'unknown';
    return this.lastEnd === 'closed' ? 'opening' : 'closing';
  }

  private lost(fault: string): Position {
    this.fault = fault;
    return 'unknown';
  }
}
