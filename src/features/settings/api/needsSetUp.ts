import { can } from '../../../../domain/roles';
import type { Settings } from '../../../../domain/settings';
import { keyOf } from '../../../shared/api';
import type { Session } from '../../../shared/api';

/** A new instance asks its admin for the site's name and zone before anything else. */
export function needsSetUp({ user, queryClient }: Session): boolean {
  const settings = queryClient.getQueryData<Settings>(keyOf('/settings'));
  return can(user.role, 'administer') && settings?.setUp === false;
}
