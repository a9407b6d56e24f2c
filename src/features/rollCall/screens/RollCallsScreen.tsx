import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  PagedList,
  Screen,
  SectionLabel,
} from '../../../shared/components';
import { useSiteName } from '../../../shared/hooks';
import { useRollCalls, useRunningRollCall } from '../api/rollCalls';
import { RollCallCard } from '../components/RollCallCard';
import { StartRollCall } from '../components/StartRollCall';

export function RollCallsScreen(): ReactElement {
  const { t } = useTranslation('rollCall');
  const query = useRollCalls();
  const running = useRunningRollCall();
  return (
    <Screen scroll={false} title={t('list')} subtitle={useSiteName()}>
      <PagedList
        query={query}
        header={
          <Column>
            <StartRollCall />
            {!running && <StartRollCall drill kind="outline" />}
            {query.items.length > 0 && (
              <SectionLabel>{t('records')}</SectionLabel>
            )}
          </Column>
        }
        renderItem={rollCall => <RollCallCard rollCall={rollCall} />}
        empty={
          <EmptyState
            icon="account-check-outline"
            title={t('none')}
            message={t('noneHint')}
          />
        }
      />
    </Screen>
  );
}
