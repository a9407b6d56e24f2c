import type { ActivityEntry, ActivityQuery } from '../../../domain/activity';
import type { Page } from '../../../domain/fields';
import type { Role } from '../../../domain/roles';
import type { Change } from '../../database/change';
import { forgetUnusedHolders } from '../../database/queries/movements';
import { highest } from '../../database/queries/streams';
import type { Context } from '../../context';
import { Access } from '../access/access';
import { listActivity } from '../activity/activityReader';
import { CredentialFinder } from '../access/credentialFinder';
import { Keypads } from '../access/keypads';
import { MovementCategories } from '../movements/categories';
import { MovementExport } from '../movements/movementExport';
import { MovementLog } from '../movements/movementLog';
import { MovementReader } from '../movements/movementReader';
import type { HistoryDeps } from './deps';
import { Permissions } from '../permissions/permissions';

export type { Permissions };

export interface Movements
  extends
    Pick<MovementLog, 'ofCommand'>,
    Pick<MovementReader, 'list' | 'get' | 'bySeq'> {
  export: MovementExport['create'];
  /** To be committed after movements or permissions were deleted or made anonymous. */
  forgetUnusedHolders(from?: number, to?: number): Change[];
}

export interface History {
  movements: Movements;
  permissions: Permissions;
  access: Access;
  activityLog: {
    list(role: Role, query: ActivityQuery): Promise<Page<ActivityEntry>>;
  };
}

export async function createHistory(
  context: Context,
  deps: HistoryDeps,
): Promise<History> {
  const { db } = context;
  const categories = await MovementCategories.load(db);
  const finder = new CredentialFinder(context, deps.settings);
  const log = new MovementLog(
    context,
    deps.site,
    categories,
    await highest(db, 'movements', 'seq'),
  );
  const reader = new MovementReader(context, deps, categories, finder);
  const exporter = new MovementExport(context, deps, reader);

  return {
    movements: {
      ofCommand: log.ofCommand.bind(log),
      list: reader.list.bind(reader),
      get: reader.get.bind(reader),
      bySeq: reader.bySeq.bind(reader),
      export: exporter.create.bind(exporter),
      forgetUnusedHolders: (from, to) => [forgetUnusedHolders(from, to)],
    },
    permissions: new Permissions(
      context,
      deps,
      await highest(db, 'holders', 'id'),
    ),
    access: new Access(context, deps, finder, log, await Keypads.load(context)),
    activityLog: {
      list: (role, query) =>
        listActivity(db, deps.settings.current().timezone, role, query),
    },
  };
}
