import { isFoundBy, searchTerms } from '../../../../domain/access/search';
import type { Group } from '../../../../domain/group';
import type {
  Movement,
  MovementFilter,
  MovementPage,
} from '../../../../domain/movement';
import { covers } from '../../../../domain/siteTime';
import { spanOf, timesOfDayIn } from '../../../../domain/timeRange';

const EXACT_FILTERS = [
  'barrierId',
  'permissionId',
  'method',
  'result',
  'reasonCode',
  'outcome',
] as const;

/** Whether the backend would list a movement that has just arrived. */
export function matcherOf(
  filter: MovementFilter,
  groups: readonly Group[],
  zone: string,
): (movement: Movement) => boolean {
  const span = spanOf(filter, zone);
  const members = filter.groupId
    ? new Set(groups.find(({ id }) => id === filter.groupId)?.barrierIds)
    : null;
  // A role that may not search for tags and numbers is not sent them either.
  const terms = filter.q ? searchTerms(filter.q, true) : null;
  const company = filter.company?.toLowerCase();
  const isInHours = (at: number): boolean =>
    !timesOfDayIn({ start: at, end: at + 1 }, filter, zone).next().done;
  return movement =>
    EXACT_FILTERS.every(
      field => !filter[field] || filter[field] === movement[field],
    ) &&
    (!members || members.has(movement.barrierId)) &&
    covers(span, Date.parse(movement.at)) &&
    isInHours(Date.parse(movement.at)) &&
    (!company || company === movement.company?.toLowerCase()) &&
    (!terms || isFoundBy(terms, movement));
}

/**
 * Puts each arrival, oldest first, where the backend would list it. One that is older than all that has
 * been loaded is left for its page; one that changed replaces its row.
 */
export function withArrivals(
  pages: readonly MovementPage[],
  arrivals: readonly Movement[],
  matches: (movement: Movement) => boolean,
): MovementPage[] {
  const next = pages.map(page => ({ ...page, items: [...page.items] }));
  for (const arrival of arrivals) {
    const isIt = ({ id }: Movement): boolean => id === arrival.id;
    const known = next.find(page => page.items.some(isIt));
    const rows = matches(arrival) ? [arrival] : [];
    if (known) {
      known.items.splice(known.items.findIndex(isIt), 1, ...rows);
      continue;
    }
    const isOlder = ({ at }: Movement): boolean => at <= arrival.at;
    const page = next.find(
      each => each.next === null || each.items.some(isOlder),
    );
    const place = page?.items.findIndex(isOlder) ?? -1;
    page?.items.splice(place < 0 ? page.items.length : place, 0, ...rows);
  }
  return next;
}
