import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert, AlertMessage } from '../../../../domain/alert';
import { IconText } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';
import { useCan, useSiteTime } from '../../../shared/hooks';
import type { IconName } from '../../../shared/platform/Icon';

const MESSAGE_LOOK: Record<
  AlertMessage['status'],
  { icon: IconName; tone?: Tone }
> = {
  sent: { icon: 'email-outline' },
  waiting: { icon: 'timer-sand', tone: 'warn' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** What followed an alert: its repeats, its messages, its acknowledgement and its end. */
export function AlertTrail({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const time = useSiteTime();
  const unnamed = useCan('readHistory') ? 'formerRecipient' : 'aRecipient';
  const times = alert.occurrences
    .map(({ at, fault }) =>
      fault && fault !== alert.facts.fault
        ? `${time.seconds(at)} (${fault})`
        : time.seconds(at),
    )
    .join(', ');
  return (
    <>
      {alert.count > 1 && (
        <IconText icon="history">
          {t(
            alert.count > alert.occurrences.length
              ? 'repeatsLatest'
              : 'repeats',
            {
              total: alert.count,
              times,
            },
          )}
        </IconText>
      )}
      {alert.suppressed && (
        <IconText icon="email-off-outline">{t('suppressed')}</IconText>
      )}
      {alert.messages?.map(({ address, status, at }, index) => (
        <IconText key={index} {...MESSAGE_LOOK[status]}>
          {t(`messages.${status}`, {
            address: address ?? t(`messages.${unnamed}`),
            time: time.moment(at),
          })}
        </IconText>
      ))}
      {alert.ackAt && (
        <IconText icon="check">
          {t(alert.ackByName ? 'acknowledgedBy' : 'acknowledged', {
            name: alert.ackByName,
            time: time.moment(alert.ackAt),
          })}
        </IconText>
      )}
      {alert.clearedAt && alert.clearedAt !== alert.ackAt && (
        <IconText icon="check-circle" tone="ok">
          {t('cleared', { time: time.moment(alert.clearedAt) })}
        </IconText>
      )}
    </>
  );
}
