import type { Context } from '../../context';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import type { Backlog } from '../backlog';
import type { Connections } from '../barriers/connections';
import type { ActiveLocks } from '../emergency/activeLocks';
import type { MovementLog } from '../movements/movementLog';
import type { PersonalRecords } from '../privacy/personalRecords';
import type { Layout } from '../setup/layout';
import { Looks } from './looks';
import { OnSite } from './onSite';
import { personalEntries } from './personalEntries';
import { RollCallRecords } from './rollCallRecords';
import { RollCalls } from './rollCalls';

interface Deps {
  layout: Layout;
  connections: Connections;
  activeLocks: ActiveLocks;
  movementLog: MovementLog;
  backlog: Backlog;
  settings: SiteSettings;
  activity: Activity;
}

export async function createOnSite(
  context: Context,
  deps: Deps,
): Promise<{
  onSite: OnSite;
  rollCalls: RollCalls;
  rollCallRecords: RollCallRecords;
  rollCallEntries: PersonalRecords;
  stop(): Promise<void>;
}> {
  const looks = new Looks(context, deps);
  const onSite = new OnSite(context, { ...deps, looks });
  const rollCalls = await RollCalls.load(context, { ...deps, onSite });
  return {
    onSite,
    rollCalls,
    rollCallRecords: new RollCallRecords(context, {
      ...deps,
      rollCalls,
      looks,
    }),
    rollCallEntries: personalEntries(context, { onSite, rollCalls }),
    async stop() {
      await rollCalls.stop();
      await onSite.stop();
    },
  };
}
