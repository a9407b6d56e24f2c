import type { ActivityEntry, ActivityQuery } from '../../../domain/activity';
import type { Page } from '../../../domain/fields';
import type { Role } from '../../../domain/roles';
import type { Change } from '../../database/change';
import { forgetUnusedHolders } from '../../database/queries/movements';
import { highest } from '../../database/queries/streams';
import type { Foundation } from '../../foundation';
import { Access } from './access';
import { listActivity } from './activityReader';
import { CredentialFinder } from './credentialFinder';
import { Keypads } from './keypads';
import { Lanes } from './lanes';
import { MovementExport } from './movementExport';
import { MovementLog } from './movementLog';
import { MovementReader } from './movementReader';
import type { HistoryNeeds } from './needs';
import { Permissions } from './permissions';

export type { Permissions };

export interface Movements
  extends
    Pick<MovementLog, 'ofCommand'>,
    Pick<MovementReader, 'list' | 'get' | 'bySeq'> {
  export: MovementExport['create'];
  /** To be committed after movements or permissions were deleted or made anonymous. */
  forgetUnusedHolders(from?: number, to?: number): Change[];
  /** Takes the first letters of forgotten holders out of the search index. */
  forgetUnusedStems(): Promise<void>;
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
  foundation: Foundation,
  needs: HistoryNeeds,
): Promise<History> {
  const { db } = foundation;
  const lanes = await Lanes.load(db);
  const finder = new CredentialFinder(foundation, needs.settings);
  const log = new MovementLog(
    foundation,
    needs.site,
    lanes,
    await highest(db, 'movements', 'seq'),
  );
  const reader = new MovementReader(foundation, needs, lanes, finder);
  const exporter = new MovementExport(foundation, needs, reader);

  return {
    movements: {
      ofCommand: log.ofCommand.bind(log),
      list: reader.list.bind(reader),
      get: reader.get.bind(reader),
      bySeq: reader.bySeq.bind(reader),
      export: exporter.create.bind(exporter),
      forgetUnusedHolders: (from, to) => [forgetUnusedHolders(from, to)],
      forgetUnusedStems: () => lanes.forgetUnusedStems(db),
    },
    permissions: new Permissions(
      foundation,
      needs,
      await highest(db, 'holders', 'id'),
    ),
    access: new Access(
      foundation,
      needs,
      finder,
      log,
      await Keypads.load(foundation),
    ),
    activityLog: {
      list: (role, query) =>
        listActivity(db, needs.settings.current().timezone, role, query),
    },
  };
}
