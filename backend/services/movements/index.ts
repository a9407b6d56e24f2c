import type { Context } from '../../context';
import type { Change } from '../../database/change';
import { forgetUnusedHolders } from '../../database/queries/movements';
import { highest } from '../../database/queries/streams';
import type { CredentialFinder } from '../access/credentialFinder';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import type { BarrierStates } from '../barriers/barrierStates';
import type { PictureFolder } from '../pictures/pictureFolder';
import type { Layout } from '../setup/layout';
import type { WebhookQueue } from '../webhooks/webhookQueue';
import { MovementCategories } from './categories';
import { MovementExport } from './movementExport';
import { MovementLog } from './movementLog';
import { MovementReader } from './movementReader';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  finder: CredentialFinder;
  settings: SiteSettings;
  pictureFolder: PictureFolder;
  activity: Activity;
  webhookQueue: WebhookQueue;
}

export interface Movements
  extends
    Pick<MovementLog, 'ofCommand'>,
    Pick<MovementReader, 'list' | 'choices' | 'get' | 'bySeq'> {
  export: MovementExport['create'];
  /** To be committed after movements or permissions were deleted or made anonymous. */
  forgetUnusedHolders(from?: number, to?: number): Change[];
}

export async function createMovements(
  context: Context,
  deps: Deps,
): Promise<{ movements: Movements; movementLog: MovementLog }> {
  const { db } = context;
  const categories = await MovementCategories.load(db);
  const log = new MovementLog(
    context,
    deps.states,
    categories,
    deps.pictureFolder,
    deps.webhookQueue,
    await highest(db, 'movements', 'seq'),
  );
  const reader = new MovementReader(context, deps, categories, deps.finder);
  const exporter = new MovementExport(context, deps, reader);

  return {
    movementLog: log,
    movements: {
      ofCommand: log.ofCommand.bind(log),
      list: reader.list.bind(reader),
      choices: reader.choices.bind(reader),
      get: reader.get.bind(reader),
      bySeq: reader.bySeq.bind(reader),
      export: exporter.create.bind(exporter),
      forgetUnusedHolders: (from, to) => [forgetUnusedHolders(from, to)],
    },
  };
}
