import { email as emailField } from '../../domain/user';
import type { Config } from '../config';
import { connectBeside } from '../database';
import { updateRows } from '../database/change';
import { kyselyOver } from '../database/drivers/driver';
import { deleteSessionsOf, readUser } from '../database/queries/accounts';
import type { Tables } from '../database/tables';
import { createWriter } from '../database/writer';
import { createLog } from '../log';
import {
  hashPassword,
  newRandomPassword,
} from '../services/accounts/passwords';
import { NO_CODES } from '../services/accounts/userRecords';
import { StartupError } from '../startupError';

/** The way back in for a user who lost password or phone. It works beside a running backend. */
export async function resetUser(
  config: Config,
  email: string,
  now: number,
): Promise<{ password: string; active: boolean }> {
  const connection = await connectBeside(config);
  try {
    const db = kyselyOver<Tables>(connection.kind, connection.execute);
    const user = await readUser(
      db,
      'email',
      emailField.safeParse(email).data ?? email,
    );
    if (!user) throw new StartupError(`No user has the email address ${email}`);
    const password = newRandomPassword();
    const passwordHash = await hashPassword(password);
    const reset = { passwordHash, resetAt: now, ...NO_CODES };
    await createWriter(connection, createLog('error')).commit([
      updateRows('users', { id: user.id }, reset),
      deleteSessionsOf(user.id),
    ]);
    return { password, active: user.active === 1 };
  } finally {
    await connection.close();
  }
}
