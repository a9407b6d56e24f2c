import type { CodeEnrolment, PasswordChange, User } from '../../../domain/user';
import type { Principal } from '../../principal';
import { updateRows, type Change } from '../../database/change';
import { readUser } from '../../database/queries/accounts';
import type { UserRow } from '../../database/tables/accounts';
import { found, invalid, Refusal } from '../../refusal';
import type { Context } from '../../context';
import type { AccountDeps } from './deps';
import { offerCodes, spendCode, WRONG_CODE } from './oneTimeCodes';
import { hashPassword, passwordFits } from './passwords';
import type { SiteSettings } from './settings';
import { describeUser, NO_CODES, recordUserEdit } from './userRecords';

/** What users change for themselves. Each step asks for proof, since a console may be left signed in. */
export interface OwnAccount {
  /** Ends every session but the one that asks. */
  changePassword(
    principal: Principal,
    token: string,
    change: PasswordChange,
  ): Promise<void>;
  offerCodes(principal: Principal, password: string): Promise<CodeEnrolment>;
  confirmCodes(principal: Principal, code: string): Promise<User>;
  removeCodes(principal: Principal, password: string): Promise<User>;
}

async function requirePassword(
  user: UserRow,
  field: string,
  password: string,
): Promise<void> {
  if (!(await passwordFits(user.passwordHash, password)))
    throw invalid(field, 'That is not your password');
}

export function createOwnAccount(
  context: Context,
  deps: AccountDeps,
  settings: SiteSettings,
): OwnAccount {
  const { db } = context;
  const { sessions, instanceId, inTurn } = deps;

  function withUser<Result>(
    principal: Principal,
    work: (user: UserRow) => Promise<Result>,
  ): Promise<Result> {
    return inTurn(async () =>
      work(found(await readUser(db.read, 'id', principal.id), 'user')),
    );
  }

  async function save(
    principal: Principal,
    before: UserRow,
    columns: Partial<UserRow>,
    more: Change[] = [],
  ): Promise<User> {
    const after = { ...before, ...columns };
    await db.commit([
      updateRows('users', { id: before.id }, columns),
      ...more,
      ...recordUserEdit(context, deps, principal, { before, after }),
    ]);
    return describeUser(after, instanceId);
  }

  return {
    changePassword: (principal, token, { currentPassword, password }) =>
      withUser(principal, async user => {
        await requirePassword(user, 'currentPassword', currentPassword);
        const columns = {
          passwordHash: await hashPassword(password),
          offeredCodeSecret: null,
        };
        await save(principal, user, columns, sessions.endAllOf(user.id, token));
      }),

    offerCodes: (principal, password) =>
      withUser(principal, async user => {
        await requirePassword(user, 'password', password);
        return offerCodes(context, user, settings.current().siteName);
      }),

    confirmCodes: (principal, code) =>
      withUser(principal, async user => {
        const spent = spendCode(context, user, 'offeredCodeSecret', code);
        if (!spent) throw invalid('code', WRONG_CODE);
        return save(principal, user, spent);
      }),

    removeCodes: (principal, password) =>
      withUser(principal, async user => {
        await requirePassword(user, 'password', password);
        if (settings.current().requireOneTimeCodes)
          throw new Refusal(
            409,
            'codes_required',
            'This site requires one-time codes',
          );
        return save(principal, user, NO_CODES);
      }),
  };
}
