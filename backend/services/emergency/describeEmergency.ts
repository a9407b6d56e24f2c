import type { Barrier } from '../../../domain/barrier';
import { isSite } from '../../../domain/command';
import type { Emergency } from '../../../domain/emergency';
import { isStillLockedOnSite } from '../../../domain/security';
import { toIso } from '../../../domain/time';
import type { EmergencyRow } from '../../database/tables/site';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Layout } from '../setup/layout';
import type { ActiveLocks } from './activeLocks';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  activeLocks: ActiveLocks;
}

type Member = Emergency['members'][number];
export type ReleasedMember = Pick<
  Member,
  'barrierId' | 'name' | 'securedAtRelease'
> &
  // Records of 0.1.0 have none.
  Partial<Pick<Member, 'whyAtRelease'>>;

export function describeEmergency(
  row: EmergencyRow,
  { layout, states, activeLocks }: Deps,
): Emergency {
  const {
    members,
    limitedTo,
    drill,
    adopted,
    startedAt,
    releasedAt,
    ...asStored
  } = row;
  return {
    ...asStored,
    // A lock in force goes by its target's present name, since that is what a release must type.
    name: (releasedAt === null && layout.nameOf(row)) || row.name,
    site: isSite(row),
    drillStartedBy: row.drillStartedBy ?? null,
    drill: drill === 1,
    adopted: adopted === 1,
    recorded: activeLocks.isRecorded(row.id),
    startedAt: toIso(startedAt),
    releasedAt: toIso(releasedAt),
    notLocked:
      limitedTo === null || releasedAt !== null
        ? []
        : states
            .membersOf({ barrierId: row.barrierId, groupId: row.groupId })
            .filter(({ id }) => !layout.covers(row, id))
            .map(({ id, name }) => ({ barrierId: id, name })),
    members:
      members === null
        ? states.membersOf(row).map(lockedMember)
        : (JSON.parse(members) as ReleasedMember[]).map(member =>
            releasedMember(member, states.get(member.barrierId)),
          ),
  };
}

function lockedMember({ id, name, emergency }: Barrier): Member {
  return {
    barrierId: id,
    name,
    secured: emergency?.secured ?? false,
    why: emergency ? emergency.why : 'no_answer',
    securedAtRelease: null,
    whyAtRelease: null,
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
    whyAtRelease: null,
    ...member,
  };
}
