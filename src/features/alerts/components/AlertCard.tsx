import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../../../domain/alert';
import {
  ALERT_WORDS,
  alertDetail,
  alertTitle,
} from '../../../../domain/words/alerts';
import { phrases } from '../../../../domain/words/phrases';
import { useErrorWords } from '../../../shared/api';
import {
  Badge,
  Button,
  Notice,
  Row,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useCan, useLanguage, useSiteTime } from '../../../shared/hooks';
import { useSite } from '../../../store/site';
import { useAcknowledge } from '../api/alerts';
import { useAcknowledgeLabel } from '../hooks/useAcknowledgeLabel';
import { SEVERITY_LOOK } from '../utils/severityLook';
import { AlertTrail } from './AlertTrail';
import { HeldTwiceLinks } from './HeldTwiceLinks';
import { OfflineBarriers } from './OfflineBarriers';
import { RecordOnlyOffer } from './RecordOnlyOffer';
import { RollCallOffer } from './RollCallOffer';

export const AlertCard = memo(function AlertCardContent({
  alert,
}: {
  alert: Alert;
}): ReactElement {
  const acknowledgeLabel = useAcknowledgeLabel(alert);
  const language = useLanguage();
  const time = useSiteTime();
  const errorWords = useErrorWords();
  const acknowledge = useAcknowledge(alert.id);
  const look = SEVERITY_LOOK[alert.severity];
  const title = alertTitle(alert, language);

  return (
    <StatusCard
      tone={alert.state === 'cleared' ? 'faint' : look.tone}
      accessibilityLabel={`${title}, ${alert.name}`}
    >
      <TitleRow title={title}>
        <Badge
          {...look}
          label={ALERT_WORDS[language].severity[alert.severity]}
        />
      </TitleRow>
      <Text variant="small">{alertDetail(alert, language)}</Text>
      <Text variant="small" tone="soft" figures>
        {phrases(
          time.dateTime(alert.occurrences[0]?.at ?? alert.at),
          alert.by,
          alert.note,
        )}
      </Text>
      {alert.code === 'controller_offline' &&
        alert.controllerId &&
        alert.state !== 'cleared' && (
          <OfflineBarriers controllerId={alert.controllerId} />
        )}
      <AlertTrail alert={alert} />
      {alert.facts.heldTwice && (
        <HeldTwiceLinks heldTwice={alert.facts.heldTwice} />
      )}
      {alert.facts.unlocked && alert.barrierId && alert.state !== 'cleared' && (
        <RecordOnlyOffer barrierId={alert.barrierId} />
      )}
      <RollCallOffer alert={alert} />
      {acknowledge.error && (
        <Notice tone="danger">{errorWords(acknowledge.error)}</Notice>
      )}
      {alert.state !== 'cleared' && (
        <Row wrap style={styles.actions}>
          <SourceButton alert={alert} />
          {acknowledgeLabel && (
            <Button
              compact
              kind="outline"
              label={acknowledgeLabel}
              busy={acknowledge.isPending}
              onPress={acknowledge.mutate}
            />
          )}
        </Row>
      )}
    </StatusCard>
  );
});

function SourceButton({
  alert: { barrierId, emergencyId },
}: {
  alert: Alert;
}): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const readsHistory = useCan('readHistory');
  const stillExists = useSite(
    site => barrierId !== null && site.barriers.has(barrierId),
  );

  if (emergencyId && readsHistory) {
    return (
      <Button
        compact
        kind="quiet"
        label={t('showLock')}
        onPress={() => navigation.navigate('Emergency', { id: emergencyId })}
      />
    );
  }
  if (!barrierId || !stillExists) return null;
  return (
    <Button
      compact
      kind="quiet"
      label={t('showBarrier')}
      onPress={() =>
        navigation.dispatch(StackActions.popTo('SiteMap', { barrierId }))
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
});
