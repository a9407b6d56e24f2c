import type { z } from 'zod';
import { id, pageQuery, type Page } from '../../domain/fields';

/** For the short lists, which come whole unless a `limit` is given. */
export const shortListQuery = pageQuery.extend({
  limit: pageQuery.shape.limit.unwrap().optional(),
  cursor: id.optional(),
});

/** Pages go by id, so that a cursor outlives the item that it names. */
export function pageFrom<Item extends { id: string }>(
  all: Item[],
  { limit, cursor }: z.infer<typeof shortListQuery>,
): Page<Item> {
  if (!limit && !cursor) return { items: all, next: null };
  const rest = all
    .filter(item => !cursor || item.id > cursor)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const items = rest.slice(0, limit);
  return {
    items,
    next: rest.length > items.length ? (items.at(-1)?.id ?? null) : null,
  };
}
