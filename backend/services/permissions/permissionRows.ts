import { isDeepStrictEqual } from 'node:util';
import { isSecret } from '../../../domain/access/credentials';
import { type Change, insert, put } from '../../database/change';
import { termsOf } from '../../database/permissionTerms';
import {
  addHolder,
  deleteKeys,
  deleteTerms,
  endCredentialPeriods,
  endHolders,
  setCompany,
} from '../../database/queries/permissions';
import {
  companyKeyOf,
  keysOf,
  type StoredPermission,
  toRow,
} from './storedPermission';

export interface Edit {
  before: StoredPermission | undefined;
  after: StoredPermission;
}

/** Writes the permissions with their indexes and periods, in a few statements however many there are. */
export function rowsOf(edits: readonly Edit[], now: number): Change[] {
  const staleKeys: string[] = [];
  const staleTerms: number[] = [];
  const formerHolders: number[] = [];
  const formerCredentials: string[] = [];
  const joining = new Map<string, number[]>();
  const rows: Change[] = [];

  for (const { before, after } of edits) {
    const { id: permissionId, holder, company } = after;
    const row = toRow(after);
    const same = before?.holder === holder ? before : undefined;
    rows.push(put('permissions', ['id'], row));

    if (!same) {
      if (before) formerHolders.push(before.holder);
      rows.push(
        ...addHolder({
          id: holder,
          permissionId,
          name: after.holderName,
          words: row.words,
          person: after.person,
          company,
          companyKey: row.companyKey || null,
          since: now,
          until: null,
        }),
      );
    } else if (company && !same.company) {
      joining.set(company, [...(joining.get(company) ?? []), holder]);
    }

    const keys = keysOf(after);
    if (!before || !isDeepStrictEqual(keys, keysOf(before))) {
      if (before) staleKeys.push(permissionId);
      for (const key of keys)
        rows.push(insert('credentialKeys', { key, permissionId }));
    }

    const terms = termsOf(row);
    if (!same || !isDeepStrictEqual(terms, termsOf(toRow(same)))) {
      if (before) staleTerms.push(before.holder);
      for (const term of terms)
        rows.push(insert('permissionTerms', { term, holder }));
    }

    const held = new Set(same?.credentials.map(({ id }) => id));
    for (const { id, method, key, value } of after.credentials) {
      if (held.delete(id)) continue;
      rows.push(
        insert('credentialPeriods', {
          holder,
          credentialId: id,
          permissionId,
          method,
          key,
          value: isSecret(method) ? null : value,
          since: now,
          until: null,
        }),
      );
    }
    formerCredentials.push(...held);
  }

  return [
    ...deleteKeys(staleKeys),
    ...deleteTerms(staleTerms),
    ...endHolders(formerHolders, now),
    ...endCredentialPeriods(
      edits.map(({ after }) => after.holder),
      formerCredentials,
      now,
    ),
    ...[...joining].map(([company, holders]) =>
      setCompany(holders, company, companyKeyOf(company)),
    ),
    ...rows,
  ];
}
