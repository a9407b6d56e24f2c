import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../../../domain/alert';
import { alertDetail, alertTitle } from '../../../../domain/words/alerts';
import { phrases } from '../../../../domain/words/phrases';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  Notice,
  Row,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import { useBarrier } from '../../../store/site';
import { useAcknowledge } from '../api/alerts';
import { useAcknowledgeLabel } from '../hooks/useAcknowledgeLabel';
import { SEVERITY_LOOK } from '../utils/severityLook';
import { RollCallOffer } from './RollCallOffer';

/** An alert in short, for the desk's list. */
export function PressingAlertCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('desk');
  const language = useLanguage();
  const { moment } = useSiteTime();
  const errorWords = useErrorWords();
  const acknowledge = useAcknowledge(alert.id);
  const label = useAcknowledgeLabel(alert);
  const barrier = useBarrier(alert.barrierId);
  const title = phrases(alert.name, alertTitle(alert, language));
  const detail =
    alert.code === 'forced_open' && barrier?.link === 'connected'
      ? t(barrier.position === 'closed' ? 'shutAgain' : 'stillOpen')
      : alertDetail(alert, language);

  return (
    <StatusCard
      tone={SEVERITY_LOOK[alert.severity].tone}
      accessibilityLabel={title}
    >
      <TitleRow title={title}>
        <Text variant="small" tone="soft" figures>
          {moment(alert.occurrences.at(-1)?.at ?? alert.at)}
        </Text>
      </TitleRow>
      <Row wrap>
        <Text variant="small" tone="soft" style={styles.detail}>
          {detail}
        </Text>
        {label && (
          <Button
            compact
            kind="outline"
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            busy={acknowledge.isPending}
            onPress={acknowledge.mutate}
          />
        )}
      </Row>
      <RollCallOffer alert={alert} />
      {acknowledge.error && (
        <Notice tone="danger">{errorWords(acknowledge.error)}</Notice>
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
