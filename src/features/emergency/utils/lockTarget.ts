import type { CommandInput } from '../../../../domain/command';
import type { Emergency } from '../../../../domain/emergency';
import type { SiteState } from '../../../store/site';

export type LockTarget = Pick<CommandInput, 'barrierId' | 'groupId' | 'site'>;

/** What a command must name to reach this lock. */
export function lockTarget({
  barrierId,
  groupId,
  site,
}: Emergency): LockTarget {
  return { barrierId, groupId, site };
}

/** A question about a lock ends with its release, and one about a drill also when the drill turns real. */
export function whileStanding({
  id,
  drill,
}: Emergency): (site: SiteState) => boolean {
  return site =>
    site.emergencies.some(each => each.id === id && each.drill === drill);
}
