import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { HistoryTables } from './history';
import type { IntegrationTables } from './integrations';
import type { PermissionTables } from './permissions';
import type { RollCallTables } from './rollCalls';
import type { SiteTables } from './site';

/** Both databases store times as epoch milliseconds, flags as 0 or 1, and JSON as text. */
export type Tables = AccountTables &
  SiteTables &
  HistoryTables &
  IntegrationTables &
  PermissionTables &
  RollCallTables &
  AlertTables;
