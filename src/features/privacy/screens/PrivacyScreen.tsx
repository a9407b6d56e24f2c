import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonQuery } from '../../../../domain/privacy';
import {
  Column,
  IconRow,
  Notice,
  Screen,
  SectionLabel,
  Text,
} from '../../../shared/components';
import { useSettings, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useRefreshPreview } from '../api/privacy';
import { PersonRecords } from '../components/PersonRecords';
import { PersonSearch } from '../components/PersonSearch';

export function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('privacy');
  const settings = useSettings();
  const refresh = useRefreshPreview();
  const [search, setSearch] = useState<PersonQuery | 'erased'>();

  function find(query: PersonQuery): void {
    refresh();
    setSearch(query);
  }

  return (
    <Screen title={t('title')} subtitle={useSiteName()} width="narrow">
      {settings && (
        <Column gap="xs">
          <SectionLabel>{t('retention')}</SectionLabel>
          <IconRow
            icon="delete-clock-outline"
            title={t('keptFor', { count: settings.retentionDays })}
            detail={t('keptHint')}
            onPress={() => navigation.navigate('SiteSettings')}
          />
        </Column>
      )}
      <Column gap="xs">
        <SectionLabel>{t('request')}</SectionLabel>
        <Text variant="small" tone="soft">
          {t('requestHint')}
        </Text>
      </Column>
      <PersonSearch onSearch={find} />
      {search === 'erased' ? (
        <Notice tone="ok">{t('erased')}</Notice>
      ) : (
        search && (
          <PersonRecords
            key={`${search.by} ${search.value}`}
            search={search}
            onErased={() => setSearch('erased')}
          />
        )
      )}
    </Screen>
  );
}
