import { activityRoutes } from './activity';
import { alertRoutes } from './alerts';
import { authRoutes } from './auth';
import { barrierRoutes } from './barriers';
import { blockRoutes } from './blocks';
import { commandRoutes } from './commands';
import { controllerRoutes } from './controllers';
import { denialRoutes } from './denials';
import { emergencyRoutes } from './emergencies';
import { groupRoutes } from './groups';
import { healthRoutes } from './health';
import { holidayRoutes } from './holidays';
import { integrationRoutes } from './integrations';
import { movementRoutes } from './movements';
import { nightRoutes } from './night';
import { onSiteRoutes } from './onSite';
import { permissionFileRoutes } from './permissionFiles';
import { permissionRoutes } from './permissions';
import { pictureRoutes } from './pictures';
import { planRoutes } from './plans';
import { privacyRoutes } from './privacy';
import { profileRoutes } from './profiles';
import { reachRoutes } from './reach';
import { recipientRoutes } from './recipients';
import { rollCallRoutes } from './rollCalls';
import { scheduleRoutes } from './schedules';
import { settingsRoutes } from './settings';
import { statsRoutes } from './stats';
import { userRoutes } from './users';

export const ROUTES = [
  activityRoutes,
  alertRoutes,
  authRoutes,
  barrierRoutes,
  blockRoutes,
  commandRoutes,
  controllerRoutes,
  denialRoutes,
  emergencyRoutes,
  groupRoutes,
  healthRoutes,
  holidayRoutes,
  integrationRoutes,
  movementRoutes,
  nightRoutes,
  onSiteRoutes,
  permissionFileRoutes,
  permissionRoutes,
  pictureRoutes,
  planRoutes,
  privacyRoutes,
  profileRoutes,
  reachRoutes,
  recipientRoutes,
  rollCallRoutes,
  scheduleRoutes,
  settingsRoutes,
  statsRoutes,
  userRoutes,
];
