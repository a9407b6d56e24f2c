import type { Foundation } from '../../foundation';
import { HubLines } from '../../links/hubLines';
import { Commands } from './commands';
import { Consequences } from './consequences';
import { Dispatch } from './dispatch';
import { Emergencies } from './emergencies';
import { EmergencyRecords } from './emergencyRecords';
import { Incidents } from './incidents';
import { announceLockProgress } from './lockProgress';
import type { ControlNeeds } from './needs';
import { Readings } from './readings';
import { SecurityLog } from './timeline';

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
  foundation: Foundation,
  needs: ControlNeeds,
): Promise<Control> {
  const { site } = needs;
  const hubLines = new HubLines(site);
  const consequences = new Consequences(needs);
  const securityLog = new SecurityLog(foundation, site);
  const dispatch = new Dispatch(foundation, needs, hubLines, consequences);
  const emergencies = new Emergencies(
    foundation,
    needs,
    dispatch,
    consequences,
    securityLog,
  );
  announceLockProgress(foundation.clock, site);
  const readings = new Readings(foundation);
  const incidents = new Incidents(foundation, needs, emergencies);
  await dispatch.resume();
  await incidents.resume();
  return {
    hubLines,
    dispatch,
    readings,
    commands: new Commands(
      foundation,
      site,
      dispatch,
      emergencies,
      consequences,
    ),
    emergencyRecords: new EmergencyRecords(foundation, needs, securityLog),
    incidents,
    async stop() {
      hubLines.cutAll();
      dispatch.stop();
      await Promise.all([securityLog.save(), readings.stop()]);
    },
  };
}
