import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countsOf, type RollCall } from '../../../../domain/rollCall';
import { ConfirmedButton, Notice, Text } from '../../../shared/components';
import { LeaveQuestion, useLeaveGuard } from '../../../shared/forms';
import { useSiteTime } from '../../../shared/hooks';
import { useIsLive } from '../../../store/site';
import { useOnSiteCount } from '../api/onSite';
import { useEndRollCall } from '../api/rollCalls';
import type { Listed } from '../hooks/useLiveRollCall';
import type { Ticks } from '../hooks/useTicks';
import { Gaps } from './Gaps';
import { Progress } from './Progress';

interface Props {
  rollCall: RollCall;
  listed: readonly Listed[];
}

/** How far the roll call has come, and how far its list can be trusted. */
export function RollCallHead({ rollCall, listed }: Props): ReactElement {
  const { t } = useTranslation('rollCall');
  const time = useSiteTime();
  const live = useIsLive();
  const { endedAt, endedBy } = rollCall;
  const present = useOnSiteCount(!endedAt).data;
  const end = useEndRollCall(rollCall.id);
  const counts = countsOf(listed.map(({ entry }) => entry.status));

  return (
    <>
      <Progress counts={counts}>
        {!endedAt && (
          <ConfirmedButton
            compact
            kind={counts.missing > 0 ? 'dangerOutline' : 'bright'}
            label={t('end')}
            accessibilityLabel={t('endRollCall')}
            question={t('endQuestion')}
            message={
              counts.missing > 0
                ? t('endWithMissing', { count: counts.missing })
                : t('endEffect')
            }
            confirmLabel={t('endRollCall')}
            write={end}
          />
        )}
      </Progress>
      {endedAt && (
        <Text variant="small" tone="soft">
          {t(endedBy ? 'endedBy' : 'endedByItself', {
            time: time.moment(endedAt),
            by: endedBy,
          })}
        </Text>
      )}
      <Gaps gaps={(!endedAt && present) || rollCall.gaps} />
      {!rollCall.recorded && <Notice tone="warn">{t('unrecorded')}</Notice>}
      {!endedAt && !live && <Notice tone="warn">{t('notLive')}</Notice>}
    </>
  );
}

/** Stays in view while the list scrolls, since the card of a failed tick may be far away. */
export function UnsavedTicks({
  listed,
  ticks,
}: {
  listed: readonly Listed[];
  ticks: Ticks;
}): ReactElement {
  const { t } = useTranslation('rollCall');
  const failed = listed.flatMap(({ entry }) => {
    const unsaved = ticks.unsavedOf(entry);
    return unsaved?.error ? { entry, status: unsaved.status } : [];
  });
  const guard = useLeaveGuard(
    listed.some(({ entry }) => ticks.unsavedOf(entry)),
  );
  const retry = (): void =>
    failed.forEach(({ entry, status }) => ticks.tick(entry, status));
  return (
    <>
      {failed.length > 0 && (
        <Notice
          tone="danger"
          action={{ label: t('common:retry'), onPress: retry }}
        >
          {t('unsaved', { count: failed.length })}
        </Notice>
      )}
      <LeaveQuestion guard={guard} />
    </>
  );
}
