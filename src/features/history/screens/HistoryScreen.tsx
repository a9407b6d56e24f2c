import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type MovementFilter,
  movementFilter,
} from '../../../../domain/movement';
import { IconButton, Screen } from '../../../shared/components';
import { useCan, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ActivityTab } from '../components/ActivityTab';
import { ExportDialog } from '../components/ExportDialog';
import { HistoryTabs, type HistoryTab } from '../components/HistoryTabs';
import { MovementsTab } from '../components/MovementsTab';
import { useHistoryFilter } from '../hooks/useHistoryFilter';

export function HistoryScreen({
  route,
  navigation,
}: ScreenProps<'History'>): ReactElement {
  // An address can be typed by hand.
  const opened = movementFilter.safeParse(route.params ?? {}).data ?? {};
  return (
    <History
      key={JSON.stringify(opened)}
      opened={opened}
      tab={route.params?.tab === 'activity' ? 'activity' : 'movements'}
      onTab={tab =>
        navigation.setParams({ tab: tab === 'activity' ? tab : undefined })
      }
      onCheck={barrierId =>
        navigation.navigate(
          'AccessCheck',
          barrierId ? { barrierId } : undefined,
        )
      }
    />
  );
}

interface Props {
  opened: MovementFilter;
  tab: HistoryTab;
  onTab: (tab: HistoryTab) => void;
  onCheck: (barrierId?: string) => void;
}

function History({ opened, tab, onTab, onCheck }: Props): ReactElement {
  const { t } = useTranslation('history');
  const state = useHistoryFilter(opened);
  const [exporting, setExporting] = useState(false);
  const mayCheck = useCan('readPermissions');
  return (
    <Screen
      title={t('title')}
      subtitle={t('siteTime', { site: useSiteName() })}
      width="wide"
      scroll={false}
      actions={
        <>
          {mayCheck && (
            <IconButton
              icon="account-question-outline"
              label={t('ask.title')}
              onPress={() => onCheck(state.filter.barrierId)}
            />
          )}
          {tab === 'movements' && (
            <IconButton
              icon="export-variant"
              label={t('export')}
              onPress={() => setExporting(true)}
            />
          )}
        </>
      }
    >
      <HistoryTabs value={tab} onChange={onTab} />
      {tab === 'movements' ? (
        <MovementsTab {...state} />
      ) : (
        <ActivityTab barrierId={state.filter.barrierId} />
      )}
      {exporting && (
        <ExportDialog
          filter={state.filter}
          onClose={() => setExporting(false)}
        />
      )}
    </Screen>
  );
}
