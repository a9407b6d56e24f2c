import type { Clock } from '../../domain/clock';

interface Timer {
  due: number;
  run: () => void;
  repeat?: number;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private elapsed = 0;
  private epoch: number;
  private readonly timers = new Set<Timer>();

  constructor(start = '2027-01-06T13:00:00Z') {
    this.epoch = Date.parse(start);
  }

  now = () => this.epoch + this.elapsed;
  monotonic = () => this.elapsed;
  after = (ms: number, run: () => void) =>
    this.add({ due: this.elapsed + ms, run });
  every = (ms: number, run: () => void) =>
    this.add({ due: this.elapsed + ms, run, repeat: ms });

  /** Lets time pass, firing timers in order. `settle` runs after each, so that messages can travel. */
  async advance(ms: number, settle = () => new Promise<unknown>(setImmediate)) {
    const end = this.elapsed + ms;
    for (let timer = this.next(end); timer; timer = this.next(end)) {
      this.elapsed = Math.max(this.elapsed, timer.due);
      if (timer.repeat) timer.due += timer.repeat;
      else this.timers.delete(timer);
      timer.run();
      await settle();
    }
    this.elapsed = end;
  }

  /** Changes the date, as an administrator or NTP would, without any time passing. */
  setDate(date: string | number) {
    this.epoch = new Date(date).getTime() - this.elapsed;
  }

  private add(timer: Timer) {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  private next(end: number) {
    let first: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.due <= end && (!first || timer.due < first.due)) first = timer;
    }
    return first;
  }
}
