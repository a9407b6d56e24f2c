import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/movement';
import { holderKind, nameChange } from '../../../../domain/permission';
import type {
  Permission,
  PermissionInput,
} from '../../../../domain/permission';
import { VEHICLE_CLASSES } from '../../../../domain/vocabulary';
import { hasCode } from '../../../shared/api';
import type { ApiError } from '../../../shared/api';
import { Notice, SectionLabel, toast } from '../../../shared/components';
import {
  ChoiceField,
  FormScreen,
  MissingChoices,
  MultiChoiceField,
  NumberField,
  SwitchField,
  TextField,
  useZodForm,
  WeeklyWindowsField,
} from '../../../shared/forms';
import { serverNow } from '../../../store/site';
import { useSavePermission } from '../api/permissions';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { useProfileOptions } from '../hooks/useProfileOptions';
import { useTargetOptions } from '../hooks/useTargetOptions';
import {
  isRenamed,
  newValues,
  permissionForm,
  valuesOf,
} from '../utils/formValues';
import type { PermissionForm } from '../utils/formValues';
import { codeToShare } from '../utils/sharing';
import { CredentialFields } from './CredentialFields';
import { QrDialog } from './QrDialog';
import { ValidityFields } from './ValidityFields';

interface Props {
  saved?: Permission;
  seen?: Movement;
}

export function PermissionEditor({ saved, seen }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const navigation = useNavigation();
  const [blank] = useState(() => newValues(serverNow(), seen));
  const defaults = saved ? valuesOf(saved) : blank;
  const write = useSavePermission(saved, defaults);
  const form = useZodForm(permissionForm(saved), defaults);
  const [duplicate, setDuplicate] = useState<ApiError | null>(null);
  const [generated, setGenerated] = useState<{
    permission: Permission;
    value: string;
  }>();
  const { control } = form;
  const profiles = useProfileOptions();
  const [holderName, profileIds, targets] = useWatch({
    control,
    name: ['holderName', 'profileIds', 'targets'],
  });
  const hasProfile = Boolean(profileIds?.length);

  async function save(values: PermissionInput): Promise<Permission> {
    try {
      return await write(values);
    } catch (error) {
      setDuplicate(hasCode(error, 'credential_in_use') ? error : null);
      throw error;
    }
  }

  function finish(permission: Permission): void {
    const known = defaults.credentials.map(({ id }) => id);
    const value = permission.credentials
      .filter(({ id }) => !known.includes(id))
      .map(credential => codeToShare(permission, credential, serverNow()))
      .find(Boolean);
    if (value) return setGenerated({ permission, value });
    toast(t('savedFor', { name: permission.holderName }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen
      title={t(saved ? 'editPermission' : 'addPermission')}
      subtitle={saved?.holderName}
      form={form}
      onSave={save}
      onSaved={finish}
    >
      {saved?.revoked && <Notice tone="warn">{t('staysRevoked')}</Notice>}
      <TextField
        control={control}
        name="holderName"
        label={t('holderName')}
        autoComplete="off"
      />
      {isRenamed(saved, holderName) && (
        <ChoiceField
          control={control}
          name="nameChange"
          label={t('rename.question')}
          hint={t('rename.hint', { name: saved?.holderName })}
          options={nameChange.options.map(value => ({
            value,
            label: t(`rename.${value}`),
          }))}
        />
      )}
      <ChoiceField
        control={control}
        name="holderKind"
        label={t('kindLabel')}
        options={holderKind.options.map(value => ({
          value,
          label: t(`kind.${value}`),
        }))}
      />
      <VehicleClassFields form={form} />
      <TextField
        nullable
        control={control}
        name="company"
        label={t('company')}
        autoComplete="off"
      />
      <TextField
        nullable
        control={control}
        name="externalId"
        label={t('externalId')}
        hint={t('externalIdHint')}
        autoCapitalize="none"
        autoComplete="off"
      />
      {saved?.host ? (
        <TextField
          nullable
          control={control}
          name="host"
          label={t('visitors:host')}
        />
      ) : null}

      <SectionLabel>{t('credentials')}</SectionLabel>
      <CredentialFields form={form} saved={saved} duplicate={duplicate} />

      <SectionLabel>{t('where')}</SectionLabel>
      <MissingChoices list="/profiles" />
      {profiles.length > 0 && (
        <MultiChoiceField
          control={control}
          name="profileIds"
          label={t('profiles:profiles')}
          options={profiles}
        />
      )}
      <MissingChoices list="/groups" />
      <MultiChoiceField
        control={control}
        name="targets"
        label={t('targets')}
        hint={hasProfile ? t('targetsBesideProfiles') : undefined}
        options={useTargetOptions()}
      />

      <SectionLabel>{t('when')}</SectionLabel>
      <ValidityFields form={form} />
      {(!hasProfile || Boolean(targets?.length)) && (
        <WeeklyWindowsField
          control={control}
          name="weeklyWindows"
          label={t('weeklyWindows')}
          hint={hasProfile ? t('windowsBesideProfiles') : undefined}
          emptyText={t('noWindows')}
        />
      )}
      <NumberField
        nullable
        control={control}
        name="maxEntries"
        label={t('visitors:maxEntries')}
        hint={t('visitors:maxEntriesHint')}
      />
      {generated && (
        <QrDialog {...generated} onClose={() => navigation.goBack()} />
      )}
    </FormScreen>
  );
}

function VehicleClassFields({
  form,
}: {
  form: PermissionForm;
}): ReactElement | null {
  const { t } = useTranslation('permissions');
  const words = usePermissionWords();
  const { control } = form;
  const [kind, chosen, anyOfClass] = useWatch({
    control,
    name: ['holderKind', 'vehicleClass', 'anyOfClass'],
  });
  // What is set decides access, so it stays in view whatever the kind.
  if (kind !== 'vehicle' && !chosen && !anyOfClass) return null;

  const classes = new Set<string>([
    ...VEHICLE_CLASSES,
    ...(chosen ? [chosen] : []),
  ]);
  return (
    <>
      <ChoiceField
        control={control}
        name="vehicleClass"
        look="menu"
        label={t('vehicleClass')}
        noneLabel={t('anyClass')}
        options={[...classes].map(value => ({
          value,
          label: words.vehicleClass(value),
        }))}
      />
      {(chosen || anyOfClass) && (
        <SwitchField
          control={control}
          name="anyOfClass"
          label={t('anyOfClass')}
          hint={t('anyOfClassHint')}
        />
      )}
    </>
  );
}
