import type { ReactElement } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { MANUAL_EXIT } from '../../../../domain/outputs';
import { useWords } from '../hooks/useWords';
import { MODE_ICONS } from '../utils/outputs';
import { manualExitRequest, scopeOf } from '../utils/requests';
import { SwitchRow } from './SwitchRow';

export function ManualExitRow({ barrier }: { barrier: Barrier }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { manualExit, scheduleMode } = barrier.intent;
  const byItself = scheduleMode === 'access_only' ? 'credential' : 'free';
  return (
    <SwitchRow
      barrier={barrier}
      outputName={MANUAL_EXIT}
      icon={MODE_ICONS.manualExit}
      title={t('exit.title')}
      intent={manualExit}
      hint={t(
        barrier.escapeRoute
          ? 'exit.hint.escape'
          : `exit.hint.${manualExit.on ? 'manual' : byItself}`,
      )}
      request={on => manualExitRequest(words, scopeOf(barrier), on)}
    />
  );
}
