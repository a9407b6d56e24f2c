import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameTarget, targetOf } from '../../../../domain/command';
import { useIsLive, useSite } from '../../../store/site';
import { useCommandFlow, type CommandFlowState } from '../../commands';
import type { LockTarget } from '../utils/lockTarget';
import { showLock } from '../utils/sheetStore';

interface LockFlow {
  flow: CommandFlowState;
  /** The lock never reached the backend, so no sheet will tell of it. */
  refused: boolean;
  askToLock(target: LockTarget, drill?: { name: string }): void;
}

export function useLockFlow(): LockFlow {
  const { t } = useTranslation('emergency');
  const flow = useCommandFlow();
  const { run, pending, dismiss } = flow;
  // Once the sheet can tell of the lock, its result must not come back with the next loss of the link.
  const isTold = useIsLive() && !pending && Boolean(run?.command);
  useEffect(() => {
    if (isTold) dismiss();
  }, [isTold, dismiss]);
  return {
    flow,
    refused: run !== null && !pending && run.command === null,
    askToLock(target, drill) {
      const existing = useSite
        .getState()
        .emergencies.find(lock => isSameTarget(lock, targetOf(target)));
      flow.ask({
        input: { action: 'emergency_lock', ...target, drill: Boolean(drill) },
        ...(drill
          ? {
              title: t('drillQuestion', drill),
              text: t('drillText'),
              confirmLabel: t('startDrill'),
            }
          : {}),
        // A new lock opens its own sheet as it arrives.
        onEnd: () => existing && showLock(existing.id),
      });
    },
  };
}
