import { SECOND } from '../../../domain/time';
import type { Context } from '../../context';
import { updateRows } from '../../database/change';

export interface Health {
  databaseWorks(): Promise<boolean>;
}

/** Anyone may ask, so an answer is shared for a moment. */
const FRESH_MS = SECOND;

export function createHealth({ db, clock }: Context): Health {
  let latest: { at: number; works: Promise<boolean> } | undefined;
  return {
    databaseWorks() {
      const at = clock.monotonic();
      if (!latest || at - latest.at >= FRESH_MS) {
        // A write, because a full disk still answers reads.
        const works = db
          .commit([updateRows('instance', {}, { checkedAt: clock.now() })])
          .then(
            () => true,
            () => false,
          );
        latest = { at, works };
      }
      return latest.works;
    },
  };
}
