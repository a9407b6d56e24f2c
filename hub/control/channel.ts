import type { Cancel, Clock } from '../../domain/clock';
import type { CommandReason } from '../../domain/command';
import type { HubPolicy, HubStatus, ToHubOf } from '../../domain/hubMessages';
import type { Link } from '../link/link';
import type { Outbox } from '../link/outbox';
import type { PersistentState } from '../persistentState';
import type { InputName, Wiring } from '../wiring';
import { Closer } from './closer';
import { Drive } from './drive';
import { Loop } from './loop';
import { Motion } from './motion';
import { ActivePolicy } from './activePolicy';
import { Outputs } from './outputs';
import { ReviewScheduler } from './reviewScheduler';
import type { Parts } from './parts';
import { Reads } from './reads';
import { Reporter } from './reporter';
import { Requests } from './requests';
import { Sensors } from './sensors';
import { Travel } from './travel';

export interface Surroundings {
  clock: Clock;
  memory: PersistentState;
  link: Link;
  outbox: Outbox;
}

/** The control of one barrier of any type: joins its points, its policy and the link. */
export class Channel {
  readonly reads: Reads;
  readonly orders: ActivePolicy;
  private readonly parts: Parts;
  private readonly closer: Closer;
  private readonly motion: Motion;
  private readonly requests: Requests;
  private readonly outputs: Outputs;
  private readonly sensors: Sensors;
  private readonly reporter: Reporter;
  private readonly watches: Cancel[] = [];
  private lastStatus = '';

  constructor(
    readonly name: string,
    wiring: Wiring,
    private readonly around: Surroundings,
  ) {
    const { clock, memory, link, outbox } = around;
    const owedKey = `owesClose/${name}`;
    const owesClose = memory.recall<boolean>(owedKey) ?? false;
    const pacer = new ReviewScheduler(clock, () => this.review());
    const travel = new Travel(wiring, pacer, owesClose ? 'open' : 'closed');
    this.orders = new ActivePolicy(name, memory, pacer, () =>
      outbox.hasClose(name),
    );
    this.parts = {
      wiring,
      pacer,
      travel,
      orders: this.orders,
      loop: new Loop(wiring.inputs.loop, pacer),
      drive: new Drive(wiring, travel, pacer),
    };
    this.reporter = new Reporter(name, link, outbox);
    this.closer = new Closer(this.parts, memory, owedKey, owesClose);
    this.motion = new Motion(this.parts, this.closer);
    this.requests = new Requests(this.parts, this.motion, this.reporter);
    this.reads = new Reads(
      this.parts,
      this.motion,
      this.reporter,
      link,
      outbox,
    );
    this.outputs = new Outputs(this.parts);
    this.sensors = new Sensors(this.parts);
    this.watchPoints();
    if (wiring.inputs.fire?.value) this.requests.fire(true);
    pacer.changed();
  }

  /** A new connection knows nothing yet. */
  reportAfresh(): void {
    this.lastStatus = '';
    this.sensors.forget();
    this.parts.pacer.changed();
  }

  takePolicy(policy: HubPolicy | null, backendNow: number): void {
    const { orders } = this;
    const { lock, policy: before } = orders;
    orders.take(policy, backendNow);
    if (orders.lock !== 'none') {
      this.closer.restUntil(0);
      if (orders.lock !== lock) {
        this.closer.lockAsked();
        this.outputs.lockAsked();
      }
    }
    if (orders.held && policy?.holdOpenUntil !== before?.holdOpenUntil)
      this.motion.holdArrived();
    this.parts.pacer.changed();
  }

  /** Null when it was carried out, or needs only the policy that follows; otherwise why not. */
  async obey(
    command: ToHubOf<'command'>,
    msLeft: number,
  ): Promise<CommandReason | null> {
    const { pacer, loop } = this.parts;
    const { action, pulseMs } = command;
    const direction = command.direction ?? 'none';
    const output = command.outputName ?? '';
    const deadline = pacer.now + msLeft;
    if (!this.orders.policy) return 'unknown_channel';
    switch (action) {
      case 'open':
        return this.motion.admit('operator', direction, deadline);
      case 'emergency_passage':
        return this.motion.admit('emergency', direction, deadline);
      case 'convoy_on':
        if (!loop.wired) return this.orders.lockReason ?? 'no_loop';
        return this.motion.admit('convoy', direction, deadline);
      case 'close':
        return this.motion.close();
      case 'output_on':
        return pulseMs
          ? this.outputs.pulse(output, pulseMs)
          : this.outputs.refusal(output, true);
      case 'output_off':
        return this.outputs.refusal(output, false);
      case 'lock':
      case 'emergency_lock':
        this.closer.tryAgain();
        pacer.changed();
        return null;
      default:
        return null;
    }
  }

