import type { Barrier, BarrierType } from '../../../../domain/barrier';
import { isSameName, nameSearch } from '../../../shared/utils/nameSearch';

/** What search, filters and layout read of a barrier. None of it changes when the barrier moves. */
export type Listed = Pick<
  Barrier,
  'id' | 'name' | 'lat' | 'lng' | 'place' | 'type' | 'groupIds'
>;

export interface Filters {
  query: string;
  groupId?: string;
  type?: BarrierType;
}

export const NO_FILTERS: Filters = { query: '' };

export function isSamePlace(a: Listed['place'], b: Listed['place']): boolean {
  return a?.planId === b?.planId && a?.x === b?.x && a?.y === b?.y;
}

export function listedAlike(a: Listed, b: Listed | undefined): boolean {
  return (
    a === b ||
    (a.id === b?.id &&
      a.name === b.name &&
      a.lat === b.lat &&
      a.lng === b.lng &&
      isSamePlace(a.place, b.place) &&
      a.type === b.type &&
      a.groupIds.length === b.groupIds.length &&
      a.groupIds.every((id, index) => id === b.groupIds[index]))
  );
}

export function filtered(
  barriers: readonly Listed[],
  { query, groupId, type }: Filters,
): Listed[] {
  const matches = nameSearch(query);
  return barriers.filter(
    barrier =>
      (!type || barrier.type === type) &&
      (!groupId || barrier.groupIds.includes(groupId)) &&
      matches(barrier.name),
  );
}

/** What Enter opens: "Gate 2" itself, not "Gate 12", which sorts before it. */
export function bestMatch(
  barriers: readonly Listed[],
  filters: Filters,
): Listed | undefined {
  const found = filtered(barriers, filters);
  return found.find(({ name }) => isSameName(name, filters.query)) ?? found[0];
}
