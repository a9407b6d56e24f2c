import type { BarrierType } from '../domain/barrier';
import type { Clock } from '../domain/clock';
import {
  dialBackend,
  SimulatedHub,
  type Presented,
  type SimulatedBarrier,
} from '../hub';
import type { HubKeys } from './layOut';
import { named, type SitePlan } from './plan';

export interface Machine {
  name: string;
  type: BarrierType;
  hubName: string;
  barrier: SimulatedBarrier;
  /** Resolves to whether the barrier opened for it. */
  present(read: Presented): Promise<boolean>;
}

/** A site's hubs and their simulated barriers, found by name. */
export class Hardware {
  readonly hubs: { name: string; hub: SimulatedHub }[] = [];
  readonly machines: Machine[] = [];

  constructor(private readonly clock: Clock) {}

  connect(
    plan: SitePlan,
    keys: HubKeys,
    backend: { url: string; ca?: string },
  ): void {
    for (const { name: hubName, barriers } of plan.hubs) {
      const hub = new SimulatedHub({
        clock: this.clock,
        dial: dialBackend({
          url: backend.url,
          ca: backend.ca,
          key: keys[hubName] ?? '',
        }),
        identity: { serial: `SIM-${1001 + this.hubs.length}` },
        channels: Object.fromEntries(
          barriers.map(({ channel, type, outputs, hardware }) => [
            channel,
            { type, outputs: outputs?.map(output => output.name), ...hardware },
          ]),
        ),
      });
      this.hubs.push({ name: hubName, hub });
      for (const { name, type, channel } of barriers) {
        this.machines.push({
          name,
          type,
          hubName,
          barrier: hub.barrier(channel),
          present: read => hub.present(channel, read),
        });
      }
    }
  }

  hub(name: string): SimulatedHub {
    return named(this.hubs, name).hub;
  }

  machine(name: string): Machine {
    return named(this.machines, name);
  }

  async stop(): Promise<void> {
    await Promise.all(this.hubs.map(({ hub }) => hub.stop()));
  }
}
