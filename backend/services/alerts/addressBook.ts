import type { Delivery, Recipient } from '../../../domain/recipient';
import type { Severity } from '../../../domain/vocabulary';
import {
  afterwards,
  deleteRows,
  put,
  updateRows,
  type Change,
} from '../../database/change';
import type { RecipientRow } from '../../database/tables/alerts';
import type { Carriers } from '../../delivery';
import type { Wording } from '../../delivery/carrier';
import { withoutUserAndNote } from '../../delivery/compose';
import type { Addressees } from '../../delivery/outbox';
import type { Context } from '../../context';

export type Entry = Omit<Recipient, 'waiting'>;
export type Setup = Omit<Entry, 'configured'>;

/** The recipients, in memory, so that an emergency lock reads nothing to know whom to tell. */
export class AddressBook implements Addressees {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly context: Context,
    private readonly carriers: Carriers,
  ) {}

  async load(): Promise<void> {
    const rows = await this.context.db.read
      .selectFrom('recipients')
      .selectAll()
      .orderBy('id')
      .execute();
    for (const row of rows) this.keep(setupOf(row));
  }

  all(): Entry[] {
    return [...this.entries.values()];
  }

  get(id: string): Entry | undefined {
    return this.entries.get(id);
  }

  save(setup: Setup): Change[] {
    return [
      put('recipients', ['id'], rowOf(setup)),
      this.whenCommitted(() => this.keep(setup)),
    ];
  }

  remove(id: string): Change[] {
    return [
      deleteRows('recipients', { id }),
      this.whenCommitted(() => this.entries.delete(id)),
    ];
  }

  senderFor(id: string): ((message: Wording) => Promise<void>) | undefined {
    const entry = this.entries.get(id);
    const carrier = entry && this.carriers[entry.channel];
    if (!carrier) return undefined;
    // The message may have been written before this recipient became a service provider.
    return ({ subject, text }) =>
      carrier(entry.address, {
        subject,
        text: entry.isServiceProvider ? withoutUserAndNote(text) : text,
      });
  }

  /** The record of a message keeps this and not the address, so removing a recipient erases it there too. */
  addressDigest(id: string): string {
    return this.context.secrets.digest(
      `recipient ${this.entries.get(id)?.address}`,
    );
  }

  delivered(id: string, lastDelivery: Delivery): Change[] {
    const values = { lastDelivery: JSON.stringify(lastDelivery) };
    return [
      updateRows('recipients', { id }, values),
      this.whenCommitted(() => {
        const entry = this.entries.get(id);
        if (entry) this.keep({ ...entry, lastDelivery });
      }),
    ];
  }

  private keep(setup: Setup): void {
    this.entries.set(setup.id, {
      ...setup,
      configured: this.carriers[setup.channel] !== undefined,
    });
  }

  private whenCommitted(apply: () => void): Change {
    return afterwards(() => {
      apply();
      this.context.feed.publish({ type: 'changed', subject: 'recipients' });
    });
  }
}

function setupOf(row: RecipientRow): Setup {
  return {
    ...row,
    severities: JSON.parse(row.severities) as Severity[],
    isServiceProvider: row.isServiceProvider === 1,
    lastDelivery:
      row.lastDelivery === null
        ? null
        : (JSON.parse(row.lastDelivery) as Delivery),
  };
}

function rowOf(setup: Setup): RecipientRow {
  return {
    id: setup.id,
    channel: setup.channel,
    address: setup.address,
    language: setup.language,
    afterMinutes: setup.afterMinutes,
    severities: JSON.stringify(setup.severities),
    isServiceProvider: Number(setup.isServiceProvider),
    lastDelivery: setup.lastDelivery && JSON.stringify(setup.lastDelivery),
  };
}
