import type { Plan, PlanInput, PlanLook } from '../../../domain/plan';
import type { Context } from '../../context';
import { afterwards, deleteRows, type Change } from '../../database/change';
import { saveDocument } from '../../database/queries/documents';
import {
  deleteImage,
  readImage,
  storedImageIds,
  writeImage,
} from '../../database/queries/planImages';
import { newId } from '../../newId';
import type { Principal } from '../../principal';
import { found } from '../../refusal';
import type { Activity } from '../activity/activity';
import type { Edits } from '../oneAtATime';
import { refuseDuplicateName } from '../setup/editing';
import type { Layout } from '../setup/layout';
import { encodePlan } from './encodePlan';

interface Deps {
  layout: Layout;
  edits: Edits;
  activity: Activity;
}

/** The site's own drawings of its grounds and floors. */
export class Plans {
  private readonly stopping = new AbortController();

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** Clears away the parts of an upload that a crash cut short. */
  static async load(context: Context, deps: Deps): Promise<Plans> {
    const plans = new Plans(context, deps);
    const used = new Set(plans.list().map(({ image }) => image?.id));
    for (const imageId of await storedImageIds(context.db))
      if (!used.has(imageId)) await plans.discard(imageId);
    return plans;
  }

  /** The oldest first. */
  list(): Plan[] {
    return this.deps.layout.plans();
  }

  get(id: string): Plan {
    return found(this.deps.layout.plan(id), 'plan');
  }

  create(input: PlanInput, principal: Principal): Promise<Plan> {
    return this.deps.edits.alone(() =>
      this.save({ id: newId(), image: null, ...input }, undefined, principal),
    );
  }

  update(
    id: string,
    input: Partial<PlanInput>,
    principal: Principal,
  ): Promise<Plan> {
    return this.deps.edits.alone(() =>
      this.save({ ...this.get(id), ...input }, this.get(id), principal),
    );
  }

  /** Its barriers lose their place, and are still found by their coordinates. */
  async remove(id: string, principal: Principal): Promise<void> {
    const { layout, edits } = this.deps;
    const removed = await edits.alone(async () => {
      const before = this.get(id);
      const barriers = layout
        .barriers()
        .filter(({ place }) => place?.planId === id)
        .map(barrier => ({ ...barrier, place: null }));
      await this.context.db.commit([
        deleteRows('plans', { id }),
        ...barriers.map(each => saveDocument('barriers', each.id, each)),
        afterwards(() => {
          barriers.forEach(each => layout.setBarrier(each));
          layout.removePlan(id);
        }),
        ...this.logAndAnnounce(before, before, undefined, principal),
      ]);
      return before;
    });
    await this.discard(removed.image?.id);
  }

  async image(id: string, look: PlanLook): Promise<Buffer> {
    const { db } = this.context;
    const image = found(this.get(id).image, 'picture');
    let bytes = await readImage(db, image.id, look);
    if (bytes.length === 0) bytes = await readImage(db, image.id, 'original');
    // An image that was replaced meanwhile may have lost parts.
    return this.get(id).image?.id === image.id ? bytes : this.image(id, look);
  }

  /** The former image stays until the new one is stored whole. Barriers keep their places. */
  async setImage(
    id: string,
    file: Buffer,
    principal: Principal,
  ): Promise<Plan> {
    const { db } = this.context;
    this.get(id);
    const { looks, ...size } = await encodePlan(file, this.stopping.signal);
    const image = { id: newId(), ...size };
    let unused: string | undefined = image.id;
    try {
      await writeImage(db, image.id, 'original', looks.original);
      if (looks.dark) await writeImage(db, image.id, 'dark', looks.dark);
      return await this.deps.edits.alone(async () => {
        const before = this.get(id);
        const after = await this.save({ ...before, image }, before, principal);
        unused = before.image?.id;
        return after;
      });
    } finally {
      await this.discard(unused);
    }
  }

  stop(): void {
    this.stopping.abort();
  }

  /** What cannot be deleted now is deleted at the next start. */
  private async discard(imageId: string | undefined): Promise<void> {
    if (!imageId) return;
    const { db, log } = this.context;
    await deleteImage(db, imageId).catch((err: unknown) =>
      log.warn({ err }, "A plan's unused picture could not be deleted"),
    );
  }

  private async save(
    after: Plan,
    before: Plan | undefined,
    principal: Principal,
  ): Promise<Plan> {
    refuseDuplicateName('plan', after, this.list());
    await this.context.db.commit([
      saveDocument('plans', after.id, after),
      afterwards(() => this.deps.layout.setPlan(after)),
      ...this.logAndAnnounce(after, before, after, principal),
    ]);
    return after;
  }

  private logAndAnnounce(
    { id, name }: Plan,
    before: Plan | undefined,
    after: Plan | undefined,
    principal: Principal,
  ): Change[] {
    const imageReplaced = before?.image?.id !== after?.image?.id;
    return [
      ...this.deps.activity.edit(
        principal,
        'plan',
        { id, name },
        {
          before: before && { name: before.name, imageReplaced: false },
          after: after && { name: after.name, imageReplaced },
        },
      ),
      afterwards(() =>
        this.context.feed.publish({ type: 'changed', subject: 'plans' }),
      ),
    ];
  }
}
