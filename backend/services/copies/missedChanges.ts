import type { MissedChanges } from '../../../domain/copy/missed';
import type { Caller } from '../../../domain/roles';
import type { Context } from '../../context';
import { permissionsById } from '../../database/queries/permissions';
import type { Blocks } from '../access/blocks';

const NAMED = 20;

/** Names the last of these permissions and blocks, as far as the caller may see them. */
export async function describeMissed(
  { db }: Context,
  blocks: Blocks,
  caller: Caller,
  ids: readonly string[],
): Promise<MissedChanges> {
  const named = ids.slice(-NAMED).reverse();
  if (named.length === 0) return { total: 0, items: [] };
  const [permitted, blocked] = await Promise.all([
    permissionsById(db.read, named),
    blocks.describe(
      caller,
      blocks.all().filter(({ id }) => named.includes(id)),
    ),
  ]);
  const items = named.map((id): MissedChanges['items'][number] => {
    const permission = permitted.find(each => each.id === id);
    if (permission) {
      const what = permission.revokedAt === null ? 'changed' : 'revoked';
      return { id, what, name: permission.holderName };
    }
    const block = blocked.find(each => each.id === id);
    return block
      ? { id, what: 'blocked', name: block.value ?? block.holderName }
      : { id, what: 'removed', name: null };
  });
  return { total: ids.length, items };
}
