import {
  groupKey,
  SEVERITIES_WORST_FIRST,
  type Alert,
  type AlertMessage,
  type AlertQuery,
  type AlertSummary,
  type BreakIn,
} from '../../../domain/alert';
import type { Page } from '../../../domain/fields';
import { toIso } from '../../../domain/time';
import { severity } from '../../../domain/vocabulary';
import type { Context } from '../../context';
import { alertPage, sentMessagesById } from '../../database/queries/alerts';
import type { AlertRow } from '../../database/tables/alerts';
import type { Outbox } from '../../delivery/outbox';
import type { AddressBook } from './addressBook';
import { alertOf, idsIn, severityOf } from './alertRow';
import type { AlertStore } from './alertStore';

interface Deps {
  store: AlertStore;
  book: AddressBook;
  outbox: Outbox;
}

/** Reads alerts, each with the messages that were sent for it. */
export class AlertList {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** Newest first. Those that stand come worst first, or a hundred warnings could bury a fire. */
  async page(filter: AlertQuery): Promise<Page<Alert>> {
    const standing = filter.archived === false;
    const rows = standing
      ? this.standingPage(filter)
      : await alertPage(this.context.db.longRead, filter);
    const last =
      rows.length > filter.limit ? rows[filter.limit - 1] : undefined;
    const items = rows.slice(0, filter.limit);
    const messages = await this.messagesOf(items);
    return {
      items: items.map(row => ({
        ...alertOf(row),
        messages: idsIn(row.messageIds).flatMap(id => messages.get(id) ?? []),
      })),
      next: last ? (standing ? urgencyOf(last) : last.id) : null,
    };
  }

  summary(): AlertSummary {
    const severities = oneOfEachGroup(
      this.deps.store.standing().filter(row => row.state === 'active'),
    ).map(severityOf);
    return {
      active: severities.length,
      worst:
        SEVERITIES_WORST_FIRST.find(each => severities.includes(each)) ?? null,
    };
  }

  breakIns(): BreakIn[] {
    return this.deps.store
      .standing()
      .flatMap(({ code, state, barrierId, at }) =>
        code === 'forced_open' && state === 'active' && barrierId
          ? { barrierId, at: toIso(at) }
          : [],
      );
  }

  private standingPage(filter: AlertQuery): AlertRow[] {
    const { state, barrierId, cursor, grouped } = filter;
    const rows = this.deps.store
      .standing()
      .filter(
        row =>
          (!state || row.state === state) &&
          (!barrierId || row.barrierId === barrierId),
      );
    return (grouped ? oneOfEachGroup(rows) : rows)
      .filter(row => !cursor || urgencyOf(row) < cursor)
      .sort((a, b) => (urgencyOf(a) < urgencyOf(b) ? 1 : -1));
  }

  private async messagesOf(
    rows: readonly AlertRow[],
  ): Promise<Map<string, AlertMessage>> {
    const { book, outbox } = this.deps;
    const messages = new Map<string, AlertMessage>();
    const ids = [...new Set(rows.flatMap(row => idsIn(row.messageIds)))];
    if (ids.length === 0) return messages;

    const addresses = new Map<string, string>();
    for (const { id, address } of book.all()) {
      addresses.set(book.addressDigest(id), address);
      for (const waiting of outbox.waitingFor(id))
        messages.set(waiting.id, {
          address,
          status: 'waiting',
          at: toIso(waiting.createdAt),
        });
    }
    for (const sent of await sentMessagesById(this.context.db.longRead, ids))
      messages.set(sent.id, {
        address: addresses.get(sent.addressDigest) ?? null,
        status: sent.status,
        at: toIso(sent.at),
      });
    return messages;
  }
}

/** One that nobody has acknowledged speaks for its group, if there is one. */
function oneOfEachGroup(rows: readonly AlertRow[]): AlertRow[] {
  const groups = new Map<string, AlertRow>();
  for (const row of rows)
    if (groups.get(groupKey(row))?.state !== 'active')
      groups.set(groupKey(row), row);
  return [...groups.values()];
}

function urgencyOf(row: AlertRow): string {
  return `${severity.options.indexOf(severityOf(row))}.${row.id}`;
}
