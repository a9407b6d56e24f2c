import { carriersFor } from '../../delivery';
import { Outbox } from '../../delivery/outbox';
import type { Foundation } from '../../foundation';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../history/activity';
import type { Site } from '../site';
import { AddressBook } from './addressBook';
import { Alerts } from './alerts';
import { Announcer } from './announcer';
import { Ledger } from './ledger';
import { Recipients } from './recipients';
import { Watch } from './watch';

export type { Alerts, Recipients };

export async function createAlerts(
  foundation: Foundation,
  {
    site,
    settings,
    activity,
  }: { site: Site; settings: SiteSettings; activity: Activity },
): Promise<{ alerts: Alerts; recipients: Recipients; stop(): Promise<void> }> {
  const book = new AddressBook(
    foundation,
    await carriersFor(foundation.config),
  );
  const outbox = new Outbox(foundation, book);
  const announcer = new Announcer(site, settings, book, outbox);
  const ledger = new Ledger(foundation, announcer);
  const watch = new Watch(foundation, site, ledger);

  await book.load();
  await ledger.load();
  await outbox.start();
  watch.start();

  return {
    alerts: new Alerts(foundation, site, ledger, announcer),
    recipients: new Recipients(foundation, {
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
