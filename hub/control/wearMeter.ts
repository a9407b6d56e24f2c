import type { TravelTime, Wear } from '../../domain/channelHealth';
import type { Position } from '../../domain/vocabulary';
import type { PersistentState } from '../persistentState';
import { isPassive, type Wiring } from '../wiring';
import type { End } from './travel';

/** The usual time is that of the first runs. A moving average would follow the wear that it should show. */
const RUNS = { least: 5, most: 25 };

interface Runs {
  lastMs: number;
  firstMs: number[];
}

interface Saved {
  cycles: number;
  /** The `travelSeconds` under which the runs were timed. Changing it starts the timing afresh. */
  travelMs: number;
  runs: Partial<Record<End, Runs>>;
}

function travelTime({ lastMs, firstMs }: Runs): TravelTime {
  const median = [...firstMs].sort((a, b) => a - b)[
    Math.floor(firstMs.length / 2)
  ];
  return {
    lastMs,
    usualMs: firstMs.length >= RUNS.least ? (median ?? null) : null,
  };
}

/** Counts a barrier's cycles and times its runs from end to end, whoever moved it and with or without a link. */
export class WearMeter {
  report: Wear;
  private readonly saved: Saved;
  private readonly key: string;
  private readonly timed: boolean;
  private position: Position = 'unknown';
  private hasOpened = false;
  /** When it left an end, unless it has since turned back or been lost. */
  private leftAt: number | null = null;

  constructor(
    channel: string,
    { type, travelMs, position, inputs }: Wiring,
    private readonly persistent: PersistentState,
  ) {
    this.key = `wear/${channel}`;
    const saved = persistent.recall<Saved>(this.key);
    this.saved = {
      cycles: saved?.cycles ?? 0,
      travelMs,
      runs: saved?.travelMs === travelMs ? saved.runs : {},
    };
    this.timed =
      !isPassive(type) && Boolean(position ?? (inputs.closed && inputs.opened));
    this.report = this.describe();
  }

  notice(position: Position, now: number): void {
    const { position: before, leftAt } = this;
    if (position === before) return;
    this.position = position;
    const leaves =
      (before === 'closed' && position === 'opening') ||
      (before === 'open' && position === 'closing');
    this.leftAt = leaves && this.timed ? now : null;
    const arrives =
      (before === 'opening' && position === 'open') ||
      (before === 'closing' && position === 'closed');
    if (arrives && leftAt !== null) this.noteRun(position, now - leftAt);

    if (position === 'open' || (before === 'closed' && position === 'opening'))
      this.hasOpened = true;
    if (position === 'closed' && this.hasOpened) {
      this.hasOpened = false;
      this.saved.cycles += 1;
      this.persistent.keep(this.key, this.saved);
    }
    this.report = this.describe();
  }

  private noteRun(end: End, ms: number): void {
    const lastMs = Math.round(ms);
    const firstMs = [...(this.saved.runs[end]?.firstMs ?? []), lastMs];
    this.saved.runs[end] = { lastMs, firstMs: firstMs.slice(0, RUNS.most) };
  }

  private describe(): Wear {
    const { cycles, runs } = this.saved;
    return {
      cycles,
      opening: runs.open && travelTime(runs.open),
      closing: runs.closed && travelTime(runs.closed),
    };
  }
}
