import { useShallow } from 'zustand/react/shallow';
import type { Barrier } from '../../../../domain/barrier';
import type { Controller } from '../../../../domain/controller';
import { useSite } from '../../../store/site';

export function useControllerBarriers(controllerId: string): Barrier[] {
  return useSite(
    useShallow(({ barrierIds, barriers }) =>
      barrierIds.flatMap(id => {
        const barrier = barriers.get(id);
        return barrier?.controllerId === controllerId ? barrier : [];
      }),
    ),
  );
}

/** The channels that the hub has announced and that are no barrier yet. */
export function useFreeChannels(controller: Controller | undefined): string[] {
  const barriers = useControllerBarriers(controller?.id ?? '');
  return (controller?.channels ?? [])
    .map(({ channel }) => channel)
    .filter(channel => !barriers.some(barrier => barrier.channel === channel));
}
