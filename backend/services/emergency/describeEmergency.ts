import type { Barrier } from '../../../domain/barrier';
import { isSite, type Target } from '../../../domain/command';
import type { Emergency } from '../../../domain/emergency';
import { isStillLockedOnSite } from '../../../domain/security';
import { toIso } from '../../../domain/time';
import type { EmergencyRow } from '../../database/tables/site';

type Member = Emergency['members'][number];
export type ReleasedMember = Pick<
  Member,
  'barrierId' | 'name' | 'securedAtRelease'
>;

interface Lookup {
  barrier(id: string): Barrier | undefined;
  membersOf(target: Target): Barrier[];
  nameOf(target: Target): string | undefined;
}

export function describeEmergency(row: EmergencyRow, site: Lookup): Emergency {
  const { members, drill, startedAt, releasedAt, ...asStored } = row;
  return {
    ...asStored,
    // A standing lock goes by its target's present name, since that is what a release must type.
    name: (releasedAt === null && site.nameOf(row)) || row.name,
    site: isSite(row),
    drill: drill === 1,
    startedAt: toIso(startedAt),
    releasedAt: toIso(releasedAt),
    members:
      members === null
        ? site.membersOf(row).map(standingMember)
        : (JSON.parse(members) as ReleasedMember[]).map(member =>
            releasedMember(member, site.barrier(member.barrierId)),
          ),
  };
}

function standingMember({ id, name, emergency }: Barrier): Member {
  return {
    barrierId: id,
    name,
    secured: emergency?.secured ?? false,
    why: emergency ? emergency.why : 'no_answer',
    securedAtRelease: null,
  };
}

function releasedMember(
  member: ReleasedMember,
  now: Barrier | undefined,
): Member {
  const unreached = now && isStillLockedOnSite(now);
  return {
    secured: false,
    why: unreached ? 'still_locked_on_site' : null,
    ...member,
  };
}
