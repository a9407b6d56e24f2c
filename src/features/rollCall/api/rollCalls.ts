import type { Page } from '../../../../domain/fields';
import type {
  AddedPerson,
  RollCall,
  RollCallEntry,
  RollCallInput,
  RollCallSummary,
  Tick,
} from '../../../../domain/rollCall';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  useWrite,
} from '../../../shared/api';
import type { Mutation, PagedQuery, Query } from '../../../shared/api';
import { useCan, useLanguage } from '../../../shared/hooks';

const invalidates = ['roll-calls'];

export function useRollCalls(): PagedQuery<RollCallSummary> {
  return usePagedQuery('/roll-calls', { limit: 20 });
}

/** Only the newest can be running. */
export function useRunningRollCall(): RollCallSummary | undefined {
  const newest = useApiQuery<Page<RollCallSummary>>(
    '/roll-calls',
    { limit: 1 },
    { enabled: useCan('accountForPeople'), staleTime: Infinity },
  ).data?.items[0];
  return newest?.endedAt === null ? newest : undefined;
}

export function useRollCall(id: string): Query<RollCall> {
  return useApiQuery(`/roll-calls/${id}`);
}

export function useStartRollCall(
  onSuccess: (rollCall: RollCall) => void,
): Mutation<RollCall, RollCallInput> {
  return useApiMutation(
    (api, input: RollCallInput) =>
      api.post<RollCall>('/roll-calls', input, { anew: true }),
    { invalidates, onSuccess },
  );
}

export function useSendTick(
  id: string,
): (entryId: string, status: Tick) => Promise<RollCallEntry> {
  return useWrite((api, entryId: string, status: Tick) =>
    api.put<RollCallEntry>(`/roll-calls/${id}/entries/${entryId}`, { status }),
  );
}

export function useAddPerson(
  id: string,
  onSuccess: (rollCall: RollCall, person: AddedPerson) => void,
): Mutation<RollCall, AddedPerson> {
  return useApiMutation(
    (api, person: AddedPerson) =>
      api.post<RollCall>(`/roll-calls/${id}/entries`, person),
    { onSuccess },
  );
}

export function useEndRollCall(id: string): () => Promise<unknown> {
  return useWrite(api => api.post(`/roll-calls/${id}/end`), invalidates);
}

export function useSaveRollCall(id: string): Mutation<void> {
  const lang = useLanguage();
  return useApiMutation(api =>
    api.save(
      `/roll-calls/${id}/report`,
      { lang },
      { fileName: 'roll-call.pdf', mimeType: 'application/pdf' },
    ),
  );
}
