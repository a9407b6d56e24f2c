import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import {
  isSecret,
  matchKey,
  platesMatch,
  type CredentialMethod,
} from '../../../domain/access/credentials';
import { foldWords } from '../../../domain/access/search';
import type { Permission } from '../../../domain/permission';
import type { PersonQuery } from '../../../domain/privacy';
import {
  deletedPermissions,
  editsOf,
  holdersOf,
  holdersWithWords,
  movementsOfHolder,
  movementsWithKey,
  permissionExists,
  permissionsWithKey,
  type MovementTrace,
  type Read,
} from '../../database/queries/people';
import type { ActivityRow } from '../../database/tables/history';
import type { Context } from '../../context';
import { callerNumber } from '../../../domain/access/callerNumber';
import { keyOf } from '../../../domain/access/matching';
import { spellingOf, wordsOfName } from './mentions';
import type { PrivacyDeps } from './deps';
import { findMentions, type Mentions } from './notes';

/** A shorter credential, such as key switch 1, cannot be told from the other words of a note. */
const SHORTEST_MENTIONED = 4;

/** A permission, or what is left of a deleted one. */
export interface Holding {
  id: string;
  holderName: string;
  permission: Permission | null;
  /** One for each name that it has had. */
  holders: number[];
  names: string[];
  edits: ActivityRow[];
}

/** Everything held about a name or a credential. */
export interface Dossier {
  included: Holding[];
  spared: Holding[];
  /** Oldest first. */
  /** The key of the credential that was asked about, if one was. */
  credentialKey: string | null;
  movements: MovementTrace[];
  mentions: Mentions;
}

interface Credential {
  method: CredentialMethod;
  value: string;
}

export class DossierFinder {
  constructor(
    private readonly context: Context,
    private readonly deps: PrivacyDeps,
  ) {}

  async find({
    by,
    value,
    except = [],
    confirmedNotes = [],
  }: PersonQuery): Promise<Dossier> {
    const credential = by === 'name' ? null : this.asSaved(by, value);
    const reads = credential ? await this.readsOf(credential) : [];
    const holdings = credential
      ? await this.holding(credential, reads)
      : await this.named(value);
    const included = holdings.filter(each => !except.includes(each.id));
    const spared = holdings.filter(each => except.includes(each.id));
    const sparedHolders = new Set<number | null>(
      spared.flatMap(each => each.holders),
    );

    const traces = await Promise.all([
      ...included
        .flatMap(each => each.holders)
        .map(holder => movementsOfHolder(this.context.db.longRead, holder)),
      // Reads of their credentials from before the permission was made.
      ...included
        .flatMap(credentialsOf)
        .map(async each =>
          (await this.readsOf(each)).filter(read => read.holder === null),
        ),
    ]);
    traces.push(reads.filter(read => !sparedHolders.has(read.holder)));
    const movements = [
      ...new Map(traces.flat().map(trace => [trace.seq, trace])).values(),
    ];
    // What a namesake or the tag's next holder also goes by may be about them.
    const shared = spared.flatMap(spellingsOfHolding);
    const sure = [
      ...(credential ? spellingsOf(credential) : spellingsOfName(value)),
      ...included.flatMap(spellingsOfHolding),
    ].filter(spelling => !shared.includes(spelling));
    const unsure = [
      ...(credential ? [] : [value]),
      ...included.flatMap(each => each.names),
    ].flatMap(wordsOfName);
    return {
      included,
      spared,
      credentialKey:
        credential &&
        keyOf(this.context.secrets.digest, credential.method, credential.value),
      movements: movements.sort((a, b) => a.at - b.at),
      mentions: await findMentions(
        this.context.db,
        { sure, unsure, confirmedNotes },
        new Set(included.flatMap(each => each.edits).map(edit => edit.detail)),
      ),
    };
  }

