import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { holidayInput, type Holiday } from '../../../../domain/holiday';
import { DeleteButton } from '../../../shared/components';
import {
  DateField,
  FormScreen,
  LoadedForm,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  useDeleteHoliday,
  useHolidayToEdit,
  useSaveHoliday,
} from '../api/holidays';

function HolidayForm({
  title,
  holiday,
}: {
  title: string;
  holiday: Holiday | undefined;
}): ReactElement {
  const { t } = useTranslation('holidays');
  const remove = useDeleteHoliday();
  const form = useZodForm(holidayInput, holiday ?? { name: '', date: '' });
  const { control } = form;
  return (
    <FormScreen title={title} form={form} onSave={useSaveHoliday(holiday)}>
      <TextField control={control} name="name" label={t('name')} />
      <DateField control={control} name="date" label={t('date')} />
      {holiday && (
        <DeleteButton
          label={t('deleteHoliday')}
          question={t('deleteQuestion', { name: holiday.name })}
          message={t('deleteEffect')}
          write={() => remove(holiday.id)}
        />
      )}
    </FormScreen>
  );
}

export function HolidayFormScreen({
  route,
}: ScreenProps<'HolidayForm'>): ReactElement {
  const { t } = useTranslation('holidays');
  const id = route.params?.id;
  const title = t(id ? 'editTitle' : 'add');
  return (
    <LoadedForm title={title} record={useHolidayToEdit(id)}>
      {holiday => <HolidayForm title={title} holiday={holiday} />}
    </LoadedForm>
  );
}
