import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emergency } from '../../../../domain/emergency';
import { admitsOffline } from '../../../../domain/copy/status';
import {
  Button,
  Column,
  IconText,
  Notice,
  StatusCard,
} from '../../../shared/components';
import { useCan, useNow } from '../../../shared/hooks';
import { useCommandGate, type CommandFlowState } from '../../commands';
import { useMembers } from '../hooks/useLocks';
import { useNameSummary } from '../hooks/useNameSummary';
import { lockTarget, whileStanding } from '../utils/lockTarget';

/** The members whose hubs have not heard of the lock, and go on letting permitted holders in. */
export function UnawareMembers({
  record,
}: {
  record: Emergency | null;
}): ReactElement | null {
  const { t } = useTranslation('outage');
  const summarise = useNameSummary();
  const now = useNow();
  const unaware = useMembers(record).filter(
    member =>
      member.link !== 'connected' &&
      member.lockOnSite === 'none' &&
      admitsOffline(member, now),
  );
  if (unaware.length === 0) return null;
  return (
    <Notice tone="danger" icon="lan-disconnect">
      {t('lock.unaware', { names: summarise(unaware) })}
    </Notice>
  );
}

/** Asks the desk about the part of the target that a hub could not lock. */
export function RestOfTarget({
  record,
  flow,
}: {
  record: Emergency;
  flow: CommandFlowState;
}): ReactElement | null {
  const { t } = useTranslation('outage');
  const summarise = useNameSummary();
  const gate = useCommandGate();
  const commands = useCan('command');
  const { name, drill, notLocked } = record;
  if (notLocked.length === 0) return null;
  const names = summarise(notLocked);
  return (
    <StatusCard outlined tone="warn">
      <Column>
        <IconText icon="shield-alert-outline" tone="warn">
          {t(record.adopted ? 'lock.restFound' : 'lock.rest', { names })}
        </IconText>
        {commands && (
          <Button
            kind="danger"
            icon="shield-lock"
            label={t('lock.lockRest')}
            disabled={!gate.allowed}
            onPress={() =>
              flow.ask({
                input: {
                  action: 'emergency_lock',
                  ...lockTarget(record),
                  drill,
                },
                title: t('lock.restQuestion', { name }),
                text: t('lock.restText', { names }),
                confirmLabel: t('lock.lockRest'),
                lastsWhile: whileStanding(record),
              })
            }
          />
        )}
      </Column>
    </StatusCard>
  );
}
