import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  Notice,
  PagedList,
  Screen,
  Segments,
} from '../../../shared/components';
import { useCan, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useAlerts } from '../api/alerts';
import { AlertCard } from '../components/AlertCard';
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

  return (
    <Screen
      title={t('title')}
      subtitle={useSiteName()}
      scroll={false}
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
      <PagedList
        key={tab}
        query={alerts}
        renderItem={alert => <AlertCard alert={alert} />}
        header={
          permission === 'undecided' ? (
            <Notice
              icon="bell-outline"
              action={{ label: t('notifications.allow'), onPress: ask }}
            >
              {t('notifications.undecided')}
            </Notice>
          ) : null
        }
        empty={
          <EmptyState
            icon={tab === 'active' ? 'bell-check-outline' : 'archive-outline'}
            title={t(`${tab}.empty`)}
            message={t(`${tab}.emptyHint`)}
          />
        }
      />
    </Screen>
  );
}
