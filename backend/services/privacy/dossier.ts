import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { callerNumber } from '../../../domain/access/callerNumber';
import { isSecret } from '../../../domain/access/credentials';
import {
  isSameCredential,
  type Keyed,
  keyOf,
} from '../../../domain/access/matching';
import { foldWords } from '../../../domain/access/search';
import type { PersonalRecordKind, PersonQuery } from '../../../domain/privacy';
import type { Context } from '../../context';
import {
  movementsOfHolder,
  movementsWithKey,
  periodsWithKeys,
  type Read,
} from '../../database/queries/people';
import type { CredentialPeriodRow } from '../../database/tables/permissions';
import {
  byCredential,
  byExternalId,
  byName,
  type Candidates,
} from './candidates';
import type { PrivacyDeps } from './deps';
import type { Holding } from './holdings';
import { type Signs, spellingOf, wordsOfName } from './mentions';
import { findMentions, type Mentions } from './notes';
import { Ownership } from './ownership';
import type {
  DataSubject,
  FoundRecords,
  PersonalRecords,
} from './personalRecords';

/** A shorter credential, such as key switch 1, cannot be told from the other words of a note. */
const SHORTEST_MENTIONED = 4;

/** Everything held about a name or a credential. */
export interface Dossier extends Candidates {
  included: Holding[];
  /** The credential that was asked about, if one was. */
  credential: Keyed | null;
  /** Their credentials on a successor's permission. */
  leftBehind: CredentialPeriodRow[];
  movements: DataSubject['movements'];
  mentions: Mentions;
  records: (FoundRecords & { kind: PersonalRecordKind })[];
}

export const holderIdsOf = (holdings: readonly Holding[]): number[] =>
  holdings.flatMap(({ holders }) => holders.map(({ id }) => id));

export function lastOfTheirs(holdings: readonly Holding[]): string[] {
  return holdings
    .filter(({ successor }) => !successor)
    .map(({ permissionId }) => permissionId);
}

export class DossierFinder {
  constructor(
    private readonly context: Context,
    private readonly deps: PrivacyDeps,
    private readonly otherRecords: readonly PersonalRecords[],
  ) {}

  async find(query: PersonQuery): Promise<Dossier> {
    const { db } = this.context;
    const { except = [], also = [], confirmedNotes = [] } = query;
    const credential = this.credentialIn(query);
    const { exact, similar } = await this.candidates(query, credential);
    const spared = exact.filter(({ id }) => except.includes(id));
    const included = [
      ...exact.filter(each => !spared.includes(each)),
      ...similar.filter(({ id }) => also.includes(id)),
    ];
    const holders = new Set(holderIdsOf(included));
    // What a predecessor left behind is read under these holders' names, and is not theirs.
    const inherited = included.flatMap(each => each.leftBehind);
    const own = (
      await Promise.all(
        [...holders].map(id => movementsOfHolder(db.longRead, id)),
      )
    )
      .flat()
      .filter(read => !inherited.some(({ key }) => key === read.credentialKey));
    const theirReads = own.filter(read => read.method !== 'vehicle_ai');
    const credentials = distinct([
      ...(credential ? [credential] : []),
      ...included.flatMap(({ periods }) => periods),
      // Release 0.1.0 kept the credentials of a deleted permission nowhere else.
      ...theirReads.flatMap(({ credentialKey: key, plate, reading }) =>
        key ? { key, value: plate ?? reading } : [],
      ),
    ]);
    const leftBehind = [...exact, ...similar]
      .filter(each => !included.includes(each))
      .flatMap(each => each.leftBehind)
      .filter(period =>
        credentials.some(each => isSameCredential(each, period)),
      );
    const periods = (
      await periodsWithKeys(
        db.longRead,
        credentials.map(({ key }) => key),
      )
    ).filter(
      ({ holder, key }) =>
        !leftBehind.some(each => each.holder === holder && each.key === key),
    );
    // A request about a credential is about all of its reads, but for those of whom the admin spares.
    const sparedHolders = new Set(holderIdsOf(spared));
    const ownership = new Ownership(
      credentials,
      periods,
      holder => !holders.has(holder),
    );
    const asked = new Ownership(
      credential ? [credential] : [],
      periods,
      holder => sparedHolders.has(holder),
    );

    const reads = (
      await Promise.all(credentials.map(each => this.readsOf(each)))
    )
      .flat()
      .filter(
        read =>
          ownership.ownsRead(read, leftBehind) ||
          asked.ownsRead(read, leftBehind),
      );
    const movements = [
      ...new Map([...own, ...reads].map(read => [read.seq, read])).values(),
    ].sort((one, other) => one.at - other.at);
    const unshared = credentials.filter(
      each => !(each === credential ? asked : ownership).isShared(each),
    );
    const mentions = await findMentions(
      db,
      { ...signsOf(query, included, spared, unshared), confirmedNotes },
      new Set(
        included.flatMap(({ edits }) => edits).map(({ detail }) => detail),
      ),
    );
    const subject: DataSubject = {
      query,
      holders,
      permissionIds: new Set(lastOfTheirs(included)),
      movements,
      owned: (each, at) => ownership.owned(each, at) || asked.owned(each, at),
      blank: mentions.blank,
    };
    const records = await Promise.all(
      this.otherRecords.map(async each => ({
        kind: each.kind,
        ...(await each.find(subject)),
      })),
    );
    return {
      exact,
      similar,
      included,
      credential,
      leftBehind,
      movements,
      mentions,
      records,
    };
  }

