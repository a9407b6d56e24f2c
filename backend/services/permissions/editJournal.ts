import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type { Context } from '../../context';
import { type Change, deleteRows, insert } from '../../database/change';
import { isOutage } from '../../database/drivers/driver';
import { type Principal, principalOf } from '../../principal';
import { Refusal } from '../../refusal';
import { portionsOf } from '../portions';
import type { Edit } from './permissionRows';

/** The row that names the author is written last and deleted last. Without it the parts count for nothing. */
const SEAL = 0;

type Author = Pick<Principal, 'id' | 'name'> | null;
export type OnProgress = (share: number) => void;

/**
 * Makes a long list of edits all or nothing without one long transaction, for which every barrier would
 * wait. The edits are noted in short commits, sealed, and then applied in short commits. After a
 * crash or a full disk, a sealed journal is finished and any other is dropped.
 */
export class EditJournal {
  private mayHoldParts = true;

  constructor(
    private readonly context: Context,
    private readonly changesOf: (
      author: Principal | null,
      edits: readonly Edit[],
    ) => Change[],
  ) {}

  async save(
    principal: Principal | null,
    edits: readonly Edit[],
    onProgress?: OnProgress,
  ): Promise<void> {
    const { db } = this.context;
    const noted = (part: number, body: readonly Edit[] | Author): Change =>
      insert('editJournal', { part, body: JSON.stringify(body) });
    this.mayHoldParts = true;
    await this.commitEach(portionsOf(edits), async (portion, index) => [
      noted(SEAL + 1 + index, portion),
    ]);
    principal?.confirm();
    const author = principal && { id: principal.id, name: principal.name };
    await db.commit([noted(SEAL, author)]);
    await this.finish(onProgress).catch((error: unknown) => {
      if (!isOutage(error)) throw error;
      const message =
        'The database failed while saving. The rest is saved as soon as it works again';
      throw new Refusal(503, 'saving_delayed', message);
    });
  }

  async finish(onProgress?: OnProgress): Promise<void> {
    if (!this.mayHoldParts) return;
    const { db } = this.context;
    const rows = await db.read
      .selectFrom('editJournal')
      .select('part')
      .orderBy('part')
      .execute();
    const [first, ...parts] = rows.map(({ part }) => part);
    try {
      if (first === SEAL) await this.apply(parts, onProgress);
    } catch (error) {
      // Any other failure would come again, and keep every later edit from being saved.
      if (!isOutage(error)) await this.clear();
      throw error;
    }
    if (rows.length > 0) await this.clear();
    this.mayHoldParts = false;
  }

  private async apply(
    parts: readonly number[],
    onProgress?: OnProgress,
  ): Promise<void> {
    const author = await this.read<Author>(SEAL);
    const principal = author && principalOf({ ...author, role: 'admin' });
    await this.commitEach(parts, async (part, index) => {
      onProgress?.(index / parts.length);
      return [
        ...this.changesOf(principal, await this.read<Edit[]>(part)),
        deleteRows('editJournal', { part }),
      ];
    });
  }

  /** Each commit is put together while the database writes the one before. */
  private async commitEach<Item>(
    items: readonly Item[],
    changesOf: (item: Item, index: number) => Promise<Change[]>,
  ): Promise<void> {
    const { db } = this.context;
    let changes: Change[] = [];
    for (const [index, item] of items.entries()) {
      [, changes] = await Promise.all([
        db.commit(changes),
        nextLoopTurn().then(() => changesOf(item, index)),
      ]);
      await db.giveWay();
    }
    await db.commit(changes);
  }

  private clear(): Promise<void> {
    return this.context.db.commit([deleteRows('editJournal', {})]);
  }

  private async read<Body>(part: number): Promise<Body> {
    const { body } = await this.context.db.read
      .selectFrom('editJournal')
      .select('body')
      .where('part', '=', part)
      .executeTakeFirstOrThrow();
    return JSON.parse(body) as Body;
  }
}
