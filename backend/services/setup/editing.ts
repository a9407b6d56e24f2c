import type { ErrorBody } from '../../../domain/fields';
import type { Context } from '../../context';
import type { HubLines } from '../../links/hubLines';
import { inUse, invalid, Refusal } from '../../refusal';
import type { Permissions } from '../history';
import type { Activity } from '../activity/activity';
import type { Turns } from '../oneAtATime';
import type { Site } from '../site';

export interface SetupDeps {
  site: Site;
  activity: Activity;
  hubLines: HubLines;
  permissions: Permissions;
}

/** Edits take turns, so that each is checked against all that came before it. */
export type Editing = Context & SetupDeps & { turns: Turns };

export function requireSchedule(
  { site }: Editing,
  scheduleId: string | null,
): void {
  if (scheduleId && !site.schedule(scheduleId))
    throw invalid('scheduleId', 'This schedule does not exist');
}

export function refuseIfUsed(
  name: string,
  users: Record<string, readonly { id: string; name: string }[]>,
): void {
  const related: ErrorBody['related'] = Object.entries(users).flatMap(
    ([kind, things]) =>
      things
        .slice(0, 20)
        .map(thing => ({ kind, id: thing.id, name: thing.name })),
  );
  if (related.length > 0) throw inUse(name, related);
}

export function refuseUnderLock(
  lock: { id: string; name: string } | undefined,
  what: string,
): void {
  if (!lock) return;
  throw new Refusal(
    409,
    'emergency_lock',
    `${what} while the emergency lock "${lock.name}" stands`,
    {
      related: [{ kind: 'emergency', id: lock.id, name: lock.name }],
    },
  );
}
