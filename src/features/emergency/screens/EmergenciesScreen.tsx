import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emergency } from '../../../../domain/emergency';
import { emergencyTitle, lockedBy } from '../../../../domain/words/emergencies';
import {
  EmptyState,
  IconText,
  ListScreen,
  RecordTable,
  StatusCard,
  Text,
} from '../../../shared/components';
import {
  useIsWide,
  useLanguage,
  useOpenRecord,
  useSiteTime,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useEmergencies } from '../api/emergencies';
import { RecordSummary, recordTone } from '../components/RecordSummary';
import { EmergencyDetail } from './EmergencyScreen';

export function EmergenciesScreen({
  navigation,
}: ScreenProps<'Emergencies'>): ReactElement {
  const { t } = useTranslation('emergency');
  const language = useLanguage();
  const query = useEmergencies();

  const { full, duration } = useSiteTime();
  const open = useOpenRecord();
  const wide = useIsWide();
  const show = ({ id }: Emergency): void =>
    wide ? open.show(id) : navigation.navigate('Emergency', { id });
  const end = ({ startedAt, releasedAt, releasedBy }: Emergency): ReactNode =>
    releasedAt ? (
      t('releasedLine', {
        by: releasedBy,
        after: duration(Date.parse(releasedAt) - Date.parse(startedAt)),
      })
    ) : (
      <IconText icon="alert-circle" tone="danger">
        {t('standing')}
      </IconText>
    );

  return (
    <ListScreen
      title={t('list')}
      open={open}
      renderDetail={id => <EmergencyDetail id={id} />}
    >
      <RecordTable
        query={query}
        selectedId={open.id}
        onPress={show}
        columns={[
          {
            key: 'lock',
            title: t('lock'),
            render: record => emergencyTitle(record, language),
          },
          {
            key: 'start',
            title: t('column.start'),
            render: record =>
              t('startedLine', {
                time: full(record.startedAt),
                by: lockedBy(record, language),
              }),
          },
          { key: 'end', title: t('column.end'), render: end },
          {
            key: 'note',
            title: t('column.note'),
            from: 960,
            render: ({ note }) => note,
          },
        ]}
        empty={
          <EmptyState
            icon="shield-check"
            title={t('none')}
            message={t('noneHint')}
          />
        }
        renderCard={record => (
          <StatusCard tone={recordTone(record)} onPress={() => show(record)}>
            <Text variant="strong">{emergencyTitle(record, language)}</Text>
            <RecordSummary record={record} />
          </StatusCard>
        )}
      />
    </ListScreen>
  );
}