  private asSaved(method: CredentialMethod, value: string): Credential {
    return {
      method,
      value:
        method === 'phone'
          ? callerNumber(value, this.deps.settings.current().country)
          : value,
    };
  }

  /** The whole name must match: erasing "Ann" must not reach "Anna". */
  private async named(name: string): Promise<Holding[]> {
    const { longRead } = this.context.db;
    const words = foldWords(name);
    // Folding leaves nothing of a name that has no letters.
    const matches = (other: string | null): boolean =>
      other !== null && (words ? foldWords(other) === words : other === name);
    const holders = (await holdersWithWords(longRead, ` ${words}`)).filter(
      holder => matches(holder.name),
    );
    const deleted = (await deletedPermissions(longRead)).filter(entry =>
      matches(entry.name),
    );
    const ids = new Set([
      ...holders.map(holder => holder.permissionId),
      ...deleted.flatMap(entry => entry.subjectId ?? []),
    ]);
    return Promise.all([...ids].map(id => this.load(id)));
  }

  /** Those that hold the credential, and those that held it when it was read. */
  private async holding(
    { method, value }: Credential,
    reads: readonly Read[],
  ): Promise<Holding[]> {
    const { db, secrets } = this.context;
    // A permission for a whole class of vehicles is not about any one of them.
    const readers = new Set(
      reads.flatMap(read =>
        read.method === 'vehicle_ai' ? [] : (read.permissionId ?? []),
      ),
    );
    const ids = new Set([
      ...(await permissionsWithKey(
        db.longRead,
        keyOf(secrets.digest, method, value),
      )),
      ...readers,
    ]);
    const holdings = await Promise.all([...ids].map(id => this.load(id)));
    const hasPlate = (holding: Holding): boolean =>
      credentialsOf(holding).some(
        held => held.method === 'plate' && platesMatch(held.value, value),
      );
    return holdings.filter(
      each => method !== 'plate' || readers.has(each.id) || hasPlate(each),
    );
  }

  private async readsOf({ method, value }: Credential): Promise<Read[]> {
    if (isSecret(method)) return [];
    const reads = await movementsWithKey(
      this.context.db.longRead,
      matchKey(method, value),
      method === 'plate',
    );
    // Two vehicles' plates can share a key.
    return reads.filter(
      ({ plate }) => method !== 'plate' || platesMatch(plate ?? '', value),
    );
  }

  private async load(id: string): Promise<Holding> {
    const { read, longRead } = this.context.db;
    const permission = (await permissionExists(read, id))
      ? await this.deps.permissions.get('admin', id)
      : null;
    const holders = await holdersOf(longRead, id);
    const edits = await editsOf(longRead, id);
    const holderName =
      permission?.holderName ??
      holders.at(-1)?.name ??
      edits.at(-1)?.name ??
      '';
    return {
      id,
      holderName,
      permission,
      holders: holders.map(holder => holder.id),
      names: [holderName, ...holders.map(holder => holder.name)],
      edits,
    };
  }
}

function spellingsOf({ method, value }: Credential): string[] {
  if (isSecret(method)) return [];
  const national =
    method === 'phone' && parsePhoneNumberFromString(value)?.formatNational();
  return [value, national || '']
    .map(spellingOf)
    .filter(spelling => spelling.length >= SHORTEST_MENTIONED);
}

/** A name of one word is never sure: "Lee" is also in "Ann Lee". */
function spellingsOfName(name: string): string[] {
  return foldWords(name).includes(' ') ? [spellingOf(name)] : [];
}

function spellingsOfHolding(holding: Holding): string[] {
  return [
    ...holding.names.flatMap(spellingsOfName),
    ...credentialsOf(holding).flatMap(spellingsOf),
  ];
}

export function credentialsOf({ permission }: Holding): Credential[] {
  return (
    permission?.credentials.flatMap(({ method, value }) =>
      value === null ? [] : [{ method, value }],
    ) ?? []
  );
}
