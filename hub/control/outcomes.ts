import type { MovementOutcome } from '../../domain/movement';
import { SECOND } from '../../domain/time';
import { isPassive } from '../wiring';
import type { Parts } from './parts';

/** How long a barrier is given to start moving, or to shut behind an opening that has ended. */
const SETTLE_MS = 15 * SECOND;

/** An opening whose outcome is to be reported. */
export interface WatchedOpening {
  /** The id of the read, event or command that asked for it. */
  id: string;
  /** Whether the hub still keeps the barrier open for it. */
  lasts(): boolean;
  /** False where the vehicles that follow get movements of their own. */
  awaitsVehicle(): boolean;
  /** Whether the loop has seen its vehicle arrive. */
  hasVehicle(): boolean;
  vehicleCame(): void;
}

interface Watch {
  opening: WatchedOpening;
  since: number;
  endedAt: number | null;
  /** The switches saw it open or, with none, no relay says otherwise. */
  opened: boolean;
  /** A relay that opens it was seen to switch, or none reports. */
  released: boolean;
  /** `Travel.missed` is no longer that of an earlier opening. */
  driven: boolean;
  /** A door contact saw someone go through. */
  entered: boolean;
}

/** Follows each opening until the sensors have told all that they can, and reports that once. */
export class Outcomes {
  private watches: Watch[] = [];
  private wasClosed: boolean;

  constructor(
    private readonly parts: Parts,
    private readonly report: (id: string, outcome: MovementOutcome) => void,
  ) {
    this.wasClosed = parts.travel.position === 'closed';
  }

  /** To be called before the relay is switched, since a quick door opens before the write is confirmed. */
  watch(opening: WatchedOpening): void {
    const { travel, scheduler } = this.parts;
    this.watches.push({
      opening,
      since: scheduler.now,
      endedAt: null,
      opened: travel.sensed && travel.position === 'opening',
      released: false,
      driven: false,
      entered: false,
    });
  }

  /** The opening was refused after all, and is reported as that. */
  cancel(id: string): void {
    this.watches = this.watches.filter(({ opening }) => opening.id !== id);
  }

  /** A vehicle that slips through as the barrier closes is still the one that it was opened for. */
  lateVehicle(): void {
    this.watches
      .find(({ opening }) => opening.awaitsVehicle() && !opening.hasVehicle())
      ?.opening.vehicleCame();
  }

  review(wantsOpen: boolean): void {
    this.observe();
    this.watches = this.watches.filter(watch => {
      const outcome = this.verdict(watch, wantsOpen);
      if (outcome) this.report(watch.opening.id, outcome);
      return !outcome;
    });
  }

  private observe(): void {
    const { wiring, travel, drive } = this.parts;
    const { position, sensed } = travel;
    if (position === 'unknown') return;
    const left = this.wasClosed && position !== 'closed';
    this.wasClosed = position === 'closed';
    for (const watch of this.watches) {
      watch.driven ||= travel.missed !== 'open';
      watch.released ||= drive.releases;
      watch.opened ||= sensed ? left || position === 'open' : watch.released;
    }
    const first = this.watches.find(({ opening }) => opening.awaitsVehicle());
    if (first && left && sensed && isPassive(wiring.type)) first.entered = true;
  }

  private verdict(watch: Watch, wantsOpen: boolean): MovementOutcome | null {
    const { wiring, travel, loop, scheduler } = this.parts;
    const { opening, opened } = watch;
    if (watch.entered) return 'passed';
    if (!opening.lasts()) watch.endedAt ??= scheduler.now;
    const { endedAt } = watch;
    const passive = isPassive(wiring.type);
    if (!opened) {
      if (watch.driven && travel.missed === 'open') return 'did_not_open';
      if (endedAt === null || !scheduler.passed(watch.since + SETTLE_MS))
        return null;
      if (passive && watch.released) return 'nobody_passed';
      if (!wantsOpen) travel.failedToOpen();
      return 'did_not_open';
    }
    if (!loop.wired || !opening.awaitsVehicle()) return 'opened';
    const settled =
      endedAt !== null &&
      (wantsOpen ||
        travel.position === 'closed' ||
        scheduler.passed(endedAt + SETTLE_MS));
    if (opening.hasVehicle())
      return settled || !loop.hasVehicle ? 'passed' : null;
    if (!settled) return null;
    return loop.fault ? 'opened' : 'nobody_passed';
  }
}
