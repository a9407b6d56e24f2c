import type { Link } from '../../../domain/barrier';
import type { Clock } from '../../../domain/clock';
import type { Controller } from '../../../domain/controller';
import type { FromHubOf, HubStatus } from '../../../domain/hubMessages';
import { OFFLINE_AFTER_MS, SILENT_AFTER_MS } from '../../../domain/time';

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

/** What one controller has said, and how long ago. */
export class ControllerConnection {
  identity: SavedConnection['identity'];
  lastSeen: number | null;
  private heardAt: number;
  private greeted = false;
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
    this.heardAt = this.clock.monotonic();
    this.lastSeen = this.clock.now();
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
