import { readInstance } from '../../database/queries/accounts';
import type { Foundation } from '../../foundation';

import { found } from '../../refusal';
import type { Activity } from '../history/activity';
import { oneAtATime } from '../oneAtATime';
import { createHealth, type Health } from './health';
import { createOwnAccount, type OwnAccount } from './ownAccount';
import { createSessions, type Sessions } from './sessions';
import { createSettings, type SiteSettings } from './settings';
import { createSignIn, type SignIn } from './signIn';
import { createUsers, type Users } from './users';

export type { Sessions };

export interface Accounts {
  sessions: Sessions;
  users: Users;
  settings: SiteSettings;
  signIn: SignIn;
  ownAccount: OwnAccount;
  health: Health;
  stop(): void;
}

export async function createAccounts(
  foundation: Foundation,
  { activity }: { activity: Activity },
): Promise<Accounts> {
  const instance = found(await readInstance(foundation.db.read), 'instance');
  const sessions = await createSessions(foundation);
  const context = {
    ...foundation,
    activity,
    sessions,
    instanceId: instance.id,
    inTurn: oneAtATime(),
  };
  const settings = await createSettings(context);
  return {
    sessions,
    settings,
    users: createUsers(context),
    signIn: createSignIn(context, settings),
    ownAccount: createOwnAccount(context, settings),
    health: createHealth(foundation),
    stop: sessions.stop,
  };
}
