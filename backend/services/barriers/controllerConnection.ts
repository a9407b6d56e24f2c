import type { Barrier, BarrierSetup, Link } from '../../../domain/barrier';
import type { Clock } from '../../../domain/clock';
import type { Controller } from '../../../domain/controller';
import type { CopyStatus } from '../../../domain/copy/status';
import type { FromHubOf, HubStatus } from '../../../domain/hubMessages';
import {
  DAY,
  OFFLINE_AFTER_MS,
  SECOND,
  SILENT_AFTER_MS,
  toIso,
} from '../../../domain/time';

export interface ChannelReport {
  status: HubStatus;
  exitWaitingSince: number | null;
}

/** What is known of a hub's copy. Before the first is whole, it has no barriers. */
export interface HeldCopy {
  upToDate: boolean;
  /** Null where that is not known. */
  offlineDays: number | null;
  /** By channel, the barriers at which it decides. */
  decidesAt: Readonly<Record<string, string>>;
}

export interface SavedConnection {
  identity: Pick<Controller, 'model' | 'serial' | 'firmware' | 'channels'>;
  lastSeen: number | null;
  copyAsOf?: number | null;
  reports: ChannelReport[];
}

const NEVER_SEEN: SavedConnection = {
  identity: { model: null, serial: null, firmware: null, channels: [] },
  lastSeen: null,
  reports: [],
};
const MAX_CHANNELS = 2000;
/** A hub has the new date after its next ping, or else has redialled within this time. */
const OLD_DATE_LASTS_MS = 30 * SECOND;

/** What one controller has said, and how long ago. */
export class ControllerConnection {
  identity: SavedConnection['identity'];
  lastSeen: number | null;
  /** Null for a hub that has not asked for one. */
  copy: HeldCopy | null = null;
  /** When the hub was last heard on a connection that had brought its copy up to date. */
  copyAsOf: number | null;
  private copyInStep = false;
  private heardAt: number;
  private greeted = false;
  /** The latest steps of the server's date, each with the monotonic time at which it was noticed. */
  private dateSteps: { by: number; at: number }[] = [];
  private readonly reports: Map<string, ChannelReport>;
  /** The channels whose last status came over the present connection. */
  private readonly fresh = new Set<string>();

  constructor(
    private readonly clock: Clock,
    saved: SavedConnection = NEVER_SEEN,
  ) {
    this.identity = saved.identity;
    this.lastSeen = saved.lastSeen;
    this.copyAsOf = saved.copyAsOf ?? null;
    this.reports = new Map(
      saved.reports.map(report => [report.status.channel, report]),
    );
    const unseenFor =
      saved.lastSeen === null
        ? Infinity
        : Math.max(0, clock.now() - saved.lastSeen);
    this.heardAt = clock.monotonic() - unseenFor;
  }

  get link(): Link {
    const unheardFor = this.clock.monotonic() - this.heardAt;
    if (unheardFor > OFFLINE_AFTER_MS) return 'offline';
    return this.greeted && unheardFor <= SILENT_AFTER_MS
      ? 'connected'
      : 'silent';
  }

  heard(): void {
    const [now, at] = [this.clock.now(), this.clock.monotonic()];
    const by = now - (this.lastSeen ?? now) - (at - this.heardAt);
    if (Number.isFinite(by) && Math.abs(by) > SECOND)
      this.dateSteps = [{ by, at }, ...this.dateSteps.slice(0, 3)];
    this.heardAt = at;
    this.lastSeen = now;
    if (this.copyInStep) this.copyAsOf = now;
  }

  copyStored(ok: boolean): void {
    this.copyInStep = ok;
    if (ok) this.copyAsOf = this.lastSeen;
  }

  copyStatus(): CopyStatus | null {
    return (
      this.copy && {
        upToDate: this.copy.upToDate,
        asOf: toIso(this.copyAsOf),
        lapsesAt: toIso(this.copyLapsesAt),
      }
    );
  }

  offlineAt({ id, channel }: BarrierSetup): Barrier['offline'] {
    if (this.copy?.decidesAt[channel] !== id)
      return { does: 'exit_only', until: null };
    const until = this.link === 'connected' ? null : this.copyLapsesAt;
    return { does: 'permissions', until: toIso(until) };
  }

  get copyLapsesAt(): number | null {
    const days = this.copy?.offlineDays;
    return days && this.copyAsOf !== null ? this.copyAsOf + days * DAY : null;
  }

  /** What a time from this hub may mean: it takes the date from the backend, and lags behind a step of it. */
  possibleTimes(time: number): number[] {
    const since = this.clock.monotonic() - OLD_DATE_LASTS_MS;
    const times = [time];
    for (const { by, at } of this.dateSteps)
      if (at >= since) times.push((time += by));
    return times;
  }

  greet({ model, serial, firmware, channels }: FromHubOf<'hello'>): void {
    this.identity = {
      model: model ?? null,
      serial: serial ?? null,
      firmware: firmware ?? null,
      channels: channels.map(each => ({
        ...each,
        outputs: each.outputs ?? [],
      })),
    };
    this.greeted = true;
  }

  disconnect(): void {
    this.greeted = false;
    this.copyInStep = false;
    this.fresh.clear();
  }

  /** Its key was replaced, so there is no return to wait for. */
  cutOff(): void {
    this.heardAt = -Infinity;
  }

  record(status: HubStatus): void {
    const previous = this.reports.get(status.channel);
    if (!previous && this.reports.size >= MAX_CHANNELS) return;
    const exitWaitingSince = status.exitWaiting
      ? (previous?.exitWaitingSince ?? this.clock.now())
      : null;
    this.reports.set(status.channel, { status, exitWaitingSince });
    this.fresh.add(status.channel);
  }

  lastReport(channel: string): ChannelReport | undefined {
    return this.reports.get(channel);
  }

  freshStatus(channel: string): HubStatus | null {
    return this.fresh.has(channel)
      ? (this.reports.get(channel)?.status ?? null)
      : null;
  }

  toSaved(): SavedConnection {
    return {
      identity: this.identity,
      lastSeen: this.lastSeen,
      copyAsOf: this.copyAsOf,
      reports: [...this.reports.values()],
    };
  }
}
