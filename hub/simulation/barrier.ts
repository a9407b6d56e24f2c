import type { Clock } from '../../domain/clock';
import { NIGHT } from '../../domain/outputs';
import type { Position } from '../../domain/vocabulary';
import { Signal } from '../signal';
import {
  isPassive,
  type Relay,
  type RelayName,
  type SensorName,
  type Wiring,
} from '../wiring';
import { Mechanism } from './mechanism';
import { SimulatedRelay, type RelayAction } from './relay';
import { DRIVES, type SimulatedSetup, type SimulatedState } from './setup';

const TURN_MS = 2000;
const LONGEST_TRAVEL_MS = 60_000;

/** A gate operator with its relays, switches and loops. The control logic sees only its `wiring`. */
export class SimulatedBarrier {
  readonly wiring: Wiring;
  /** Called at every write that the hub makes. */
  onWrite: ((relay: string, action: RelayAction) => void) | undefined;
  private readonly mechanism: Mechanism;
  private readonly drive: keyof typeof DRIVES;
  private readonly contacts = new Map<string, SimulatedRelay>();
  private readonly unreachable = new Signal<string>();
  private readonly faultText = new Signal<string>();
  private readonly sensors = {
    noise_db: new Signal<number>(),
    air_quality_index: new Signal<number>(),
  };
  private readonly inputs = {
    loop: new Signal(false),
    exit: new Signal(false),
    fault: new Signal(false),
    fire: new Signal(false),
    panic: new Signal(false),
    keySwitch: new Signal(false),
  };
  private forced = false;
  private unattended = false;

  constructor(
    private readonly clock: Clock,
    setup: SimulatedSetup = {},
  ) {
    const {
      type = 'barrier',
      sensed = true,
      exitInput = true,
      relaysReport = true,
      travelMs = isPassive(type) ? 300 : 2000,
      loop = !isPassive(type),
    } = setup;
    this.drive =
      setup.drive ??
      (type === 'turnstile'
        ? 'counting'
        : type === 'door'
          ? 'hold'
          : 'open_close');
    this.mechanism = new Mechanism(clock, travelMs);
    const { opened, closed } = this.mechanism;
    const { loop: loopInput, exit, ...otherInputs } = this.inputs;
    const wired = (relay: Relay): Relay =>
      relaysReport ? relay : { ...relay, state: undefined };
    this.wiring = {
      type,
      travelMs: sensed ? LONGEST_TRAVEL_MS : travelMs,
      pulseMs: 500,
      selfProtecting: setup.selfProtecting ?? !loop,
      relays: Object.fromEntries(
        DRIVES[this.drive].map(name => [name, wired(this.motionRelay(name))]),
      ),
      outputs: new Map(
        [...new Set([NIGHT, ...(setup.outputs ?? [])])].map(name => [
          name,
          wired(this.relay(name)),
        ]),
      ),
      inputs: {
        ...otherInputs,
        ...(exitInput && { exit }),
        ...(loop && { loop: loopInput }),
        ...(sensed && { opened, closed }),
      },
      sensors: this.sensors,
      sensorEveryMs: 1000,
      camera: setup.camera,
      troubles: [this.unreachable, this.faultText],
    };
    this.sensors.noise_db.set(setup.sensors?.noise_db ?? null);
    this.sensors.air_quality_index.set(
      setup.sensors?.air_quality_index ?? null,
    );
  }

  /** Where it really is, whatever the hub believes. */
  get position(): Position {
    return this.mechanism.position;
  }

  /** Everything that a simulator page shows. */
  snapshot(): SimulatedState {
    const { loop, exit, fire, panic, keySwitch } = this.inputs;
    return {
      position: this.position,
      travelMs: this.mechanism.travelMs,
      loop: loop.value,
      exit: Boolean(exit.value),
      fire: Boolean(fire.value),
      panic: Boolean(panic.value),
      keySwitch: Boolean(keySwitch.value),
      forced: this.forced,
      unattended: this.unattended,
      fault: this.faultText.value,
      reachable: this.unreachable.value === null,
      sensors: {
        noise_db: this.sensors.noise_db.value,
        air_quality_index: this.sensors.air_quality_index.value,
      },
      relays: this.relays(),
    };
  }

