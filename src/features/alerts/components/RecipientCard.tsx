import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SEVERITIES_WORST_FIRST } from '../../../../domain/alert';
import {
  CHANNEL_SETTING,
  type Delivery,
  type Recipient,
} from '../../../../domain/recipient';
import { ALERT_WORDS } from '../../../../domain/words/alerts';
import { phrases } from '../../../../domain/words/phrases';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  IconRow,
  IconText,
  Notice,
  Row,
  StatusCard,
} from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import type { IconName } from '../../../shared/platform/Icon';
import { useTestMessage } from '../api/recipients';

type Status = Delivery['status'] | 'unused' | 'notConfigured';

const STATUS_LOOK: Record<Status, { tone: Tone; icon: IconName }> = {
  sent: { tone: 'ok', icon: 'check-circle' },
  retrying: { tone: 'warn', icon: 'timer-sand' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  unused: { tone: 'faint', icon: 'circle-outline' },
  notConfigured: { tone: 'warn', icon: 'alert' },
};

function statusOf({ configured, lastDelivery }: Recipient): Status {
  return configured ? (lastDelivery?.status ?? 'unused') : 'notConfigured';
}

export function DeliveryStatus({
  recipient,
}: {
  recipient: Recipient;
}): ReactElement {
  const { t } = useTranslation('alerts');
  const time = useSiteTime();
  const { channel, lastDelivery } = recipient;
  const status = statusOf(recipient);
  return (
    <IconText {...STATUS_LOOK[status]}>
      {t(`recipients.status.${status}`, {
        setting: CHANNEL_SETTING[channel],
        time: lastDelivery && time.moment(lastDelivery.at),
        error: lastDelivery?.error,
      })}
    </IconText>
  );
}

export function useWhatIsSent(): (recipient: Recipient) => string {
  const { t } = useTranslation('alerts');
  const words = ALERT_WORDS[useLanguage()];
  return ({ severities, isServiceProvider, afterMinutes }) =>
    phrases(
      SEVERITIES_WORST_FIRST.filter(each => severities.includes(each))
        .map(each => words.severity[each])
        .join(', '),
      afterMinutes !== null && t('recipients.after', { minutes: afterMinutes }),
      isServiceProvider && t('recipients.provider'),
    );
}

export function RecipientCard({
  recipient,
  onEdit,
}: {
  recipient: Recipient;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('alerts');
  const whatIsSent = useWhatIsSent();
  const errorWords = useErrorWords();
  const { id, address, channel, configured, waiting } = recipient;
  const test = useTestMessage(id);

  return (
    <StatusCard
      tone={STATUS_LOOK[statusOf(recipient)].tone}
      accessibilityLabel={address}
    >
      <IconRow
        icon={channel === 'email' ? 'email-outline' : 'message-text-outline'}
        title={address}
        detail={whatIsSent(recipient)}
      />
      <DeliveryStatus recipient={recipient} />
      {waiting > 0 && (
        <IconText icon="tray-full">
          {t('recipients.waiting', { count: waiting })}
        </IconText>
      )}
      {test.error && <Notice tone="danger">{errorWords(test.error)}</Notice>}
      <Row wrap style={styles.actions}>
        <Button compact kind="quiet" label={t('edit')} onPress={onEdit} />
        <Button
          compact
          kind="outline"
          label={t('recipients.test')}
          disabled={!configured}
          busy={test.isPending}
          onPress={test.mutate}
        />
      </Row>
    </StatusCard>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
