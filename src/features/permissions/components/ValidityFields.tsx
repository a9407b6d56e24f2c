import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addDays, dayBounds, siteDateOf } from '../../../../domain/siteTime';
import { fromIso, MINUTE, toIso } from '../../../../domain/time';
import { Chip, ChipRow, Notice } from '../../../shared/components';
import { DateTimeField } from '../../../shared/forms';
import { useNow, useSiteTime } from '../../../shared/hooks';
import { serverNow } from '../../../store/site';
import { usePermissionWords } from '../hooks/usePermissionWords';
import type { PermissionForm } from '../utils/formValues';

/** Whole days at the site, counted from today: the first and the last. */
const PRESETS = [
  { name: 'today', first: 0, last: 0 },
  { name: 'tomorrow', first: 1, last: 1 },
  { name: 'week', first: 0, last: 6 },
] as const;
type Preset = (typeof PRESETS)[number];

function spanOf(
  { first, last }: Preset,
  now: number,
  zone: string,
): { from: number; to: number } {
  const today = siteDateOf(now, zone);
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
  const { zone, duration } = useSiteTime();
  const words = usePermissionWords();
  const now = useNow(MINUTE);
  const { control } = form;
  const [validFrom, validTo] = useWatch({
    control,
    name: ['validFrom', 'validTo'],
  });

  function spanInWords(): string | null {
    const from = Date.parse(validFrom);
    if (Number.isNaN(from)) return null;
    if (!validTo) return words.validity({ validFrom, validTo: null });
    const length = Date.parse(validTo) - from;
    return length > 0
      ? `${words.validity({ validFrom, validTo })} (${duration(length)})`
      : null;
  }
  const span = spanInWords();

  function choose(preset: Preset): void {
    const { from, to } = spanOf(preset, serverNow(), zone);
    form.setValue('validFrom', toIso(from), { shouldDirty: true });
    form.setValue('validTo', toIso(to), { shouldDirty: true });
    form.clearErrors(['validFrom', 'validTo']);
  }

  return (
    <>
      <ChipRow>
        {PRESETS.map(preset => {
          const { from, to } = spanOf(preset, now, zone);
          return (
            <Chip
              key={preset.name}
              label={t(`preset.${preset.name}`)}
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
        end
      />
      {span && <Notice icon="calendar-check">{span}</Notice>}
    </>
  );
}
