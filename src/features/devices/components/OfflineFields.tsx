import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { whenOffline } from '../../../../domain/copy/status';
import { Column, SectionLabel } from '../../../shared/components';
import { ChoiceField, SwitchField } from '../../../shared/forms';
import type { BarrierFormValues } from '../utils/barrierForm';

export function OfflineFields({
  control,
}: {
  control: Control<BarrierFormValues>;
}): ReactElement {
  const { t } = useTranslation('outage');
  return (
    <Column>
      <SectionLabel>{t('form.title')}</SectionLabel>
      <ChoiceField
        control={control}
        name="whenOffline"
        look="menu"
        label={t('form.who')}
        hint={t('form.whoHint')}
        options={whenOffline.options.map(value => ({
          value,
          label: t(`form.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="opensWindowsOffline"
        label={t('form.windows')}
        hint={t('form.windowsHint')}
      />
      <SwitchField
        control={control}
        name="loopExitOffline"
        label={t('form.loop')}
        hint={t('form.loopHint')}
      />
    </Column>
  );
}
