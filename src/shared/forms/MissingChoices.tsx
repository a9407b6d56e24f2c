import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { useWholeListQuery, type WholeList } from '../hooks/site';

/** Goes above a field whose choices come from a list, so that a failed load does not pass for an empty list. */
export function MissingChoices({
  list,
}: {
  list: WholeList;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isLoadingError, refetch } = useWholeListQuery(list);
  return isLoadingError ? (
    <Notice
      tone="warn"
      action={{ label: t('retry'), onPress: () => void refetch() }}
    >
      {t('choicesNotLoaded')}
    </Notice>
  ) : null;
}
