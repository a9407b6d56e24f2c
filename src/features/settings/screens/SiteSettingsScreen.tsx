import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { settingsInput } from '../../../../domain/settings';
import type { Settings } from '../../../../domain/settings';
import { Notice } from '../../../shared/components';
import {
  ChoiceField,
  FormScreen,
  LoadedForm,
  NumberField,
  SwitchField,
  TextField,
  TimeZoneField,
  useZodForm,
} from '../../../shared/forms';
import { useLanguage, useSession } from '../../../shared/hooks';
import { RetentionImpact } from '../../privacy';
import { useSaveSettings, useSettingsToEdit } from '../api/settings';
import { countryOptions } from '../../../shared/utils/countries';

export function SiteSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const record = useSettingsToEdit();
  return (
    <LoadedForm title={t('site.title')} record={record}>
      {settings => settings && <SiteForm settings={settings} />}
    </LoadedForm>
  );
}

function SiteForm({ settings }: { settings: Settings }): ReactElement {
  const { t } = useTranslation('settings');
  const save = useSaveSettings(settings);
  const { instance } = useSession();
  const form = useZodForm(
    settingsInput,
    settings.setUp ? settings : { ...settings, siteName: instance.name },
  );
  const { control } = form;
  const language = useLanguage();
  const countries = useMemo(() => countryOptions(language), [language]);

  return (
    <FormScreen
      title={t(settings.setUp ? 'site.title' : 'site.firstTitle')}
      form={form}
      question={({ retentionDays }) =>
        settings.setUp && retentionDays < settings.retentionDays
          ? {
              title: t('site.shortenQuestion', { count: retentionDays }),
              confirmLabel: t('site.shorten'),
              children: <RetentionImpact days={retentionDays} />,
            }
          : null
      }
      onSave={save}
    >
      {!settings.setUp && <Notice tone="glow">{t('site.first')}</Notice>}
      <TextField
        control={control}
        name="siteName"
        label={t('site.name')}
        hint={t('site.nameHint')}
      />
      <TimeZoneField
        control={control}
        name="timezone"
        label={t('site.zone')}
        hint={t('site.zoneHint')}
      />
      <ChoiceField
        control={control}
        name="country"
        label={t('site.country')}
        hint={t('site.countryHint')}
        look="search"
        options={countries}
      />
      <NumberField
        control={control}
        name="retentionDays"
        label={t('site.retention')}
        hint={t('site.retentionHint')}
      />
      <NumberField
        control={control}
        name="offlineDays"
        label={t('outage:form.days')}
        hint={t('outage:form.daysHint')}
      />
      <SwitchField
        control={control}
        name="listsWhoIsOnSite"
        label={t('rollCall:onSite.setting')}
        hint={t('rollCall:onSite.settingHint')}
      />
      <NumberField
        control={control}
        name="onSiteHours"
        label={t('rollCall:onSite.hours')}
        hint={t('rollCall:onSite.hoursHint')}
      />
      <SwitchField
        control={control}
        name="requireOneTimeCodes"
        label={t('site.requireCodes')}
        hint={t('site.requireCodesHint')}
      />
    </FormScreen>
  );
}
