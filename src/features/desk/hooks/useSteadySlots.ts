import { useEffect, useMemo, useState } from 'react';
import { useDesk, type Need, type Slot } from '../../../store/desk';

/** Long enough for a finger that was on its way to stop. */
const GAP_STAYS_MS = 1500;

/** No card moves under a finger: a new one goes last, and a gap closes only while nobody touches the list. */
export function useSteadySlots(needs: readonly Need[]): Slot[] {
  const touched = useDesk(desk => desk.touched) && needs.length > 0;
  const [keys, setKeys] = useState<string[]>([]);
  const byKey = useMemo(
    () => new Map(needs.map(need => [need.key, need])),
    [needs],
  );
  const arrivals = [...byKey.keys()].filter(key => !keys.includes(key));
  if (arrivals.length > 0) setKeys([...keys, ...arrivals]);

  const gaps = keys.filter(key => !byKey.has(key)).join();
  useEffect(() => {
    if (!gaps || touched) return undefined;
    const gone = gaps.split(',');
    const timer = setTimeout(
      () => setKeys(all => all.filter(key => !gone.includes(key))),
      GAP_STAYS_MS,
    );
    return () => clearTimeout(timer);
  }, [gaps, touched]);

  return useMemo(
    () => keys.map(key => ({ key, need: byKey.get(key) })),
    [keys, byKey],
  );
}
