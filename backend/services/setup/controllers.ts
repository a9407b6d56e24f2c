import type {
  Controller,
  ControllerInput,
  ControllerWithKey,
} from '../../../domain/controller';
import type { Principal } from '../../principal';
import { afterwards, put, type Change } from '../../database/change';
import { deleteById } from '../../database/queries/documents';
import { newId } from '../../newId';
import { found } from '../../refusal';
import {
  describeController,
  type ControllerRow,
} from '../barriers/controllers';
import { refuseIfUsed, type Editing } from './editing';

export class ControllerSetup {
  constructor(private readonly editing: Editing) {}

  list(): Controller[] {
    return Array.from(this.editing.site.controllers.all(), describeController);
  }

  get(id: string): Controller {
    return found(this.editing.site.controller(id), 'controller');
  }

  /** Only a digest of the key is kept, so this is the one time that it can be shown. */
  async create(
    { name }: ControllerInput,
    principal: Principal,
  ): Promise<ControllerWithKey> {
    const { secrets, activity } = this.editing;
    const [id, key] = [newId(), secrets.newToken()];
    await this.save(
      { id, name, keyDigest: secrets.digest(key) },
      activity.edit(principal, {
        subject: 'controller',
        id,
        name,
        after: { name },
      }),
    );
    return { ...this.get(id), key };
  }

  update(
    id: string,
    input: Partial<ControllerInput>,
    principal: Principal,
  ): Promise<Controller> {
    const { turns, activity } = this.editing;
    return turns(async () => {
      const row = this.row(id);
      const name = input.name ?? row.name;
      await this.save(
        { ...row, name },
        activity.edit(principal, {
          subject: 'controller',
          id,
          name,
          before: { name: row.name },
          after: { name },
        }),
      );
      return this.get(id);
    });
  }

  replaceKey(id: string, principal: Principal): Promise<ControllerWithKey> {
    const { turns, secrets, activity, hubLines } = this.editing;
    return turns(async () => {
      const row = this.row(id);
      const key = secrets.newToken();
      await this.save({ ...row, keyDigest: secrets.digest(key) }, [
        ...activity.edit(principal, {
          subject: 'controller',
          id,
          name: row.name,
          before: { keyReplaced: false },
          after: { keyReplaced: true },
        }),
        afterwards(() => hubLines.cut(id)),
      ]);
      return { ...this.get(id), key };
    });
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { turns, site, db, activity, hubLines, feed } = this.editing;
    return turns(async () => {
      const row = this.row(id);
      refuseIfUsed(row.name, {
        barrier: site.barriers().filter(barrier => barrier.controllerId === id),
      });
      await db.commit([
        deleteById('controllers', id),
        deleteById('controllerReports', id),
        ...activity.edit(principal, {
          subject: 'controller',
          id,
          name: row.name,
          before: { name: row.name },
        }),
        afterwards(() => {
          hubLines.cut(id);
          site.controllers.remove(row);
          feed.publish({ type: 'changed', subject: 'controllers' });
        }),
      ]);
    });
  }

  private row(id: string): ControllerRow {
    return found(this.editing.site.controllers.get(id), 'controller').row;
  }

  private save(row: ControllerRow, alongside: Change[]): Promise<void> {
    const { db, site, feed } = this.editing;
    return db.commit([
      put('controllers', ['id'], row),
      afterwards(() => {
        site.controllers.set(row);
        feed.publish({ type: 'changed', subject: 'controllers' });
      }),
      ...alongside,
    ]);
  }
}
