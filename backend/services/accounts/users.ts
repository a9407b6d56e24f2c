import type { User, UserChanges, UserInput } from '../../../domain/user';
import type { Principal } from '../../principal';
import { deleteRows, insert, updateRows } from '../../database/change';
import { readUser, readUsers } from '../../database/queries/accounts';
import type { UserRow } from '../../database/tables/accounts';
import { newId } from '../../newId';
import { found, Refusal } from '../../refusal';
import type { Context } from '../../context';
import type { AccountDeps } from './deps';
import { hashPassword } from './passwords';
import { describeUser, NO_CODES, recordUserEdit } from './userRecords';

export interface Users {
  list(): Promise<User[]>;
  get(id: string): Promise<User>;
  create(input: UserInput, principal: Principal | null): Promise<User>;
  update(id: string, changes: UserChanges, principal: Principal): Promise<User>;
  remove(id: string, principal: Principal): Promise<void>;
  /** For a lost phone. If the instance requires codes, the user enrols again at the next sign-in. */
  resetCodes(id: string, principal: Principal): Promise<void>;
}

function administers(user: UserRow): boolean {
  return user.role === 'admin' && user.active === 1;
}

export function createUsers(context: Context, deps: AccountDeps): Users {
  const { db } = context;
  const { sessions, instanceId, inTurn } = deps;

  async function load(id: string): Promise<UserRow> {
    return found(await readUser(db.read, 'id', id), 'user');
  }

  async function requireOwnEmail({ id, email }: UserRow): Promise<void> {
    const holder = await readUser(db.read, 'email', email);
    if (!holder || holder.id === id) return;
    const message = 'Another user has this email address';
    throw new Refusal(409, 'email_in_use', message, {
      fields: { email: message },
    });
  }

  async function requireAnotherAdmin(leaving: UserRow): Promise<void> {
    if (!administers(leaving)) return;
    const users = await readUsers(db.read);
    if (users.some(user => user.id !== leaving.id && administers(user))) return;
    throw new Refusal(
      409,
      'last_admin',
      'This is the last active admin. Make another user an admin first',
    );
  }

  return {
    list: async () =>
      (await readUsers(db.read)).map(row => describeUser(row, instanceId)),
    get: async id => describeUser(await load(id), instanceId),

    async create({ email, name, role, password, active = true }, principal) {
      const passwordHash = await hashPassword(password);
      const after: UserRow = {
        id: newId(),
        email,
        name: name || null,
        role,
        active: Number(active),
        passwordHash,
        ...NO_CODES,
      };
      return inTurn(async () => {
        await requireOwnEmail(after);
        await db.commit([
          insert('users', after),
          ...recordUserEdit(context, deps, principal, { after }),
        ]);
        return describeUser(after, instanceId);
      });
    },

    async update(id, changes, principal) {
      const passwordHash =
        changes.password && (await hashPassword(changes.password));
      return inTurn(async () => {
        const before = await load(id);
        const after: UserRow = {
          ...before,
          email: changes.email ?? before.email,
          name: changes.name === undefined ? before.name : changes.name || null,
          role: changes.role ?? before.role,
          active: Number(changes.active ?? before.active),
          ...(passwordHash && { passwordHash, offeredCodeSecret: null }),
        };
        await requireOwnEmail(after);
        if (!administers(after)) await requireAnotherAdmin(before);
        const endsSessions =
          !after.active ||
          after.role !== before.role ||
          passwordHash !== undefined;
        await db.commit([
          updateRows('users', { id }, after),
          ...(endsSessions ? sessions.endAllOf(id) : [sessions.rename(after)]),
          ...recordUserEdit(context, deps, principal, { before, after }),
        ]);
        return describeUser(after, instanceId);
      });
    },

    remove: (id, principal) =>
      inTurn(async () => {
        const before = await load(id);
        await requireAnotherAdmin(before);
        await db.commit([
          deleteRows('users', { id }),
          ...sessions.endAllOf(id),
          ...recordUserEdit(context, deps, principal, { before }),
        ]);
      }),

    resetCodes: (id, principal) =>
      inTurn(async () => {
        const before = await load(id);
        await db.commit([
          updateRows('users', { id }, NO_CODES),
          // The lost phone may be signed in too.
          ...(id === principal.id ? [] : sessions.endAllOf(id)),
          ...recordUserEdit(context, deps, principal, {
            before,
            after: { ...before, ...NO_CODES },
          }),
        ]);
      }),
  };
}
