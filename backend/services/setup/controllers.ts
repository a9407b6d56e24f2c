import type {
  Controller,
  ControllerInput,
  ControllerWithKey,
} from '../../../domain/controller';
import type { Principal } from '../../principal';
import {
  afterwards,
  deleteRows,
  put,
  type Change,
} from '../../database/change';
import type { Context } from '../../context';
import { newId } from '../../newId';
import { found } from '../../refusal';
import {
  describeController,
  type Connections,
  type ControllerRow,
} from '../barriers/connections';
import { refuseIfUsed } from './editing';
import type { Layout } from './layout';
import type { VacatedChannels } from './vacatedChannels';
import type { HubLines } from '../../links/hubLines';
import type { Edits } from '../oneAtATime';
import type { Activity } from '../activity/activity';

interface Deps {
  layout: Layout;
  vacatedChannels: VacatedChannels;
  connections: Connections;
  hubLines: HubLines;
  edits: Edits;
  activity: Activity;
}

export class ControllerSetup {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  list(): Controller[] {
    return Array.from(this.deps.connections.all(), describeController);
  }

  get(id: string): Controller {
    return found(this.deps.connections.describe(id), 'controller');
  }

  /** Only a digest of the key is kept, so this is the one time that it can be shown. */
  async create(
    { name }: ControllerInput,
    principal: Principal,
  ): Promise<ControllerWithKey> {
    const { secrets } = this.context;
    const { activity } = this.deps;
    const [id, key] = [newId(), secrets.newToken()];
    await this.save(
      { id, name, keyDigest: secrets.digest(key) },
      activity.edit(principal, 'controller', { id, name }, { after: { name } }),
    );
    return { ...this.get(id), key };
  }

  update(
    id: string,
    input: Partial<ControllerInput>,
    principal: Principal,
  ): Promise<Controller> {
    const { edits, activity } = this.deps;
    return edits.alone(async () => {
      const row = this.row(id);
      const name = input.name ?? row.name;
      await this.save(
        { ...row, name },
        activity.edit(
          principal,
          'controller',
          { id, name },
          { before: { name: row.name }, after: { name } },
        ),
      );
      return this.get(id);
    });
  }

  replaceKey(id: string, principal: Principal): Promise<ControllerWithKey> {
    const { secrets } = this.context;
    const { hubLines, edits, activity } = this.deps;
    return edits.alone(async () => {
      const row = this.row(id);
      const key = secrets.newToken();
      await this.save({ ...row, keyDigest: secrets.digest(key) }, [
        ...activity.edit(principal, 'controller', row, {
          before: { keyReplaced: false },
          after: { keyReplaced: true },
        }),
        afterwards(() => hubLines.cut(id)),
      ]);
      return { ...this.get(id), key };
    });
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { db, feed } = this.context;
    const { layout, connections, hubLines, edits, activity } = this.deps;
    return edits.alone(async () => {
      const row = this.row(id);
      refuseIfUsed(row.name, {
        barrier: layout
          .barriers()
          .filter(barrier => barrier.controllerId === id),
      });
      await db.commit([
        deleteRows('controllers', { id }),
        deleteRows('controllerReports', { id }),
        ...this.deps.vacatedChannels.forget(id),
        ...activity.edit(principal, 'controller', row, {
          before: { name: row.name },
        }),
        afterwards(() => {
          hubLines.cut(id);
          connections.remove(row);
          feed.publish({ type: 'changed', subject: 'controllers' });
        }),
      ]);
    });
  }

  private row(id: string): ControllerRow {
    return found(this.deps.connections.get(id), 'controller').row;
  }

  private save(row: ControllerRow, alongside: Change[]): Promise<void> {
    const { db, feed } = this.context;
    const { connections } = this.deps;
    return db.commit([
      put('controllers', ['id'], row),
      afterwards(() => {
        connections.set(row);
        feed.publish({ type: 'changed', subject: 'controllers' });
      }),
      ...alongside,
    ]);
  }
}
