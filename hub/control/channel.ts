import type { Cancel, Clock } from '../../domain/clock';
import type { CommandReason } from '../../domain/command';
import type { HubPolicy, ToHubOf } from '../../domain/hubMessages';
import type { Copy } from '../copy/copy';
import type { OfflineAccess } from '../copy/offlineAccess';
import type { PanicLock } from '../../domain/hubLocks';
import type { Lock } from '../../domain/vocabulary';
import type { Link } from '../link/link';
import type { Outbox } from '../link/outbox';
import type { PersistentState } from '../persistentState';
import type { Pictures } from '../pictures/pictures';
import type { TrustedTime } from '../time/trustedTime';
import type { InputName, Wiring } from '../wiring';
import { BreakInDetector } from './breakIn';
import { Closer } from './closer';
import { Drive } from './drive';
import { Loop } from './loop';
import { Motion } from './motion';
import { ActivePolicy } from './activePolicy';
import { OfflineModes } from './offlineModes';
import type { PanicLocks } from './panicLocks';
import { Outcomes } from './outcomes';
import { Outputs, type CommandAnswer } from './outputs';
import { ReviewScheduler } from './reviewScheduler';
import type { Parts } from './parts';
import type { PassageKind } from './passage';
import { Reads } from './reads';
import { Reporter } from './reporter';
import { Requests } from './requests';
import { StatusSender } from './statusSender';
import { Travel } from './travel';
import { WearMeter } from './wearMeter';

export interface ChannelDeps {
  clock: Clock;
  persistent: PersistentState;
  link: Link;
  pictures: Pictures;
  outbox: Outbox;
  panics: PanicLocks;
  /** What the hub locks by itself for this channel's panic input. */
  panicLockOf(channel: string): PanicLock | null;
  time: TrustedTime;
  copy: Copy;
  offline: OfflineAccess;
}

/** The control of one barrier of any type: joins its points, its policy and the link. */
export class Channel {
  readonly reads: Reads;
  readonly camera: Wiring['camera'];
  readonly policy: ActivePolicy;
  readonly modes: OfflineModes;
  private readonly parts: Parts;
  private readonly closer: Closer;
  private readonly breakIns: BreakInDetector;
  private readonly outcomes: Outcomes;
  private readonly motion: Motion;
  private readonly requests: Requests;
  private readonly outputs: Outputs;
  private readonly wear: WearMeter;
  private readonly reporter: Reporter;
  private readonly statusSender: StatusSender;
  private readonly watches: Cancel[] = [];
  private lastLock: Lock;

  constructor(
    readonly name: string,
    wiring: Wiring,
    private readonly deps: ChannelDeps,
  ) {
    const { clock, persistent, outbox, time, offline } = deps;
    const owedKey = `owesClose/${name}`;
    const owesClose = persistent.recall<boolean>(owedKey) ?? false;
    const scheduler = new ReviewScheduler(clock, () => this.review());
    const travel = new Travel(wiring, scheduler, owesClose ? 'open' : 'closed');
    this.modes = new OfflineModes(`rules/${name}`, persistent, scheduler, () =>
      deps.copy.time(),
    );
    this.policy = new ActivePolicy(
      name,
      persistent,
      scheduler,
      () => outbox.hasClose(name),
      this.modes,
      deps.panics,
    );
    this.lastLock = this.policy.lock;
    this.parts = {
      wiring,
      scheduler,
      travel,
      policy: this.policy,
      loop: new Loop(wiring.inputs.loop, scheduler),
      drive: new Drive(wiring, travel, scheduler),
    };
    this.reporter = new Reporter(name, this.policy, time, outbox);
    this.closer = new Closer(this.parts, persistent, owedKey, owesClose);
    this.breakIns = new BreakInDetector(this.parts);
    this.outcomes = new Outcomes(this.parts, (id, outcome) => {
      offline.concluded(id, outcome, wiring.type);
      this.reporter.outcome(id, outcome);
    });
    this.motion = new Motion(
      this.parts,
      this.closer,
      this.outcomes,
      this.breakIns,
    );
    this.requests = new Requests(this.parts, this.motion, this.reporter);
    this.reads = new Reads(this.parts, this.motion, this.reporter, deps);
    this.camera = wiring.camera;
    this.outputs = new Outputs(this.parts);
    this.wear = new WearMeter(name, wiring, persistent);
    this.statusSender = new StatusSender(name, this.parts, {
      link: deps.link,
      persistent,
      closer: this.closer,
      motion: this.motion,
      requests: this.requests,
      outputs: this.outputs,
      wear: this.wear,
    });
    this.watchPoints();
    if (wiring.inputs.fire?.value) this.requests.fire(true);
    scheduler.changed();
  }

