import type { Config } from '../../config';
import { newRandomPassword } from './passwords';
import type { Users } from './users';

const DEFAULT_EMAIL = 'admin@example.org';

export async function ensureFirstAdmin(
  config: Config,
  users: Users,
  tell: (line: string) => void,
): Promise<void> {
  if ((await users.list()).length > 0) return;
  const email = config.adminEmail ?? DEFAULT_EMAIL;
  const password = config.adminPassword ?? newRandomPassword();
  await users.create({ email, password, role: 'admin' }, null);
  if (!config.adminPassword)
    tell(`First admin (shown only this once): ${email}, password: ${password}`);
}
