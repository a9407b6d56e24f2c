import type { Clock } from '../domain/clock';
import {
  HUB_PROTOCOL,
  type FromHubOf,
  type ToHub,
} from '../domain/hubMessages';
import type { OnSiteReleaseInput, PanicLock } from '../domain/hubLocks';
import { isWithin } from '../domain/hubRules';
import { Channel } from './control/channel';
import { Commands } from './control/commands';
import { Copy } from './copy/copy';
import { OfflineAccess } from './copy/offlineAccess';
import { PanicLocks } from './control/panicLocks';
import type { Dial } from './link/dial';
import { Link } from './link/link';
import { Outbox } from './link/outbox';
import type { Log } from './log';
import { PersistentState } from './persistentState';
import { Pictures } from './pictures/pictures';
import type { Upload } from './pictures/upload';
import type { Store } from './store';
import type { Machine } from './time/machine';
import { TrustedTime } from './time/trustedTime';
import type { Presented, Wiring } from './wiring';

export type Identity = Pick<
  FromHubOf<'hello'>,
  'model' | 'serial' | 'firmware'
>;

export interface HubOptions {
  identity: Identity;
  wirings: ReadonlyMap<string, Wiring>;
  machine: Machine;
  clock: Clock;
  store: Store;
  dial: Dial;
  upload?: Upload;
  log: Log;
}

export interface OnSiteRelease {
  /** The backend can be reached, so nothing was released. */
  linked: boolean;
  released: string[];
  /** The channels under a lock of the backend's, which only it can end. */
  stillLocked: string[];
}

/** One run of the hub: it controls its channels from the moment it is made, and dials the backend. */
export class Hub {
  readonly pictures: Pictures;
  private readonly channels = new Map<string, Channel>();
  private readonly persistent: PersistentState;
  private readonly time: TrustedTime;
  private readonly copy: Copy;
  private readonly link: Link;
  private readonly outbox: Outbox;
  private readonly panics: PanicLocks;
  private readonly commands: Commands;
  private flushing = false;
  private stopped = false;

  constructor({
    identity,
    wirings,
    machine,
    clock,
    store,
    dial,
    upload,
    log,
  }: HubOptions) {
    this.pictures = new Pictures(upload, clock, log);
    this.persistent = new PersistentState(store, clock, log, () =>
      this.flushSoon(),
    );
    this.time = new TrustedTime(clock, machine, this.persistent);
    this.copy = new Copy(store.copy, this.persistent, this.time, log);
    const offline = new OfflineAccess(this.copy, this.persistent, clock, log);
    const channels = [...wirings].map(([channel, { type, outputs }]) => ({
      channel,
      type,
      outputs: [...outputs.keys()],
    }));
    this.link = new Link({
      dial,
      clock,
      log,
      hello: () => ({
        type: 'hello',
        protocol: HUB_PROTOCOL,
        ...identity,
        channels,
        copy: { stamp: this.copy.stamp() },
      }),
      onQueued: () => this.flushSoon(),
      onOpened: () => {
        this.copy.connectionOpened();
        this.outbox.requeue(true);
        for (const channel of this.channels.values()) channel.reportAfresh();
      },
      onLost: () => this.reconsider(),
      onAnswered: (sentAt, now) => {
        this.time.set(now);
        this.copy.backendAnswered();
        offline.backendAnswered(this.outbox.size === 0);
        this.outbox.requeue(false);
        for (const channel of this.channels.values())
          channel.policy.answered(sentAt);
      },
      onMessage: message => this.receive(message),
    });
    this.outbox = new Outbox(this.persistent, this.link, clock, log);
    this.commands = new Commands(this.link, this.outbox);
    this.panics = new PanicLocks(
      this.outbox,
      clock,
      () => this.time.now(),
      () => this.reconsider(),
    );
    const deps = {
      panics: this.panics,
      panicLockOf: (channel: string) => this.panicLockOf(channel),
      clock,
      persistent: this.persistent,
      link: this.link,
      outbox: this.outbox,
      pictures: this.pictures,
      time: this.time,
      copy: this.copy,
      offline,
    };
    for (const [name, wiring] of wirings)
      this.channels.set(name, new Channel(name, wiring, deps));
    this.link.start();
  }

