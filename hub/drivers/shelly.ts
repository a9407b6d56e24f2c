import { scaled } from '../config/values';
import { valueAt } from '../fieldPath';
import { derived, Signal } from '../signal';
import type { Relay } from '../wiring';
import type { Device, DeviceContext } from './device';
import { Poller } from './poller';
import { ShellyRpc } from './shellyRpc';
import { shellyPoints, type ShellySettings } from './shellySettings';

/** Changes arrive as notifications; asking only proves that the device is still there. */
const POLL_MS = 2000;

export class ShellyDevice implements Device {
  readonly trouble: Signal<string>;
  readonly defect = new Signal<string>();
  /** By path in the device's status, such as `input:0.state`. */
  private readonly fields = new Map<string, Signal<number>>();
  private readonly poller: Poller<ShellyRpc>;

  constructor(
    private readonly settings: ShellySettings,
    private readonly context: DeviceContext,
  ) {
    this.poller = new Poller(context, {
      everyMs: POLL_MS,
      connect: () =>
        new ShellyRpc(settings, context, status => this.merge(status, false)),
      ask: rpc =>
        rpc.call('Shelly.GetStatus', {}, status => this.merge(status, true)),
      forget: () => this.fields.forEach(field => field.set(null)),
    });
    this.trouble = this.poller.trouble;
  }

  relay(point: unknown): Relay {
    const id = shellyPoints.relay.parse(point).switch;
    const output = this.field(`switch:${id}.output`);
    const write = (on: boolean, seconds?: number): Promise<void> =>
      this.poller.write(rpc =>
        rpc.call('Switch.Set', { id, on, toggle_after: seconds }, () =>
          output.set(Number(on)),
        ),
      );
    return {
      trouble: this.trouble,
      state: derived(output, Boolean),
      set: on => write(on),
      endTimer: on => write(on),
      pulse:
        this.settings.pulse === 'device'
          ? ms => write(true, ms / 1000)
          : undefined,
    };
  }

  input(point: unknown): Signal<boolean> {
    return derived(
      this.field(`input:${shellyPoints.input.parse(point).input}.state`),
      Boolean,
    );
  }

  sensor(point: unknown): Signal<number> {
    const sensor = shellyPoints.sensor.parse(point);
    return derived(this.field(`input:${sensor.input}.percent`), value =>
      scaled(value, sensor),
    );
  }

  start(): void {
    void this.poller.start();
  }

  stop(): void {
    this.poller.stop();
  }

  private field(path: string): Signal<number> {
    const field = this.fields.get(path) ?? new Signal<number>();
    this.fields.set(path, field);
    return field;
  }

  /** A notification names only what changed. An input set up as a button has no state at all. */
  private merge(status: unknown, complete: boolean): void {
    let missing: string | undefined;
    for (const [path, field] of this.fields) {
      const value = valueAt(status, path);
      if (typeof value === 'boolean' || typeof value === 'number')
        field.set(Number(value));
      else if (complete || value === null) field.set(null);
      if (field.value === null) missing = path;
    }
    if (complete)
      this.defect.set(
        missing ? `Device ${this.context.name} reports no ${missing}` : null,
      );
  }
}