  /** Sends the status and the readings again, for a new connection. */
  reportAfresh(): void {
    this.statusSender.forget();
    this.parts.scheduler.changed();
  }

  takePolicy(next: HubPolicy | null, backendNow: number): void {
    const { policy } = this;
    const before = policy.current;
    policy.take(next, backendNow);
    if (policy.lock !== 'none') this.closer.restUntil(0);
    if (policy.held && next?.holdOpenUntil !== before?.holdOpenUntil)
      this.motion.holdArrived();
    this.reconsider();
  }

  /** After a change to what the policy depends on: the link, or the hub's own locks. */
  reconsider(): void {
    const { lock } = this.policy;
    if (lock !== 'none' && lock !== this.lastLock) {
      this.closer.restUntil(0);
      this.closer.lockAsked();
      this.outputs.lockAsked();
    }
    this.lastLock = lock;
    this.parts.scheduler.changed();
  }

  async obey(
    command: ToHubOf<'command'>,
    msLeft: number,
  ): Promise<CommandAnswer> {
    const { action, outputName, pulseMs } = command;
    if (!this.policy.current) return { reason: 'unknown_channel' };
    return action === 'output_on' && pulseMs
      ? this.outputs.pulse(outputName ?? '', pulseMs)
      : { reason: await this.carryOut(command, msLeft) };
  }

  /** Ends a pulse that the hub is timing, and leaves every other relay as it is. */
  async stop(): Promise<void> {
    for (const cancel of this.watches) cancel();
    this.parts.scheduler.stop();
    await Promise.all([this.parts.drive.rested(), this.outputs.rested()]);
  }

  /** Null when it was carried out, or needs only the policy that follows; otherwise why not. */
  private async carryOut(
    command: ToHubOf<'command'>,
    msLeft: number,
  ): Promise<CommandReason | null> {
    const { scheduler, loop } = this.parts;
    const output = command.outputName ?? '';
    const admit = (kind: PassageKind): Promise<CommandReason | null> =>
      this.motion.admit({
        id: command.id,
        kind,
        direction: command.direction ?? 'none',
        deadline: scheduler.now + msLeft,
      });
    switch (command.action) {
      case 'open':
        return admit('operator');
      case 'emergency_passage':
        return admit('emergency');
      case 'convoy_on':
        if (!loop.wired) return this.policy.lockReason ?? 'no_loop';
        return admit('convoy');
      case 'close':
        return this.motion.close();
      case 'output_on':
        return this.outputs.refusal(output, true);
      case 'output_off':
        return this.outputs.refusal(output, false);
      case 'lock':
      case 'emergency_lock':
        this.closer.tryAgain();
        scheduler.changed();
        return null;
      default:
        return null;
    }
  }

  private watchPoints(): void {
    const { wiring, scheduler, loop } = this.parts;
    const relays = [
      ...Object.values(wiring.relays),
      ...wiring.outputs.values(),
    ];
    const signals = [
      ...Object.values(wiring.inputs),
      ...Object.values(wiring.sensors),
      ...relays.flatMap(relay => [relay.state, relay.trouble]),
      ...wiring.troubles,
      ...(wiring.readerProblems ?? []),
      wiring.position,
      this.deps.persistent.trouble,
      this.deps.time.trusted,
    ];
    for (const signal of signals)
      if (signal) this.watches.push(signal.watch(scheduler.changed));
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
    this.onEdge('panic', on => on && this.panic());
  }

  private panic(): void {
    const { deps, reporter, name } = this;
    deps.panics.press(reporter.panic(deps.panicLockOf(name)));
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
    this.policy.review(this.deps.link.isUp);
    this.parts.travel.review();
    this.wear.notice(this.parts.travel.position, this.parts.scheduler.now);
    if (this.breakIns.notice(this.motion.wantsOpen)) {
      this.reporter.forcedOpen(this.policy.lock);
      this.closer.forcedOpen();
    }
    this.requests.review();
    this.motion.review();
    this.outcomes.review(this.motion.wantsOpen);
    this.outputs.review();
    this.reads.review();
    this.statusSender.review();
  }
}
