import type { BarrierType } from '../domain/barrier';
import type { Clock } from '../domain/clock';
import {
  dialBackend,
  SimulatedHub,
  uploadToBackend,
  type Presented,
  type SimulatedBarrier,
} from '../hub';
import { DrawnCamera } from './camera';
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
      const address = {
        url: backend.url,
        ca: backend.ca,
        key: keys[hubName] ?? '',
      };
      const cameras = new Map(
        barriers
          .filter(({ camera }) => camera)
          .map(({ channel }) => [channel, new DrawnCamera()]),
      );
      const hub = new SimulatedHub({
        clock: this.clock,
        dial: dialBackend(address),
        upload: uploadToBackend(address),
        identity: { serial: `SIM-${1001 + this.hubs.length}` },
        channels: Object.fromEntries(
          barriers.map(({ channel, type, outputs, hardware }) => [
            channel,
            {
              type,
              outputs: outputs?.map(output => output.name),
              camera: cameras.get(channel)?.still,
              ...hardware,
            },
          ]),
        ),
      });
      this.hubs.push({ name: hubName, hub });
      for (const { name, type, channel } of barriers) {
        const camera = cameras.get(channel);
        camera?.watch(hub.barrier(channel));
        this.machines.push({
          name,
          type,
          hubName,
          barrier: hub.barrier(channel),
          present: read => {
            camera?.see(read);
            return hub.present(channel, read);
          },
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
