import type { Link } from '../../../domain/barrier';
import type { Controller } from '../../../domain/controller';
import { SECOND, toIso } from '../../../domain/time';
import { loadDocuments, saveDocument } from '../../database/queries/documents';
import type { SiteTables } from '../../database/tables/site';
import type { Foundation } from '../../foundation';
import { Presence, type SavedPresence } from './presence';

export type ControllerRow = SiteTables['controllers'];

export interface KnownController {
  row: ControllerRow;
  presence: Presence;
  /** The link as the barriers last showed it. */
  shownLink: Link;
  savedLastSeen: number | null;
}

export const SAVE_PRESENCE_EVERY_MS = 15 * SECOND;

/** The site's controllers, in memory. */
export class Controllers {
  private readonly byId = new Map<string, KnownController>();
  private readonly idByKey = new Map<string, string>();

  constructor(private readonly foundation: Foundation) {}

  async load(): Promise<void> {
    const { db } = this.foundation;
    const saved = await loadDocuments<SavedPresence>(db, 'controllerReports');
    for (const row of await db.read
      .selectFrom('controllers')
      .selectAll()
      .orderBy('id')
      .execute()) {
      this.set(row, saved.get(row.id));
    }
  }

  get(id: string): KnownController | undefined {
    return this.byId.get(id);
  }

  all(): Iterable<KnownController> {
    return this.byId.values();
  }

  withKey(key: string): KnownController | undefined {
    return this.byId.get(
      this.idByKey.get(this.foundation.secrets.digest(key)) ?? '',
    );
  }

  set(row: ControllerRow, saved?: SavedPresence): void {
    const known = this.byId.get(row.id);
    if (known) {
      this.idByKey.delete(known.row.keyDigest);
      known.row = row;
    } else {
      const presence = new Presence(this.foundation.clock, saved);
      this.byId.set(row.id, {
        row,
        presence,
        shownLink: presence.link,
        savedLastSeen: presence.lastSeen,
      });
    }
    this.idByKey.set(row.keyDigest, row.id);
  }

  remove({ id, keyDigest }: ControllerRow): void {
    this.byId.delete(id);
    this.idByKey.delete(keyDigest);
  }

  /** Reports are too frequent to commit one by one, and a hub repeats them when it reconnects. */
  async savePresence(): Promise<void> {
    const unsaved = [...this.all()].filter(
      known => known.savedLastSeen !== known.presence.lastSeen,
    );
    if (unsaved.length === 0) return;
    for (const known of unsaved) known.savedLastSeen = known.presence.lastSeen;
    await this.foundation.db.commit(
      unsaved.map(({ row, presence }) =>
        saveDocument('controllerReports', row.id, presence.toSaved()),
      ),
    );
  }
}

export function describeController({
  row,
  presence,
}: KnownController): Controller {
  return {
    id: row.id,
    name: row.name,
    ...presence.identity,
    lastSeen: toIso(presence.lastSeen),
    online: presence.link !== 'offline',
  };
}
