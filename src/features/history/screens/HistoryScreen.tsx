import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../../shared/components';
import { useCan, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ActivityTab } from '../components/ActivityTab';
import { ExportDialog } from '../components/ExportDialog';
import { HistoryTabs } from '../components/HistoryTabs';
import { MovementsTab } from '../components/MovementsTab';
import { useHistoryFilter } from '../hooks/useHistoryFilter';

export function HistoryScreen(props: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('history');
  const filter = useHistoryFilter(props);
  const { tab, movements } = filter;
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
              onPress={() =>
                props.navigation.navigate('AccessCheck', {
                  barrierId: movements.barrierId,
                })
              }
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
      <HistoryTabs value={tab} onChange={filter.setTab} />
      {tab === 'movements' ? (
        <MovementsTab {...filter} />
      ) : (
        <ActivityTab {...filter} />
      )}
      {exporting && (
        <ExportDialog filter={movements} onClose={() => setExporting(false)} />
      )}
    </Screen>
  );
}
