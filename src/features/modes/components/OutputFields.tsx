import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  outputIcon,
  outputSetup,
  type OutputSetup,
} from '../../../../domain/outputs';
import {
  Chip,
  Column,
  IconButton,
  IconRow,
  Row,
  Segments,
  StatusCard,
} from '../../../shared/components';
import {
  ChoiceField,
  FieldFrame,
  NumberField,
  SwitchField,
  TextField,
  useField,
} from '../../../shared/forms';
import type { OutputsForm } from '../utils/forms';
import { OUTPUT_ICONS } from '../utils/outputs';

interface Props {
  form: OutputsForm;
  index: number;
  name: string;
  /** False when the hub's last announcement lacks this relay. */
  announced: boolean;
  onRemove: () => void;
}

export function OutputFields({
  form,
  index,
  name,
  announced,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation('modes');
  const { control } = form;
  const path = `outputs.${index}` as const;
  const kind = useWatch({ control, name: `${path}.kind` });
  const icon = useField({ control, name: `${path}.icon` });
  const isLatch = kind === 'latch';
  const inEmergency = isLatch ? ['keep', 'on', 'off'] : ['keep', 'off'];

  // What only the other kind has is reset, or a hidden field could block the save.
  const setKind = (next: OutputSetup['kind']): void => {
    if (next === kind) return;
    const output = form.getValues(path);
    form.setValue(
      path,
      {
        ...output,
        kind: next,
        pulseMs: 1000,
        maxOnSeconds: null,
        followsNight: false,
        inEmergency: output.inEmergency === 'off' ? 'off' : 'keep',
      },
      { shouldDirty: true, shouldValidate: true },
    );
  };

  return (
    <StatusCard accessibilityLabel={name}>
      <Column gap="md">
        <IconRow
          icon={OUTPUT_ICONS[icon.value ?? 'switch']}
          title={name}
          detail={t(
            announced ? 'outputSetup.announced' : 'outputSetup.unannounced',
          )}
          detailTone={announced ? 'soft' : 'warn'}
          right={
            <IconButton
              icon="delete-outline"
              tone="danger"
              label={t('outputSetup.remove', { name })}
              onPress={onRemove}
            />
          }
        />
        <TextField
          nullable
          control={control}
          name={`${path}.label`}
          label={t('outputSetup.label')}
          placeholder={name}
        />
        <FieldFrame label={t('outputSetup.icon')}>
          <Row wrap>
            {outputIcon.options.map(option => (
              <Chip
                key={option}
                icon={OUTPUT_ICONS[option]}
                label={t(`outputSetup.icons.${option}`)}
                selected={option === icon.value}
                onPress={() => icon.onChange(option)}
              />
            ))}
          </Row>
        </FieldFrame>
        <FieldFrame label={t('outputSetup.kind')}>
          <Segments
            label={t('outputSetup.kind')}
            options={outputSetup.shape.kind.options.map(value => ({
              value,
              label: t(`outputSetup.kinds.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        </FieldFrame>
        {isLatch ? (
          <>
            <NumberField
              nullable
              control={control}
              name={`${path}.maxOnSeconds`}
              label={t('outputSetup.maxOn')}
              hint={t('outputSetup.maxOnHint')}
            />
            <SwitchField
              control={control}
              name={`${path}.followsNight`}
              label={t('outputSetup.followsNight')}
            />
          </>
        ) : (
          <NumberField
            control={control}
            name={`${path}.pulseMs`}
            label={t('outputSetup.pulseMs')}
          />
        )}
        <ChoiceField
          look="segments"
          control={control}
          name={`${path}.inEmergency`}
          label={t('outputSetup.inEmergency')}
          options={inEmergency.map(value => ({
            value,
            label: t(`outputSetup.emergency.${value}`),
          }))}
        />
        <SwitchField
          control={control}
          name={`${path}.movesBarrier`}
          label={t('outputSetup.moves')}
          hint={t('outputSetup.movesHint')}
        />
      </Column>
    </StatusCard>
  );
}
