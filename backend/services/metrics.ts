import { statfs } from 'node:fs/promises';
import type { Counter, Gauge, Registry } from 'prom-client';
import { barrierState } from '../../domain/barrier';
import type { Controller } from '../../domain/controller';
import { SECOND } from '../../domain/time';
import type { Context } from '../context';
import { countWaitingMessages } from '../database/queries/integrations';
import type { BarrierStates } from './barriers/barrierStates';
import { describeController, type Connections } from './barriers/connections';
import type { Dispatch } from './commands/dispatch';
import type { ActiveLocks } from './emergency/activeLocks';
import type { MovementLog } from './movements/movementLog';
import type { Webhooks } from './webhooks/webhooks';

interface Deps {
  states: BarrierStates;
  connections: Connections;
  activeLocks: ActiveLocks;
  movementLog: MovementLog;
  dispatch: Dispatch;
  webhooks: Webhooks;
}

const PREFIX = 'barrier_access_';

/** Bounds the memory of a site that nobody scrapes. */
const MOST_UNSCRAPED_RESULTS = 20_000;

interface Tally {
  decisions: { granted: number; denied: number };
  /** Since the last scrape. */
  results: { status: string; seconds: number }[];
}

export type Scrape = () => Promise<{ contentType: string; text: string }>;

/** Counts in plain numbers, so that the library, which is slow to load, waits for the first scrape. */
export function createMetrics(context: Context, deps: Deps): Scrape {
  const tally: Tally = { decisions: { granted: 0, denied: 0 }, results: [] };
  deps.movementLog.on('movement', ({ change, movement: { result } }) => {
    if (change === 'recorded' && result) tally.decisions[result] += 1;
  });
  deps.dispatch.on('result', (status, ms) => {
    if (tally.results.length < MOST_UNSCRAPED_RESULTS)
      tally.results.push({ status, seconds: ms / SECOND });
  });

  let loading: Promise<Registry> | undefined;
  return async () => {
    const registry = await (loading ??= registryOf(context, deps, tally));
    return {
      contentType: registry.contentType,
      text: await registry.metrics(),
    };
  };
}

/** Every label comes from a fixed vocabulary, so no name or id can reach a monitoring system. */
async function registryOf(
  context: Context,
  deps: Deps,
  tally: Tally,
): Promise<Registry> {
  const { default: prometheus } = await import('prom-client');
  const registry = new prometheus.Registry();
  const named = (
    name: string,
    help: string,
  ): { name: string; help: string; registers: Registry[] } => ({
    name: PREFIX + name,
    help,
    registers: [registry],
  });
  function gauge(
    name: string,
    help: string,
    read: () => number | Promise<number>,
  ): Gauge {
    return new prometheus.Gauge({
      ...named(name, help),
      async collect() {
        this.set(await read());
      },
    });
  }

  const barriers: Gauge = new prometheus.Gauge({
    ...named('barriers', 'Barriers by state.'),
    labelNames: ['state'],
    collect() {
      for (const state of barrierState.options) barriers.set({ state }, 0);
      for (const { state } of deps.states.all()) barriers.inc({ state });
    },
  });
  gauge(
    'emergency_locks',
    'Emergency locks in force, with drills.',
    () => deps.activeLocks.all().length,
  );

  const hubs = (): Controller[] =>
    Array.from(deps.connections.all(), describeController);
  gauge('hubs', 'Hubs that are set up.', () => hubs().length);
  gauge(
    'hubs_online',
    'Hubs that were heard in the last 60 seconds.',
    () => hubs().filter(hub => hub.online).length,
  );
  gauge(
    'hubs_up_to_date',
    'Hubs whose copy of the permissions lacks no change.',
    () => hubs().filter(hub => hub.copy?.upToDate).length,
  );

  const decisions: Counter = new prometheus.Counter({
    ...named('decisions_total', 'Grants and denials, as first recorded.'),
    labelNames: ['result'],
    collect() {
      decisions.reset();
      for (const [result, count] of Object.entries(tally.decisions))
        decisions.inc({ result }, count);
    },
  });

  const commands = new prometheus.Histogram({
    ...named(
      'command_duration_seconds',
      'From a command to its result at one barrier.',
    ),
    labelNames: ['status'],
    buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10],
    collect() {
      for (const { status, seconds } of tally.results.splice(0))
        this.observe({ status }, seconds);
    },
  });
  for (const status of ['done', 'failed', 'timeout']) commands.zero({ status });

  gauge('alert_messages_waiting', 'Unsent e-mails and SMS.', () =>
    countWaitingMessages(context.db),
  );
  gauge(
    'webhook_events_waiting',
    'Events that no receiver has taken yet.',
    () => deps.webhooks.list().reduce((sum, { waiting }) => sum + waiting, 0),
  );
  gauge('disk_free_bytes', 'Free space in the data folder.', async () => {
    const { bavail, bsize } = await statfs(context.config.dataDir);
    return bavail * bsize;
  });
  return registry;
}
