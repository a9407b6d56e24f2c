import { toIso } from '../../../domain/time';
import { deleteEditsOf } from '../../database/queries/people';
import type { Blocks } from '../access/blocks';
import type { PersonalRecords } from './personalRecords';

/** The blocks that were set on a credential while it was theirs. */
export function blockRecords(blocks: Blocks): PersonalRecords {
  return {
    kind: 'blocks',
    async find({ owned, query }) {
      const theirs = blocks.all().filter(block => owned(block, block.since));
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
            .filter(each => !kept.includes(each))
            .map(({ id }) => id);
          return [...blocks.forget(ids), ...ids.map(deleteEditsOf)];
        },
      };
    },
  };
}
