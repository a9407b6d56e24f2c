import { readInstance } from '../../database/queries/accounts';
import type { Context } from '../../context';
import { found } from '../../refusal';
import type { Activity } from '../activity/activity';
import { oneAtATime } from '../oneAtATime';
import { ApiKeys } from './apiKeys';
import { createHealth, type Health } from './health';
import { createOwnAccount, type OwnAccount } from './ownAccount';
import { createSessions, type Sessions } from './sessions';
import { createSettings, type SiteSettings } from './settings';
import { createSignIn, type SignIn } from './signIn';
import { createUsers, type Users } from './users';

/** Whatever is sent as a bearer token: a user's session or an API key. */
export type Tokens = Pick<Sessions, 'authenticate' | 'onEnded'>;

export interface Accounts {
  sessions: Sessions;
  apiKeys: ApiKeys;
  tokens: Tokens;
  users: Users;
  settings: SiteSettings;
  signIn: SignIn;
  ownAccount: OwnAccount;
  health: Health;
  stop(): void;
}

export async function createAccounts(
  context: Context,
  { activity }: { activity: Activity },
): Promise<Accounts> {
  const instance = found(await readInstance(context.db.read), 'instance');
  const sessions = await createSessions(context);
  const deps = {
    activity,
    sessions,
    instanceId: instance.id,
    inTurn: oneAtATime(),
  };
  const settings = await createSettings(context, deps);
  const apiKeys = await ApiKeys.load(context, activity);
  return {
    sessions,
    apiKeys,
    tokens: {
      authenticate: token =>
        sessions.authenticate(token) ?? apiKeys.authenticate(token),
      onEnded(listener) {
        sessions.onEnded(listener);
        apiKeys.on('changed', listener);
      },
    },
    settings,
    users: createUsers(context, deps),
    signIn: createSignIn(context, deps, settings),
    ownAccount: createOwnAccount(context, deps, settings),
    health: createHealth(context),
    stop: sessions.stop,
  };
}
