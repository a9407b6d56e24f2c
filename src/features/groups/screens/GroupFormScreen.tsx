import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupInput, type Group } from '../../../../domain/group';
import { DeleteButton } from '../../../shared/components';
import {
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
import { DependantsNotice } from '../../permissions';
import { useDeleteGroup, useGroupToEdit, useSaveGroup } from '../api/groups';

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
  const save = useSaveGroup(group);
  const remove = useDeleteGroup();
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
    <FormScreen title={title} form={form} onSave={save}>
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
          detail={<DependantsNotice kind="group" id={group.id} />}
          write={() => remove(group.id)}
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
  const record = useGroupToEdit(id);
  return (
    <LoadedForm title={title} record={record}>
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
