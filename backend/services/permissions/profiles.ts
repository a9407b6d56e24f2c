import type { Profile, ProfileInput } from '../../../domain/profile';
import type { Context } from '../../context';
import { afterwards, deleteRows } from '../../database/change';
import { loadDocuments, saveDocument } from '../../database/queries/documents';
import { countPermissions } from '../../database/queries/permissionList';
import { newId } from '../../newId';
import type { Principal } from '../../principal';
import { found, invalid, Refusal } from '../../refusal';
import type { Activity } from '../activity/activity';
import type { Edits } from '../oneAtATime';
import { refuseDuplicateName } from '../setup/editing';
import type { Layout } from '../setup/layout';
import type { AccessChanges } from './accessChanges';
import type { Holidays } from './holidays';

interface Deps {
  layout: Layout;
  holidays: Holidays;
  edits: Edits;
  activity: Activity;
  accessChanges: AccessChanges;
}

/** Profiles are few and on the path of every read, so they are held in memory. */
export class Profiles {
  readonly byId: ReadonlyMap<string, Profile>;

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private readonly profiles: Map<string, Profile>,
  ) {
    this.byId = profiles;
  }

  static async load(context: Context, deps: Deps): Promise<Profiles> {
    const stored = await loadDocuments<Profile>(context.db, 'profiles');
    return new Profiles(context, deps, stored);
  }

  list(): Profile[] {
    return [...this.profiles.values()].sort((one, other) =>
      one.name.localeCompare(other.name),
    );
  }

  get(id: string): Profile {
    return found(this.profiles.get(id), 'profile');
  }

  create(input: ProfileInput, principal: Principal | null): Promise<Profile> {
    return this.deps.edits.alone(() => this.save(input, undefined, principal));
  }

  update(
    id: string,
    input: Partial<ProfileInput>,
    principal: Principal,
  ): Promise<Profile> {
    return this.deps.edits.alone(() =>
      this.save({ ...this.get(id), ...input }, this.get(id), principal),
    );
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { db, clock } = this.context;
    const { edits, activity, accessChanges } = this.deps;
    return edits.alone(async () => {
      const before = this.get(id);
      const count = await countPermissions(db, {
        profileId: id,
        now: clock.now(),
      });
      if (count > 0) {
        const users = count === 1 ? '1 permission' : `${count} permissions`;
        throw new Refusal(
          409,
          'in_use',
          `"${before.name}" is used by ${users}`,
          {
            dependants: { permissions: count, profiles: 0 },
          },
        );
      }
      await db.commit([
        deleteRows('profiles', { id }),
        afterwards(() => this.profiles.delete(id)),
        ...activity.edit(principal, 'profile', before, { before }),
        accessChanges.announce('profiles', [id]),
      ]);
    });
  }

  private async save(
    input: ProfileInput,
    before: Profile | undefined,
    principal: Principal | null,
  ): Promise<Profile> {
    const { layout, holidays, activity, accessChanges } = this.deps;
    const after: Profile = {
      id: before?.id ?? newId(),
      name: input.name,
      targets: [...new Set(input.targets)],
      weeklyWindows: input.weeklyWindows ?? [],
      onHolidays: input.onHolidays ?? true,
    };
    const isUnknown = (id: string): boolean =>
      !layout.barrier(id) && !layout.group(id) && !before?.targets.includes(id);
    if (after.targets.some(isUnknown))
      throw invalid('targets', 'No such barrier or group');
    refuseDuplicateName('profile', after, this.list());
    if (!after.onHolidays) await holidays.fillOnce();
    await this.context.db.commit([
      saveDocument('profiles', after.id, after),
      afterwards(() => this.profiles.set(after.id, after)),
      ...activity.edit(principal, 'profile', after, { before, after }),
      accessChanges.announce('profiles', [after.id]),
    ]);
    return after;
  }
}
