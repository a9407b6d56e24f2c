import type { Backend } from '../backend';
import { type Principal, principalOf } from '../backend/principal';
import type { PermissionInput } from '../domain/permission';
import { addDays, dayBounds, siteDateOf } from '../domain/siteTime';
import { HOUR, MINUTE, toIso } from '../domain/time';
import { recordVisit } from './past';
import { named } from './plan';
import { TIMEZONE, type SampleSite, type Visitor } from './sites/sampleSite';
import { READERS } from './visits';

const LONG_AGO_DAYS = -120;

/** Creates a site's profiles, and all its holders in one commit. */
export async function addHolders(
  { services, context }: Backend,
  admin: Principal,
  site: SampleSite,
): Promise<void> {
  const { profiles, permissionWriter: writer } = services;
  const today = siteDateOf(context.clock.now(), TIMEZONE);
  const midnight = (days: number): string =>
    toIso(dayBounds(addDays(today, days), TIMEZONE).start);
  const places = [...services.groups.list(), ...services.barriers.list()];
  const placeIds = (names: string[]): string[] =>
    names.map(name => named(places, name).id);

  for (const profile of site.profiles ?? []) {
    await profiles.create(
      { ...profile, targets: placeIds(profile.targets) },
      admin,
    );
  }
  const drafts = site.holders.map(
    ({ from = LONG_AGO_DAYS, to, profiles: names = [], ...holder }) => {
      const fields: PermissionInput = {
        ...holder,
        targets: placeIds(holder.targets),
        profileIds: names.map(name => named(profiles.list(), name).id),
        validFrom: midnight(from),
        validTo: to === undefined ? null : midnight(to),
      };
      return { fields };
    },
  );
  await writer.inTurn(async () => {
    const { edits, problems } = await writer.plan(drafts);
    if (problems[0]) throw problems[0].refusal;
    await writer.commit(admin, edits);
  });
}

async function issue(
  backend: Backend,
  admin: Principal,
  visitor: Visitor,
): Promise<void> {
  const { services, context } = backend;
  const { name, host, plate, maxEntries, barrier } = visitor;
  const now = context.clock.now();
  const start = now - (now % HOUR) + visitor.from * HOUR;
  const method = plate ? 'plate' : 'qr';
  const { credentials } = await services.permissions.create(admin, {
    holderName: name,
    holderKind: plate ? 'vehicle' : 'person',
    host,
    maxEntries,
    credentials: [{ method, value: plate }],
    profileIds: [named(services.profiles.list(), visitor.profile).id],
    validFrom: toIso(start),
    validTo: toIso(start + visitor.hours * HOUR),
  });
  if (!visitor.arrived) return;
  const value = credentials[0]?.value ?? undefined;
  const read = { method: READERS[method], value, direction: 'in' } as const;
  await recordVisit(
    backend,
    admin,
    { kind: 'credential', barrier, read },
    start + 12 * MINUTE,
    'passed',
  );
}

/** Issues a pass to each of the site's visitors who has none that is still to end, and lets in those who have arrived. */
export async function addVisitors(
  backend: Backend,
  site: SampleSite,
): Promise<void> {
  const { services, context } = backend;
  const user = (await services.users.list()).find(
    ({ role }) => role === 'admin',
  );
  if (!user) return;
  const admin = principalOf({ ...user, name: user.name ?? user.email });
  const now = toIso(context.clock.now());
  for (const visitor of site.visitors ?? []) {
    const { items } = await services.permissions.list(admin, {
      q: visitor.name,
      sort: 'validTo',
      order: 'desc',
      limit: 1,
    });
    if (items.some(({ validTo }) => validTo === null || validTo > now))
      continue;
    // Whoever tries the demo may have deleted the profile, or given the plate to another.
    await issue(backend, admin, visitor).catch((err: unknown) =>
      context.log.warn({ err }, 'A sample visitor got no pass'),
    );
  }
}
