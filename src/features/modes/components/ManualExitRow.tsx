import type { ReactElement } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { MANUAL_EXIT } from '../../../../domain/outputs';
import { useWords } from '../hooks/useWords';
import { MODE_ICONS } from '../utils/outputs';
import { manualExitRequest, scopeOf } from '../utils/requests';
import { SwitchRow } from './SwitchRow';

function exitRule({ escapeRoute, lock, intent }: Barrier): string {
  if (escapeRoute) return 'escape';
  if (lock !== 'none') return 'locked';
  if (intent.manualExit.on) return 'manual';
  return intent.scheduleMode === 'access_only' ? 'credential' : 'free';
}

export function ManualExitRow({ barrier }: { barrier: Barrier }): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <SwitchRow
      barrier={barrier}
      outputName={MANUAL_EXIT}
      icon={MODE_ICONS.manualExit}
      title={t('exit.title')}
      intent={barrier.intent.manualExit}
      hint={t(`exit.hint.${exitRule(barrier)}`)}
      request={on => manualExitRequest(words, scopeOf(barrier), on)}
    />
  );
}
