import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { scheduleTimeline } from '../../../../domain/policy/scheduleTimeline';
import type { Schedule } from '../../../../domain/schedule';
import { siteDateOf } from '../../../../domain/siteTime';
import { MINUTE } from '../../../../domain/time';
import {
  Column,
  IconButton,
  IconRow,
  StatusCard,
  Text,
} from '../../../shared/components';
import { patternInWords, patternsOf, WeekGrid } from '../../../shared/forms';
import { useGroups, useNow, useSiteTime } from '../../../shared/hooks';
import { useSite } from '../../../store/site';
import { modeOptions } from '../utils/modes';

interface Props {
  schedule: Schedule;
  onEdit?: () => void;
}

function useUserNames(scheduleId: string): string[] {
  const namesOf = (
    all: { name: string; scheduleId: string | null }[],
  ): string[] =>
    all.filter(each => each.scheduleId === scheduleId).map(each => each.name);
  const barriers = useSite(
    useShallow(site => namesOf([...site.barriers.values()])),
  );
  return [...namesOf(useGroups()), ...barriers];
}

export function ScheduleCard({ schedule, onEdit }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const time = useSiteTime();
  const now = useNow(MINUTE);
  const users = useUserNames(schedule.id);
  const { value, until } = scheduleTimeline([schedule])(now);
  const mode = t(`mode.${value}`);
  const today = siteDateOf(now, schedule.timezone);
  const [exception] = schedule.exceptions
    .filter(({ date }) => date >= today)
    .sort((one, other) => one.date.localeCompare(other.date));
  const lines = [
    ...patternsOf(schedule.windows).map(
      each =>
        `${patternInWords(each, time.weekday)} · ${t(`mode.${each.mode}`)}`,
    ),
    schedule.timezone !== time.zone && `${t('timezone')}: ${schedule.timezone}`,
    exception &&
      t('nextException', {
        date: time.calendarDate(exception.date),
        mode: t(`mode.${exception.mode}`),
      }),
  ];

  return (
    <StatusCard accessibilityLabel={schedule.name}>
      <Column>
        <IconRow
          icon="calendar-clock"
          title={schedule.name}
          detail={
            until === null
              ? t('now', { mode })
              : t('nowUntil', { mode, time: time.moment(until) })
          }
          right={
            onEdit && (
              <IconButton
                icon="pencil-outline"
                label={t('editNamed', { name: schedule.name })}
                onPress={onEdit}
              />
            )
          }
        />
        <WeekGrid windows={schedule.windows} modes={modeOptions(t)} />
        <Text variant="small" figures>
          {lines.filter(Boolean).join('\n') || t('noWindows')}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={2}>
          {users.length > 0
            ? t('usedBy', { names: users.join(', ') })
            : t('unused')}
        </Text>
      </Column>
    </StatusCard>
  );
}
