import { Secret, TOTP } from 'otpauth';
import type { CodeEnrolment } from '../../../domain/user';
import type { UserRow } from '../../database/tables/accounts';
import type { Context } from '../../context';
import { updateRows } from '../../database/change';

export const WRONG_CODE = 'That code is wrong or was already used';

/** The same secret is offered until it is confirmed, so a code that was scanned earlier stays good. */
export async function offerCodes(
  { db, secrets }: Context,
  user: UserRow,
  siteName: string,
): Promise<CodeEnrolment> {
  const secret = user.offeredCodeSecret
    ? secrets.open(user.offeredCodeSecret)
    : new Secret().base32;
  if (!user.offeredCodeSecret)
    await db.commit([
      updateRows(
        'users',
        { id: user.id },
        { offeredCodeSecret: secrets.seal(secret) },
      ),
    ]);
  // A colon would end the issuer's part of the label.
  const issuer = siteName.replaceAll(':', ' ');
  return {
    secret,
    uri: new TOTP({ issuer, label: user.email, secret }).toString(),
  };
}

type CodeColumns = Pick<
  UserRow,
  'codeSecret' | 'offeredCodeSecret' | 'lastCodeStep'
>;

/** The user's columns after spending a code made with the given one of their secrets, or null if it is no good. */
export function spendCode(
  { secrets, clock }: Context,
  user: UserRow,
  which: 'codeSecret' | 'offeredCodeSecret',
  code: string,
): CodeColumns | null {
  const sealed = user[which];
  const token = code.replaceAll(' ', '');
  if (!sealed || !/^\d{6}$/.test(token)) return null;
  const totp = new TOTP({ secret: secrets.open(sealed) });
  const timestamp = clock.now();
  const drift = totp.validate({ token, timestamp, window: 1 });
  if (drift === null) return null;
  const step = totp.counter({ timestamp }) + drift;
  if (which === 'codeSecret' && step <= user.lastCodeStep) return null;
  return { codeSecret: sealed, offeredCodeSecret: null, lastCodeStep: step };
}
