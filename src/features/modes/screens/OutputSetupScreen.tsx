import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { outputSetup } from '../../../../domain/outputs';
import {
  Button,
  Column,
  Row,
  SectionLabel,
  Text,
} from '../../../shared/components';
import { FormScreen, LoadedForm, useZodForm } from '../../../shared/forms';
import { useControllers } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useBarrierSetup, useSaveOutputs } from '../api/setup';
import { OutputFields } from '../components/OutputFields';
import { outputsForm } from '../utils/forms';

function OutputSetupForm({ barrier }: { barrier: Barrier }): ReactElement {
  const { t } = useTranslation('modes');
  const save = useSaveOutputs(barrier);
  const form = useZodForm(outputsForm, {
    outputs: barrier.outputs.map(output => outputSetup.parse(output)),
  });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'outputs',
  });
  const controller = useControllers().find(
    ({ id }) => id === barrier.controllerId,
  );
  const announced =
    controller?.channels.find(({ channel }) => channel === barrier.channel)
      ?.outputs ?? [];
  // The schema turns away the night relay, which needs no set-up.
  const unused = announced
    .filter(name => !fields.some(field => field.name === name))
    .flatMap(name => outputSetup.safeParse({ name, kind: 'latch' }).data ?? []);

  return (
    <FormScreen
      title={t('outputSetup.title')}
      subtitle={barrier.name}
      form={form}
      onSave={save}
    >
      {fields.map(({ id, name }, index) => (
        <OutputFields
          key={id}
          form={form}
          index={index}
          name={name}
          announced={!controller || announced.includes(name)}
          onRemove={() => remove(index)}
        />
      ))}
      <Column>
        <SectionLabel>{t('outputSetup.available')}</SectionLabel>
        {unused.length > 0 ? (
          <Row wrap>
            {unused.map(output => (
              <Button
                key={output.name}
                compact
                kind="outline"
                icon="plus"
                label={output.name}
                accessibilityLabel={t('outputSetup.add', { name: output.name })}
                onPress={() => append(output, { shouldFocus: false })}
              />
            ))}
          </Row>
        ) : (
          <Text variant="small" tone="soft">
            {t('outputSetup.noneLeft', { channel: barrier.channel })}
          </Text>
        )}
      </Column>
    </FormScreen>
  );
}

export function OutputSetupScreen({
  route,
}: ScreenProps<'OutputSetup'>): ReactElement {
  const { t } = useTranslation('modes');
  const record = useBarrierSetup(route.params.barrierId);
  return (
    <LoadedForm title={t('outputSetup.title')} record={record}>
      {barrier => barrier && <OutputSetupForm barrier={barrier} />}
    </LoadedForm>
  );
}
