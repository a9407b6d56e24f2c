import type { Cancel, Clock } from '../../domain/clock';
import { Signal } from '../signal';
import type { Relay } from '../wiring';

export type RelayAction = 'on' | 'off' | 'pulse';

/** A relay on a module that times its own pulses. */
export class SimulatedRelay implements Relay {
  readonly state = new Signal(false);
  /** It accepts writes and stays as it is. */
  jammed = false;
  pulses = 0;
  private cancelPulse: Cancel | undefined;

  constructor(
    readonly trouble: Signal<string>,
    private readonly clock: Clock,
    private readonly onWrite: (action: RelayAction) => void,
  ) {}

  readonly set = async (on: boolean): Promise<void> => {
    this.write(on ? 'on' : 'off');
  };

  readonly pulse = async (ms: number): Promise<void> => {
    this.write('pulse');
    this.pulses += 1;
    this.cancelPulse = this.clock.after(ms, () => {
      if (!this.jammed) this.state.set(false);
    });
  };

  private write(action: RelayAction): void {
    if (this.trouble.value) throw new Error(this.trouble.value);
    this.onWrite(action);
    if (this.jammed) return;
    this.cancelPulse?.();
    this.state.set(action !== 'off');
  }
}
