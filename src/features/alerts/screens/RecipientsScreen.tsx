import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
} from '../../../shared/components';
import { useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useRecipientList } from '../api/recipients';
import { RecipientCard } from '../components/RecipientCard';

export function RecipientsScreen({
  navigation,
}: ScreenProps<'Recipients'>): ReactElement {
  const { t } = useTranslation('alerts');
  const recipients = useRecipientList();
  return (
    <Screen
      title={t('recipients.title')}
      subtitle={useSiteName()}
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('recipients.add')}
          onPress={() => navigation.navigate('RecipientForm', {})}
        />
      }
    >
      <PagedList
        query={recipients}
        renderItem={recipient => (
          <RecipientCard
            recipient={recipient}
            onEdit={() =>
              navigation.navigate('RecipientForm', { id: recipient.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="email-fast-outline"
            title={t('recipients.empty')}
            message={t('recipients.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
