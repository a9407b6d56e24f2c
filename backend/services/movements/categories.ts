import { plateKey } from '../../../domain/access/credentials';
import { foldWords } from '../../../domain/access/search';
import type { Database } from '../../database';
import { afterwards, type Change, put } from '../../database/change';
import {
  deleteStemIfUnused,
  plateStem,
  unusedWordStems,
  wordStem,
} from '../../database/queries/laneStems';
import type { LaneRow } from '../../database/tables/history';

/** Forgetting one costs only a write that changes nothing. */
const MOST_STEMS_REMEMBERED = 20_000;

export type LaneFacts = Omit<LaneRow, 'id'>;

export interface LaneFilter extends Partial<
  Pick<LaneRow, 'method' | 'result' | 'reasonCode'>
> {
  barrierIds?: ReadonlySet<string>;
}

function keyOf(lane: LaneFacts): string {
  return `${lane.barrierId} ${lane.method} ${lane.result} ${lane.reasonCode} ${lane.barrierName}`;
}

export class Lanes {
  private readonly byId = new Map<number, LaneRow>();
  private readonly byKey = new Map<string, LaneRow>();
  private readonly unsaved = new Set<number>();
  private readonly savedStems = new Set<string>();
  private lastId = 0;

  static async load(db: Database): Promise<Lanes> {
    const lanes = new Lanes();
    for (const lane of await db.read.selectFrom('lanes').selectAll().execute())
      lanes.remember(lane);
    return lanes;
  }

  get(id: number): LaneRow {
    const lane = this.byId.get(id);
    if (!lane)
      throw new Error(`A movement is in lane ${id}, which is not stored`);
    return lane;
  }

  /** The lane, and what to commit with a movement in it. A new one goes with every commit until one succeeds. */
  enter(facts: LaneFacts): { lane: LaneRow; changes: Change[] } {
    let lane = this.byKey.get(keyOf(facts));
    if (!lane) {
      const { barrierId, barrierName, method, result, reasonCode } = facts;
      lane = {
        id: this.lastId + 1,
        barrierId,
        barrierName,
        method,
        result,
        reasonCode,
      };
      this.remember(lane);
      this.unsaved.add(lane.id);
    }
    const { id } = lane;
    return {
      lane,
      changes: this.unsaved.has(id)
        ? [
            put('lanes', ['id'], lane),
            afterwards(() => this.unsaved.delete(id)),
          ]
        : [],
    };
  }

  /** What to commit with a movement, so that a search for its holder or plate looks in its lane. */
  noteStems({
    lane,
    holderName,
    plate,
  }: {
    lane: number;
    holderName: string | null;
    plate: string | null;
  }): Change[] {
    const stems = holderName
      ? foldWords(holderName).split(' ').map(wordStem)
      : [];
    if (plate) stems.push(plateStem(plateKey(plate)));
    if (this.savedStems.size > MOST_STEMS_REMEMBERED) this.savedStems.clear();
    return stems.flatMap(stem => {
      const key = `${lane} ${stem}`;
      return this.savedStems.has(key)
        ? []
        : [
            put('laneStems', ['stem', 'lane'], { stem, lane }),
            afterwards(() => this.savedStems.add(key)),
          ];
    });
  }

  async forgetUnusedStems(db: Database): Promise<void> {
    for (const stem of await unusedWordStems(db)) {
      await db.commit([
        deleteStemIfUnused(stem),
        afterwards(() => this.savedStems.clear()),
      ]);
    }
  }

  /** Null when the filter leaves out no lane. */
  matching({
    barrierIds,
    method,
    result,
    reasonCode,
  }: LaneFilter): number[] | null {
    if (!barrierIds && !method && !result && !reasonCode) return null;
    const ids: number[] = [];
    for (const lane of this.byId.values()) {
      if (
        (!method || lane.method === method) &&
        (!result || lane.result === result) &&
        (!reasonCode || lane.reasonCode === reasonCode) &&
        (!barrierIds || barrierIds.has(lane.barrierId))
      ) {
        ids.push(lane.id);
      }
    }
    return ids.length === this.byId.size ? null : ids;
  }

  private remember(lane: LaneRow): void {
    this.byId.set(lane.id, lane);
    this.byKey.set(keyOf(lane), lane);
    this.lastId = Math.max(this.lastId, lane.id);
  }
}
