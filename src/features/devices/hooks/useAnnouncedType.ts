import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useControllers } from '../../../shared/hooks';
import type { BarrierFormValues } from '../utils/barrierForm';

/** Gives a new barrier the type that its hub announces for the channel, unless one was chosen by hand. */
export function useAnnouncedType(
  form: UseFormReturn<BarrierFormValues>,
  isNew: boolean,
): void {
  const [controllerId, channel] = useWatch({
    control: form.control,
    name: ['controllerId', 'channel'],
  });
  const announced = useControllers()
    .find(({ id }) => id === controllerId)
    ?.channels.find(each => each.channel === channel)?.type;
  const offered = useRef(form.getValues('type'));
  useEffect(() => {
    if (!isNew || !announced || form.getValues('type') !== offered.current)
      return;
    if (announced !== offered.current)
      form.setValue('type', announced, { shouldDirty: true });
    offered.current = announced;
  }, [form, isNew, announced]);
}
