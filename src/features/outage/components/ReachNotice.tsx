import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reach } from '../../../../domain/copy/status';
import { IconText, Notice } from '../../../shared/components';
import { useControllers, useSiteTime } from '../../../shared/hooks';
import { useReach } from '../api/outage';

function useHubNames(): (
  hubs: Pick<Reach['missing'][number], 'name' | 'asOf'>[],
) => string {
  const { t } = useTranslation('outage');
  const { moment } = useSiteTime();
  return hubs =>
    hubs
      .map(({ name, asOf }) =>
        asOf ? t('reach.asOf', { name, time: moment(asOf) }) : name,
      )
      .join(', ');
}

interface Props {
  subject: 'permission' | 'block';
  id: string;
  /** A line within a row or a card. */
  inline?: boolean;
}

/** Stays until every hub that needs the latest change has it. */
export function ReachNotice({
  subject,
  id,
  inline,
}: Props): ReactElement | null {
  const { t } = useTranslation('outage');
  const namesOf = useHubNames();
  const reach = useReach(subject, id);
  if (!reach?.missing.length) return null;
  const text = t('reach.summary', {
    reached: reach.reached,
    count: reach.hubs,
    names: namesOf(reach.missing),
  });
  return inline ? (
    <IconText icon="lan-disconnect" tone="warn">
      {text}
    </IconText>
  ) : (
    <Notice tone="warn" icon="lan-disconnect">
      {text}
    </Notice>
  );
}

/** For a list, where one edit can touch many rows. */
export function HubsBehind(): ReactElement | null {
  const { t } = useTranslation('outage');
  const namesOf = useHubNames();
  const behind = useControllers().flatMap(({ name, online, copy }) =>
    !online && copy?.asOf && !copy.upToDate ? { name, asOf: copy.asOf } : [],
  );
  if (behind.length === 0) return null;
  return (
    <Notice tone="warn" icon="lan-disconnect">
      {t('reach.behind', { names: namesOf(behind) })}
    </Notice>
  );
}
