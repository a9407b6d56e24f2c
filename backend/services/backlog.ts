import type { Cancel } from '../../domain/clock';
import { SECOND } from '../../domain/time';
import type { Context } from '../context';
import { afterwards, type Change } from '../database/change';
import { isOutage } from '../database/drivers/driver';
import { oneAtATime } from './oneAtATime';

const RETRY_EVERY_MS = 2 * SECOND;
const MAX_WAITING = 5000;

/** `runEarly` runs the steps that do not wait for the disk. The commit of `later` then skips them. */
function withEarlySteps(changes: readonly Change[]): {
  later: Change[];
  runEarly(): void;
} {
  const due = new Set<() => void>();
  const later = changes.map(change => {
    if (change.kind !== 'afterwards' || !change.whileWaiting) return change;
    const once = (): void => {
      if (due.delete(once)) change.run();
    };
    due.add(once);
    return afterwards(once);
  });
  return { later, runEarly: () => due.forEach(run => run()) };
}

/** Records of what has already taken effect. If the disk is full they wait in memory until there is room. */
export class Backlog {
  /** Each with its key, if it has one. */
  private readonly waiting = new Map<readonly Change[], string | undefined>();
  /** A commit has failed, and not all that waits has been stored since. */
  private stalled = false;
  private readonly turns = oneAtATime();
  private readonly cancelRetries: Cancel;

  constructor(private readonly context: Context) {
    this.cancelRetries = context.clock.every(RETRY_EVERY_MS, () => {
      if (!this.isEmpty()) void this.tryFlush();
    });
  }

  isEmpty(): boolean {
    return this.waiting.size === 0;
  }

  /** Tells a hub's repeat of an event that the database does not have yet. Ask before looking there. */
  holds(key: string): boolean {
    return [...this.waiting.values()].includes(key);
  }

  /** For emergency locks, which are stored in order and never dropped. Resolves with whether it is stored yet. */
  async store(changes: readonly Change[]): Promise<boolean> {
    let stored = false;
    const { later, runEarly } = withEarlySteps(changes);
    this.waiting.set([...later, afterwards(() => (stored = true))], undefined);
    await this.tryFlush();
    if (!stored) runEarly();
    return stored;
  }

  /** The same for records that can come without end. It rejects when the backlog is full. */
  async storeIfRoom(
    changes: readonly Change[],
    key?: string,
  ): Promise<boolean> {
    // Once there is room again, a record must not overtake the one that it refers to.
    if (!this.stalled || this.waiting.size >= MAX_WAITING) {
      try {
        await this.context.db.commit(changes);
        return true;
      } catch (error) {
        if (!isOutage(error) || this.waiting.size >= MAX_WAITING) throw error;
        this.stalled = true;
      }
    }
    const { later, runEarly } = withEarlySteps(changes);
    this.waiting.set(later, key);
    runEarly();
    return false;
  }

  /** Rejects while the database cannot be written. */
  flush(): Promise<void> {
    return this.turns(async () => {
      const commits = Array.from(this.waiting.keys(), changes =>
        this.commit(changes),
      );
      // All must have ended before the next turn, or it would store one of them twice.
      await Promise.allSettled(commits);
      await Promise.all(commits);
    });
  }

  stop(): Promise<void> {
    this.cancelRetries();
    return this.tryFlush();
  }

  private tryFlush(): Promise<void> {
    return this.flush().catch(() => undefined);
  }

  private async commit(changes: readonly Change[]): Promise<void> {
    try {
      await this.context.db.commit(changes);
    } catch (err) {
      if (isOutage(err)) {
        this.stalled = true;
        throw err;
      }
      this.context.log.error(
        { err },
        'a record can never be stored, and is dropped',
      );
    }
    this.waiting.delete(changes);
    if (this.isEmpty()) this.stalled = false;
  }
}
