import { nameKey } from '../../../domain/emergency';
import type { Dependants, ErrorBody } from '../../../domain/fields';
import { inUse, invalid, Refusal } from '../../refusal';
import type { Layout } from './layout';

interface Named {
  id: string;
  name: string;
}

export function requireSchedule(
  layout: Layout,
  scheduleId: string | null,
): void {
  if (scheduleId && !layout.schedule(scheduleId))
    throw invalid('scheduleId', 'This schedule does not exist');
}

export function refuseIfUsed(
  name: string,
  users: Record<string, readonly Named[]>,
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

/** A name is what people confirm, so it must mean one thing. A duplicate from before this rule may keep its name. */
export function refuseDuplicateName(
  kind: string,
  { id, name }: Named,
  all: readonly Named[],
): void {
  const key = nameKey(name);
  const same = all.filter(each => nameKey(each.name) === key);
  const [other] = same;
  if (!other || same.some(each => each.id === id)) return;
  throw new Refusal(
    409,
    'name_in_use',
    `Another ${kind} is named "${other.name}"`,
    {
      fields: { name: 'This name is already in use' },
      related: [{ kind, id: other.id, name: other.name }],
    },
  );
}
