import type { Barrier, BarrierState } from '../../../../domain/barrier';
import { isOpenUnderLock } from '../../../../domain/security';

type Member = Pick<Barrier, 'state' | 'lock' | 'position' | 'exitWaitingSince'>;

export interface ClusterState {
  worst: BarrierState;
  /** How many members are in that state. */
  count: number;
  emergency: boolean;
  waiting: boolean;
  /** How many members are open under a lock. */
  stillOpen: number;
}

const CONCERN: Record<BarrierState, number> = {
  closed: 0,
  open: 1,
  locked: 2,
  offline: 3,
  fault: 4,
  emergency_locked: 5,
};

export function clusterState(
  members: Iterable<Member | undefined>,
): ClusterState {
  const summary: ClusterState = {
    worst: 'closed',
    count: 0,
    emergency: false,
    waiting: false,
    stillOpen: 0,
  };
  for (const member of members) {
    if (!member) continue;
    if (CONCERN[member.state] > CONCERN[summary.worst]) {
      summary.worst = member.state;
      summary.count = 0;
    }
    if (member.state === summary.worst) summary.count++;
    if (isOpenUnderLock(member)) summary.stillOpen++;
    summary.emergency ||= member.lock === 'emergency';
    summary.waiting ||= member.exitWaitingSince !== null;
  }
  return summary;
}
