import type { Activity } from '../activity/activity';
import type { Turns } from '../oneAtATime';
import type { Sessions } from './sessions';

export interface AccountDeps {
  activity: Activity;
  sessions: Sessions;
  instanceId: string;
  /** Every write to an account takes its turn, so two admins cannot remove each other at once. */
  inTurn: Turns;
}
