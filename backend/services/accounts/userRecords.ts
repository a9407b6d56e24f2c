import { displayName, type User } from '../../../domain/user';
import type { Principal } from '../../principal';
import { afterwards, type Change } from '../../database/change';
import type { UserRow } from '../../database/tables/accounts';
import type { Context } from '../../context';
import type { AccountDeps } from './deps';

export const NO_CODES = {
  codeSecret: null,
  offeredCodeSecret: null,
  lastCodeStep: 0,
} as const;

export function describeUser(row: UserRow, instanceId: string): User {
  const { id, email, name, role } = row;
  return {
    id,
    instanceId,
    email,
    name,
    role,
    active: row.active === 1,
    hasOneTimeCodes: row.codeSecret !== null,
  };
}

/** The activity entry and the live message for an edit. They tell that a password changed, and no more. */
export function recordUserEdit(
  { feed }: Context,
  { activity }: AccountDeps,
  principal: Principal | null,
  edit:
    | { before: UserRow; after?: UserRow }
    | { before?: undefined; after: UserRow },
): Change[] {
  const { before, after } = edit;
  const user = edit.before ? (after ?? edit.before) : edit.after;
  const logged = (row: UserRow): object => ({
    email: row.email,
    name: row.name,
    role: row.role,
    active: row.active === 1,
    hasOneTimeCodes: row.codeSecret !== null,
    password: row.passwordHash === before?.passwordHash ? 'old' : 'new',
  });
  return [
    ...activity.edit(
      principal,
      'user',
      { id: user.id, name: displayName(user) },
      {
        before: before && logged(before),
        after: after && logged(after),
        granted: after && !before ? { role: after.role } : undefined,
      },
    ),
    afterwards(() => feed.publish({ type: 'changed', subject: 'users' })),
  ];
}
