import { isSecret } from '../../../domain/access/credentials';
import { isSameCredential } from '../../../domain/access/matching';
import { CHANGED_BY_ERASURE } from '../../../domain/liveMessages';
import type { Movement } from '../../../domain/movement';
import { type Permission, statusAt } from '../../../domain/permission';
import type {
  PersonExport,
  PersonPreview,
  PersonQuery,
} from '../../../domain/privacy';
import { toIso } from '../../../domain/time';
import { SEES_EVERYTHING } from '../../../domain/roles';
import type { Context } from '../../context';
import { type Change, deleteRows, put } from '../../database/change';
import {
  anonymiseMovements,
  replaceChanges,
} from '../../database/queries/people';
import type { Principal } from '../../principal';
import type { Edit } from '../permissions/permissionRows';
import { blockRecords } from './blockRecords';
import type { PrivacyDeps } from './deps';
import {
  type Dossier,
  DossierFinder,
  holderIdsOf,
  lastOfTheirs,
} from './dossier';
import { changesIn, type Holding, withoutPredecessor } from './holdings';
import { eraseMentions } from './notes';
import { rewriteNotesInMemory } from './notesInMemory';
import type { PersonalRecords } from './personalRecords';
import { portionsOf } from '../portions';
import { forgetUnusedHolders } from '../../database/queries/movements';

/** Answers a person's request to see or erase their data. The log says that it was done, never for whom. */
export class People {
  private readonly otherRecords: PersonalRecords[] = [];
  private readonly finder: DossierFinder;

  constructor(
    private readonly context: Context,
    private readonly deps: PrivacyDeps,
  ) {
    this.finder = new DossierFinder(context, deps, this.otherRecords);
    this.cover(blockRecords(context.db, deps.blocks));
  }

  /** Brings a further kind of record into preview, export and erasure. */
  cover(records: PersonalRecords): void {
    this.otherRecords.push(records);
  }

  async preview(query: PersonQuery): Promise<PersonPreview> {
    return previewOf(await this.finder.find(query), this.context.clock.now());
  }

  async export(
    principal: Principal,
    query: PersonQuery,
  ): Promise<PersonExport> {
    const { db, clock } = this.context;
    const { settings, activity } = this.deps;
    const dossier = await this.finder.find(query);
    const { included } = dossier;
    const movements: Movement[] = [];
    for (const portion of portionsOf(dossier.movements)) {
      movements.push(
        ...(await this.deps.movements.bySeq(portion.map(trace => trace.seq))),
      );
    }
    await db.commit(activity.exported(principal, 'person', 'json'));

    return {
      siteName: settings.current().siteName,
      exportedAt: toIso(clock.now()),
      retentionDays: settings.current().retentionDays,
      permissions: await Promise.all(
        included
          .filter(each => each.permission)
          .map(each => this.permissionOf(each)),
      ),
      names: included
        .flatMap(each => each.holders)
        .map(each => ({
          name: each.name,
          company: each.company,
          ...periodOf(each),
        })),
      credentials: included
        .flatMap(each => each.periods)
        .map(each => ({
          method: each.method,
          value: each.value,
          ...periodOf(each),
        })),
      movements: movements.sort((a, b) => a.at.localeCompare(b.at)),
      activity: included.flatMap(({ edits, takenOverBy }) =>
        edits.map(edit => ({
          at: toIso(edit.at),
          action: edit.action,
          name: edit.name,
          changes:
            edit === takenOverBy
              ? withoutPredecessor(changesIn(edit))
              : changesIn(edit),
        })),
      ),
      notes: dossier.mentions.notes,
      records: Object.fromEntries(
        dossier.records.map(({ kind, items }) => [kind, items]),
      ),
    };
  }

  /** No permission is saved meanwhile, so none can be handed on between the search and the deletion. */
  async erase(
    principal: Principal,
    query: PersonQuery,
  ): Promise<PersonPreview> {
    const { db, feed, clock } = this.context;
    const dossier = await this.deps.permissionWriter.inTurn(async () => {
      const found = await this.finder.find(query);
      // The search can take a while, and what follows cannot be undone.
      principal.confirm();
      await this.eraseAll(principal, found);
      return found;
    });
    for (const records of this.otherRecords) records.afterErasure?.();
    for (const subject of CHANGED_BY_ERASURE)
      feed.publish({ type: 'changed', subject });
    await db.scrub();
    return previewOf(dossier, clock.now());
  }

