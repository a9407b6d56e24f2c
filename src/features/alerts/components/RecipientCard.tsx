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

export function RecipientCard({
  recipient,
  onEdit,
}: {
  recipient: Recipient;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('alerts');
  const words = ALERT_WORDS[useLanguage()];
  const time = useSiteTime();
  const errorWords = useErrorWords();
  const { id, address, channel, configured, lastDelivery, waiting } = recipient;
  const test = useTestMessage(id);

  const status: Status = configured
    ? (lastDelivery?.status ?? 'unused')
    : 'notConfigured';
  const severities = SEVERITIES_WORST_FIRST.filter(each =>
    recipient.severities.includes(each),
  ).map(each => words.severity[each]);
  return (
    <StatusCard tone={STATUS_LOOK[status].tone} accessibilityLabel={address}>
      <IconRow
        icon={channel === 'email' ? 'email-outline' : 'message-text-outline'}
        title={address}
        detail={phrases(
          severities.join(', '),
          recipient.isServiceProvider && t('recipients.provider'),
        )}
      />
      <IconText {...STATUS_LOOK[status]}>
        {t(`recipients.status.${status}`, {
          setting: CHANNEL_SETTING[channel],
          time: lastDelivery && time.moment(lastDelivery.at),
          error: lastDelivery?.error,
        })}
      </IconText>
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
