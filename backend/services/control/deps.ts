import type { Settings } from '../../../domain/settings';
import type { Alerts } from '../alerts';
import type { Movements } from '../history';
import type { Activity } from '../activity/activity';
import type { Site } from '../site';

export interface ControlDeps {
  site: Site;
  settings: { current(): Settings };
  activity: Activity;
  alerts: Alerts;
  movements: Movements;
}

/** A user, or the barrier whose panic input was pressed. */
export interface Sender {
  id: string | null;
  name: string;
}
