import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  IconButton,
  RecordTable,
  toast,
  type ListQuery,
} from '../../../shared/components';
import {
  useLanguage,
  useSiteTime,
  type OpenRecord,
} from '../../../shared/hooks';
import { useAcknowledge } from '../api/alerts';
import { useAcknowledgeLabel } from '../hooks/useAcknowledgeLabel';
import { SEVERITY_LOOK } from '../utils/severityLook';
import { AlertCard } from './AlertCard';

interface Props {
  query: ListQuery<Alert>;
  open: OpenRecord;
  empty: ReactElement;
}

function AcknowledgeButton({ alert }: { alert: Alert }): ReactElement | null {
  const label = useAcknowledgeLabel(alert);
  const title = alertTitle(alert, useLanguage());
  const errorWords = useErrorWords();
  const { mutate, isPending, error } = useAcknowledge(alert.id);
  useEffect(() => {
    if (error) toast(errorWords(error));
  }, [error, errorWords]);
  if (!label) return null;
  return (
    <IconButton
      icon="check"
      label={`${label}: ${title}, ${alert.name}`}
      disabled={isPending}
      onPress={mutate}
    />
  );
}

function acknowledgeIfActive(alert: Alert): ReactElement | null {
  // Confirming a date deletes the records that it makes old, so that takes the card's worded button.
  if (alert.code === 'date_jumped') return null;
  return alert.state === 'active' ? <AcknowledgeButton alert={alert} /> : null;
}

export function AlertTable({ query, open, empty }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const language = useLanguage();
  const time = useSiteTime();

  function stateOf({ clearedAt, ackAt }: Alert): string {
    if (clearedAt) return t('cleared', { time: time.moment(clearedAt) });
    return ackAt
      ? t('acknowledged', { time: time.moment(ackAt) })
      : t('active.tab');
  }

  return (
    <RecordTable
      query={query}
      empty={empty}
      selectedId={open.id}
      onPress={({ id }) => open.show(id)}
      renderCard={alert => <AlertCard alert={alert} />}
      trail={acknowledgeIfActive}
      columns={[
        {
          key: 'alert',
          title: t('column.alert'),
          flex: 3,
          render: alert =>
            phrases(
              alertTitle(alert, language),
              alert.count > 1 && ALERT_WORDS[language].times(alert.count),
            ),
        },
        {
          key: 'detail',
          title: t('column.detail'),
          flex: 4,
          render: alert => alertDetail(alert, language),
        },
        {
          key: 'severity',
          title: t('column.severity'),
          width: 120,
          render: ({ severity }) => (
            <Badge
              {...SEVERITY_LOOK[severity]}
              label={ALERT_WORDS[language].severity[severity]}
            />
          ),
        },
        {
          key: 'time',
          title: t('column.time'),
          flex: 2,
          render: ({ at }) => time.moment(at),
        },
        {
          key: 'state',
          title: t('column.state'),
          flex: 2.5,
          from: 760,
          render: stateOf,
        },
      ]}
    />
  );
}
