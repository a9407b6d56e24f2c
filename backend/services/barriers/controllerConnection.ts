import type { Link } from '../../../domain/barrier';
import type { Clock } from '../../../domain/clock';
import type { Controller } from '../../../domain/controller';
import type { FromHubOf, HubStatus } from '../../../domain/hubMessages';
import {
  OFFLINE_AFTER_MS,
  SECOND,
  SILENT_AFTER_MS,
} from '../../../domain/time';

export interface ChannelReport {
  status: HubStatus;
  exitWaitingSince: number | null;
}

export interface SavedConnection {
  identity: Pick<Controller, 'model' | 'serial' | 'firmware' | 'channels'>;
  lastSeen: number | null;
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
      reports: [...this.reports.values()],
    };
  }
}
