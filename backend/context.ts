import type { Logger } from 'pino';
import type { Clock } from '../domain/clock';
import type { Config } from './config';
import type { Database } from './database';
import type { Feed } from './links/feed';
import type { Secrets } from './secrets';

/** What every service may rely on. */
export interface Context {
  config: Config;
  db: Database;
  clock: Clock;
  log: Logger;
  secrets: Secrets;
  feed: Feed;
}
