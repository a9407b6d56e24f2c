import type { Context } from '../../context';
import { HubLines } from '../../links/hubLines';
import { Commands } from '../commands/commands';
import { CommandEffects } from '../commands/commandEffects';
import { Dispatch } from '../commands/dispatch';
import { Emergencies } from '../emergency/emergencies';
import { EmergencyRecords } from '../emergency/emergencyRecords';
import { Incidents } from '../emergency/incidents';
import { announceLockProgress } from '../emergency/lockProgress';
import type { ControlDeps } from './deps';
import { Readings } from '../barriers/readings';
import { SecurityLog } from '../emergency/timeline';

export interface Control {
  hubLines: HubLines;
  dispatch: Dispatch;
  commands: Commands;
  emergencyRecords: EmergencyRecords;
  incidents: Incidents;
  readings: Readings;
  stop(): Promise<void>;
}

export async function createControl(
  context: Context,
  deps: ControlDeps,
): Promise<Control> {
  const { site } = deps;
  const hubLines = new HubLines(site);
  const effects = new CommandEffects(deps);
  const securityLog = new SecurityLog(context, site);
  const dispatch = new Dispatch(context, deps, hubLines, effects);
  const emergencies = new Emergencies(
    context,
    deps,
    dispatch,
    effects,
    securityLog,
  );
  announceLockProgress(context.clock, site);
  const readings = new Readings(context);
  const incidents = new Incidents(context, deps, emergencies);
  await dispatch.resume();
  await incidents.resume();
  return {
    hubLines,
    dispatch,
    readings,
    commands: new Commands(context, site, dispatch, emergencies, effects),
    emergencyRecords: new EmergencyRecords(context, deps, securityLog),
    incidents,
    async stop() {
      hubLines.cutAll();
      dispatch.stop();
      await Promise.all([securityLog.save(), readings.stop()]);
    },
  };
}
