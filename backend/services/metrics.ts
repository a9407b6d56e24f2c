import { statfs } from 'node:fs/promises';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import { barrierState } from '../../domain/barrier';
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

/** Every label comes from a fixed vocabulary, so no name or id can reach a monitoring system. */
export function createMetrics(context: Context, deps: Deps): Registry {
  const registry = new Registry();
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
    return new Gauge({
      ...named(name, help),
      async collect() {
        this.set(await read());
      },
    });
  }

  const barriers: Gauge = new Gauge({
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

  const hubs = (): ReturnType<typeof describeController>[] =>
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

  const decisions = new Counter({
    ...named('decisions_total', 'Grants and denials, as first recorded.'),
    labelNames: ['result'],
  });
  const byResult = {
    granted: decisions.labels('granted'),
    denied: decisions.labels('denied'),
  };
  for (const counter of Object.values(byResult)) counter.inc(0);
  deps.movementLog.on('movement', ({ change, movement: { result } }) => {
    if (change === 'recorded' && result) byResult[result].inc();
  });

  const commands = new Histogram({
    ...named(
      'command_duration_seconds',
      'From a command to its result at one barrier.',
    ),
    labelNames: ['status'],
    buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10],
  });
  for (const status of ['done', 'failed', 'timeout']) commands.zero({ status });
  deps.dispatch.on('result', (status, ms) =>
    commands.observe({ status }, ms / SECOND),
  );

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
