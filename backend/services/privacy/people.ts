import { isSecret } from '../../../domain/access/credentials';
import type { ActivityEntry } from '../../../domain/activity';
import { CHANGED_BY_ERASURE } from '../../../domain/liveMessages';
import type { Movement } from '../../../domain/movement';
import type { Permission } from '../../../domain/permission';
import type {
  PersonExport,
  PersonPreview,
  PersonQuery,
} from '../../../domain/privacy';
import { toIso } from '../../../domain/time';
import type { Principal } from '../../principal';
import {
  anonymiseMovements,
  deleteActivity,
  deleteEndedPeriods,
} from '../../database/queries/people';
import type { Context } from '../../context';
import { credentialsOf, DossierFinder, type Dossier } from './dossier';
import type { PrivacyDeps } from './deps';
import { eraseMentions } from './notes';
import { portionsOf } from './portions';
import { rewriteNotesInMemory } from './notesInMemory';

/** Answers a person's request to see or erase their data. The log says that it was done, never for whom. */
export class People {
  private readonly finder: DossierFinder;

  constructor(
    private readonly context: Context,
    private readonly deps: PrivacyDeps,
  ) {
    this.finder = new DossierFinder(context, deps);
  }

  async preview(query: PersonQuery): Promise<PersonPreview> {
    return previewOf(await this.finder.find(query));
  }

  async export(
    principal: Principal,
    query: PersonQuery,
  ): Promise<PersonExport> {
    const { db, clock } = this.context;
    const { settings, activity } = this.deps;
    const dossier = await this.finder.find(query);
    const movements: Movement[] = [];
    for (const portion of portionsOf(dossier.movements)) {
      movements.push(
        ...(await this.deps.movements.bySeq(portion.map(trace => trace.seq))),
      );
    }
    await db.commit(
      activity.record({
        kind: 'export',
        action: 'json',
        by: principal,
        subject: 'person',
      }),
    );

    return {
      siteName: settings.current().siteName,
      exportedAt: toIso(clock.now()),
      retentionDays: settings.current().retentionDays,
      permissions: dossier.included.flatMap(({ permission }) =>
        permission ? [withoutSecrets(permission)] : [],
      ),
      movements: movements.sort((a, b) => a.at.localeCompare(b.at)),
      activity: dossier.included
        .flatMap(each => each.edits)
        .map(({ at, action, name, detail }) => {
          const { changes = [] } = JSON.parse(
            detail ?? '{}',
          ) as Partial<ActivityEntry>;
          return { at: toIso(at), action, name, changes };
        }),
      notes: dossier.mentions.notes,
    };
  }

  /** The permissions go last: an erasure that is interrupted can then be found and run again. */
  async erase(
    principal: Principal,
    query: PersonQuery,
  ): Promise<PersonPreview> {
    const { db, feed } = this.context;
    const { permissions, movements, activity } = this.deps;
    const dossier = await this.finder.find(query);
    const { included } = dossier;
    const holders = included.flatMap(each => each.holders);
    // The search can take a while, and what follows cannot be undone.
    principal.confirm();

    await rewriteNotesInMemory(this.deps, dossier.mentions.blank);
    await eraseMentions(db, dossier.mentions);
    for (const portion of portionsOf(dossier.movements)) {
      await db.commit([
        anonymiseMovements(
          'seq',
          portion.map(trace => trace.seq),
        ),
      ]);
    }
    await db.commit([
      // Whoever passed in the meantime.
      ...portionsOf(holders).map(portion =>
        anonymiseMovements('holder', portion),
      ),
      ...portionsOf(included.flatMap(each => each.edits)).map(edits =>
        deleteActivity(edits.map(edit => edit.seq)),
      ),
      ...deleteEndedPeriods(
        dossier.credentialKey,
        dossier.spared.flatMap(each => each.holders),
      ),
      ...permissions.forget(included.map(each => each.id)),
      ...holders.flatMap(holder =>
        movements.forgetUnusedHolders(holder, holder),
      ),
      ...activity.record({
        kind: 'edit',
        action: 'erased',
        by: principal,
        subject: 'person',
      }),
    ]);
    for (const subject of CHANGED_BY_ERASURE)
      feed.publish({ type: 'changed', subject });
    await db.scrub();
    return previewOf(dossier);
  }
}

function previewOf({
  included,
  spared,
  movements,
  mentions,
}: Dossier): PersonPreview {
  return {
    permissions: [...included, ...spared]
      .sort((a, b) => a.id.localeCompare(b.id))
      .map(each => ({
        id: each.id,
        holderName: each.holderName,
        status: each.permission?.status ?? null,
        validFrom: each.permission?.validFrom ?? null,
        credentials: credentialsOf(each)
          .filter(({ method }) => !isSecret(method))
          .map(({ value }) => value),
        included: included.includes(each),
      })),
    movements: movements.length,
    firstMovementAt: toIso(movements[0]?.at ?? null),
    lastMovementAt: toIso(movements.at(-1)?.at ?? null),
    activity: included.reduce((sum, each) => sum + each.edits.length, 0),
    notes: mentions.notes.length,
    unsureNotes: mentions.unsureNotes,
  };
}

function withoutSecrets(permission: Permission): Permission {
  return {
    ...permission,
    credentials: permission.credentials.map(each =>
      isSecret(each.method) ? { ...each, value: null } : each,
    ),
  };
}
