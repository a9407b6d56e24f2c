import type { Server } from 'node:https';
import { isIPv6 } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Clock } from '../domain/clock';
import { HOUR } from '../domain/time';
import type { Config } from './config';
import { openDatabase } from './database';
import { kyselyOver, tableNames } from './database/drivers/driver';
import type { Context } from './context';
import { buildApp } from './http/app';
import { listen } from './http/listen';
import { Feed } from './links/feed';
import { createLog } from './log';
import { fittingKey, loadSecrets } from './secretKey';
import { createServices, type Services } from './services';
import { ensureFirstAdmin } from './services/accounts/firstAdmin';
import { loadCertificates } from './tls/certificates';

export interface BackendOptions {
  config: Config;
  clock: Clock;
  /** The built web console. Without it only the API is served. */
  consoleDir?: string;
  log?: Logger;
  /** Lines for the person at the terminal. They stay out of the log, since one holds a password. */
  tell?(line: string): void;
  /** Adds routes before the server listens. */
  extend?(app: FastifyInstance): unknown;
  /** PostgreSQL is gone, or another backend may be active: this one must stop at once. */
  onLost?(error: Error): void;
}

export interface Backend {
  url: string;
  port: number;
  /** The private CA's certificate as PEM, unless the customer's own files are used. */
  ca?: string;
  app: FastifyInstance;
  services: Services;
  context: Context;
  stop(): Promise<void>;
}

function urlOf(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `https://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

/** Resolves once it listens. As a standby on PostgreSQL it first waits for the active backend to end. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const {
    config,
    clock,
    consoleDir,
    log = createLog(config.logLevel),
    tell = () => {},
    onLost,
  } = options;

  const started: (() => unknown)[] = [];
  let stopping: Promise<void> | undefined;
  async function unwind(): Promise<void> {
    for (const undo of started.reverse()) await undo();
  }
  const stop = (): Promise<void> => (stopping ??= unwind());

  try {
    const db = await openDatabase(
      config,
      log,
      {
        onLost,
        async onStandby(connection) {
          // A wrong key must show now, not on the night of the takeover.
          if ((await tableNames(connection)).includes('instance'))
            await fittingKey(
              config,
              kyselyOver(connection.kind, connection.execute),
            );
          tell(
            'Another backend is active on this database. Waiting as a standby',
          );
        },
      },
      tell,
    );
    started.push(db.close);

    const secrets = await loadSecrets(config, db);
    const keyPair = await loadCertificates(config, tell);
    const context: Context = {
      config,
      db,
      clock,
      log,
      secrets,
      feed: new Feed(),
    };
    const services = await createServices(context);
    started.push(() => services.stop());

    let admitRequests = (): void => {};
    const ready = new Promise<void>(resolve => (admitRequests = resolve));
    const app = await buildApp({
      context,
      services,
      keyPair,
      consoleDir,
      ready,
    });
    await options.extend?.(app);

    started.push(() => app.close());
    const { port, close } = await listen(app, config);
    started.push(close);
    // Not earlier: a start that fails must not use up the password that is shown only once.
    await ensureFirstAdmin(config, services.users, tell);
    admitRequests();

    // Picks up a renewal, by the private CA or by whatever replaces the customer's files.
    const renewal = setInterval(() => {
      loadCertificates(config, tell)
        .then(({ cert, key }) =>
          (app.server as Server).setSecureContext({ cert, key }),
        )
        .catch(error =>
          log.error({ err: error }, 'The certificate could not be renewed'),
        );
    }, HOUR);
    started.push(() => clearInterval(renewal));

    return {
      url: urlOf(config.host, port),
      port,
      ca: keyPair.ca,
      app,
      services,
      context,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
