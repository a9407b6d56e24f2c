import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EmergencyRecord } from '../../../../domain/emergency';
import {
  EMERGENCY_WORDS,
  timelineRows,
  type TimelineRow,
} from '../../../../domain/words/emergencies';
import {
  Column,
  Row,
  Rows,
  StatusCard,
  Text,
} from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';
import { useLanguage, useSiteTime } from '../../../shared/hooks';

const TONES: Record<TimelineRow['kind'], Tone> = {
  locked: 'danger',
  adopted: 'danger',
  asked_again: 'soft',
  widened: 'danger',
  made_real: 'danger',
  secured: 'ok',
  unsecured: 'warn',
  not_secured: 'warn',
  opening: 'warn',
  forced_open: 'danger',
  passage: 'warn',
  note: 'glow',
  released: 'ok',
  released_on_site: 'ok',
  attempt: 'soft',
};

export function Timeline({
  record,
}: {
  record: EmergencyRecord;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const language = useLanguage();
  const time = useSiteTime();
  const rows = useMemo(
    () =>
      timelineRows(record, language).map((row, index) => ({ ...row, index })),
    [record, language],
  );
  const firstDay = time.day(record.startedAt);

  return (
    <Column>
      <Rows
        items={rows}
        renderRow={({ index, kind, at, what, detail }) => (
          <StatusCard key={index} tone={TONES[kind]}>
            <Row spread>
              <Text variant="strong" style={styles.what}>
                {what}
              </Text>
              <Text variant="small" tone="soft" figures>
                {time.day(at) === firstDay ? time.seconds(at) : time.full(at)}
              </Text>
            </Row>
            {detail ? (
              <Text variant="small" tone="soft">
                {detail}
              </Text>
            ) : null}
          </StatusCard>
        )}
      />
      {record.omittedEntries > 0 && (
        <Text variant="small" tone="soft">
          {EMERGENCY_WORDS[language].omitted(record.omittedEntries)}
        </Text>
      )}
      {record.moreOpenings && (
        <Text variant="small" tone="soft">
          {EMERGENCY_WORDS[language].moreOpenings}
        </Text>
      )}
      {record.moreAttempts && (
        <Text variant="small" tone="soft">
          {t('moreAttempts')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ what: { flexShrink: 1 } });
