import type { Dependants, ErrorBody } from '../../../domain/fields';
import { inUse, invalid, Refusal } from '../../refusal';
import type { Layout } from './layout';

export function requireSchedule(
  layout: Layout,
  scheduleId: string | null,
): void {
  if (scheduleId && !layout.schedule(scheduleId))
    throw invalid('scheduleId', 'This schedule does not exist');
}

export function refuseIfUsed(
  name: string,
  users: Record<string, readonly { id: string; name: string }[]>,
  dependants?: Dependants,
): void {
  const related: ErrorBody['related'] = Object.entries(users).flatMap(
    ([kind, things]) =>
      things
        .slice(0, 20)
        .map(thing => ({ kind, id: thing.id, name: thing.name })),
  );
  if (related.length > 0) throw inUse(name, related, dependants);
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
