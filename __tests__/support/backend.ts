import { Agent } from 'node:https';
import { v7 } from 'uuid';
import { startBackend, type Backend, type BackendOptions } from '../../backend';
import {
  parseConfig,
  type Config,
  type Environment,
} from '../../backend/config';
import { openDatabase } from '../../backend/database';
import { insert } from '../../backend/database/change';
import { createLog } from '../../backend/log';
import { loadSecrets } from '../../backend/secretKey';
import { hashPassword } from '../../backend/services/accounts/passwords';
import { NO_CODES } from '../../backend/services/accounts/userRecords';
import { caFile } from '../../backend/tls/certificates';
import { systemClock } from '../../cli/systemClock';
import type { Clock } from '../../domain/clock';
import type { Role } from '../../domain/roles';
import type { SettingsInput } from '../../domain/settings';
import { apiClient } from './apiClient';
import { freePort } from './freePort';
import { emptyStorage } from './storage';

export const PASSWORD = 'correct horse battery';

const NAMES = {
  admin: 'Site admin',
  operator: 'Desk 2',
  service: 'Service firm',
  viewer: 'Reception',
};
const SETTINGS = {
  siteName: 'Test site',
  timezone: 'Europe/Berlin',
  country: 'DE',
  retentionDays: 90,
  requireOneTimeCodes: false,
};

export interface TestBackendOptions<TestClock> extends Pick<
  BackendOptions,
  'consoleDir' | 'extend'
> {
  clock?: TestClock;
  env?: Environment;
  settings?: Partial<SettingsInput>;
  /** As after the first start: one admin, and settings that were never saved. */
  empty?: boolean;
  /** Settings that point at an instance with data of its own. The role clients then have no accounts. */
  existing?: Environment;
}

let passwordHash: Promise<string> | undefined;

function account(role: Role) {
  return {
    id: v7(),
    role,
    email: `${role}@example.org`,
    name: NAMES[role],
    token: `${role}-${v7()}`,
  };
}

/** Rows are written directly, so that a test starts with an empty activity log and one Argon2 hash serves all. */
async function seed(
  config: Config,
  accounts: ReturnType<typeof account>[],
  settings: SettingsInput | undefined,
  now: number,
) {
  const db = await openDatabase(config, createLog('error'));
  const secrets = await loadSecrets(config, db);
  const hash = await (passwordHash ??= hashPassword(PASSWORD));
  const instance = await db.read
    .selectFrom('instance')
    .select('id')
    .executeTakeFirstOrThrow();
  await db.commit([
    ...accounts.flatMap(({ token, ...user }) => [
      insert('users', { ...user, active: 1, passwordHash: hash, ...NO_CODES }),
      insert('sessions', {
        tokenHash: secrets.digest(token),
        userId: user.id,
        usedAt: now,
      }),
    ]),
    ...(settings
      ? [
          insert('settings', {
            ...settings,
            instanceId: instance.id,
            requireOneTimeCodes: Number(settings.requireOneTimeCodes),
          }),
        ]
      : []),
  ]);
  await db.close();
}

/** The real backend, on loopback and in a temporary folder, with a signed-in client for each role. */
export async function startTestBackend<TestClock extends Clock = Clock>(
  options: TestBackendOptions<TestClock> = {},
) {
  const {
    clock = systemClock as TestClock,
    consoleDir,
    extend,
    empty,
    existing,
  } = options;
  const storage = existing
    ? { env: existing, remove() {} }
    : await emptyStorage();
  const config = parseConfig({
    PORT: String(await freePort()),
    ...storage.env,
    ...options.env,
  });
  const [admin, operator, service, viewer] = [
    account('admin'),
    account('operator'),
    account('service'),
    account('viewer'),
  ];
  if (!existing)
    await seed(
      config,
      empty ? [admin] : [admin, operator, service, viewer],
      empty ? undefined : { ...SETTINGS, ...options.settings },
      clock.now(),
    );

  const logs: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (JSON.parse(line).level >= 50) process.stderr.write(line);
    },
  });

  let running: Backend;
  async function start() {
    running = await startBackend({ config, clock, consoleDir, extend, log });
  }
  await start();

  const ca = running!.ca!;
  const agent = new Agent({ ca, keepAlive: true, maxSockets: 64 });
  const client = (token?: string) => apiClient(() => running.url, agent, token);
  const signedIn = (user: typeof admin) => ({ ...user, ...client(user.token) });
  async function halt() {
    agent.destroy();
    await running.stop();
  }

  return {
    url: running!.url,
    ca,
    caFile: caFile(config),
    dataDir: config.dataDir,
    config,
    clock,
    logs,
    get app() {
      return running.app;
    },
    get services() {
      return running.services;
    },
    get context() {
      return running.context;
    },
    client,
    anonymous: client(),
    admin: signedIn(admin),
    operator: signedIn(operator),
    service: signedIn(service),
    viewer: signedIn(viewer),
    /** Stops the backend and keeps its data; `start` brings it back on the same port. */
    halt,
    start,
    async restart() {
      await halt();
      await start();
    },
    async stop() {
      await halt();
      await storage.remove();
    },
  };
}

export type TestBackend<TestClock extends Clock = Clock> = Awaited<
  ReturnType<typeof startTestBackend<TestClock>>
>;
