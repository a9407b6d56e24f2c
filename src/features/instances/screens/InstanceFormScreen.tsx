import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomId } from 'uuid';
import type { z } from 'zod';
import { Button } from '../../../shared/components';
import {
  ChoiceField,
  FormScreen,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { FormContext } from '../../../shared/forms/formContext';
import { pageOrigin } from '../../../shared/platform/device';
import type { Instance } from '../../../shared/types/instance';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  saveInstance,
  useInstance,
  useInstances,
} from '../../../store/instances';
import { dropLogin } from '../../../store/session';
import { DeleteInstanceQuestion } from '../components/DeleteInstanceQuestion';
import { instanceInput } from '../utils/instanceInput';

/** A console is served by an instance, which is most likely the one to add. */
function suggestedAddress(): string {
  const origin = pageOrigin() ?? '';
  const saved = useInstances
    .getState()
    .instances.some(({ baseUrl }) => baseUrl === origin);
  return saved || !origin.startsWith('https:') ? '' : origin;
}

export function InstanceFormScreen({
  route,
}: ScreenProps<'InstanceForm'>): ReactElement {
  const { t } = useTranslation('instances');
  const existing = useInstance(route.params?.id);
  const form = useZodForm(
    instanceInput,
    existing ?? { name: '', baseUrl: suggestedAddress(), kind: 'cloud' },
  );

  async function save(values: z.output<typeof instanceInput>): Promise<void> {
    if (existing && existing.baseUrl !== values.baseUrl)
      void dropLogin(existing);
    await saveInstance({ id: existing?.id ?? randomId(), ...values });
  }

  return (
    <FormScreen
      title={t(existing ? 'editInstance' : 'addInstance')}
      form={form}
      onSave={save}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('displayName')}
        hint={t('displayNameHint')}
        autoFocus={!existing}
      />
      <TextField
        control={form.control}
        name="baseUrl"
        label={t('baseUrl')}
        hint={t('baseUrlHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
      />
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('type')}
        hint={t('typeHint')}
        options={instanceInput.shape.kind.options.map(value => ({
          value,
          label: t(`kind.${value}`),
        }))}
      />
      {existing && <DeleteInstance instance={existing} />}
    </FormScreen>
  );
}

function DeleteInstance({ instance }: { instance: Instance }): ReactElement {
  const { t } = useTranslation('instances');
  const navigation = useNavigation();
  const form = useContext(FormContext);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="dangerOutline"
        icon="delete-outline"
        label={t('deleteInstance')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteInstanceQuestion
          instance={instance}
          onCancel={() => setAsking(false)}
          onDeleted={() => {
            form?.allowLeaving();
            navigation.goBack();
          }}
        />
      )}
    </>
  );
}