  relays(): SimulatedState['relays'] {
    return Object.fromEntries(
      [...this.contacts].map(([name, { state, jammed, pulses }]) => [
        name,
        { on: Boolean(state.value), jammed, pulses },
      ]),
    );
  }

  /** `null` makes the loop unreadable. */
  setLoop(occupied: boolean | null): void {
    if (occupied && this.position === 'closing') this.mechanism.moveTo('open');
    this.inputs.loop.set(occupied);
    if (!occupied && this.drive === 'hold') this.fallShut();
  }

  /** A vehicle leaves the exit loop, if it was on it, and crosses the safety loop. */
  driveThrough(onLoopMs = 1000): void {
    this.setExit(false);
    this.setLoop(true);
    this.clock.after(onLoopMs, () => this.setLoop(false));
  }

  setExit(occupied: boolean): void {
    this.inputs.exit.set(occupied);
  }

  setFire(on: boolean): void {
    this.inputs.fire.set(on);
  }

  setPanic(on: boolean): void {
    this.inputs.panic.set(on);
  }

  setKeySwitch(on: boolean): void {
    this.inputs.keySwitch.set(on);
  }

  setFault(text: string | null): void {
    this.faultText.set(text);
    this.inputs.fault.set(text !== null);
  }

  setReachable(reachable: boolean): void {
    this.unreachable.set(reachable ? null : 'The relay module does not answer');
  }

  /** As a remote wired straight to the operator would. It stays open until this is called with false. */
  forceOpen(forced = true): void {
    this.forced = forced;
    if (forced) this.mechanism.moveTo('open');
    else this.shut();
  }

  /** Nobody is there to push a door or turnstile, so it stays shut when it is released. */
  setUnattended(unattended: boolean): void {
    this.unattended = unattended;
  }

  stopHalfWay(): void {
    this.mechanism.halt();
  }

  jam(relay: string, jammed = true): void {
    const contact = this.contacts.get(relay);
    if (!contact) throw new Error(`No relay is named ${relay}`);
    contact.jammed = jammed;
  }

  setSensor(kind: SensorName, value: number): void {
    this.sensors[kind].set(value);
  }

  /** The module loses power with the hub: every relay drops. */
  dropRelays(): void {
    for (const contact of this.contacts.values())
      if (!contact.jammed) contact.state.set(false);
  }

  private relay(name: string): SimulatedRelay {
    const relay = new SimulatedRelay(this.unreachable, this.clock, action =>
      this.onWrite?.(name, action),
    );
    this.contacts.set(name, relay);
    return relay;
  }

  private motionRelay(name: RelayName): SimulatedRelay {
    const relay = this.relay(name);
    relay.state.watch(on => {
      if (on) this.contactMade(name);
      else if (name === 'hold') this.fallShut();
    });
    return relay;
  }

  private contactMade(name: RelayName): void {
    const moving = this.position === 'opening' || this.position === 'closing';
    if (name === 'step' && moving) this.mechanism.halt();
    else if (name === 'close' || (name === 'step' && this.position === 'open'))
      this.shut();
    else if (name !== 'inhibit' && !this.unattended)
      this.mechanism.moveTo('open');
    if (name === 'open' && this.drive === 'counting')
      this.clock.after(TURN_MS, () => this.fallShut());
  }

  private fallShut(): void {
    if (!this.contacts.get('hold')?.state.value) this.shut();
  }

  private shut(): void {
    if (!this.forced && !this.inputs.loop.value)
      this.mechanism.moveTo('closed');
  }
}
