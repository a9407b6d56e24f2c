import type { BarrierType } from '../domain/barrier';
import type { Clock } from '../domain/clock';
import { SECOND } from '../domain/time';
import { pointsOf } from './config/rules';
import type { ChannelSettings, HubFile, Point } from './config/schema';
import { createDevice } from './drivers';
import type { Device } from './drivers/device';
import { canTimeHold, TimedHold } from './drivers/timedHold';
import type { Log } from './log';
import { httpCamera } from './pictures/camera';
import { Readers } from './readers';
import type { Presenter } from './readers/intake';
import { conditioned, type Signal } from './signal';
import { SimulatedBarrier } from './simulation/barrier';
import type { Relay, Wiring } from './wiring';

const TRAVEL_SECONDS: Record<BarrierType, number> = {
  barrier: 12,
  bollard: 15,
  gate: 60,
  door: 5,
  turnstile: 5,
};
const REQUESTS = ['exit', 'exitButton', 'panic', 'keySwitch'];
/** How long start-up waits for devices, so that a healthy site does not begin with a fault. */
const FIRST_CONTACT_MS = 3000;

function mapValues<From, To>(
  record: Record<string, From>,
  convert: (value: From, key: string) => To,
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value, key)]),
  );
}

/** The devices and readers of a hub file. Until `renewHolds` it only reads. */
export class Site {
  readonly wirings = new Map<string, Wiring>();
  readonly readers: Readers;
  private readonly devices = new Map<string, Device>();
  private readonly holds: TimedHold[] = [];

  constructor(
    file: HubFile,
    presenter: Presenter,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    for (const [name, settings] of Object.entries(file.devices)) {
      this.devices.set(name, createDevice(settings, { name, clock, log }));
    }
    this.readers = new Readers({
      readers: file.readers,
      hook: file.hook,
      devices: this.devices,
      presenter,
      clock,
      log,
    });
    for (const [name, channel] of Object.entries(file.channels)) {
      const wiring = channel.simulated
        ? this.simulate(name, channel)
        : this.withTimedHold(this.wire(name, channel));
      const readers = this.readers.troubles
        .filter(each => each.channel === name)
        .map(({ trouble }) => trouble);
      this.wirings.set(name, {
        ...wiring,
        camera: channel.camera && httpCamera(channel.camera),
        troubles: [...wiring.troubles, ...readers],
        readerProblems: this.readers.problems
          .filter(each => each.channel === name)
          .map(({ problem }) => problem),
      });
    }
  }

  /** Resolves when every device has answered, or has had its time. */
  async start(): Promise<void> {
    const parts = [...this.devices.values(), ...this.readers.lines];
    for (const part of parts) void part.start();
    await new Promise<void>(resolve => {
      const cancel = this.clock.after(FIRST_CONTACT_MS, resolve);
      const look = (): void => {
        if (parts.some(({ trouble }) => trouble.value)) return;
        cancel();
        resolve();
      };
      for (const { trouble } of parts) trouble.watch(look);
      look();
    });
    for (const [name, { trouble }] of this.devices) {
      trouble.watch(value => value || this.log.info(`Device ${name} answers`));
    }
  }

  /** Call it only once the control logic runs. */
  renewHolds(): void {
    for (const hold of this.holds) hold.start();
  }

  stop(): void {
    for (const hold of this.holds) hold.stop();
    this.readers.hook?.stop();
    for (const part of [...this.readers.lines, ...this.devices.values()])
      part.stop();
  }

  private simulate(
    name: string,
    { type, travelSeconds }: ChannelSettings,
  ): Wiring {
    this.log.warn(`Channel ${name} is simulated and moves nothing real`);
    return new SimulatedBarrier(this.clock, {
      type,
      travelMs: travelSeconds && travelSeconds * SECOND,
    }).wiring;
  }

  private wire(name: string, channel: ChannelSettings): Wiring {
    const { type, pulseMs, selfProtecting, relays, inputs, position } = channel;
    if ((relays.close || relays.step) && !inputs.loop && !selfProtecting) {
      this.log.warn(
        `Channel ${name} has no loop and is not selfProtecting, so the hub will never drive it shut`,
      );
    }
    const relay = (point: Point): Relay =>
      this.device(point).relay(point.address);
    const used = new Set(
      pointsOf(name, channel).map(point => this.device(point)),
    );
    return {
      type,
      pulseMs,
      selfProtecting,
      travelMs: (channel.travelSeconds ?? TRAVEL_SECONDS[type]) * SECOND,
      relays: mapValues(relays, relay),
      outputs: new Map(Object.entries(mapValues(channel.outputs, relay))),
      inputs: mapValues(inputs, (point, input) =>
        conditioned(
          this.device(point).input(point.address, REQUESTS.includes(input)),
          point,
          this.clock,
        ),
      ),
      position: position && this.device(position).position?.(position.address),
      sensors: mapValues(channel.sensors, point =>
        this.device(point).sensor(point.address),
      ),
      sensorEveryMs: channel.sensorSeconds * SECOND,
      troubles: [...used].flatMap(({ trouble, defect }): Signal<string>[] =>
        defect ? [trouble, defect] : [trouble],
      ),
    };
  }

  /** Letting go is safe only where the gate operator itself will not close on anyone. */
  private withTimedHold(wiring: Wiring): Wiring {
    const { relays, inputs, selfProtecting } = wiring;
    const name = relays.hold || relays.close || relays.step ? 'hold' : 'open';
    const relay = relays[name];
    if (!selfProtecting || !canTimeHold(relay)) return wiring;
    const hold = new TimedHold(relay, inputs.fire, this.clock);
    this.holds.push(hold);
    return { ...wiring, relays: { ...relays, [name]: hold.relay } };
  }

  private device({ device }: Point): Device {
    const found = this.devices.get(device);
    if (!found) throw new Error(`No device is named ${device}`);
    return found;
  }
}
