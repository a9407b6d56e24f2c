import type { Barrier } from '../../../../domain/barrier';
import {
  useDeleteRecord,
  useFormRecord,
  useSaveRecord,
} from '../../../shared/api';
import type { Delete, FormRecord, Save } from '../../../shared/api';
import { type BarrierFormValues, inputOf } from '../utils/barrierForm';

export function useBarrierToEdit(id: string | undefined): FormRecord<Barrier> {
  return useFormRecord(id && `/barriers/${id}`);
}

export function useDeleteBarrier(): Delete {
  return useDeleteRecord('barriers', ['groups']);
}

export function useSaveBarrier(
  saved: Barrier | undefined,
  defaults: BarrierFormValues,
): Save<BarrierFormValues, Barrier> {
  const save = useSaveRecord<object, Barrier>(
    'barriers',
    saved && { ...saved, ...inputOf(defaults) },
  );
  return values => save(inputOf(values));
}
