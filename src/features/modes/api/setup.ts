import type { z } from 'zod';
import type { Barrier } from '../../../../domain/barrier';
import { type NightPart, nightPartsThatDiffer } from '../../../../domain/night';
import { changesTo, useFormRecord, useWrite } from '../../../shared/api';
import type { FormRecord, Save } from '../../../shared/api';
import type { nightForm, outputsForm } from '../utils/forms';

export function useBarrierSetup(id: string): FormRecord<Barrier> {
  return useFormRecord(`/barriers/${id}`);
}

export function useSaveOutputs(
  barrier: Barrier,
): Save<z.output<typeof outputsForm>, unknown> {
  return useWrite((api, values) =>
    api.put(`/barriers/${barrier.id}`, changesTo(barrier, values)),
  );
}

/** A group gets only the parts that were edited, and those in `forAll`. */
export function useSaveNight(
  barrier: Barrier,
  forAll: NightPart[],
): Save<z.output<typeof nightForm>, unknown> {
  return useWrite((api, values) =>
    values.groupId
      ? api.put('/night', {
          ...values,
          only: [
            ...nightPartsThatDiffer(barrier.night, values.night),
            ...forAll,
          ],
          versions: { [barrier.id]: Reflect.get(barrier, 'version') },
        })
      : api.put(
          `/barriers/${barrier.id}`,
          changesTo(barrier, { night: values.night }),
        ),
  );
}
