import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import type { CommandAction } from '../../../../domain/command';
import { lockRefusal } from '../../../../domain/lockRefusal';
import { useCan } from '../../../shared/hooks';
import { useSite } from '../../../store/site';

export interface CommandGate {
  /** The user's role may send commands. */
  visible: boolean;
  allowed: boolean;
  /** Why not, in plain words. */
  reason: string | null;
}

function obstacle(barrier: Barrier, action?: CommandAction): string | null {
  if (action === 'emergency_release') return null;
  if (barrier.link === 'offline') return 'controller_offline';
  if (action !== 'open' && action !== 'convoy_on') return null;
  return lockRefusal(barrier.lock);
}

/** Whether a command can be sent now. For a group or the site, leave the barrier out. */
export function useCommandGate(
  barrierId?: string | null,
  action?: CommandAction,
): CommandGate {
  const { t } = useTranslation('commands');
  const visible = useCan('command');
  const code = useSite(site => {
    // An emergency lock is worth trying: HTTPS may work where the live link does not.
    if (site.link !== 'live')
      return action === 'emergency_lock' ? null : 'link_down';
    const barrier = site.barriers.get(barrierId ?? '');
    return barrier ? obstacle(barrier, action) : null;
  });
  return {
    visible,
    allowed: visible && code === null,
    reason: code && t(`gate.${code}`),
  };
}
