import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type { Kysely } from 'kysely';
import type { Context } from '../../context';
import { afterwards, type Change, query } from '../../database/change';
import {
  changesAfter,
  changesTo,
  storedClassKeys,
  deleteChanges,
  latestRevision,
  revisionAt,
} from '../../database/queries/copies';
import { loadDocuments } from '../../database/queries/documents';
import { permissionsById } from '../../database/queries/permissions';
import type { Tables } from '../../database/tables';
import type { BlockRow } from '../../database/tables/permissions';
import type { CopyChangeRow } from '../../database/tables/site';
import {
  fromRow,
  keysOf,
  type StoredPermission,
} from '../permissions/storedPermission';
import { copiedBlock, copiedPermission, type Held, isClassKey } from './copied';

type NewRow = Omit<CopyChangeRow, 'revision'>;

/** What one permission or block had under a key before a change. */
export interface KeyChange {
  revision: number;
  key: string;
  subjectId: string;
  before: Held;
}

const ROWS_A_STATEMENT = 200;

/**
 * Numbers every change to a permission or a block, and keeps what it replaced. That tells what to send
 * a hub, what has reached it, and what it still believes. It holds no name and no readable credential.
 */
export class ChangeLog {
  private lastTaken: number;
  private prunedThrough = 0;

  private constructor(
    private readonly context: Context,
    /** The latest revision that is committed. */
    public head: number,
    /** The key of every vehicle class that a permission admits, or has since the start. */
    readonly classKeys: Set<string>,
  ) {
    this.lastTaken = head;
  }

  static async load(context: Context): Promise<ChangeLog> {
    const { db } = context;
    const copies = await loadDocuments<{ revision?: number }>(db, 'hubCopies');
    const head = Math.max(
      await latestRevision(db),
      ...Array.from(copies.values(), ({ revision }) => revision ?? 0),
    );
    return new ChangeLog(context, head, new Set(await storedClassKeys(db)));
  }

  /** To be committed with these edits. */
  ofEdits(
    edits: readonly { before?: StoredPermission; after: StoredPermission }[],
  ): Change[] {
    const rows = edits.flatMap(({ before, after }) =>
      this.rowsOf(after, before),
    );
    return this.append(async () => rows);
  }

  /** Goes ahead of whatever deletes these permissions or changes their entries. */
  ofStored(ids: readonly string[]): Change[] {
    if (ids.length === 0) return [];
    return this.append(async db =>
      (await permissionsById(db, ids))
        .map(fromRow)
        .flatMap(permission => this.rowsOf(permission, permission)),
    );
  }

  ofBlocks(blocks: readonly BlockRow[], action: 'added' | 'removed'): Change[] {
    const rows = blocks.map(block =>
      this.row(
        block.id,
        block.key,
        action === 'added'
          ? null
          : { permissions: [], blocks: [copiedBlock(block)] },
      ),
    );
    return this.append(async () => rows);
  }

  /** The changes after one revision and up to another, oldest first. */
  async *between(
    after: number,
    through: number,
    pageSize: number,
  ): AsyncGenerator<KeyChange[]> {
    let position = { revision: after + 1, keyDigest: '', subjectId: '' };
    while (after < through) {
      const { db } = this.context;
      const rows = await changesAfter(db, position, through, pageSize);
      const last = rows.at(-1);
      if (!last) return;
      yield rows.map(row => this.read(row));
      position = last;
    }
  }

  async ofKey(key: string): Promise<KeyChange[]> {
    const { db, secrets } = this.context;
    const rows = await changesTo(db, 'keyDigest', secrets.digest(key));
    return rows.map(row => this.read(row));
  }

  async ofSubject(id: string): Promise<KeyChange[]> {
    const rows = await changesTo(this.context.db, 'subjectId', id);
    return rows.map(row => this.read(row));
  }

  /** In portions, as reads and commands wait for each commit. */
  async prune(through: number): Promise<void> {
    const { db } = this.context;
    while (this.prunedThrough < through) {
      const portionEnd = await revisionAt(db, ROWS_A_STATEMENT);
      const end = Math.min(through, portionEnd ?? through);
      await db.commit([deleteChanges(end)]);
      this.prunedThrough = end;
      await nextLoopTurn();
    }
  }

  private read(row: CopyChangeRow): KeyChange {
    return {
      revision: row.revision,
      key: this.context.secrets.open(row.sealedKey),
      subjectId: row.subjectId,
      before: row.before
        ? (JSON.parse(row.before) as Held)
        : { permissions: [], blocks: [] },
    };
  }

  private rowsOf(after: StoredPermission, before?: StoredPermission): NewRow[] {
    const had = before ? keysOf(before) : [];
    return [...new Set([...had, ...keysOf(after)])].map(key => {
      if (isClassKey(key)) this.classKeys.add(key);
      return this.row(
        after.id,
        key,
        before && had.includes(key)
          ? { permissions: [copiedPermission(before, key)], blocks: [] }
          : null,
      );
    });
  }

  private row(subjectId: string, key: string, before: Held | null): NewRow {
    const { secrets } = this.context;
    return {
      subjectId,
      keyDigest: secrets.digest(key),
      sealedKey: secrets.seal(key),
      before: before && JSON.stringify(before),
    };
  }

  /** The number is taken inside the commit, so that revisions are in the order of the commits. */
  private append(make: (db: Kysely<Tables>) => Promise<NewRow[]>): Change[] {
    let revision = 0;
    return [
      query(async db => {
        revision = ++this.lastTaken;
        const rows = (await make(db)).map(row => ({ ...row, revision }));
        while (rows.length > 0)
          await db
            .insertInto('copyChanges')
            .values(rows.splice(0, ROWS_A_STATEMENT))
            .execute();
      }),
      afterwards(() => (this.head = Math.max(this.head, revision))),
    ];
  }
}
