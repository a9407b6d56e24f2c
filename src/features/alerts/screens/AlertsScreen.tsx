import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  ListScreen,
  Notice,
  Screen,
  Segments,
} from '../../../shared/components';
import { useCan, useOpenRecord } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useAlerts } from '../api/alerts';
import { AlertCard } from '../components/AlertCard';
import { AlertTable } from '../components/AlertTable';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

const TABS = ['active', 'archive'] as const;
type Tab = (typeof TABS)[number];

export function AlertsScreen({
  navigation,
  route,
}: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const tab = route.params?.tab === 'archive' ? 'archive' : 'active';
  const alerts = useAlerts(tab === 'archive');
  const administers = useCan('administer');
  const { permission, ask } = useNotificationPermission();

  const open = useOpenRecord(alerts.data && alerts.items);
  const opened = alerts.items.find(({ id }) => id === open.id);

  return (
    <ListScreen
      title={t('title')}
      open={open}
      renderDetail={() =>
        opened && (
          <Screen title={opened.name}>
            <AlertCard alert={opened} />
          </Screen>
        )
      }
      actions={
        administers && (
          <IconButton
            icon="email-fast-outline"
            label={t('recipients.title')}
            onPress={() => navigation.navigate('Recipients')}
          />
        )
      }
    >
      <Segments<Tab>
        label={t('title')}
        options={TABS.map(value => ({ value, label: t(`${value}.tab`) }))}
        value={tab}
        onChange={next => navigation.setParams({ tab: next })}
      />
      {permission === 'undecided' && (
        <Notice
          icon="bell-outline"
          action={{ label: t('notifications.allow'), onPress: ask }}
        >
          {t('notifications.undecided')}
        </Notice>
      )}
      <AlertTable
        key={tab}
        query={alerts}
        open={open}
        empty={
          <EmptyState
            icon={tab === 'active' ? 'bell-check-outline' : 'archive-outline'}
            title={t(`${tab}.empty`)}
            message={t(`${tab}.emptyHint`)}
          />
        }
      />
    </ListScreen>
  );
}
