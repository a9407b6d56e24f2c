import type { Readable } from 'node:stream';
import {
  importField,
  type PermissionExportQuery,
} from '../../../../domain/permissionImport';
import { siteDateOf } from '../../../../domain/siteTime';
import type { Context } from '../../../context';
import { type CsvRow, csvStream } from '../../../export/csv';
import type { Principal } from '../../../principal';
import type { SiteSettings } from '../../accounts/settings';
import type { Activity } from '../../activity/activity';
import type { Permissions } from '../permissions';
import type { Profiles } from '../profiles';
import { cellOf } from './cells';
import { HEADINGS } from './headings';

interface Deps {
  permissions: Permissions;
  profiles: Profiles;
  settings: SiteSettings;
  activity: Activity;
}

const EXPORTED = importField.exclude(['firstName', 'lastName', 'pin']).options;

/** Writes the permissions as a list that imports again with no change. */
export class Exports {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  async csv(
    principal: Principal,
    { lang = 'en', ...filter }: PermissionExportQuery,
  ): Promise<{ name: string; body: Readable }> {
    const { db, clock } = this.context;
    const { permissions, profiles, settings, activity } = this.deps;
    const site = { ...settings.current(), profiles: profiles.byId };
    async function* batches(): AsyncGenerator<CsvRow[]> {
      yield [EXPORTED.map(field => HEADINGS[field][lang === 'de' ? 1 : 0])];
      for await (const page of permissions.pages(principal, filter))
        yield page.map(each =>
          EXPORTED.map(field => cellOf(each, field, site)),
        );
    }
    await db.commit(activity.exported(principal, 'permissions', 'csv'));
    return {
      name: `permissions-${siteDateOf(clock.now(), site.timezone)}`,
      body: csvStream(batches(), lang),
    };
  }
}
