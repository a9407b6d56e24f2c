import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen, PagedList } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useWebhookList } from '../api/webhooks';
import { WebhookCard } from '../components/WebhookCard';

export function WebhooksScreen({
  navigation,
}: ScreenProps<'Webhooks'>): ReactElement {
  const { t } = useTranslation('integrations');
  const webhooks = useWebhookList();
  return (
    <ListScreen
      title={t('webhooks.title')}
      add={{
        label: t('webhooks.add'),
        onPress: () => navigation.navigate('WebhookForm'),
      }}
    >
      <PagedList
        query={webhooks}
        empty={
          <EmptyState
            icon="webhook"
            title={t('webhooks.empty')}
            message={t('webhooks.emptyHint')}
          />
        }
        renderItem={webhook => (
          <WebhookCard
            webhook={webhook}
            onEdit={() =>
              navigation.navigate('WebhookForm', { id: webhook.id })
            }
          />
        )}
      />
    </ListScreen>
  );
}
