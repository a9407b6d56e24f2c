import type { z } from 'zod';
import type { Barrier } from '../../../../domain/barrier';
import { useWrite } from '../../../shared/api';
import type { Save } from '../../../shared/api';
import type { nightForm, outputsForm } from '../utils/forms';

export function useSaveOutputs(
  barrier: Barrier,
): Save<z.output<typeof outputsForm>, unknown> {
  return useWrite((api, values) => api.put(`/barriers/${barrier.id}`, values));
}

export function useSaveNight(
  barrier: Barrier,
): Save<z.output<typeof nightForm>, unknown> {
  return useWrite((api, values) =>
    values.groupId
      ? api.put('/night', values)
      : api.put(`/barriers/${barrier.id}`, { night: values.night }),
  );
}
