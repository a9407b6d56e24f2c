import type { Signal } from '../signal';
import type { ReviewScheduler } from './reviewScheduler';

/** The safety loop. One that cannot be read counts as occupied; with none, the way counts as clear. */
export class Loop {
  private clearSince: number;

  constructor(
    private readonly input: Signal<boolean> | undefined,
    private readonly scheduler: ReviewScheduler,
  ) {
    this.clearSince = input ? scheduler.now : -Infinity;
  }

  get wired(): boolean {
    return this.input !== undefined;
  }

  get occupied(): boolean {
    return this.wired && this.input?.value !== false;
  }

  get hasVehicle(): boolean {
    return this.input?.value === true;
  }

  get fault(): string | null {
    return this.input?.value === null ? 'The safety loop cannot be read' : null;
  }

  /** To be called at each change of the input, however short. */
  changed(): void {
    this.clearSince = this.scheduler.now;
  }

  clearFor(ms: number): boolean {
    return !this.occupied && this.scheduler.passed(this.clearSince + ms);
  }
}
