import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emergency } from '../../../../domain/emergency';
import { lockedBy } from '../../../../domain/words/emergencies';
import { IconText, Text } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import { Unrecorded } from './Unrecorded';

export function recordTone({ releasedAt, drill }: Emergency): Tone {
  if (!releasedAt) return 'danger';
  return drill ? 'warn' : 'soft';
}

export function RecordSummary({ record }: { record: Emergency }): ReactElement {
  const { t } = useTranslation('emergency');
  const { full, duration } = useSiteTime();
  const by = lockedBy(record, useLanguage());
  const { startedAt, releasedAt, releasedBy, note } = record;
  return (
    <>
      <IconText icon="shield-lock" tone="soft">
        {t('startedLine', { time: full(startedAt), by })}
      </IconText>
      {releasedAt ? (
        <IconText icon="lock-open-variant" tone="soft">
          {t('releasedLine', {
            by: releasedBy,
            after: duration(Date.parse(releasedAt) - Date.parse(startedAt)),
          })}
        </IconText>
      ) : (
        <IconText icon="alert-circle" tone="danger">
          {t('standing')}
        </IconText>
      )}
      <Unrecorded lock={record} />
      {note ? <Text variant="small">{note}</Text> : null}
    </>
  );
}
