import {
  displayName,
  type SignedIn,
  type SignInInput,
} from '../../../domain/user';
import { updateRows, type Change } from '../../database/change';
import { readUser } from '../../database/queries/accounts';
import type { UserRow } from '../../database/tables/accounts';
import { Refusal } from '../../refusal';
import type { Context } from '../../context';
import type { AccountDeps } from './deps';
import { offerCodes, spendCode, WRONG_CODE } from './oneTimeCodes';
import { passwordFits } from './passwords';
import { principalOfUser } from './sessions';
import type { SiteSettings } from './settings';
import { describeUser, recordUserEdit } from './userRecords';

export type SignIn = (input: SignInInput, address: string) => Promise<SignedIn>;

export function createSignIn(
  context: Context,
  deps: AccountDeps,
  settings: SiteSettings,
): SignIn {
  const { db } = context;
  const { sessions, activity, instanceId, inTurn } = deps;

  /** The user after spending their code, if they need one. Null if it is wrong. */
  async function checkCode(
    user: UserRow,
    code: SignInInput['code'],
  ): Promise<UserRow | null> {
    const { requireOneTimeCodes, siteName } = settings.current();
    if (!user.codeSecret && !requireOneTimeCodes) return user;
    if (user.codeSecret && !code) {
      throw new Refusal(
        401,
        'code_required',
        'Enter the one-time code from your authenticator app',
      );
    }
    if (!code || !(user.codeSecret ?? user.offeredCodeSecret)) {
      const enrolment = await offerCodes(context, user, siteName);
      throw new Refusal(
        401,
        'enrolment_required',
        'Add this site to your authenticator app, then enter its code',
        { enrolment },
      );
    }
    const spent = spendCode(
      context,
      user,
      user.codeSecret ? 'codeSecret' : 'offeredCodeSecret',
      code,
    );
    return spent && { ...user, ...spent };
  }

  /** Only the running backend writes the activity log, so a reset is entered when its password is first used. */
  function recordReset(user: UserRow, at: number): Change[] {
    const changes = [{ field: 'password', from: null, to: null }];
    return [
      updateRows('users', { id: user.id }, { resetAt: null }),
      ...activity.record({
        kind: 'edit',
        action: 'changed',
        at,
        subject: 'user',
        subjectId: user.id,
        name: displayName(user),
        changes,
      }),
    ];
  }

  return async ({ email, password, code }, address) => {
    const checked = await readUser(db.read, 'email', email);
    const fits = await passwordFits(checked?.passwordHash, password);

    return inTurn(async () => {
      // Hashing takes a while, in which the account may have changed.
      const before = await readUser(db.read, 'email', email);
      const wrong = new Refusal(
        401,
        'wrong_credentials',
        'Wrong email or password',
      );
      if (!before) throw wrong;

      const attempt = (ok: boolean): Change[] =>
        activity.record({
          kind: 'sign_in',
          action: ok ? 'signed_in' : 'sign_in_refused',
          by: { id: before.id, name: displayName(before) },
          note: address,
        });
      const refuse = async (refusal: Refusal): Promise<never> => {
        await db.commit(attempt(false));
        throw refusal;
      };

      if (!fits || before.passwordHash !== checked?.passwordHash)
        return refuse(wrong);
      if (!before.active)
        return refuse(
          new Refusal(403, 'account_disabled', 'This account is disabled'),
        );
      const after = await checkCode(before, code);
      if (!after)
        return refuse(
          new Refusal(401, 'wrong_credentials', WRONG_CODE, {
            fields: { code: WRONG_CODE },
          }),
        );

      const { token, changes } = sessions.begin(after);
      if (after !== before)
        changes.push(updateRows('users', { id: after.id }, after));
      if (after.codeSecret !== before.codeSecret)
        changes.push(
          ...recordUserEdit(context, deps, principalOfUser(after), {
            before,
            after,
          }),
        );
      if (before.resetAt) changes.push(...recordReset(before, before.resetAt));
      await db.commit([...changes, ...attempt(true)]);
      return { token, role: after.role, user: describeUser(after, instanceId) };
    });
  };
}
