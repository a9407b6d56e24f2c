import type { Barrier } from '../../../domain/barrier';
import { lock as anyLock, type Lock } from '../../../domain/vocabulary';
import type { Context } from '../../context';
import { afterwards, put, type Change } from '../../database/change';

type Place = Pick<Barrier, 'controllerId' | 'channel'>;

function keyOf({ controllerId, channel }: Place, lock: Lock): string {
  return `${controllerId} ${lock} ${channel}`;
}

function save(
  { controllerId, channel }: Place,
  lock: Lock,
  pending: 0 | 1,
): Change {
  return put('pendingUnlocks', ['controllerId', 'channel', 'lock'], {
    controllerId,
    channel,
    lock,
    pending,
  });
}

/** Releases and unlocks that a hub has not yet been seen to follow. They explain why it still reports the lock. */
export class PendingUnlocks {
  private constructor(
    private readonly context: Context,
    private readonly keys: Set<string>,
  ) {}

  static async load(context: Context): Promise<PendingUnlocks> {
    const rows = await context.db.read
      .selectFrom('pendingUnlocks')
      .selectAll()
      .where('pending', '=', 1)
      .execute();
    return new PendingUnlocks(
      context,
      new Set(rows.map(row => keyOf(row, row.lock))),
    );
  }

  has(place: Place, lock: Lock): boolean {
    return this.keys.has(keyOf(place, lock));
  }

  add(place: Place, lock: Lock): Change[] {
    return [
      save(place, lock, 1),
      afterwards(() => this.keys.add(keyOf(place, lock))),
    ];
  }

  /** The hub reports this lock, so it has let go of any other. */
  settle(place: Place, reported: Lock): void {
    if (this.keys.size === 0) return;
    const { db, log } = this.context;
    for (const lock of anyLock.options) {
      if (lock === reported || !this.keys.delete(keyOf(place, lock))) continue;
      db.commit([save(place, lock, 0)]).catch((err: unknown) =>
        log.error({ err }, "a hub's unlock not saved"),
      );
    }
  }
}
