import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import type { UnsecuredCause } from '../../../../domain/emergency';
import { EMERGENCY_WORDS } from '../../../../domain/words/emergencies';
import { IconRow, Rows, type IconName } from '../../../shared/components';
import { useLanguage, useSiteTime } from '../../../shared/hooks';

/** Most urgent first. */
const CAUSE_ICONS: Record<UnsecuredCause, IconName> = {
  forced_open: 'alert-octagon',
  standing_open: 'lock-alert',
  fire_input: 'fire',
  offline: 'lan-disconnect',
  fault: 'alert',
  no_answer: 'timer-sand',
  vehicle_on_loop: 'truck-alert',
  escape: 'exit-run',
  passage: 'ambulance',
  still_closing: 'progress-clock',
  position_not_sensed: 'help-circle',
  still_locked_on_site: 'lock-alert',
};
const ROWS_AT_FIRST = 8;

const CauseRow = memo(function Cause({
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
});

/** Barriers that need a person, each with the reason. */
export function CauseRows({
  barriers,
  causeOf,
}: {
  barriers: readonly Barrier[];
  causeOf: (barrier: Barrier) => UnsecuredCause;
}): ReactElement {
  const ordered = Object.keys(CAUSE_ICONS).flatMap(why =>
    barriers.filter(barrier => causeOf(barrier) === why),
  );
  return (
    <Rows
      first={ROWS_AT_FIRST}
      items={ordered}
      renderRow={barrier => (
        <CauseRow key={barrier.id} barrier={barrier} why={causeOf(barrier)} />
      )}
    />
  );
}
