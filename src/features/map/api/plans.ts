import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Page } from '../../../../domain/fields';
import type { Place, Plan, PlanInput } from '../../../../domain/plan';
import { MINUTE } from '../../../../domain/time';
import {
  changesTo,
  useApi,
  useApiQuery,
  useDeleteRecord,
  useFormRecord,
  useWrite,
} from '../../../shared/api';
import type { Delete, FormRecord, Query } from '../../../shared/api';
import { useWholeListQuery } from '../../../shared/hooks/site';
import type { DrawnPlan } from '../utils/planFrame';

export function usePlanList(): Query<Page<Plan>> {
  return useWholeListQuery('/plans');
}

export function usePlan(id: string): Query<Plan> {
  return useApiQuery(`/plans/${id}`);
}

export function usePlanToEdit(id: string | undefined): FormRecord<Plan> {
  return useFormRecord(id && `/plans/${id}`);
}

/** An image never changes under its id, and is no personal data, so it is kept for the way back to its floor. */
export function usePlanImage({ id, image }: DrawnPlan): Query<Blob> {
  const api = useApi();
  return useQuery({
    queryKey: ['planImages', image.id],
    queryFn: () => api.pictureBytes(`/plans/${id}/image`, { look: 'dark' }),
    staleTime: query => (query.state.data ? 'static' : 0),
    gcTime: 10 * MINUTE,
  });
}

type SavePlan = (values: PlanInput, picture: Blob | undefined) => Promise<Plan>;

export function useSavePlan(
  saved: Plan | undefined,
  onProgress: (share: number) => void,
): SavePlan {
  /** A new plan whose picture did not arrive. It would keep its name from the next try. */
  const emptyPlanId = useRef<string>(undefined);
  return useWrite(
    async (api, values: PlanInput, picture: Blob | undefined) => {
      const upload = ({ id }: Plan, file: Blob): Promise<Plan> =>
        api.upload(`/plans/${id}/image`, file, { method: 'PUT', onProgress });
      const dropEmptyPlan = async (): Promise<void> => {
        if (emptyPlanId.current)
          await api.delete(`/plans/${emptyPlanId.current}`);
        emptyPlanId.current = undefined;
      };
      if (saved) {
        // The picture goes first: if it is refused, nothing has changed.
        if (picture) await upload(saved, picture);
        return api.put<Plan>(`/plans/${saved.id}`, changesTo(saved, values));
      }
      await dropEmptyPlan();
      const created = await api.post<Plan>('/plans', values);
      try {
        return picture ? await upload(created, picture) : created;
      } catch (error) {
        emptyPlanId.current = created.id;
        await dropEmptyPlan().catch(() => undefined);
        throw error;
      }
    },
    ['plans'],
  );
}

export function useDeletePlan(): Delete {
  return useDeleteRecord('plans');
}

export function useSavePlace(): (
  barrierId: string,
  place: Place | null,
) => Promise<unknown> {
  return useWrite((api, barrierId: string, place: Place | null) =>
    api.put(`/barriers/${barrierId}`, { place }),
  );
}
