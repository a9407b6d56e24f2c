import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import { insert, type Change } from '../../database/change';
import type { EmergencyEntryRow } from '../../database/tables/site';
import type { Context } from '../../context';
import { newId } from '../../newId';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from './activeLocks';

type Entry = Pick<EmergencyEntryRow, 'at' | 'kind'> &
  Partial<Pick<EmergencyEntryRow, 'by' | 'barrierName' | 'why' | 'note'>> & {
    barrier?: Barrier;
  };

/** Entries are saved late and together, so that writing them does not slow a lock that is still going out. */
const SAVE_AFTER_MS = 250;

export function timelineEntry(
  emergencyId: string,
  { barrier, ...entry }: Entry,
): Change {
  return insert('emergencyEntries', {
    id: newId(),
    emergencyId,
    by: null,
    barrierId: barrier?.id ?? null,
    barrierName: barrier?.name ?? null,
    why: null,
    note: null,
    ...entry,
  });
}

/** Records when each member of a lock becomes secured, or stops being so. */
export class Timeline {
  private unsaved: Change[] = [];
  private cancelSave: Cancel | undefined;

  constructor(
    private readonly context: Context,
    {
      states,
      activeLocks,
    }: { states: BarrierStates; activeLocks: ActiveLocks },
  ) {
    states.on('barrier', (next, previous) => {
      if (!next.emergency) return;
      for (const { id, groupId } of activeLocks.over(next.id)) {
        const wasMember = !groupId || previous?.groupIds.includes(groupId);
        const wasSecured = Boolean(wasMember && previous?.emergency?.secured);
        if (next.emergency.secured !== wasSecured) this.note(id, next);
      }
    });
  }

  note(emergencyId: string, barrier: Barrier): void {
    const { emergency } = barrier;
    const { clock, log } = this.context;
    this.unsaved.push(
      timelineEntry(emergencyId, {
        at: clock.now(),
        kind: emergency?.secured ? 'secured' : 'unsecured',
        barrier,
        why: emergency?.why ?? null,
      }),
    );
    this.cancelSave ??= clock.after(SAVE_AFTER_MS, () => {
      this.save().catch((err: unknown) =>
        log.error({ err }, 'emergency timeline not saved'),
      );
    });
  }

  stop(): Promise<void> {
    return this.save();
  }

  async save(): Promise<void> {
    this.cancelSave?.();
    this.cancelSave = undefined;
    const changes = this.unsaved;
    this.unsaved = [];
    if (changes.length > 0) await this.context.db.commit(changes);
  }
}
