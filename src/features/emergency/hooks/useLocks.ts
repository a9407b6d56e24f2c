import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Barrier } from '../../../../domain/barrier';
import type { Emergency } from '../../../../domain/emergency';
import {
  EMERGENCY_WORDS,
  emergencyTitle,
} from '../../../../domain/words/emergencies';
import { useCan, useLanguage } from '../../../shared/hooks';
import {
  useBarriers,
  useSite,
  useStandingEmergencies,
  type SiteState,
} from '../../../store/site';

export interface StandingLock {
  key: string;
  title: string;
  drill: boolean;
  since: string;
  /** Null for a role that knows of the lock only from its barriers. */
  record: Emergency | null;
}

/** A role without the records sees every lock as one, which stands until the last is released. */
const ALL_LOCKS = 'all';

export function coveredBarriers({ barriers }: SiteState): Barrier[] {
  return [...barriers.values()].filter(barrier => barrier.emergency);
}

function summary(site: SiteState): {
  since: string | undefined;
  drill: boolean;
} {
  const marks = coveredBarriers(site).flatMap(
    barrier => barrier.emergency ?? [],
  );
  return {
    since: marks
      .map(mark => mark.since)
      .sort()
      .at(-1),
    drill: marks.every(mark => mark.drill),
  };
}

/** The locks that stand, newest first, as far as the role may know them. */
export function useLocks(): StandingLock[] {
  const language = useLanguage();
  const readsRecords = useCan('readHistory');
  const records = useStandingEmergencies();
  const { since, drill } = useSite(
    useShallow(site =>
      readsRecords ? { since: undefined, drill: false } : summary(site),
    ),
  );

  return useMemo(() => {
    if (since)
      return [
        {
          key: ALL_LOCKS,
          title: EMERGENCY_WORDS[language][drill ? 'drill' : 'lock'],
          drill,
          since,
          record: null,
        },
      ];
    return records.map(record => ({
      key: record.id,
      title: emergencyTitle(record, language),
      drill: record.drill,
      since: record.startedAt,
      record,
    }));
  }, [records, since, drill, language]);
}

/** A lock's members by name, with their live state. With no record, all that any lock covers. */
export function useMembers(record: Emergency | null): Barrier[] {
  const barriers = useBarriers();
  const ids = useMemo(
    () => record && new Set(record.members.map(member => member.barrierId)),
    [record],
  );
  return barriers.filter(({ id, emergency }) =>
    ids ? ids.has(id) : emergency,
  );
}
