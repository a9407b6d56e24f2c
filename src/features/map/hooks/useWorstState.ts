import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useCallsAt } from '../../../store/desk';
import { useSite } from '../../../store/site';
import { clusterState, type ClusterState } from '../utils/clusterState';

export interface WorstState extends ClusterState {
  /** Such as "Fault: 2". */
  words: string;
  /** Someone was denied at one of them, and still waits. */
  denied: boolean;
  /** They only open and close, none was forced, and nobody waits. */
  usual: boolean;
}

export function useWorstState(barriers: readonly { id: string }[]): WorstState {
  const { t } = useTranslation('plans');
  const state = useSite(
    useShallow(site =>
      clusterState(barriers.map(({ id }) => site.barriers.get(id))),
    ),
  );
  const { denied, forced } = useCallsAt(barriers);
  const { worst, count, stillOpen, waiting } = state;
  const words = [
    `${t(`common:barrierState.${worst}`)}: ${count}`,
    stillOpen > 0 && t('stillOpen', { stillOpen }),
    forced && t('map:sign.forced'),
    denied && t('map:sign.denied'),
    waiting && t('map:sign.waiting'),
  ];
  return {
    ...state,
    denied,
    words: words.filter(Boolean).join(' · '),
    usual:
      (worst === 'closed' || worst === 'open') &&
      !waiting &&
      !denied &&
      !forced,
  };
}
