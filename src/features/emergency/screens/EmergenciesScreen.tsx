import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { emergencyTitle } from '../../../../domain/words/emergencies';
import {
  EmptyState,
  PagedList,
  Screen,
  StatusCard,
  Text,
} from '../../../shared/components';
import { useLanguage, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useEmergencies } from '../api/emergencies';
import { RecordSummary, recordTone } from '../components/RecordSummary';

export function EmergenciesScreen({
  navigation,
}: ScreenProps<'Emergencies'>): ReactElement {
  const { t } = useTranslation('emergency');
  const language = useLanguage();
  const query = useEmergencies();

  return (
    <Screen title={t('list')} subtitle={useSiteName()} scroll={false}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="shield-check"
            title={t('none')}
            message={t('noneHint')}
          />
        }
        renderItem={record => (
          <StatusCard
            tone={recordTone(record)}
            onPress={() => navigation.navigate('Emergency', { id: record.id })}
          >
            <Text variant="strong">{emergencyTitle(record, language)}</Text>
            <RecordSummary record={record} />
          </StatusCard>
        )}
      />
    </Screen>
  );
}
