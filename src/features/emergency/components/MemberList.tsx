import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  IconRow,
  Rows,
  SectionLabel,
} from '../../../shared/components';
import { useIsLive } from '../../../store/site';
import { useMembers, type StandingLock } from '../hooks/useLocks';
import { ALL_NAMED_UP_TO, useNameSummary } from '../hooks/useNameSummary';
import { CauseRows } from './CauseRows';

/** Those that need a person come first. */
export function MemberList({
  record,
}: Pick<StandingLock, 'record'>): ReactElement {
  const { t } = useTranslation('emergency');
  const members = useMembers(record);
  const live = useIsLive();
  const summarise = useNameSummary();
  const [unfolded, setUnfolded] = useState(false);
  const secured = members.filter(member => member.emergency?.secured);
  const doubtful = members.filter(member => !member.emergency?.secured);
  const look = {
    icon: 'check',
    tone: live ? 'ok' : 'soft',
    detail: t(live ? 'confirmed' : 'confirmedEarlier'),
  } as const;

  return (
    <>
      {doubtful.length > 0 && (
        <SectionLabel tone="danger">{t('notSecured')}</SectionLabel>
      )}
      <CauseRows
        barriers={doubtful}
        causeOf={member => member.emergency?.why ?? 'no_answer'}
      />
      {secured.length > 0 && (
        <>
          <SectionLabel>{t(live ? 'secured' : 'securedEarlier')}</SectionLabel>
          <IconRow
            {...look}
            title={summarise(secured)}
            right={
              secured.length > ALL_NAMED_UP_TO && (
                <IconButton
                  tone="soft"
                  icon={unfolded ? 'chevron-up' : 'chevron-down'}
                  label={t(unfolded ? 'fold' : 'unfold')}
                  onPress={() => setUnfolded(!unfolded)}
                />
              )
            }
          />
          {unfolded && (
            <Rows
              items={secured}
              renderRow={member => (
                <IconRow
                  key={member.id}
                  {...look}
                  title={member.name}
                  detail={null}
                />
              )}
            />
          )}
        </>
      )}
    </>
  );
}
