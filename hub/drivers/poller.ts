import type { Cancel } from '../../domain/clock';
import { causeOf } from '../log';
import { Signal } from '../signal';
import { RECONNECT_MS, Refused, silence, type DeviceContext } from './device';

/** Shelly locks a client out after ten failed sign-ins in ten minutes; these pauses allow nine. */
const REFUSED_PAUSES_MS = [0, 15_000, 30_000, 60_000];
const LONGEST_PAUSE_MS = 120_000;

export interface Polled<Line> {
  everyMs: number;
  connect(): Line;
  ask(line: Line): Promise<void>;
  /** Makes all of the device's values unknown. */
  forget(): void;
}

/** Keeps a connection to a device, and asks it at intervals. A device that fails twice running is in trouble. */
export class Poller<Line extends { end(): void }> {
  readonly trouble: Signal<string>;
  private line: Line | null = null;
  private cancelNext: Cancel | undefined;
  private failures = 0;
  private refusals = 0;
  private stopped = false;

  constructor(
    private readonly context: DeviceContext,
    private readonly device: Polled<Line>,
  ) {
    this.trouble = new Signal(silence(context.name));
  }

  async start(): Promise<void> {
    const { name, clock, log } = this.context;
    const line = (this.line ??= this.device.connect());
    let pause = this.device.everyMs;
    try {
      await this.device.ask(line);
      this.failures = 0;
      this.refusals = 0;
      this.trouble.set(null);
    } catch (error) {
      line.end();
      this.line = null;
      this.failures += 1;
      pause = this.failures === 1 ? 0 : RECONNECT_MS;
      let trouble = silence(name);
      if (error instanceof Refused) {
        pause = REFUSED_PAUSES_MS[this.refusals++] ?? LONGEST_PAUSE_MS;
        trouble = `Device ${name} refuses the hub`;
      }
      const news =
        this.failures === 2 ||
        (this.failures > 2 && trouble !== this.trouble.value);
      if (news && !this.stopped) {
        log.warn(`${trouble}: ${causeOf(error)}`);
        this.trouble.set(trouble);
        this.device.forget();
      }
    }
    if (!this.stopped)
      this.cancelNext = clock.after(pause, () => void this.start());
  }

  /** On the present connection or not at all. */
  async write(request: (line: Line) => Promise<unknown>): Promise<void> {
    try {
      if (!this.line) throw new Error('not connected');
      await request(this.line);
    } catch (error) {
      this.context.log.warn(
        `Device ${this.context.name} took no write: ${causeOf(error)}`,
      );
      throw error;
    }
  }

  stop(): void {
    this.stopped = true;
    this.cancelNext?.();
    this.line?.end();
  }
}
