import type { Settings } from '../../../domain/settings';
import type { Change } from '../../database/change';
import type { Site } from '../site';
import type { Activity } from '../activity/activity';

export interface HistoryDeps {
  site: Site;
  settings: { current(): Settings };
  activity: Activity;
  alerts: {
    raise(cause: {
      code: 'keypad_blocked';
      barrierId: string;
      until: number;
    }): Change[];
  };
}
