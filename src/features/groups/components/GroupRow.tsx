import type { ReactElement } from 'react';
import type { Group } from '../../../../domain/group';
import { EMERGENCY_WORDS } from '../../../../domain/words/emergencies';
import { phrases } from '../../../../domain/words/phrases';
import { IconRow, IconText } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import { useSite, type SiteState } from '../../../store/site';
import { useOpenUnderLock } from '../../commands';
import { useGroupSummary } from '../hooks/useGroupSummary';

/** Read off the members, since not every role is told the locks' records. */
function lockOver(
  { barrierIds }: Group,
  { barriers }: SiteState,
): 'lock' | 'drill' | null {
  const marks = barrierIds.map(id => barriers.get(id)?.emergency);
  if (marks.length === 0 || !marks.every(Boolean)) return null;
  return marks.every(mark => mark?.drill) ? 'drill' : 'lock';
}

export function GroupLock({ group }: { group: Group }): ReactElement | null {
  const words = EMERGENCY_WORDS[useLanguage()];
  const lock = useSite(site => lockOver(group, site));
  const stillOpen = useOpenUnderLock(group.barrierIds);
  if (stillOpen)
    return (
      <IconText icon="lock-alert" tone="warn">
        {phrases(lock && words[lock], stillOpen)}
      </IconText>
    );
  return (
    lock && (
      <IconText icon="shield-lock" tone="danger">
        {words[lock]}
      </IconText>
    )
  );
}

export function GroupRow({
  group,
  onPress,
}: {
  group: Group;
  onPress(): void;
}): ReactElement {
  const words = EMERGENCY_WORDS[useLanguage()];
  const summarise = useGroupSummary();
  const lock = useSite(site => lockOver(group, site));
  const stillOpen = useOpenUnderLock(group.barrierIds);
  return (
    <IconRow
      icon={lock ? 'shield-lock' : 'select-group'}
      tone={lock ? 'danger' : 'glow'}
      title={group.name}
      detail={phrases(lock && words[lock], stillOpen, summarise(group))}
      detailTone={stillOpen ? 'warn' : 'soft'}
      onPress={onPress}
    />
  );
}
