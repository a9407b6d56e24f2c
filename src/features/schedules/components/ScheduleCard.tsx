import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useNow, useSiteTime } from '../../../shared/hooks';
import { useCurrentMode, useUsedBy } from '../hooks/scheduleWords';
import { modeOptions } from '../utils/modes';

interface Props {
  schedule: Schedule;
  onEdit?: () => void;
}

export function ScheduleCard({ schedule, onEdit }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const time = useSiteTime();
  const now = useNow(MINUTE);
  const usedBy = useUsedBy(schedule.id);
  const current = useCurrentMode(schedule);

  const today = siteDateOf(now, schedule.timezone);
  const [exception] = schedule.exceptions
    .filter(({ date }) => date >= today)
    .sort((one, other) => one.date.localeCompare(other.date));
  const lines = [
    ...patternsOf(schedule.windows).map(
      each =>
        `${patternInWords(each, time.weekday)} · ${t(`mode.${each.mode}`)}`,
    ),
    schedule.holidayMode &&
      `${t('holidayMode')} · ${t(`mode.${schedule.holidayMode}`)}`,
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
          detail={current}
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
          {usedBy}
        </Text>
      </Column>
    </StatusCard>
  );
}
