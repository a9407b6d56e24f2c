import type { Page } from '../../../../domain/fields';
import type { Group } from '../../../../domain/group';
import { useApiQuery } from '../../../shared/api';
import type { Query } from '../../../shared/api';

/** Fetched anew each time, since the members decide what a lock covers. */
export function useLockTargets(): Query<Page<Group>> {
  return useApiQuery('/groups');
}
