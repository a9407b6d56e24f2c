import { useState } from 'react';
import type { WaitingDenial } from '../../../../domain/denial';
import type { Slot } from '../../../store/desk';

/** The longest wait among these cards. One that has gone stays as long as its gap, so that no other takes a tap meant for it. */
export function useDenialBehind(
  slots: readonly Slot[],
): { denial: WaitingDenial; gone: boolean } | undefined {
  const [last, setLast] = useState<WaitingDenial>();
  const gone = slots.some(({ key, need }) => key === last?.id && !need);
  const [first] = slots.flatMap(({ need }) =>
    need?.kind === 'denial' ? need.denial : [],
  );
  const denial = gone ? last : first;
  if (denial !== last) setLast(denial);
  return denial && { denial, gone };
}