  get connected(): boolean {
    return this.link.isUp;
  }

  /** How many reports the backend has not yet stored. */
  get unreported(): number {
    return this.outbox.size;
  }

  /** Null while the hub has no time that it can trust. */
  now(): number | null {
    return this.time.now();
  }

  /** The site's time zone; null until a backend has told it. */
  timezone(): string | null {
    return this.link.timezone ?? this.copy.find('site', '')?.timezone ?? null;
  }

  /** Resolves to whether the barrier was opened for it. */
  async present(channel: string, read: Presented): Promise<boolean> {
    return (await this.channels.get(channel)?.reads.present(read)) ?? false;
  }

  /** Ends the hub's own panic locks. With a link that is for the desk to do. */
  releaseOnSite(input: OnSiteReleaseInput): OnSiteRelease {
    const linked = this.link.isUp;
    const covered = linked ? [] : this.panics.release(input);
    this.flush();
    const stillLocked = [...this.channels.values()]
      .filter(({ policy }) => policy.lock !== 'none')
      .map(({ name }) => name);
    const released = covered.filter(name => !stillLocked.includes(name));
    return { linked, released, stillLocked };
  }

  async stop(): Promise<void> {
    this.flush();
    this.link.stop();
    this.pictures.stop();
    this.time.stop();
    await Promise.all([
      ...[...this.channels.values()].map(channel => channel.stop()),
      this.copy.stop(),
    ]);
    await new Promise(resolve => process.nextTick(resolve));
    this.flush();
    this.persistent.stop();
    this.stopped = true;
  }

  private receive(message: Exclude<ToHub, { now: string }>): void {
    if (message.type === 'copy')
      return this.copy.take(message, answer => this.link.send(answer));
    const channel = this.channels.get(message.channel);
    const now = this.link.now() ?? Infinity;
    switch (message.type) {
      case 'policy':
        channel?.takePolicy(message.policy, now);
        if (
          this.persistent.lost &&
          [...this.channels.values()].every(({ policy }) => policy.known)
        )
          this.persistent.recovered();
        break;
      case 'rules':
        channel?.modes.takeRules(message.rules);
        break;
      case 'command':
        void this.commands.obey(message, channel, now);
        break;
      case 'decision':
        void channel?.reads.decided(message);
        break;
      case 'picture':
        this.pictures.answer(message, channel?.camera);
        break;
      case 'stored':
        if (this.outbox.hasClose(message.channel))
          channel?.policy.closeStored();
        this.outbox.remove(message);
        this.panics.stored(message.id);
        break;
    }
  }

  private reconsider(): void {
    for (const channel of this.channels.values()) channel.reconsider();
  }

  /** Null on a channel that is no barrier. One that has no rules yet locks itself. */
  private panicLockOf(pressed: string): PanicLock | null {
    const channel = this.channels.get(pressed);
    const target = channel?.modes.rules?.panicTarget;
    if (!target)
      return channel?.policy.current
        ? { target: null, channels: [pressed] }
        : null;
    const channels = [...this.channels.values()]
      .filter(({ modes: { rules } }) => rules && isWithin(target, rules))
      .map(({ name }) => name);
    return { target, channels };
  }

  /** Waits until all handlers of the current event have run, so that they share one commit and one frame. */
  private flushSoon(): void {
    if (this.flushing) return;
    this.flushing = true;
    queueMicrotask(() =>
      process.nextTick(() => {
        this.flushing = false;
        this.flush();
      }),
    );
  }

  /** Disk first: the backend hears of a lock only once a power cut cannot undo it. */
  private flush(): void {
    if (this.stopped) return;
    this.persistent.save();
    this.link.flush();
  }
}
