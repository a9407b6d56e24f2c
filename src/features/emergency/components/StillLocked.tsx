import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emergency } from '../../../../domain/emergency';
import { isStillLockedOnSite } from '../../../../domain/security';
import { SectionLabel } from '../../../shared/components';
import { useMembers } from '../hooks/useLocks';
import { CauseRows } from './CauseRows';

/** The members of a released lock whose hubs have not yet let go. */
export function StillLocked({
  record,
}: {
  record: Emergency;
}): ReactElement | null {
  const { t } = useTranslation('emergency');
  const unreached = useMembers(record).filter(isStillLockedOnSite);
  if (unreached.length === 0) return null;
  return (
    <>
      <SectionLabel tone="warn">{t('notReached')}</SectionLabel>
      <CauseRows barriers={unreached} causeOf={() => 'still_locked_on_site'} />
    </>
  );
}
