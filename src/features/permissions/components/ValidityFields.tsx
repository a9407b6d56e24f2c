import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addDays, dayBounds, siteDateOf } from '../../../../domain/siteTime';
import { fromIso, MINUTE, toIso } from '../../../../domain/time';
import { Chip, ChipRow } from '../../../shared/components';
import { DateTimeField } from '../../../shared/forms';
import { useNow, useSiteTime } from '../../../shared/hooks';
import { serverNow } from '../../../store/site';
import type { PermissionForm } from '../utils/formValues';

/** Whole days at the site, counted from today: the first and the last. */
const PRESETS = { today: [0, 0], tomorrow: [1, 1], week: [0, 6] } as const;
type Preset = keyof typeof PRESETS;

function spanOf(
  preset: Preset,
  now: number,
  zone: string,
): { from: number; to: number } {
  const today = siteDateOf(now, zone);
  const [first, last] = PRESETS[preset];
  return {
    from: dayBounds(addDays(today, first), zone).start,
    to: dayBounds(addDays(today, last), zone).end,
  };
}

export function ValidityFields({
  form,
}: {
  form: PermissionForm;
}): ReactElement {
  const { t } = useTranslation('permissions');
  const { zone } = useSiteTime();
  const now = useNow(MINUTE);
  const { control } = form;
  const [validFrom, validTo] = useWatch({
    control,
    name: ['validFrom', 'validTo'],
  });

  function choose(preset: Preset): void {
    const { from, to } = spanOf(preset, serverNow(), zone);
    form.setValue('validFrom', toIso(from), { shouldDirty: true });
    form.setValue('validTo', toIso(to), { shouldDirty: true });
    form.clearErrors(['validFrom', 'validTo']);
  }

  return (
    <>
      <ChipRow>
        {(Object.keys(PRESETS) as Preset[]).map(preset => {
          const { from, to } = spanOf(preset, now, zone);
          return (
            <Chip
              key={preset}
              label={t(`preset.${preset}`)}
              selected={fromIso(validFrom) === from && fromIso(validTo) === to}
              onPress={() => choose(preset)}
            />
          );
        })}
      </ChipRow>
      <DateTimeField
        control={control}
        name="validFrom"
        label={t('validFrom')}
        hint={t('siteTime', { zone })}
      />
      <DateTimeField
        control={control}
        name="validTo"
        label={t('validTo')}
        hint={t('validToHint')}
        clearable
      />
    </>
  );
}
