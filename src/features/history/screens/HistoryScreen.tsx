import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListScreen, Tabs } from '../../../shared/components';
import { useCan, useOpenRecord, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ActivityTab } from '../components/ActivityTab';
import { ExportDialog } from '../components/ExportDialog';
import { MovementsTab } from '../components/MovementsTab';
import { WhySheet } from '../components/WhySheet';
import { useHistoryFilter } from '../hooks/useHistoryFilter';

const TABS = ['movements', 'activity'] as const;

export function HistoryScreen(props: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('history');
  const filter = useHistoryFilter(props);
  const { tab, movements } = filter;
  const [exporting, setExporting] = useState(false);
  const open = useOpenRecord();
  const mayCheck = useCan('readPermissions');
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('siteTime', { site: useSiteName() })}
      open={open}
      renderDetail={id => (
        <WhySheet docked movementId={id} onClose={open.close} />
      )}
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
      <Tabs
        tabs={TABS.map(value => ({ value, label: t(`tab.${value}`) }))}
        value={tab}
        onChange={filter.setTab}
      />
      {tab === 'movements' ? (
        <MovementsTab {...filter} open={open} />
      ) : (
        <ActivityTab {...filter} />
      )}
      {exporting && (
        <ExportDialog filter={movements} onClose={() => setExporting(false)} />
      )}
    </ListScreen>
  );
}
