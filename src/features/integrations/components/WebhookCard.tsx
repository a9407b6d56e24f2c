import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Webhook, WebhookResult } from '../../../../domain/webhook';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  IconText,
  Notice,
  Row,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';
import { useTestWebhook } from '../api/webhooks';

function LastResult({ result }: { result: WebhookResult }): ReactElement {
  const { t } = useTranslation('integrations');
  const time = useSiteTime();
  const { outcome, status, errorCode, at } = result;
  const delivered = outcome === 'delivered';
  const code = status ?? errorCode;
  return (
    <IconText
      icon={delivered ? 'check-circle' : 'alert-circle'}
      tone={delivered ? 'ok' : 'danger'}
    >
      {`${t(`webhooks.outcome.${outcome}`)}${code ? ` (${code})` : ''} · ${time.moment(at)}`}
    </IconText>
  );
}

interface Props {
  webhook: Webhook;
  onEdit: () => void;
}

export function WebhookCard({ webhook, onEdit }: Props): ReactElement {
  const { t } = useTranslation('integrations');
  const errorWords = useErrorWords();
  const test = useTestWebhook(webhook.id);
  const { name, url, events, active, lastResult, waiting, dropped } = webhook;
  const fails = lastResult !== null && lastResult.outcome !== 'delivered';
  return (
    <StatusCard
      tone={!active ? 'faint' : fails ? 'danger' : lastResult ? 'ok' : 'faint'}
      accessibilityLabel={name}
    >
      <TitleRow title={name} />
      <Text variant="small" tone="soft">
        {new URL(url).origin}
      </Text>
      <Text variant="small" tone="soft">
        {events.map(topic => t(`webhooks.topic.${topic}`)).join(', ')}
      </Text>
      {webhook.includePersonalData && (
        <IconText icon="account-outline">{t('webhooks.withPersonal')}</IconText>
      )}
      {!active && (
        <IconText icon="pause-circle-outline" tone="warn">
          {t('switchedOff')}
        </IconText>
      )}
      {lastResult ? (
        <LastResult result={lastResult} />
      ) : (
        <IconText icon="clock-outline">{t('webhooks.neverSent')}</IconText>
      )}
      {waiting > 0 && (
        <IconText icon="tray-full" tone="warn">
          {t('webhooks.waiting', { count: waiting })}
        </IconText>
      )}
      {dropped > 0 && (
        <IconText icon="tray-remove" tone="warn">
          {t('webhooks.dropped', { count: dropped })}
        </IconText>
      )}
      {test.isError && <Notice tone="danger">{errorWords(test.error)}</Notice>}
      <Row wrap>
        <Button
          compact
          kind="outline"
          icon="send-outline"
          label={t('webhooks.test')}
          busy={test.isPending}
          onPress={() => test.mutate()}
        />
        <Button
          compact
          kind="outline"
          icon="pencil-outline"
          label={t('edit')}
          onPress={onEdit}
        />
      </Row>
    </StatusCard>
  );
}
