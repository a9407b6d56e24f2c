import type { MissedChanges } from '../../../domain/copy/missed';
import type { Caller } from '../../../domain/roles';
import type { Context } from '../../context';
import { permissionsById } from '../../database/queries/permissions';
import type { Blocks } from '../access/blocks';
import type { Held } from './copied';

const NAMED = 20;

/** Whether a credential that worked before a change is revoked now, or gone. */
export function losesCredential(before: Held, now: Held): boolean {
  const working = ({ permissions }: Held): string[] =>
    permissions.flatMap(({ credentials }) =>
      credentials.filter(({ revoked }) => !revoked).map(({ id }) => id),
    );
  return working(before).some(id => !working(now).includes(id));
}

/** Names the last of these permissions and blocks, as far as the caller may see them. */
export async function describeMissed(
  { db }: Context,
  blocks: Blocks,
  caller: Caller,
  missed: ReadonlyMap<string, { lostCredential: boolean }>,
): Promise<MissedChanges> {
  const named = [...missed.keys()].slice(-NAMED).reverse();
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
      const edit = missed.get(id)?.lostCredential
        ? 'credential_revoked'
        : 'changed';
      const what = permission.revokedAt === null ? edit : 'revoked';
      return { id, what, name: permission.holderName };
    }
    const block = blocked.find(each => each.id === id);
    return block
      ? { id, what: 'blocked', name: block.value ?? block.holderName }
      : { id, what: 'removed', name: null };
  });
  return { total: missed.size, items };
}
