import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import type { UnsecuredCause } from '../../../../domain/emergency';
import { EMERGENCY_WORDS } from '../../../../domain/words/emergencies';
import { IconButton, IconRow, SectionLabel } from '../../../shared/components';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import type { IconName } from '../../../shared/platform/Icon';
import { ALL_NAMED_UP_TO, useNameSummary } from '../hooks/useNameSummary';
import { Rows } from '../../../shared/components/Rows';

const CAUSE_ICONS: Record<UnsecuredCause, IconName> = {
  forced_open: 'alert-octagon',
  fire_input: 'fire',
  offline: 'lan-disconnect',
  fault: 'alert',
  no_answer: 'timer-sand',
  vehicle_on_loop: 'truck-alert',
  passage: 'ambulance',
  still_closing: 'progress-clock',
  position_not_sensed: 'help-circle',
  still_locked_on_site: 'lock-alert',
};
const MOST_URGENT_FIRST = Object.keys(CAUSE_ICONS);

function causeOf(barrier: Barrier): UnsecuredCause {
  return barrier.emergency?.why ?? 'no_answer';
}

export function CauseRow({
  barrier,
  why,
}: {
  barrier: Barrier;
  why: UnsecuredCause;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const { moment } = useSiteTime();
  const cause = EMERGENCY_WORDS[useLanguage()].why[why];
  const seen =
    barrier.lastSeen && t('lastSeen', { time: moment(barrier.lastSeen) });
  const detail = [cause, why === 'fault' && barrier.fault, seen]
    .filter(Boolean)
    .join(' · ');
  return (
    <IconRow
      icon={CAUSE_ICONS[why]}
      tone="warn"
      title={barrier.name}
      detail={detail}
    />
  );
}

/** Those that need a person come first. */
export function MemberList({
  members,
  live,
}: {
  members: readonly Barrier[];
  live: boolean;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const summarise = useNameSummary();
  const [unfolded, setUnfolded] = useState(false);
  const secured = members.filter(member => member.emergency?.secured);
  const doubtful = members
    .filter(member => !member.emergency?.secured)
    .sort(
      (a, b) =>
        MOST_URGENT_FIRST.indexOf(causeOf(a)) -
        MOST_URGENT_FIRST.indexOf(causeOf(b)),
    );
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
      <Rows
        items={doubtful}
        renderRow={member => (
          <CauseRow key={member.id} barrier={member} why={causeOf(member)} />
        )}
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
