import { activityRoutes } from './activity';
import { alertRoutes } from './alerts';
import { authRoutes } from './auth';
import { barrierRoutes } from './barriers';
import { commandRoutes } from './commands';
import { controllerRoutes } from './controllers';
import { emergencyRoutes } from './emergencies';
import { groupRoutes } from './groups';
import { healthRoutes } from './health';
import { movementRoutes } from './movements';
import { nightRoutes } from './night';
import { permissionRoutes } from './permissions';
import { privacyRoutes } from './privacy';
import { recipientRoutes } from './recipients';
import { scheduleRoutes } from './schedules';
import { settingsRoutes } from './settings';
import { statsRoutes } from './stats';
import { userRoutes } from './users';

export const ROUTES = [
  activityRoutes,
  alertRoutes,
  authRoutes,
  barrierRoutes,
  commandRoutes,
  controllerRoutes,
  emergencyRoutes,
  groupRoutes,
  healthRoutes,
  movementRoutes,
  nightRoutes,
  permissionRoutes,
  privacyRoutes,
  recipientRoutes,
  scheduleRoutes,
  settingsRoutes,
  statsRoutes,
  userRoutes,
];
