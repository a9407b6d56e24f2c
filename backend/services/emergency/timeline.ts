import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import type { UnsecuredCause } from '../../../domain/emergency';
import { MINUTE, SECOND } from '../../../domain/time';
import type { Context } from '../../context';
import {
  deleteRows,
  insert,
  updateRows,
  type Change,
} from '../../database/change';
import type { EmergencyEntryRow } from '../../database/tables/site';
import { newId } from '../../newId';
import type { Backlog } from '../backlog';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from './activeLocks';

interface Deps {
  states: BarrierStates;
  activeLocks: ActiveLocks;
  backlog: Backlog;
}

type Entry = Pick<EmergencyEntryRow, 'at' | 'kind'> &
  Partial<
    Pick<
      EmergencyEntryRow,
      'id' | 'by' | 'barrierName' | 'why' | 'note' | 'times'
    >
  > & {
    barrier?: Pick<Barrier, 'id' | 'name'>;
  };

/** The reports of one kind from one barrier under one lock. `id` and `times` are those of the latest entry. */
interface Series {
  count: number;
  heardAt: number;
  id: string;
  times: number;
  why?: UnsecuredCause | null;
}

/** Entries are saved late and together, so that writing them does not slow a lock that is still going out. */
const SAVE_AFTER_MS = 250;
const CHATTER_FROM = 4;
const CHATTER_WITHIN_MS = 10 * MINUTE;
/** A hub's status can overtake the event or acknowledgement that says why the barrier opened. */
const CAUSE_FOLLOWS_WITHIN_MS = 10 * SECOND;
/** These have an entry or a movement of their own. */
const OPENINGS: readonly (UnsecuredCause | null)[] = [
  'passage',
  'escape',
  'forced_open',
];

/** Every member passes through these on its way to being secured. */
function isOnItsWay({ emergency, link }: Barrier): boolean {
  return (
    emergency?.why === 'still_closing' ||
    (emergency?.why === 'no_answer' && link === 'connected')
  );
}

export function timelineEntry(
  emergencyId: string,
  { barrier, id = newId(), ...entry }: Entry,
): Change {
  return insert('emergencyEntries', {
    id,
    emergencyId,
    by: null,
    barrierId: barrier?.id ?? null,
    barrierName: barrier?.name ?? null,
    why: null,
    note: null,
    times: 1,
    ...entry,
  });
}

/** Records what hubs report under a lock. A report that keeps repeating replaces its last entry, and is counted there. */
export class Timeline {
  /** By the id of the entry that the change inserts, corrects or deletes. */
  private readonly unsaved = new Map<string, Change>();
  private readonly seriesByLock = new Map<string, Map<string, Series>>();
  private cancelSave: Cancel | undefined;
  private saving: Promise<unknown> | undefined;

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    const { states, activeLocks } = deps;
    states.on('barrier', (next, previous) => {
      if (!next.emergency) return;
      for (const { id, groupId } of activeLocks.over(next.id)) {
        const wasMember = !groupId || previous?.groupIds.includes(groupId);
        this.follow(id, next, wasMember ? previous : undefined);
      }
    });
    activeLocks.on('change', ({ id, releasedAt }) => {
      if (releasedAt !== null) this.seriesByLock.delete(id);
    });
  }

  /** `before` is left out for a barrier that is new to this lock. */
  follow(emergencyId: string, barrier: Barrier, before?: Barrier): void {
    const was = before?.emergency;
    const why = barrier.emergency?.why ?? null;
    if (was?.why === why && before?.link === barrier.link) return;
    const note = (kind: Entry['kind']): void =>
      this.note(emergencyId, {
        at: this.context.clock.now(),
        kind,
        barrier,
        why,
      });
    if (why === null) {
      if (!was?.secured) note('secured');
    } else if (was?.secured) note('unsecured');
    else if (was && OPENINGS.includes(why))
      this.explain(emergencyId, barrier.id, why);
    else if (!isOnItsWay(barrier)) note('not_secured');
  }

  private explain(
    emergencyId: string,
    barrierId: string,
    why: UnsecuredCause,
  ): void {
    const last = this.seriesByLock
      .get(emergencyId)
      ?.get(`unsecured ${barrierId}`);
    if (
      !last ||
      (last.why !== 'standing_open' && last.why !== 'vehicle_on_loop')
    )
      return;
    if (this.context.clock.monotonic() - last.heardAt > CAUSE_FOLLOWS_WITHIN_MS)
      return;
    last.why = why;
    this.unsaved.set(
      `cause ${last.id}`,
      updateRows('emergencyEntries', { id: last.id }, { why }),
    );
    this.saveSoon();
  }

  note(
    emergencyId: string,
    entry: Omit<Entry, 'id' | 'times'> & { barrier: Barrier },
  ): void {
    const { clock } = this.context;
    const all = this.seriesByLock.get(emergencyId) ?? new Map<string, Series>();
    const subject = entry.kind === 'not_secured' ? entry.why : entry.kind;
    const key = `${subject} ${entry.barrier.id}`;
    const last = all.get(key);
    const [id, heardAt, count] = [
      newId(),
      clock.monotonic(),
      (last?.count ?? 0) + 1,
    ];
    const isChatter =
      last &&
      count >= CHATTER_FROM &&
      heardAt - last.heardAt < CHATTER_WITHIN_MS;
    const times = isChatter ? last.times + 1 : 1;
    if (isChatter && !this.unsaved.delete(last.id))
      this.unsaved.set(
        last.id,
        deleteRows('emergencyEntries', { id: last.id }),
      );
    this.unsaved.set(id, timelineEntry(emergencyId, { id, times, ...entry }));
    this.seriesByLock.set(
      emergencyId,
      all.set(key, { count, heardAt, id, times, why: entry.why }),
    );
    this.saveSoon();
  }

  private saveSoon(): void {
    this.cancelSave ??= this.context.clock.after(
      SAVE_AFTER_MS,
      () => void this.save(),
    );
  }

  stop(): Promise<void> {
    return this.save();
  }

  async save(): Promise<void> {
    this.cancelSave?.();
    this.cancelSave = undefined;
    const changes = [...this.unsaved.values()];
    this.unsaved.clear();
    if (changes.length > 0)
      this.saving = this.deps.backlog
        .storeIfRoom(changes)
        .catch((err: unknown) =>
          this.context.log.error({ err }, 'emergency timeline not saved'),
        );
    // A reader of the record must also wait for a save that the timer began.
    await this.saving;
  }
}
