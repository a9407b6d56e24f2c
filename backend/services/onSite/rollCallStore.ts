import type { Context } from '../../context';
import {
  afterwards,
  afterwardsOrWhileWaiting,
  put,
  type Change,
} from '../../database/change';
import type { RollCallRow } from '../../database/tables/rollCalls';
import type { Principal } from '../../principal';
import type { Activity } from '../activity/activity';
import type { Backlog } from '../backlog';
import type { RunningRollCall } from './runningRollCall';

/** Writes roll calls, and holds the one that runs. A fire does not wait for room on the disk, so they go on in memory. */
export class RollCallStore {
  /** Those with changes that wait in the backlog, each with its latest. */
  private readonly waiting = new Map<RunningRollCall, readonly Change[]>();

  constructor(
    private readonly context: Context,
    private readonly deps: { activity: Activity; backlog: Backlog },
    public running: RunningRollCall | null,
  ) {}

  /** The roll calls that memory knows best: the running one, and those that are not stored whole. */
  held(): RunningRollCall[] {
    const { running, waiting } = this;
    return [...new Set([...waiting.keys(), ...(running ? [running] : [])])];
  }

  isRecorded(id: string): boolean {
    return ![...this.waiting.keys()].some(({ row }) => row.id === id);
  }

  begin(
    rollCall: RunningRollCall,
    by: Principal,
    also: readonly Change[],
  ): Promise<void> {
    return this.commit(rollCall, [
      ...also,
      ...this.storing(rollCall, rollCall.row, by),
    ]);
  }

  end(
    rollCall: RunningRollCall,
    by: Principal | null,
    result: string,
  ): Promise<void> {
    const row = {
      ...rollCall.row,
      endedAt: this.context.clock.now(),
      endedBy: by?.name ?? null,
      result,
    };
    return this.commit(rollCall, this.storing(rollCall, row, by));
  }

  async commit(
    rollCall: RunningRollCall,
    changes: readonly Change[],
  ): Promise<void> {
    if (changes.length === 0) return;
    const isStored = await this.deps.backlog.storeIfRoom([
      ...changes,
      afterwards(() => {
        if (this.waiting.get(rollCall) !== changes) return;
        this.waiting.delete(rollCall);
        this.announce();
      }),
    ]);
    if (isStored) return;
    if (!this.waiting.has(rollCall)) this.announce();
    this.waiting.set(rollCall, changes);
  }

  private storing(
    rollCall: RunningRollCall,
    row: RollCallRow,
    by: Principal | null,
  ): Change[] {
    const hasEnded = row.endedAt !== null;
    return [
      put('rollCalls', ['id'], row),
      ...this.deps.activity.record({
        kind: 'edit',
        action: hasEnded ? 'ended' : 'started',
        by,
        subject: 'roll_call',
        subjectId: row.id,
        drill: row.drill === 1,
      }),
      afterwardsOrWhileWaiting(() => {
        rollCall.row = row;
        this.running = hasEnded ? null : rollCall;
        this.announce();
      }),
    ];
  }

  private announce(): void {
    // A lock's record names its roll calls.
    for (const subject of ['roll-calls', 'emergencies'] as const)
      this.context.feed.publish({ type: 'changed', subject });
  }
}
