import type { Context } from '../../context';
import { oneAtATime } from '../oneAtATime';
import { BarrierSetups } from './barriers';
import { ControllerSetup } from './controllers';
import type { SetupDeps } from './editing';
import { GroupSetup } from './groups';
import { ScheduleSetup } from './schedules';

export interface Setup {
  controllers: ControllerSetup;
  barriers: BarrierSetups;
  groups: GroupSetup;
  schedules: ScheduleSetup;
}

export function createSetup(context: Context, deps: SetupDeps): Setup {
  const editing = { ...context, ...deps, turns: oneAtATime() };
  return {
    controllers: new ControllerSetup(editing),
    barriers: new BarrierSetups(editing),
    groups: new GroupSetup(editing),
    schedules: new ScheduleSetup(editing),
  };
}
