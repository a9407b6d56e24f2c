import type { Cancel, Clock } from '../../domain/clock';
import { SECOND } from '../../domain/time';
import type { Signal } from '../signal';
import type { Relay } from '../wiring';

/** Long enough for the hub to restart without the gate noticing. */
const HOLD_MS = 30 * SECOND;
const RENEW_MS = 5 * SECOND;

type TimingRelay = Relay & Required<Pick<Relay, 'pulse' | 'endTimer'>>;

export function canTimeHold(relay: Relay | undefined): relay is TimingRelay {
  return Boolean(relay?.set && relay.pulse && relay.endTimer);
}

/**
 * Holds a relay by a timer in its device, which the hub keeps renewing, so that a dead hub
 * does not leave the gate open. During a fire the relay is latched, with no timer.
 */
export class TimedHold {
  readonly relay: Relay;
  /** Null until the first write: a relay that is found made is kept so. */
  private wanted: boolean | null = null;
  private burning = false;
  /** The last confirmed write that made the relay. */
  private made: { at: number; latched: boolean } | null = null;
  private writes: Promise<unknown> = Promise.resolve();
  private cancels: Cancel[] = [];

  constructor(
    private readonly device: TimingRelay,
    private readonly fire: Signal<boolean> | undefined,
    private readonly clock: Clock,
  ) {
    this.relay = {
      ...device,
      set: on => {
        this.wanted = on;
        return this.inTurn(() => this.write(on));
      },
      pulse: ms => {
        this.wanted = false;
        return this.inTurn(() => device.pulse(ms));
      },
    };
  }

  start(): void {
    const renew = (): void =>
      // The device logs a failed write, and the next renewal or the control logic repeats it.
      void this.inTurn(() => this.renew()).catch(() => undefined);
    this.cancels = [this.clock.every(RENEW_MS, renew)];
    // A fire input that cannot be read keeps its last level.
    const noteFire = (): void => {
      this.burning = this.fire?.value ?? this.burning;
      renew();
    };
    if (this.fire) this.cancels.push(this.fire.watch(noteFire));
    noteFire();
  }

  stop(): void {
    for (const cancel of this.cancels) cancel();
  }

  /** Never makes a relay that has dropped: only the control logic knows whether it is still wanted. */
  private async renew(): Promise<void> {
    const { state, trouble } = this.device;
    const { made } = this;
    const lapsed =
      made && !made.latched && this.clock.monotonic() - made.at >= HOLD_MS;
    // A report from before the timer ran out proves nothing; the next one does.
    if (trouble.value || (state && lapsed)) {
      this.made = null;
      return;
    }
    if (this.wanted === false || !(state ? state.value : made)) return;
    if (!(made?.latched && this.burning)) await this.write(true);
  }

  private async write(on: boolean): Promise<void> {
    const latched = this.burning;
    const at = this.clock.monotonic();
    await (on && !latched
      ? this.device.pulse(HOLD_MS)
      : this.device.endTimer(on));
    this.made = on ? { at, latched } : null;
  }

  private inTurn(write: () => Promise<void>): Promise<void> {
    const done = this.writes.then(write);
    this.writes = done.catch(() => undefined);
    return done;
  }
}
