import alerts from './alerts.json';
import auth from './auth.json';
import barrier from './barrier.json';
import blocks from './blocks.json';
import commands from './commands.json';
import common from './common.json';
import desk from './desk.json';
import devices from './devices.json';
import emergency from './emergency.json';
import groups from './groups.json';
import history from './history.json';
import holidays from './holidays.json';
import imports from './imports.json';
import instances from './instances.json';
import integrations from './integrations.json';
import map from './map.json';
import menu from './menu.json';
import modes from './modes.json';
import outage from './outage.json';
import permissions from './permissions.json';
import plans from './plans.json';
import privacy from './privacy.json';
import profiles from './profiles.json';
import rollCall from './rollCall.json';
import schedules from './schedules.json';
import settings from './settings.json';
import stats from './stats.json';
import visitors from './visitors.json';

export const de = {
  alerts,
  auth,
  barrier,
  blocks,
  commands,
  common,
  desk,
  devices,
  emergency,
  groups,
  history,
  holidays,
  imports,
  instances,
  integrations,
  map,
  menu,
  modes,
  outage,
  permissions,
  plans,
  privacy,
  profiles,
  rollCall,
  schedules,
  settings,
  stats,
  visitors,
};
