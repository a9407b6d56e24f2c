import type { ReactElement, ReactNode } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { NIGHT } from '../../../../domain/outputs';
import { useWords } from '../hooks/useWords';
import { MODE_ICONS } from '../utils/outputs';
import { nightRequest, scopeOf } from '../utils/requests';
import { SwitchRow } from './SwitchRow';

export function NightRow({
  barrier,
  children,
}: {
  barrier: Barrier;
  children?: ReactNode;
}): ReactElement {
  const words = useWords();
  return (
    <SwitchRow
      barrier={barrier}
      outputName={NIGHT}
      icon={MODE_ICONS.night}
      title={words.t('night.title')}
      intent={barrier.intent.night}
      relay={barrier.nightRelay.on === null ? undefined : barrier.nightRelay}
      hint={barrier.night.from === null && words.t('night.byHandOnly')}
      request={on => nightRequest(words, scopeOf(barrier), on)}
    >
      {children}
    </SwitchRow>
  );
}
