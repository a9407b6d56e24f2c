import { isSupportedCountry } from 'libphonenumber-js/min';
import { can } from '../../../domain/roles';
import { DEFAULT_ON_SITE_HOURS } from '../../../domain/onSite';
import { DEFAULT_OFFLINE_DAYS } from '../../../domain/copy/status';
import {
  NOT_A_COUNTRY,
  type Settings,
  type SettingsInput,
} from '../../../domain/settings';
import type { Principal } from '../../principal';
import { afterwards, put, type Change } from '../../database/change';
import { readSettings, readUsers } from '../../database/queries/accounts';
import { invalid, Refusal } from '../../refusal';
import type { Context } from '../../context';
import type { AccountDeps } from './deps';

/** In force until an admin has saved the settings once. */
const DEFAULTS: Required<SettingsInput> = {
  siteName: 'Site',
  timezone: 'Europe/Berlin',
  country: 'DE',
  retentionDays: 90,
  requireOneTimeCodes: false,
  offlineDays: DEFAULT_OFFLINE_DAYS,
  listsWhoIsOnSite: true,
  onSiteHours: DEFAULT_ON_SITE_HOURS,
};

export interface SiteSettings {
  current(): Settings;
  onChange(listener: (settings: Settings) => void): void;
  update(
    principal: Principal | null,
    changes: Partial<SettingsInput>,
  ): Promise<Settings>;
}

export async function createSettings(
  { db, config, feed }: Context,
  { activity, instanceId, inTurn, sessions }: AccountDeps,
): Promise<SiteSettings> {
  const listeners: ((settings: Settings) => void)[] = [];
  const mapsKey = config.mapsKey ?? null;
  const row = await readSettings(db.read);
  let saved: Required<SettingsInput> = row
    ? {
        siteName: row.siteName,
        timezone: row.timezone,
        country: row.country,
        retentionDays: row.retentionDays,
        requireOneTimeCodes: row.requireOneTimeCodes === 1,
        offlineDays: row.offlineDays,
        listsWhoIsOnSite: row.listsWhoIsOnSite === 1,
        onSiteHours: row.onSiteHours,
      }
    : DEFAULTS;
  let current: Settings = { ...saved, setUp: Boolean(row), mapsKey };

  /** A token in use never runs out, so its user would never be asked to enrol. */
  async function signOutUsersWithoutCodes(
    exceptId?: string,
  ): Promise<Change[]> {
    return (await readUsers(db.read))
      .filter(user => !user.codeSecret && user.id !== exceptId)
      .flatMap(user => sessions.endAllOf(user.id));
  }

  return {
    current: () => current,
    onChange: listener => void listeners.push(listener),
    update: (principal, changes) =>
      inTurn(async () => {
        const after = { ...saved, ...changes };
        // Caller ids are read in this country, so "UK" for GB would deny every national call.
        if (!isSupportedCountry(after.country))
          throw invalid('country', NOT_A_COUNTRY);
        if (
          after.requireOneTimeCodes !== saved.requireOneTimeCodes &&
          principal &&
          !can(principal, 'manageAccounts')
        )
          throw new Refusal(403, 'forbidden', 'Only a user can change this');
        const signOuts =
          after.requireOneTimeCodes && !saved.requireOneTimeCodes
            ? await signOutUsersWithoutCodes(principal?.id)
            : [];
        await db.commit([
          ...signOuts,
          put('settings', ['instanceId'], {
            instanceId,
            ...after,
            requireOneTimeCodes: Number(after.requireOneTimeCodes),
            listsWhoIsOnSite: Number(after.listsWhoIsOnSite),
          }),
          ...activity.edit(
            principal,
            'settings',
            { id: instanceId, name: after.siteName },
            { before: saved, after },
          ),
          afterwards(() => {
            saved = after;
            current = { ...after, setUp: true, mapsKey };
            feed.publish({ type: 'changed', subject: 'settings' });
            for (const listener of listeners) listener(current);
          }),
        ]);
        return current;
      }),
  };
}
