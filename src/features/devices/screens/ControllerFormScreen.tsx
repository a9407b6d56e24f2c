import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  controllerInput,
  type Controller,
  type ControllerWithKey,
} from '../../../../domain/controller';
import { Screen } from '../../../shared/components';
import {
  FormScreen,
  LoadedForm,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useControllerToEdit, useSaveController } from '../api/controllers';
import { KeyHandover } from '../components/KeyHandover';

interface FormProps {
  title: string;
  controller: Controller | undefined;
  onCreated: (controller: ControllerWithKey) => void;
}

function NameForm({ title, controller, onCreated }: FormProps): ReactElement {
  const { t } = useTranslation('devices');
  const save = useSaveController(controller);
  const form = useZodForm(controllerInput, { name: controller?.name ?? '' });
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={save}
      onSaved={controller ? undefined : onCreated}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        hint={t('controller.nameHint')}
      />
    </FormScreen>
  );
}

export function ControllerFormScreen({
  navigation,
  route,
}: ScreenProps<'ControllerForm'>): ReactElement {
  const { t } = useTranslation('devices');
  const id = route.params?.id;
  const [created, setCreated] = useState<ControllerWithKey | null>(null);

  const record = useControllerToEdit(id);
  if (created) {
    const proceed = (): void => {
      navigation.goBack();
      navigation.navigate('Controller', { id: created.id });
    };
    return (
      <Screen
        title={created.name}
        subtitle={t('controller.added')}
        width="narrow"
      >
        <KeyHandover hubKey={created.key} onKept={proceed} />
      </Screen>
    );
  }
  const title = t(id ? 'controller.rename' : 'controller.add');
  return (
    <LoadedForm title={title} record={record}>
      {controller => (
        <NameForm
          title={title}
          controller={controller}
          onCreated={setCreated}
        />
      )}
    </LoadedForm>
  );
}
