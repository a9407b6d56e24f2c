import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HolidayRegion } from '../../../../domain/holiday';
import {
  Button,
  Confirmation,
  IconButton,
  IconRow,
} from '../../../shared/components';
import { MenuInput } from '../../../shared/forms';
import { useCan, useIsWide, useLanguage } from '../../../shared/hooks';
import { countryOptions } from '../../../shared/utils/countries';
import { useSetHolidayRegion } from '../api/holidays';

/** Where the calendar's public holidays come from. An admin can choose another region. */
export function HolidayRegionRow({
  source: { country: code, region, regions, filledThrough },
}: {
  source: HolidayRegion;
}): ReactElement {
  const { t } = useTranslation('holidays');
  const filling = useSetHolidayRegion();
  const [chosen, setChosen] = useState<{ region: string | null }>();
  const country =
    countryOptions(useLanguage()).find(({ value }) => value === code)?.label ??
    code;
  const regionName = regions.find(each => each.code === region)?.name;
  const wide = useIsWide();
  const choose = {
    label: t('choose'),
    onPress: () => {
      filling.reset();
      setChosen({ region });
    },
  };
  const close = (): void => setChosen(undefined);

  return (
    <>
      <IconRow
        icon="map-marker-outline"
        title={regionName ? `${country}, ${regionName}` : country}
        detail={
          filledThrough ? t('filled', { year: filledThrough }) : t('notFilled')
        }
        right={
          useCan('administer') &&
          (wide ? (
            <Button compact kind="outline" {...choose} />
          ) : (
            <IconButton icon="pencil-outline" {...choose} />
          ))
        }
      />
      {chosen && (
        <Confirmation
          visible
          title={t('fillQuestion', { country })}
          message={t('fillEffect')}
          confirmLabel={t('fill')}
          busy={filling.isPending}
          error={filling.error}
          onConfirm={() => filling.mutate(chosen.region, { onSuccess: close })}
          onCancel={close}
        >
          <MenuInput
            label={t('region')}
            options={[
              { value: null, label: t('wholeCountry') },
              ...regions.map(each => ({ value: each.code, label: each.name })),
            ]}
            value={chosen.region}
            onChange={next => setChosen({ region: next })}
          />
        </Confirmation>
      )}
    </>
  );
}