  /** Ends a pulse that the hub is timing, and leaves every other relay as it is. */
  async stop(): Promise<void> {
    for (const cancel of this.watches) cancel();
    this.parts.pacer.stop();
    await Promise.all([this.parts.drive.rested(), this.outputs.rested()]);
  }

  private watchPoints(): void {
    const { wiring, pacer, loop } = this.parts;
    const relays = [
      ...Object.values(wiring.relays),
      ...wiring.outputs.values(),
    ];
    const signals = [
      ...Object.values(wiring.inputs),
      ...Object.values(wiring.sensors),
      ...relays.flatMap(relay => [relay.state, relay.trouble]),
      ...wiring.troubles,
      wiring.position,
      this.around.memory.trouble,
    ];
    for (const signal of signals)
      if (signal) this.watches.push(signal.watch(pacer.changed));
    if (wiring.inputs.loop)
      this.watches.push(wiring.inputs.loop.watch(() => loop.changed()));
    this.onEdge('loop', on => {
      this.closer.tryAgain();
      if (on) this.requests.vehicleOnLoop();
    });
    this.onEdge('exit', on => this.requests.exitLoop(on));
    this.onEdge('exitButton', on => on && this.requests.exitButton());
    this.onEdge('keySwitch', on => on && this.requests.keySwitch());
    this.onEdge('fire', on => this.requests.fire(on));
    this.onEdge('panic', on => on && this.reporter.alarm('panic'));
  }

  /** An input that cannot be read keeps its last level, so a device's return is no new request. */
  private onEdge(name: InputName, handle: (on: boolean) => unknown): void {
    const input = this.parts.wiring.inputs[name];
    if (!input) return;
    let level = input.value ?? false;
    this.watches.push(
      input.watch(value => {
        if (value === null || value === level) return;
        level = value;
        handle(value);
      }),
    );
  }

  private review(): void {
    const { link } = this.around;
    this.parts.travel.review();
    if (this.closer.noticeForcing(this.motion.wantsOpen))
      this.reporter.alarm('forced_open');
    this.requests.review();
    this.motion.review();
    this.outputs.review();
    this.reads.review();

    const status = this.status();
    const text = JSON.stringify(status);
    if (text !== this.lastStatus) link.send(status);
    this.lastStatus = text;
    for (const reading of this.sensors.due())
      link.send({ type: 'reading', channel: this.name, ...reading });
  }

  private status(): HubStatus {
    const { travel, loop, drive } = this.parts;
    const { lock } = this.orders;
    // A locked barrier that is released, or about to leave its switch, must not pass for secured.
    const released =
      lock !== 'none' &&
      (this.motion.wantsOpen || travel.heading === 'open' || drive.holding);
    return {
      type: 'status',
      channel: this.name,
      position:
        released && travel.position === 'closed' ? 'opening' : travel.position,
      lock,
      sensed: travel.sensed,
      loopOccupied: loop.wired ? loop.occupied : undefined,
      exitWaiting: this.requests.exitWaiting,
      fire: this.motion.fire,
      fault: this.fault(),
      outputs: this.outputs.states,
    };
  }

  private fault(): string | null {
    const { wiring, travel, loop } = this.parts;
    return (
      wiring.troubles.find(trouble => trouble.value)?.value ??
      (wiring.inputs.fault?.value
        ? 'The gate operator reports a fault'
        : null) ??
      travel.fault ??
      loop.fault ??
      (wiring.inputs.fire?.value === null
        ? 'The fire input cannot be read'
        : null) ??
      this.closer.fault ??
      this.around.memory.trouble.value
    );
  }
}
