import type { Context } from '../../context';
import { carriersFor } from '../../delivery';
import { Outbox } from '../../delivery/outbox';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import type { Backlog } from '../backlog';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Connections } from '../barriers/connections';
import type { ActiveLocks } from '../emergency/activeLocks';
import type { WebhookQueue } from '../webhooks/webhookQueue';
import { AddressBook } from './addressBook';
import { AlertList } from './alertList';
import { Alerts } from './alerts';
import { AlertStore } from './alertStore';
import { BarrierMonitor } from './barrierMonitor';
import { DelayedMessages } from './delayedMessages';
import { raiseIfHeldTwice } from './heldTwiceAlert';
import { Notifier } from './notifier';
import { Recipients } from './recipients';
import { raiseIfRestored } from './restoreAlert';

interface Deps {
  states: BarrierStates;
  connections: Connections;
  activeLocks: ActiveLocks;
  settings: SiteSettings;
  activity: Activity;
  backlog: Backlog;
  webhookQueue: WebhookQueue;
}

export type { Alerts, Recipients };

export async function createAlerts(
  context: Context,
  {
    backlog,
    states,
    connections,
    activeLocks,
    settings,
    activity,
    webhookQueue,
  }: Deps,
): Promise<{ alerts: Alerts; recipients: Recipients; stop(): Promise<void> }> {
  const book = new AddressBook(context, await carriersFor(context.config));
  const outbox = new Outbox(context, book, backlog);
  const notifier = new Notifier({
    states,
    connections,
    activeLocks,
    settings,
    book,
    outbox,
  });
  const store = new AlertStore(context, notifier, webhookQueue, backlog);
  const list = new AlertList(context, { store, book, outbox });
  const alerts = new Alerts(context, states, store, notifier, list);
  const monitor = new BarrierMonitor(context, states, connections, store);
  const delayed = new DelayedMessages(context, store, notifier);

  await book.load();
  await store.load();
  await outbox.start();
  await raiseIfRestored(context, alerts, settings);
  await raiseIfHeldTwice(context, alerts, settings);
  monitor.start();
  delayed.start();

  return {
    alerts,
    recipients: new Recipients(context, { book, outbox, activity, settings }),
    async stop() {
      outbox.stop();
      await Promise.all([monitor.stop(), delayed.stop()]);
    },
  };
}
