import { matchValue } from '../../../domain/access/credentials';
import { searchTerms } from '../../../domain/access/search';
import {
  ENDING_SOON_MS,
  type PermissionFilter,
  type PermissionQuery,
} from '../../../domain/permission';
import { type Caller, can } from '../../../domain/roles';
import { dayBounds } from '../../../domain/siteTime';
import type { Database } from '../../database';
import type {
  PermissionOrder,
  PermissionSearch,
} from '../../database/queries/permissionList';
import { holderById } from '../../database/queries/permissions';
import type { PermissionRow } from '../../database/tables/permissions';
import { badCursor } from '../paging';
import { companyKeyOf } from './storedPermission';

function searchedFor(
  caller: Caller,
  text: string,
): PermissionSearch['contains'] {
  const { words, plate } = searchTerms(text);
  // Without its leading zeros, a number typed in national form finds the international one.
  const value = matchValue('rfid', text).replace(/^0+(?=.)/, '');
  const contains: PermissionSearch['contains'] = [
    ['words', words && ` ${words}`],
    ['plates', plate],
    ['otherValues', can(caller, 'readSensitive') ? value : ''],
  ];
  return contains.filter(([, part]) => part !== '');
}

export function searchOf(
  caller: Caller,
  filter: PermissionFilter,
  now: number,
  timezone: string,
): PermissionSearch {
  const { q, company, profileId, status, endingSoon, expectedOn } = filter;
  return {
    contains: q ? searchedFor(caller, q) : undefined,
    companyKey: companyKeyOf(company ?? null),
    profileId,
    status,
    endsBy: endingSoon ? now + ENDING_SOON_MS : undefined,
    visiting: expectedOn ? dayBounds(expectedOn, timezone) : undefined,
    now,
  };
}

/** It holds the holder's number and not their name, so that no name travels in a URL. */
export function cursorAfter({ holder, expiresAt }: PermissionRow): string {
  return `${holder}.${expiresAt}`;
}

export async function orderOf(
  db: Database,
  { sort: by = 'name', order: direction = 'asc', cursor }: PermissionQuery,
): Promise<PermissionOrder> {
  if (!cursor) return { by, direction, after: null };
  const [, number, end] = /^(\d{1,9})\.(-?\d{1,16})$/.exec(cursor) ?? [];
  const holder = number && (await holderById(db, Number(number)));
  if (!holder) throw badCursor();
  const after = {
    id: holder.permissionId,
    words: holder.words,
    companyKey: holder.companyKey ?? '',
    expiresAt: Number(end),
  };
  return { by, direction, after };
}
