import type { Foundation } from '../../foundation';
import { oneAtATime } from '../oneAtATime';
import { BarrierSetups } from './barriers';
import { ControllerSetup } from './controllers';
import type { SetupNeeds } from './editing';
import { GroupSetup } from './groups';
import { ScheduleSetup } from './schedules';

export interface Setup {
  controllers: ControllerSetup;
  barriers: BarrierSetups;
  groups: GroupSetup;
  schedules: ScheduleSetup;
}

export function createSetup(foundation: Foundation, needs: SetupNeeds): Setup {
  const editing = { ...foundation, ...needs, turns: oneAtATime() };
  return {
    controllers: new ControllerSetup(editing),
    barriers: new BarrierSetups(editing),
    groups: new GroupSetup(editing),
    schedules: new ScheduleSetup(editing),
  };
}
