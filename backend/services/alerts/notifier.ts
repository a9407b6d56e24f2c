import { groupKey } from '../../../domain/alert';
import type { Controller } from '../../../domain/controller';
import type { Emergency } from '../../../domain/emergency';
import type { Change } from '../../database/change';
import type { AlertRow } from '../../database/tables/alerts';
import { compose, type Mention } from '../../delivery/compose';
import type { Outbox } from '../../delivery/outbox';
import { newId } from '../../newId';
import type { SiteSettings } from '../accounts/settings';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Connections } from '../barriers/connections';
import type { ActiveLocks } from '../emergency/activeLocks';
import type { AddressBook, Entry } from './addressBook';
import { alertOf, idsIn, severityOf, type Cause } from './alertRow';

interface Deps {
  states: BarrierStates;
  connections: Connections;
  activeLocks: ActiveLocks;
  settings: SiteSettings;
  book: AddressBook;
  outbox: Outbox;
}

/** The alerts as they are once their messages are in the outbox, and the changes that put them there. */
export interface Notified {
  rows: AlertRow[];
  changes: Change[];
}

/** Turns alerts into messages. */
export class Notifier {
  constructor(private readonly deps: Deps) {}

  /** The recipients who hear of this alert at once. */
  audienceOf(row: Cause): string[] {
    return this.subscribersOf(row)
      .filter(each => each.afterMinutes === null)
      .map(each => each.id);
  }

  subscribersOf(row: Cause): Entry[] {
    const severity = severityOf(row);
    return this.deps.book
      .all()
      .filter(each => each.configured && each.severities.includes(severity));
  }

  /** Alerts of one kind share a message, except that each offline controller has its own. */
  notify(
    alerts: readonly AlertRow[],
    recipientsOf: (row: AlertRow) => readonly string[],
    members?: Emergency['members'],
  ): Notified {
    const rows = alerts.map(row => ({ ...row }));
    const messages = new Map<
      string,
      { recipient: Entry; about: [AlertRow, ...AlertRow[]] }
    >();
    for (const row of rows) {
      const kind =
        row.code === 'controller_offline'
          ? groupKey(row)
          : `${row.code} ${row.severity} ${row.drill}`;
      for (const id of new Set(recipientsOf(row))) {
        const recipient = this.deps.book.get(id);
        const message = messages.get(`${id} ${kind}`);
        if (message) message.about.push(row);
        else if (recipient)
          messages.set(`${id} ${kind}`, { recipient, about: [row] });
      }
    }
    const changes = [...messages.values()].flatMap(({ recipient, about }) =>
      this.post(recipient, about, members),
    );
    return { rows, changes };
  }

  private post(
    recipient: Entry,
    about: [AlertRow, ...AlertRow[]],
    members?: Emergency['members'],
  ): Change[] {
    const id = newId();
    for (const row of about) {
      row.told = JSON.stringify([...idsIn(row.told), recipient.id]);
      row.messageIds = JSON.stringify([...idsIn(row.messageIds), id]);
    }
    const [first, ...others] = about;
    const mention = (row: AlertRow): Mention => ({
      alert: alertOf(row),
      controllers: () => this.controllersOf(row, members),
    });
    const urgent =
      severityOf(first) === 'critical' || first.code === 'emergency_released';
    return this.deps.outbox.post({
      id,
      recipientId: recipient.id,
      urgent: Number(urgent),
      ...compose(
        [mention(first), ...others.map(mention)],
        recipient,
        this.deps.settings.current(),
      ),
    });
  }

  /** A lock's `members` are given while it is being started or released, when no barrier's state shows it. */
  private controllersOf(
    row: AlertRow,
    members?: Emergency['members'],
  ): Controller[] {
    const { states, connections, activeLocks } = this.deps;
    const barriers =
      members?.map(member => member.barrierId) ??
      (row.emergencyId
        ? states
            .all()
            .filter(({ id }) =>
              activeLocks.over(id).some(lock => lock.id === row.emergencyId),
            )
            .map(barrier => barrier.id)
        : [row.barrierId]);
    const ids = new Set([
      row.controllerId,
      ...barriers.map(id => id && states.get(id)?.controllerId),
    ]);
    return [...ids].flatMap(id => (id && connections.describe(id)) || []);
  }
}
