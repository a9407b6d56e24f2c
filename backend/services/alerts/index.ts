import { carriersFor } from '../../delivery';
import { Outbox } from '../../delivery/outbox';
import type { Context } from '../../context';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import { AddressBook } from './addressBook';
import { Alerts } from './alerts';
import { Announcer } from './announcer';
import { Ledger } from './ledger';
import { Recipients } from './recipients';
import { Watch } from './watch';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Connections } from '../barriers/connections';

interface Deps {
  states: BarrierStates;
  connections: Connections;
  settings: SiteSettings;
  activity: Activity;
}

export type { Alerts, Recipients };

export async function createAlerts(
  context: Context,
  { states, connections, settings, activity }: Deps,
): Promise<{ alerts: Alerts; recipients: Recipients; stop(): Promise<void> }> {
  const book = new AddressBook(context, await carriersFor(context.config));
  const outbox = new Outbox(context, book);
  const announcer = new Announcer(states, connections, settings, book, outbox);
  const ledger = new Ledger(context, announcer);
  const watch = new Watch(context, states, ledger);

  await book.load();
  await ledger.load();
  await outbox.start();
  watch.start();

  return {
    alerts: new Alerts(context, states, ledger, announcer),
    recipients: new Recipients(context, {
      book,
      outbox,
      ledger,
      activity,
      settings,
    }),
    stop() {
      outbox.stop();
      return watch.stop();
    },
  };
}
