import type { CommandInput } from '../../../../domain/command';
import type { Emergency } from '../../../../domain/emergency';

export type LockTarget = Pick<CommandInput, 'barrierId' | 'groupId' | 'site'>;

/** What a command must name to reach this lock. */
export function lockTarget({
  barrierId,
  groupId,
  site,
}: Emergency): LockTarget {
  return { barrierId, groupId, site };
}
