import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { scheduleInput, type Schedule } from '../../../../domain/schedule';
import { DeleteButton } from '../../../shared/components';
import {
  ChoiceField,
  FormScreen,
  LoadedForm,
  TextField,
  TimeZoneField,
  useZodForm,
  WeeklyWindowsField,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  useDeleteSchedule,
  useScheduleToEdit,
  useSaveSchedule,
  useScheduleDefaults,
} from '../api/schedules';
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
  const save = useSaveSchedule(schedule);
  const remove = useDeleteSchedule();
  const form = useZodForm(
    scheduleInput,
    schedule ?? {
      name: '',
      timezone,
      windows: [],
      exceptions: [],
      holidayMode: null,
    },
  );
  const { control } = form;
  return (
    <FormScreen title={title} form={form} onSave={save}>
      <TextField control={control} name="name" label={t('common:name')} />
      <WeeklyWindowsField
        control={control}
        name="windows"
        label={t('windows')}
        hint={t('windowsHint')}
        modes={modeOptions(t)}
        emptyText={t('noWindows')}
      />
      <ChoiceField
        control={control}
        name="holidayMode"
        look="menu"
        label={t('holidayMode')}
        hint={t('holidayModeHint')}
        noneLabel={t('likeAnyDay')}
        options={modeOptions(t)}
      />
      <ExceptionsField control={control} />
      <TimeZoneField control={control} name="timezone" label={t('timezone')} />
      {schedule && (
        <DeleteButton
          label={t('delete')}
          question={t('deleteQuestion', { name: schedule.name })}
          write={() => remove(schedule.id)}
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
  const record = useScheduleToEdit(id);
  const defaults = useScheduleDefaults(!id);
  return id ? (
    <LoadedForm title={title} record={record}>
      {schedule => <ScheduleForm title={title} schedule={schedule} />}
    </LoadedForm>
  ) : (
    <LoadedForm title={title} record={defaults}>
      {settings => <ScheduleForm title={title} timezone={settings?.timezone} />}
    </LoadedForm>
  );
}
