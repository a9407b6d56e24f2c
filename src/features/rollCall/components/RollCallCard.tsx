import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RollCallSummary } from '../../../../domain/rollCall';
import {
  progressLine,
  rollCallTitle,
} from '../../../../domain/words/rollCalls';
import { Badge, StatusCard, Text, TitleRow } from '../../../shared/components';
import { useCan, useLanguage, useSiteTime } from '../../../shared/hooks';

/** It names nobody who was called, and leads to the names for those who may see them. */
export function RollCallCard({
  rollCall: { id, drill, counts, startedAt, startedBy, endedAt },
}: {
  rollCall: RollCallSummary;
}): ReactElement {
  const { t } = useTranslation('rollCall');
  const navigation = useNavigation();
  const language = useLanguage();
  const time = useSiteTime();
  const open = (): void => navigation.navigate('RollCall', { id });
  return (
    <StatusCard
      tone={endedAt && counts.missing === 0 ? 'ok' : 'warn'}
      onPress={useCan('accountForPeople') ? open : undefined}
    >
      <TitleRow title={rollCallTitle(drill, language)}>
        {!endedAt && <Badge tone="warn" label={t('isRunning')} />}
      </TitleRow>
      {endedAt && (
        <Text variant="small" figures>
          {progressLine(counts, language)}
        </Text>
      )}
      <Text variant="small" tone="soft" figures>
        {t('startedBy', { time: time.full(startedAt), by: startedBy })}
      </Text>
    </StatusCard>
  );
}
