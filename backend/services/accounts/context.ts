import type { Foundation } from '../../foundation';

import type { Activity } from '../history/activity';
import type { Turns } from '../oneAtATime';
import type { Sessions } from './sessions';

export interface AccountsContext extends Foundation {
  activity: Activity;
  sessions: Sessions;
  instanceId: string;
  /** Every write to an account takes its turn, so two admins cannot remove each other at once. */
  inTurn: Turns;
}
