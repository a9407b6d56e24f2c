import { isDeepStrictEqual } from 'node:util';
import { countsOf, type RollCallCounts } from '../../../domain/rollCall';
import type { Context } from '../../context';
import {
  afterwardsOrWhileWaiting,
  put,
  type Change,
} from '../../database/change';
import type {
  RollCallEntryRow,
  RollCallRow,
} from '../../database/tables/rollCalls';
import { idAt } from '../../newId';
import { describeEntry, newEntry, statusOf, withSightings } from './entries';
import type { OnSite } from './onSite';
import type { Sightings } from './sightings';

/** The entries of the roll call that is under way, in memory and written through. */
export class RunningRollCall {
  private readonly byId = new Map<string, RollCallEntryRow>();
  private readonly idByPerson = new Map<string | null, string>();
  private revision = 0;

  constructor(
    private readonly context: Context,
    private readonly onSite: OnSite,
    public row: RollCallRow,
    entries: readonly RollCallEntryRow[] = [],
  ) {
    for (const entry of entries) this.remember(entry);
  }

  entry(id: string): RollCallEntryRow | undefined {
    return this.byId.get(id);
  }

  entries(): RollCallEntryRow[] {
    return [...this.byId.values()];
  }

  counts(): RollCallCounts {
    return countsOf(this.entries().map(statusOf));
  }

  /** The entries that are new or differ, now that the readers have seen these people. */
  changedBy(
    sightings: Sightings,
    people: Iterable<string>,
  ): RollCallEntryRow[] {
    const { id, startedAt } = this.row;
    return [...people].flatMap(person => {
      const trail = sightings.of(person);
      const before = this.byId.get(this.idByPerson.get(person) ?? '');
      // The only passage that they were listed for did not open.
      if (!trail) return before ? { ...before, seenAs: 'probably_left' } : [];

      const [last] = trail.sightings;
      // As of the start, so that nobody stops being missed because time passes.
      const seenAs = this.onSite.seenAs(last, startedAt);
      if (before) {
        const after = withSightings(before, trail, seenAs);
        return isDeepStrictEqual(after, before) ? [] : after;
      }
      if (seenAs === 'left' || !this.onSite.isListed(trail)) return [];
      const origin = last.at > startedAt ? 'entered' : 'listed';
      return withSightings(
        newEntry(id, idAt(startedAt), origin),
        trail,
        seenAs,
      );
    });
  }

  /** `quietly` is for the first entries, which consoles fetch whole. */
  save(changed: readonly RollCallEntryRow[], quietly = false): Change[] {
    if (changed.length === 0) return [];
    const entries = changed.map(entry => ({
      ...entry,
      revision: ++this.revision,
    }));
    return [
      ...entries.map(entry =>
        put('rollCallEntries', ['rollCallId', 'id'], entry),
      ),
      afterwardsOrWhileWaiting(() => {
        for (const entry of entries) this.remember(entry);
        if (quietly) return;
        this.context.feed.publish({
          type: 'roll_call',
          id: this.row.id,
          entries: entries.map(describeEntry),
        });
      }),
    ];
  }

  private remember(entry: RollCallEntryRow): void {
    this.idByPerson.delete(this.entry(entry.id)?.person ?? null);
    this.idByPerson.set(entry.person, entry.id);
    this.byId.set(entry.id, entry);
    this.revision = Math.max(this.revision, entry.revision);
  }
}