  /** The permissions go last: an erasure that is interrupted can then be found and run again. */
  private async eraseAll(
    principal: Principal,
    dossier: Dossier,
  ): Promise<void> {
    const { db, clock } = this.context;
    const { permissionWriter, activity } = this.deps;
    const { included, mentions } = dossier;
    const holders = holderIdsOf(included);

    for (const records of dossier.records)
      await db.commit((await records.erase()) ?? []);
    await rewriteNotesInMemory(this.deps, mentions.blank);
    await eraseMentions(db, mentions);
    for (const portion of portionsOf(dossier.movements))
      await db.commit([
        anonymiseMovements(
          'seq',
          portion.map(trace => trace.seq),
        ),
      ]);
    await db.commit([
      // Whoever passed in the meantime.
      ...portionsOf(holders).map(portion =>
        anonymiseMovements('holder', portion),
      ),
      ...portionsOf(included.flatMap(each => each.edits)).map(edits =>
        deleteRows('activity', { seq: edits.map(edit => edit.seq) }),
      ),
      ...included.flatMap(({ successor }) =>
        successor?.takenOverBy
          ? replaceChanges(
              successor.takenOverBy.seq,
              withoutPredecessor(changesIn(successor.takenOverBy)),
            )
          : [],
      ),
      ...permissionWriter.erase(
        lastOfTheirs(included),
        successorsAmended(dossier),
      ),
      ...periodsDeleted(dossier),
      ...included.flatMap(each => notedAsErased(each, clock.now())),
      ...holders.map(holder => forgetUnusedHolders(holder, holder)),
      ...activity.record({
        kind: 'edit',
        action: 'erased',
        by: principal,
        subject: 'person',
      }),
    ]);
  }

  /** Without its secrets, and without what a predecessor left on it. */
  private async permissionOf({
    permissionId,
    leftBehind,
  }: Holding): Promise<Permission> {
    const permission = await this.deps.permissions.get(
      SEES_EVERYTHING,
      permissionId,
    );
    return {
      ...permission,
      credentials: permission.credentials
        .filter(({ id }) => !leftBehind.some(each => each.credentialId === id))
        .map(each => (isSecret(each.method) ? { ...each, value: null } : each)),
    };
  }
}

function periodOf({ since, until }: { since: number; until: number | null }): {
  since: string | null;
  until: string | null;
} {
  return { since: toIso(since || null), until: toIso(until) };
}

function notedAsErased(
  { permissionId, permission, holders }: Holding,
  now: number,
): Change[] {
  const until = permission?.revokedAt ?? holders.at(-1)?.until ?? now;
  return holders.map(({ id: holder }) =>
    put('erasedHolders', ['permissionId', 'holder'], {
      permissionId,
      holder,
      until,
    }),
  );
}

function successorsAmended({ exact, similar, leftBehind }: Dossier): Edit[] {
  const gone = new Set(leftBehind.map(({ credentialId }) => credentialId));
  return [...exact, ...similar].flatMap(({ permission: before }) => {
    if (!before?.credentials.some(({ id }) => gone.has(id))) return [];
    const credentials = before.credentials.filter(({ id }) => !gone.has(id));
    return { before, after: { ...before, credentials } };
  });
}

/** Also who else once had the credential that was asked about. */
function periodsDeleted({
  included,
  similar,
  leftBehind,
  credential,
}: Dossier): Change[] {
  return [
    ...included.flatMap(each => [...each.periods, ...each.leftBehind]),
    ...leftBehind,
    ...similar.flatMap(({ periods }) =>
      periods.filter(each => credential && isSameCredential(each, credential)),
    ),
  ].map(({ holder, credentialId }) =>
    deleteRows('credentialPeriods', { holder, credentialId }),
  );
}

function previewOf(
  { exact, similar, included, movements, mentions, records }: Dossier,
  now: number,
): PersonPreview {
  return {
    permissions: [...exact, ...similar].map(each => {
      const { permission, holders, successor } = each;
      return {
        id: each.id,
        holderName: each.names.at(-1) ?? '',
        status: permission && statusAt(permission, now),
        validFrom: toIso(permission?.validFrom ?? null),
        handedOnAt: toIso(successor ? (holders.at(-1)?.until ?? null) : null),
        company: holders.at(-1)?.company ?? null,
        credentials: [
          ...new Set(each.periods.flatMap(({ value }) => value ?? [])),
        ],
        similar: similar.includes(each),
        included: included.includes(each),
      };
    }),
    movements: movements.length,
    firstMovementAt: toIso(movements[0]?.at ?? null),
    lastMovementAt: toIso(movements.at(-1)?.at ?? null),
    activity: included.reduce((sum, each) => sum + each.edits.length, 0),
    notes: mentions.notes.length,
    unsureNotes: mentions.unsureNotes,
    records: Object.fromEntries(
      records.map(({ kind, items }) => [kind, items.length]),
    ),
  };
}
