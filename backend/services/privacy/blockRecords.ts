import { matchKey } from '../../../domain/access/credentials';
import { fromIso, toIso } from '../../../domain/time';
import type { Database } from '../../database';
import { deleteRows } from '../../database/change';
import { blocksInLog } from '../../database/queries/people';
import type { ActivityRow } from '../../database/tables/history';
import type { BlockRow } from '../../database/tables/permissions';
import type { Blocks } from '../access/blocks';
import { changesIn } from './holdings';
import type { PersonalRecords } from './personalRecords';

type Block = Omit<BlockRow, 'userName'>;

/** All that is left of a lifted block. The entry for a PIN or a QR code names no credential, and so nobody. */
function asLogged(entry: ActivityRow): Block[] {
  const {
    credentials = [],
    reason,
    until = null,
  } = Object.fromEntries(
    changesIn(entry).map(({ field, to }) => [field, to]),
  ) as {
    credentials?: Pick<Block, 'method' | 'value'>[];
    reason: string;
    until?: string | null;
  };
  const { subjectId: id, at: since } = entry;
  return credentials.flatMap(({ method, value }) =>
    id && value
      ? {
          id,
          method,
          value,
          key: matchKey(method, value),
          reason,
          since,
          until: fromIso(until),
        }
      : [],
  );
}

/** The blocks that were set on a credential while it was theirs, also those that were lifted since. */
export function blockRecords(db: Database, blocks: Blocks): PersonalRecords {
  return {
    kind: 'blocks',
    async find({ owned, query }) {
      const logged = (await blocksInLog(db.longRead)).flatMap(asLogged);
      const byId = new Map<string, Block>(
        [...logged, ...blocks.all()].map(each => [each.id, each]),
      );
      const theirs = [...byId.values()].filter(block =>
        owned(block, block.since),
      );
      return {
        items: theirs.map(({ method, value, reason, since, until }) => ({
          method,
          value,
          reason,
          since: toIso(since),
          until: toIso(until),
        })),
        erase() {
          const kept = query.keepBlocks ? blocks.inForce() : [];
          const ids = theirs
            .filter(each => !kept.some(({ id }) => id === each.id))
            .map(({ id }) => id);
          return [
            ...blocks.forget(ids),
            ...ids.map(subjectId =>
              deleteRows('activity', { kind: 'edit', subjectId }),
            ),
          ];
        },
      };
    },
  };
}