  private credentialIn({ by, value: typed }: PersonQuery): Keyed | null {
    if (by === 'name' || by === 'externalId') return null;
    const value =
      by === 'phone'
        ? callerNumber(typed, this.deps.settings.current().country)
        : typed;
    return {
      key: keyOf(this.context.secrets.digest, by, value),
      value: isSecret(by) ? null : value,
    };
  }

  private async candidates(
    { by, value }: PersonQuery,
    credential: Keyed | null,
  ): Promise<Candidates> {
    const { db } = this.context;
    if (credential)
      return byCredential(db, credential, await this.readsOf(credential));
    return by === 'name' ? byName(db, value) : byExternalId(db, value);
  }

  private async readsOf(credential: Keyed): Promise<Read[]> {
    const { key } = credential;
    const reads = await movementsWithKey(this.context.db.longRead, key);
    return reads.filter(({ plate }) =>
      isSameCredential({ key, value: plate }, credential),
    );
  }
}

/** The first spelling of each. */
function distinct(credentials: readonly Keyed[]): Keyed[] {
  const kept: Keyed[] = [];
  for (const credential of credentials)
    if (!kept.some(each => isSameCredential(each, credential)))
      kept.push(credential);
  return kept;
}

/** What a namesake also goes by may be about them, so it is no sure sign. */
function signsOf(
  { by, value }: PersonQuery,
  included: readonly Holding[],
  spared: readonly Holding[],
  credentials: readonly Keyed[],
): Omit<Signs, 'confirmedNotes'> {
  const names = [
    ...(by === 'name' ? [value] : []),
    ...included.flatMap(each => each.names),
  ];
  const shared = spared.flatMap(each => each.names).map(spellingOf);
  return {
    sure: [
      // A name of one word is never sure: "Lee" is also in "Ann Lee".
      ...names
        .filter(name => foldWords(name).includes(' '))
        .map(spellingOf)
        .filter(each => !shared.includes(each)),
      ...credentials.flatMap(spellingsOf),
    ],
    unsure: names.flatMap(wordsOfName),
  };
}

function spellingsOf({ key, value }: Keyed): string[] {
  if (value === null) return [];
  const national =
    key.startsWith('phone:') &&
    parsePhoneNumberFromString(value)?.formatNational();
  return [value, national || '']
    .map(spellingOf)
    .filter(spelling => spelling.length >= SHORTEST_MENTIONED);
}
