import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isSunEdge } from '../../../../domain/policy/nightTimeline';
import { Column, SectionLabel, Segments } from '../../../shared/components';
import { NumberField, TimeField } from '../../../shared/forms';
import type { NightForm } from '../utils/forms';

const KINDS = ['sunset', 'sunrise', 'clock'] as const;
const USUAL_TIME = { from: '22:00', to: '06:00' };

export function NightEdgeFields({
  form: { control, setValue },
  edge,
}: {
  form: NightForm;
  edge: 'from' | 'to';
}): ReactElement {
  const { t } = useTranslation('modes');
  const name = `night.${edge}` as const;
  const offset = `night.${edge}OffsetMinutes` as const;
  const value = useWatch({ control, name }) ?? null;
  const chosen = isSunEdge(value) ? value : 'clock';

  const choose = (kind: (typeof KINDS)[number]): void => {
    if (kind === chosen) return;
    const edited = { shouldDirty: true, shouldValidate: true };
    setValue(name, kind === 'clock' ? USUAL_TIME[edge] : kind, edited);
    setValue(offset, 0, edited);
  };

  return (
    <Column>
      <SectionLabel>{t(`nightSetup.${edge}.label`)}</SectionLabel>
      <Segments
        label={t(`nightSetup.${edge}.label`)}
        options={KINDS.map(kind => ({
          value: kind,
          label: t(`nightSetup.kind.${kind}`),
        }))}
        value={chosen}
        onChange={choose}
      />
      {chosen === 'clock' ? (
        <TimeField
          control={control}
          name={name}
          label={t(`nightSetup.${edge}.time`)}
        />
      ) : (
        <NumberField
          key={chosen}
          signed
          control={control}
          name={offset}
          label={t(`nightSetup.${edge}.offset`)}
          hint={t(`nightSetup.offsetHint.${chosen}`)}
        />
      )}
    </Column>
  );
}
