import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { profileInput, type Profile } from '../../../../domain/profile';
import { DeleteButton, Notice } from '../../../shared/components';
import {
  FormScreen,
  LoadedForm,
  MissingChoices,
  MultiChoiceField,
  SwitchField,
  TextField,
  useZodForm,
  WeeklyWindowsField,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import { usePermissionCount } from '../api/permissions';
import {
  useDeleteProfile,
  useProfileToEdit,
  useSaveProfile,
} from '../api/profiles';
import { useTargetOptions } from '../hooks/useTargetOptions';

function HolderCount({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('profiles');
  const count = usePermissionCount({ profileId: id });
  return count ? <Notice>{t('changesAll', { count })}</Notice> : null;
}

function ProfileForm({
  title,
  profile,
}: {
  title: string;
  profile: Profile | undefined;
}): ReactElement {
  const { t } = useTranslation('profiles');
  const save = useSaveProfile(profile);
  const remove = useDeleteProfile();
  const form = useZodForm(
    profileInput,
    profile ?? { name: '', targets: [], weeklyWindows: [], onHolidays: true },
  );
  const { control } = form;
  return (
    <FormScreen title={title} form={form} onSave={save}>
      {profile && <HolderCount id={profile.id} />}
      <TextField
        control={control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
      />
      <MissingChoices list="/groups" />
      <MultiChoiceField
        control={control}
        name="targets"
        label={t('permissions:targets')}
        options={useTargetOptions()}
      />
      <WeeklyWindowsField
        control={control}
        name="weeklyWindows"
        label={t('permissions:weeklyWindows')}
        emptyText={t('permissions:noWindows')}
      />
      <SwitchField
        control={control}
        name="onHolidays"
        label={t('onHolidays')}
        hint={t('onHolidaysHint')}
      />
      {profile && (
        <DeleteButton
          label={t('deleteProfile')}
          question={t('deleteQuestion', { name: profile.name })}
          write={() => remove(profile.id)}
        />
      )}
    </FormScreen>
  );
}

export function ProfileFormScreen({
  route,
}: ScreenProps<'ProfileForm'>): ReactElement {
  const { t } = useTranslation('profiles');
  const id = route.params?.id;
  const title = t(id ? 'editTitle' : 'add');
  return (
    <LoadedForm title={title} record={useProfileToEdit(id)}>
      {profile => <ProfileForm title={title} profile={profile} />}
    </LoadedForm>
  );
}
