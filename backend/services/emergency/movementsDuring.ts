import type { Emergency, EmergencyRecord } from '../../../domain/emergency';
import type { Movement, MovementFilter } from '../../../domain/movement';
import type { Caller } from '../../../domain/roles';
import type { MovementReader } from '../movements/movementReader';
import type { Layout } from '../setup/layout';

const MOST = 500;

/** Read from the history, so that what a hub reports only after the release is on the record too. */
export async function movementsDuring(
  emergency: Emergency,
  caller: Caller,
  { layout, movements }: { layout: Layout; movements: MovementReader },
): Promise<
  Pick<
    EmergencyRecord,
    'attempts' | 'moreAttempts' | 'openings' | 'moreOpenings'
  >
> {
  const members = new Set(emergency.members.map(member => member.barrierId));
  // The lock's own members count, since its group may have been edited or deleted since.
  const group = layout.group(emergency.groupId ?? '');
  const inGroup = new Set(group?.barrierIds);
  const groupId = [...members].every(id => inGroup.has(id))
    ? group?.id
    : undefined;

  async function newest(filter: MovementFilter): Promise<Movement[]> {
    const found: Movement[] = [];
    let cursor: string | undefined;
    do {
      const { items, next } = await movements.list(caller, {
        ...filter,
        barrierId: emergency.barrierId ?? undefined,
        groupId,
        from: emergency.startedAt,
        to: emergency.releasedAt ?? undefined,
        limit: MOST,
        cursor,
      });
      // A passage that the desk gave has a timeline entry of its own.
      found.push(
        ...items.filter(
          each =>
            members.has(each.barrierId) &&
            each.reasonCode !== 'emergency_passage',
        ),
      );
      cursor = next ?? undefined;
    } while (cursor && found.length <= MOST);
    return found;
  }

  const attempts = await newest({ reasonCode: 'emergency_lock' });
  const openings = await newest({ result: 'granted' });
  return {
    attempts: attempts.slice(0, MOST).reverse(),
    moreAttempts: attempts.length > MOST,
    openings: openings.slice(0, MOST).reverse(),
    moreOpenings: openings.length > MOST,
  };
}
