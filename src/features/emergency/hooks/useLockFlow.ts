import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameTarget, targetOf } from '../../../../domain/command';
import type { Emergency } from '../../../../domain/emergency';
import { toast } from '../../../shared/components';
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
      const ownLock = (): Emergency | undefined =>
        useSite
          .getState()
          .emergencies.find(lock => isSameTarget(lock, targetOf(target)));
      const existing = ownLock();
      const noDrill = (real: Emergency | undefined): void => {
        toast(t('noDrill', drill));
        if (real) showLock(real.id);
      };
      if (drill && existing && !existing.drill) return noDrill(existing);
      flow.ask({
        input: { action: 'emergency_lock', ...target, drill: Boolean(drill) },
        ...(drill
          ? {
              title: t('drillQuestion', drill),
              text: t('drillText'),
              confirmLabel: t('startDrill'),
            }
          : {}),
        onEnd({ command }) {
          // A real lock can have come while the question was open. A new lock opens its own sheet.
          if (drill && command?.drill === false) noDrill(ownLock());
          else if (existing) showLock(existing.id);
        },
      });
    },
  };
}
