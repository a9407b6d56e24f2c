import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import type { Link } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import type { Controller } from '../../../domain/controller';
import { SECOND, toIso } from '../../../domain/time';
import { loadDocuments, saveDocument } from '../../database/queries/documents';
import type { SiteTables } from '../../database/tables/site';
import type { Context } from '../../context';
import {
  ControllerConnection,
  type HeldCopy,
  type SavedConnection,
} from './controllerConnection';

export type ControllerRow = SiteTables['controllers'];

export interface KnownController {
  row: ControllerRow;
  connection: ControllerConnection;
  /** The link as the barriers last showed it. */
  shownLink: Link;
  savedLastSeen: number | null;
}

const SAVE_CONNECTIONS_EVERY_MS = 15 * SECOND;

/** The site's controllers, each with what it has said and how long ago. */
export class Connections extends EventEmitter<{
  link: [controllerId: string];
}> {
  private readonly byId = new Map<string, KnownController>();
  private readonly idByKey = new Map<string, string>();
  private readonly cancelSaving: Cancel;

  private constructor(private readonly context: Context) {
    super();
    this.cancelSaving = context.clock.every(SAVE_CONNECTIONS_EVERY_MS, () => {
      this.save().catch((err: unknown) =>
        context.log.error({ err }, 'controller reports not saved'),
      );
    });
  }

  static async load(context: Context): Promise<Connections> {
    const { db } = context;
    const saved = await loadDocuments<SavedConnection>(db, 'controllerReports');
    const rows = await db.read
      .selectFrom('controllers')
      .selectAll()
      .orderBy('id')
      .execute();
    const connections = new Connections(context);
    for (const row of rows) connections.set(row, saved.get(row.id));
    return connections;
  }

  stop(): Promise<void> {
    this.cancelSaving();
    return this.save();
  }

  describe(id: string): Controller | undefined {
    const known = this.get(id);
    return known && describeController(known);
  }

  /** Announces a controller's link if it has changed. */
  checkLink(known: KnownController): void {
    const { link } = known.connection;
    if (link === known.shownLink) return;
    known.shownLink = link;
    this.emit('link', known.row.id);
    this.context.feed.publish({ type: 'changed', subject: 'controllers' });
  }

  /** Announces what a controller's hub now knows. */
  setCopy(known: KnownController, copy: HeldCopy | null): void {
    const before = known.connection.copy;
    if (isDeepStrictEqual(copy, before)) return;
    known.connection.copy = copy;
    // `upToDate` changes with each edit, and no barrier shows it.
    const upToDate = copy?.upToDate;
    if (!isDeepStrictEqual(copy, before && { ...before, upToDate }))
      this.emit('link', known.row.id);
    this.context.feed.publish({ type: 'changed', subject: 'controllers' });
  }

  get(id: string): KnownController | undefined {
    return this.byId.get(id);
  }

  all(): Iterable<KnownController> {
    return this.byId.values();
  }

  withKey(key: string): KnownController | undefined {
    return this.byId.get(
      this.idByKey.get(this.context.secrets.digest(key)) ?? '',
    );
  }

  set(row: ControllerRow, saved?: SavedConnection): void {
    const known = this.byId.get(row.id);
    if (known) {
      this.idByKey.delete(known.row.keyDigest);
      if (known.row.keyDigest !== row.keyDigest) known.connection.cutOff();
      known.row = row;
      this.checkLink(known);
    } else {
      const connection = new ControllerConnection(this.context.clock, saved);
      this.byId.set(row.id, {
        row,
        connection,
        shownLink: connection.link,
        savedLastSeen: connection.lastSeen,
      });
    }
    this.idByKey.set(row.keyDigest, row.id);
  }

  remove({ id, keyDigest }: ControllerRow): void {
    this.byId.delete(id);
    this.idByKey.delete(keyDigest);
  }

  /** Reports are too frequent to commit one by one, and a hub repeats them when it reconnects. */
  private async save(): Promise<void> {
    const unsaved = [...this.all()].filter(
      known => known.savedLastSeen !== known.connection.lastSeen,
    );
    if (unsaved.length === 0) return;
    for (const known of unsaved)
      known.savedLastSeen = known.connection.lastSeen;
    await this.context.db.commit(
      unsaved.map(({ row, connection }) =>
        saveDocument('controllerReports', row.id, connection.toSaved()),
      ),
    );
  }
}

export function describeController({
  row,
  connection,
}: KnownController): Controller {
  return {
    id: row.id,
    name: row.name,
    ...connection.identity,
    lastSeen: toIso(connection.lastSeen),
    online: connection.link !== 'offline',
    copy: connection.copyStatus(),
  };
}
