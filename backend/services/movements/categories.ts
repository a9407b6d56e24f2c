import type { Database } from '../../database';
import { afterwards, type Change, put } from '../../database/change';
import type { CategoryRow } from '../../database/tables/history';

type CategoryFacts = Omit<CategoryRow, 'id'>;

interface CategoryFilter extends Partial<
  Pick<CategoryRow, 'method' | 'result' | 'reasonCode'>
> {
  barrierIds?: ReadonlySet<string>;
}

function keyOf(facts: CategoryFacts): string {
  return `${facts.barrierId} ${facts.method} ${facts.result} ${facts.reasonCode} ${facts.barrierName}`;
}

/** Every stored category, in memory. A barrier has a few dozen. */
export class MovementCategories {
  private readonly byId = new Map<number, CategoryRow>();
  private readonly byKey = new Map<string, CategoryRow>();
  private readonly unsaved = new Set<number>();
  private lastId = 0;

  static async load(db: Database): Promise<MovementCategories> {
    const categories = new MovementCategories();
    const stored = db.read.selectFrom('movementCategories').selectAll();
    for (const row of await stored.execute()) categories.remember(row);
    return categories;
  }

  get(id: number): CategoryRow {
    const category = this.byId.get(id);
    if (!category) throw new Error(`Movement category ${id} is not stored`);
    return category;
  }

  /** The category, and what to commit with a movement in it. A new one goes with every commit until one succeeds. */
  findOrAdd(facts: CategoryFacts): {
    category: CategoryRow;
    changes: Change[];
  } {
    let category = this.byKey.get(keyOf(facts));
    if (!category) {
      category = { ...facts, id: this.lastId + 1 };
      this.remember(category);
      this.unsaved.add(category.id);
    }
    const { id } = category;
    const changes = this.unsaved.has(id)
      ? [
          put('movementCategories', ['id'], category),
          afterwards(() => this.unsaved.delete(id)),
        ]
      : [];
    return { category, changes };
  }

  matching({
    barrierIds,
    method,
    result,
    reasonCode,
  }: CategoryFilter): number[] {
    return [...this.byId.values()]
      .filter(
        each =>
          (!method || each.method === method) &&
          (!result || each.result === result) &&
          (!reasonCode || each.reasonCode === reasonCode) &&
          (!barrierIds || barrierIds.has(each.barrierId)),
      )
      .map(each => each.id);
  }

  private remember(category: CategoryRow): void {
    this.byId.set(category.id, category);
    this.byKey.set(keyOf(category), category);
    this.lastId = Math.max(this.lastId, category.id);
  }
}
