import { foldWords } from '../../../../domain/access/search';
import type { Barrier, BarrierType } from '../../../../domain/barrier';

/** What search, filters and layout read of a barrier. None of it changes when the barrier moves. */
export type Listed = Pick<
  Barrier,
  'id' | 'name' | 'lat' | 'lng' | 'type' | 'groupIds'
>;

export interface Filters {
  query: string;
  groupId?: string;
  type?: BarrierType;
}

export const NO_FILTERS: Filters = { query: '' };

export function listedAlike(a: Listed, b: Listed | undefined): boolean {
  return (
    a === b ||
    (a.id === b?.id &&
      a.name === b.name &&
      a.lat === b.lat &&
      a.lng === b.lng &&
      a.type === b.type &&
      a.groupIds.length === b.groupIds.length &&
      a.groupIds.every((id, index) => id === b.groupIds[index]))
  );
}

/** Every word of the query must occur in the name, in any letter case and with or without accents. */
export function filtered(
  barriers: readonly Listed[],
  { query, groupId, type }: Filters,
): Listed[] {
  const words = foldWords(query).split(' ').filter(Boolean);
  return barriers.filter(
    barrier =>
      (!type || barrier.type === type) &&
      (!groupId || barrier.groupIds.includes(groupId)) &&
      words.every(word => foldWords(barrier.name).includes(word)),
  );
}
