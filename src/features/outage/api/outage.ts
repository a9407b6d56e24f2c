import type { MissedChanges } from '../../../../domain/copy/missed';
import type { Reach } from '../../../../domain/copy/status';
import { useApiQuery, useWrite } from '../../../shared/api';
import type { Query } from '../../../shared/api';
import { useControllers, useLiveMessage } from '../../../shared/hooks';

/** Undefined while every hub is up to date, which spares a list one request for each row. */
export function useReach(
  subject: 'permission' | 'block',
  id: string,
): Reach | undefined {
  const enabled = useControllers().some(({ copy }) => copy?.upToDate === false);
  const { data, refetch } = useApiQuery<Reach>(
    `/${subject}s/${id}/reach`,
    undefined,
    { enabled },
  );
  useLiveMessage('changed', change => {
    if (enabled && change.subject === 'controllers') void refetch();
  });
  return enabled ? data : undefined;
}

export function useMissedChanges(controllerId: string): Query<MissedChanges> {
  const query = useApiQuery<MissedChanges>(
    `/controllers/${controllerId}/missed`,
  );
  useLiveMessage('changed', ({ subject }) => {
    if (subject === 'permissions' || subject === 'blocks') void query.refetch();
  });
  return query;
}

/** If one is refused, those before it stay switched. */
export function useSwitchToPermissions(): (ids: string[]) => Promise<void> {
  return useWrite(async (api, ids: string[]) => {
    for (const id of ids)
      await api.put(`/barriers/${id}`, { whenOffline: 'permissions' });
  });
}
