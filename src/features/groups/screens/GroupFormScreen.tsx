import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupInput, type Group } from '../../../../domain/group';
import { useApi } from '../../../shared/api';
import { DeleteButton } from '../../../shared/components';
import {
  changesTo,
  ChoiceField,
  FormScreen,
  LoadedForm,
  MissingChoices,
  MultiChoiceField,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { useBarrierOptions, useSchedules } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';

function GroupForm({
  title,
  group,
  onDeleted,
}: {
  title: string;
  group: Group | undefined;
  onDeleted(): void;
}): ReactElement {
  const { t } = useTranslation('groups');
  const api = useApi();
  const barriers = useBarrierOptions();
  const schedules = useSchedules().map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const form = useZodForm(
    groupInput,
    group ?? { name: '', barrierIds: [], scheduleId: null },
  );
  const { control } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      invalidates={['groups']}
      onSave={values =>
        group
          ? api.put(`/groups/${group.id}`, changesTo(group, values))
          : api.post('/groups', values)
      }
    >
      <TextField control={control} name="name" label={t('name')} />
      <MultiChoiceField
        control={control}
        name="barrierIds"
        label={t('members')}
        options={barriers}
      />
      <MissingChoices list="/schedules" />
      <ChoiceField
        control={control}
        name="scheduleId"
        label={t('schedule')}
        hint={t('scheduleHint')}
        look="menu"
        noneLabel={t('noSchedule')}
        options={schedules}
      />
      {group && (
        <DeleteButton
          label={t('deleteGroup')}
          question={t('deleteQuestion', { name: group.name })}
          message={t('deleteText')}
          path={`/groups/${group.id}`}
          invalidates={['groups']}
          onDeleted={onDeleted}
        />
      )}
    </FormScreen>
  );
}

export function GroupFormScreen({
  navigation,
  route,
}: ScreenProps<'GroupForm'>): ReactElement {
  const { t } = useTranslation('groups');
  const id = route.params?.id;
  const title = t(id ? 'editTitle' : 'add');
  return (
    <LoadedForm<Group> title={title} path={id && `/groups/${id}`}>
      {group => (
        <GroupForm
          title={title}
          group={group}
          onDeleted={() => navigation.popTo('Groups')}
        />
      )}
    </LoadedForm>
  );
}
