import { isSameCredential, type Keyed } from '../../../domain/access/matching';
import { foldWords } from '../../../domain/access/search';
import type { Database } from '../../database';
import {
  holdersWithWord,
  namesInLog,
  periodsWithKeys,
  type Read,
} from '../../database/queries/people';
import { permissionsClaiming } from '../../database/queries/permissions';
import { type Holding, holdingsOf } from './holdings';

const MOST_SIMILAR = 50;

/** The holdings that a search names, and those that may be the same person and count only if the admin says so. */
export interface Candidates {
  exact: Holding[];
  similar: Holding[];
}

/** Whoever else had one of these permissions is similar: a rename may have been a marriage. */
async function candidatesAmong(
  db: Database,
  permissionIds: readonly string[],
  isExact: (holding: Holding) => boolean,
): Promise<Candidates> {
  const all: Holding[] = [];
  for (const id of new Set(permissionIds))
    all.push(...(await holdingsOf(db, id)));
  return {
    exact: all.filter(isExact),
    similar: all.filter(each => !isExact(each)),
  };
}

/** Only the whole name is exact: erasing "Ann" must not reach "Ann Lee". */
export async function byName(db: Database, name: string): Promise<Candidates> {
  const folded = foldWords(name);
  const words = folded.split(' ');
  // Folding leaves nothing of a name that has no letters.
  const isExact = (other: string): boolean =>
    folded ? foldWords(other) === folded : other === name;
  const isSimilar = (other: string): boolean => {
    const others = foldWords(other).split(' ');
    return (
      folded !== '' &&
      (words.every(word => others.includes(word)) ||
        others.every(word => words.includes(word)))
    );
  };
  const named = await namesInLog(db.longRead);
  for (const word of words.slice(0, 4))
    named.push(...(await holdersWithWord(db.longRead, word)));
  const idsOf = (fits: (other: string) => boolean): string[] => [
    ...new Set(
      named.filter(each => fits(each.name)).map(each => each.permissionId),
    ),
  ];
  return candidatesAmong(
    db,
    [...idsOf(isExact), ...idsOf(isSimilar).slice(0, MOST_SIMILAR)],
    ({ names }) => names.some(isExact),
  );
}

export async function byExternalId(
  db: Database,
  externalId: string,
): Promise<Candidates> {
  const rows = await permissionsClaiming(db, [], [externalId]);
  return candidatesAmong(
    db,
    rows.map(({ id }) => id),
    ({ permission }) => permission !== null,
  );
}

/** Those who hold the credential or passed with it are exact. A permission for a whole class of vehicles is about none of them. */
export async function byCredential(
  db: Database,
  credential: Keyed,
  reads: readonly Read[],
): Promise<Candidates> {
  const periods = (await periodsWithKeys(db.longRead, [credential.key])).filter(
    each => isSameCredential(each, credential),
  );
  const passed = reads.filter(
    ({ holder, method }) =>
      method !== 'vehicle_ai' || periods.some(each => each.holder === holder),
  );
  const holders = new Set(
    [...passed, ...periods.filter(({ until }) => until === null)].map(
      ({ holder }) => holder,
    ),
  );
  return candidatesAmong(
    db,
    [...passed, ...periods].flatMap(({ permissionId }) => permissionId ?? []),
    holding =>
      holding.holders.some(({ id }) => holders.has(id)) &&
      !holding.leftBehind.some(each => isSameCredential(each, credential)),
  );
}
