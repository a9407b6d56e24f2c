import type { ReactElement } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { phrases } from '../../../../domain/words/phrases';
import { Button, Column, IconRow } from '../../../shared/components';
import { CommandFlow, useCommandFlow, useCommandGate } from '../../commands';
import { useScheduleSource } from '../hooks/useScheduleSource';
import { useWords } from '../hooks/useWords';
import { whoAndWhen, type Words } from '../utils/words';

/** Why a barrier in an open window is not being held open. */
function obstacle(words: Words, { intent, lock }: Barrier): string | null {
  const { t } = words;
  if (intent.scheduleMode !== 'permanently_open' || intent.hold) return null;
  if (intent.windowSuspended) {
    const mark = whoAndWhen(words, intent.windowSuspended);
    return t('schedule.closedByHand', { mark });
  }
  return t(lock === 'none' ? 'schedule.cutByNight' : 'schedule.cutByLock');
}

export function ScheduleRow({ barrier }: { barrier: Barrier }): ReactElement {
  const words = useWords();
  const { t, time } = words;
  const source = useScheduleSource(barrier);
  const flow = useCommandFlow();
  const gate = useCommandGate(barrier.id);
  const { scheduleMode, scheduleChangesAt, windowSuspended } = barrier.intent;
  return (
    <Column gap="sm">
      <IconRow
        icon="calendar-clock"
        title={t(`schedules:mode.${scheduleMode}`)}
        detail={phrases(
          source,
          scheduleChangesAt
            ? t('until', { time: time.moment(scheduleChangesAt) })
            : barrier.intent.scheduleIds.length > 0 && t('schedule.always'),
          obstacle(words, barrier),
        )}
      />
      {windowSuspended && gate.visible && (
        <Button
          kind="outline"
          label={t('schedule.resume')}
          busy={flow.pending}
          disabled={!gate.allowed}
          onPress={() =>
            flow.ask({
              input: { action: 'resume', barrierId: barrier.id },
            })
          }
        />
      )}
      <CommandFlow flow={flow} />
    </Column>
  );
}
