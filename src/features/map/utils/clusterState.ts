import type { Barrier, BarrierState } from '../../../../domain/barrier';

type Member = Pick<Barrier, 'state' | 'lock' | 'exitWaitingSince'>;

export interface ClusterState {
  worst: BarrierState;
  /** How many members are in that state. */
  count: number;
  emergency: boolean;
  waiting: boolean;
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
  };
  for (const member of members) {
    if (!member) continue;
    if (CONCERN[member.state] > CONCERN[summary.worst]) {
      summary.worst = member.state;
      summary.count = 0;
    }
    if (member.state === summary.worst) summary.count++;
    summary.emergency ||= member.lock === 'emergency';
    summary.waiting ||= member.exitWaitingSince !== null;
  }
  return summary;
}
