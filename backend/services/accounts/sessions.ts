import { memo } from '../../../domain/memo';
import { DAY, HOUR, SECOND } from '../../../domain/time';
import { displayName } from '../../../domain/user';
import { notSignedIn, principalOf, type Principal } from '../../principal';
import {
  afterwards,
  deleteRows,
  insert,
  updateRows,
  type Change,
} from '../../database/change';
import {
  countSessions,
  deleteSessionsOf,
  readSessions,
  readUser,
  readUsers,
} from '../../database/queries/accounts';
import type { SessionRow, UserRow } from '../../database/tables/accounts';
import type { Context } from '../../context';
import { found } from '../../refusal';

const LIFETIME_MS = 30 * DAY;
/** A request must not cost a write, so a restart may shorten a token's life by this much. */
const STORE_USE_EVERY_MS = HOUR;
const RECHECK_EVERY_MS = 5 * SECOND;
const MOST_PER_USER = 200;
/** Hashing the token anew for each request would be the dearest part of the check. */
const REMEMBERED_DIGESTS = 500;

interface Session extends SessionRow {
  principal: Principal;
  storedAt: number;
}

export interface Sessions {
  /** Counts as a use of the token. */
  authenticate(token: string): Principal | null;
  onEnded(listener: () => void): void;
  /** A token with no password asked, for callers inside this process. */
  issue(userId: string): Promise<string>;
  begin(user: UserRow): { token: string; changes: Change[] };
  end(token: string): Promise<void>;
  endAllOf(userId: string, keptToken?: string): Change[];
  rename(user: UserRow): Change;
  stop(): void;
}

export function principalOfUser(
  user: UserRow,
  confirm?: () => void,
): Principal {
  return principalOf({ ...user, name: displayName(user) }, confirm);
}

export async function createSessions({
  db,
  clock,
  secrets,
  log,
}: Context): Promise<Sessions> {
  const sessions = new Map<string, Session>();
  const digests = memo<string, string>(REMEMBERED_DIGESTS);
  const listeners: (() => void)[] = [];

  const users = new Map(
    (await readUsers(db.read)).map(user => [user.id, user]),
  );
  for (const row of await readSessions(db.read)) {
    const user = users.get(row.userId);
    if (user) remember(row, user);
  }

  function remember(row: SessionRow, user: UserRow): void {
    sessions.set(row.tokenHash, {
      ...row,
      principal: principalOfUser(user, () => {
        if (!sessions.has(row.tokenHash)) throw notSignedIn();
      }),
      storedAt: row.usedAt,
    });
  }

  function forget(hashes: readonly string[]): void {
    if (hashes.length === 0) return;
    for (const hash of hashes) sessions.delete(hash);
    for (const listener of listeners) listener();
  }

  function ending(hashes: readonly string[]): Change[] {
    return [
      ...hashes.map(tokenHash => deleteRows('sessions', { tokenHash })),
      afterwards(() => forget(hashes)),
    ];
  }

  function sessionsOf(userId: string): Session[] {
    return [...sessions.values()].filter(session => session.userId === userId);
  }

  function expired(session: Session): boolean {
    return clock.now() - session.usedAt >= LIFETIME_MS;
  }

  function report(error: unknown): void {
    log.warn({ err: error }, 'Sessions could not be checked or stored');
  }

  /** `reset-password` ends sessions from another process. */
  async function recheck(): Promise<void> {
    if ((await countSessions(db.read)) === sessions.size) return;
    const known = [...sessions.keys()];
    const stored = new Set(
      (await readSessions(db.read)).map(row => row.tokenHash),
    );
    forget(known.filter(hash => !stored.has(hash)));
  }

  function begin(user: UserRow): { token: string; changes: Change[] } {
    const token = secrets.newToken();
    const row = {
      tokenHash: secrets.digest(token),
      userId: user.id,
      usedAt: clock.now(),
    };
    const surplus = sessionsOf(user.id)
      .sort((a, b) => b.usedAt - a.usedAt)
      .filter((session, rank) => expired(session) || rank + 1 >= MOST_PER_USER);
    return {
      token,
      changes: [
        ...ending(surplus.map(session => session.tokenHash)),
        insert('sessions', row),
        afterwards(() => remember(row, user)),
      ],
    };
  }

  return {
    authenticate(token) {
      const session = sessions.get(digests(token, () => secrets.digest(token)));
      if (!session || expired(session)) return null;
      session.usedAt = clock.now();
      if (session.usedAt - session.storedAt >= STORE_USE_EVERY_MS) {
        session.storedAt = session.usedAt;
        const { tokenHash, usedAt } = session;
        db.commit([updateRows('sessions', { tokenHash }, { usedAt })]).catch(
          report,
        );
      }
      return session.principal;
    },
    onEnded: listener => void listeners.push(listener),
    begin,
    async issue(userId) {
      const { token, changes } = begin(
        found(await readUser(db.read, 'id', userId), 'user'),
      );
      await db.commit(changes);
      return token;
    },
    end: token => db.commit(ending([secrets.digest(token)])),
    endAllOf(userId, keptToken) {
      const kept = keptToken && secrets.digest(keptToken);
      const ended = (): string[] =>
        sessionsOf(userId)
          .map(session => session.tokenHash)
          .filter(hash => hash !== kept);
      return [
        deleteSessionsOf(userId, kept),
        afterwards(() => forget(ended())),
      ];
    },
    rename: user =>
      afterwards(() => {
        for (const session of sessionsOf(user.id))
          session.principal = principalOfUser(user, session.principal.confirm);
      }),
    stop: clock.every(RECHECK_EVERY_MS, () => void recheck().catch(report)),
  };
}
