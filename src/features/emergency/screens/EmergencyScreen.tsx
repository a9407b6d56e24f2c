import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmergencyRecord } from '../../../../domain/emergency';
import {
  EMERGENCY_WORDS,
  emergencyTitle,
} from '../../../../domain/words/emergencies';
import { phrases } from '../../../../domain/words/phrases';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  Loaded,
  Notice,
  Row,
  Screen,
  SectionLabel,
  StatusCard,
} from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { RollCallCard } from '../../rollCall';
import { useEmergencyRecord, useSaveReport } from '../api/emergencies';
import { NoteForm } from '../components/NoteForm';
import { RecordSummary, recordTone } from '../components/RecordSummary';
import { StillLocked } from '../components/StillLocked';
import { Timeline } from '../components/Timeline';
import { useNameSummary } from '../hooks/useNameSummary';
import { showLock } from '../utils/sheetStore';

function Record({ record }: { record: EmergencyRecord }): ReactElement {
  const { t } = useTranslation('emergency');
  const errorWords = useErrorWords();
  const summarise = useNameSummary();
  const report = useSaveReport(record.id);
  const causes = EMERGENCY_WORDS[useLanguage()].why;
  const unsecured = record.members.filter(
    member => member.securedAtRelease === false,
  );
  const causesAtRelease = [
    ...new Set(unsecured.map(member => member.whyAtRelease)),
  ];

  return (
    <>
      <StatusCard tone={recordTone(record)}>
        <RecordSummary record={record} />
      </StatusCard>
      {causesAtRelease.map(why => (
        <Notice key={why} tone="warn">
          {phrases(
            t('unsecuredAtRelease', {
              names: summarise(
                unsecured.filter(member => member.whyAtRelease === why),
              ),
            }),
            why && causes[why],
          )}
        </Notice>
      ))}
      <Row wrap>
        {!record.releasedAt && (
          <Button
            grow
            kind="danger"
            icon="shield-lock"
            label={t('openLock')}
            onPress={() => showLock(record.id)}
          />
        )}
        <Button
          grow
          kind="outline"
          icon="file-pdf-box"
          label={t('report')}
          busy={report.isPending}
          onPress={() => report.mutate(undefined)}
        />
      </Row>
      {report.error && (
        <Notice tone="danger">{errorWords(report.error)}</Notice>
      )}
      {record.releasedAt && <StillLocked record={record} />}
      {record.rollCalls.map(rollCall => (
        <RollCallCard key={rollCall.id} rollCall={rollCall} />
      ))}
      <SectionLabel>{t('timeline')}</SectionLabel>
      <Timeline record={record} />
      <NoteForm emergencyId={record.id} />
    </>
  );
}

export function EmergencyScreen({
  route,
}: ScreenProps<'Emergency'>): ReactElement {
  return <EmergencyDetail id={route.params.id} />;
}

export function EmergencyDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('emergency');
  const language = useLanguage();
  const query = useEmergencyRecord(id);
  return (
    <Screen
      title={query.data ? emergencyTitle(query.data, language) : t('lock')}
    >
      <Loaded query={query}>{record => <Record record={record} />}</Loaded>
    </Screen>
  );
}
