import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { scheduleInput, type Schedule } from '../../../../domain/schedule';
import type { Settings } from '../../../../domain/settings';
import { useApi } from '../../../shared/api';
import { DeleteButton } from '../../../shared/components';
import {
  changesTo,
  FormScreen,
  LoadedForm,
  TextField,
  TimeZoneField,
  useZodForm,
  WeeklyWindowsField,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ExceptionsField } from '../components/ExceptionsField';
import { modeOptions } from '../utils/modes';

interface Props {
  title: string;
  schedule?: Schedule;
  /** The zone of a new schedule. */
  timezone?: string;
}

function ScheduleForm({ title, schedule, timezone }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const api = useApi();
  const form = useZodForm(
    scheduleInput,
    schedule ?? { name: '', timezone, windows: [], exceptions: [] },
  );
  const { control } = form;
  return (
    <FormScreen
      title={title}
      form={form}
      invalidates={['schedules']}
      onSave={values =>
        schedule
          ? api.put(`/schedules/${schedule.id}`, changesTo(schedule, values))
          : api.post('/schedules', values)
      }
    >
      <TextField control={control} name="name" label={t('common:name')} />
      <WeeklyWindowsField
        control={control}
        name="windows"
        label={t('windows')}
        hint={t('windowsHint')}
        modes={modeOptions(t)}
        emptyText={t('noWindows')}
      />
      <ExceptionsField control={control} />
      <TimeZoneField control={control} name="timezone" label={t('timezone')} />
      {schedule && (
        <DeleteButton
          label={t('delete')}
          question={t('deleteQuestion', { name: schedule.name })}
          path={`/schedules/${schedule.id}`}
          invalidates={['schedules']}
        />
      )}
    </FormScreen>
  );
}

export function ScheduleFormScreen({
  route,
}: ScreenProps<'ScheduleForm'>): ReactElement {
  const { t } = useTranslation('schedules');
  const id = route.params?.id;
  const title = t(id ? 'edit' : 'new');
  return id ? (
    <LoadedForm<Schedule> title={title} path={`/schedules/${id}`}>
      {schedule => <ScheduleForm title={title} schedule={schedule} />}
    </LoadedForm>
  ) : (
    <LoadedForm<Settings> title={title} path="/settings">
      {settings => <ScheduleForm title={title} timezone={settings?.timezone} />}
    </LoadedForm>
  );
}
