import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recipient } from '../../../../domain/recipient';
import {
  EmptyState,
  ListScreen,
  RecordTable,
  Screen,
} from '../../../shared/components';
import { useOpenRecord } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useRecipientList } from '../api/recipients';
import {
  DeliveryStatus,
  RecipientCard,
  useWhatIsSent,
} from '../components/RecipientCard';

export function RecipientsScreen({
  navigation,
}: ScreenProps<'Recipients'>): ReactElement {
  const { t } = useTranslation('alerts');
  const recipients = useRecipientList();
  const whatIsSent = useWhatIsSent();
  const open = useOpenRecord(recipients.data && recipients.items);
  const opened = recipients.items.find(({ id }) => id === open.id);
  const card = (recipient: Recipient): ReactElement => (
    <RecipientCard
      recipient={recipient}
      onEdit={() => navigation.navigate('RecipientForm', { id: recipient.id })}
    />
  );
  return (
    <ListScreen
      title={t('recipients.title')}
      add={{
        label: t('recipients.add'),
        onPress: () => navigation.navigate('RecipientForm', {}),
      }}
      open={open}
      renderDetail={() =>
        opened && <Screen title={t('recipients.one')}>{card(opened)}</Screen>
      }
    >
      <RecordTable
        query={recipients}
        selectedId={open.id}
        onPress={({ id }) => open.show(id)}
        columns={[
          {
            key: 'address',
            title: t('recipients.one'),
            render: ({ address }) => address,
          },
          { key: 'sent', title: t('title'), render: whatIsSent },
          {
            key: 'status',
            title: t('recipients.delivery'),
            render: recipient => <DeliveryStatus recipient={recipient} />,
          },
        ]}
        renderCard={card}
        empty={
          <EmptyState
            icon="email-fast-outline"
            title={t('recipients.empty')}
            message={t('recipients.emptyHint')}
          />
        }
      />
    </ListScreen>
  );
}
