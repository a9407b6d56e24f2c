import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorWords } from '../../../shared/api';
import { Notice, Text } from '../../../shared/components';
import { useDependants } from '../api/permissions';
import { useProfiles } from '../api/profiles';

interface Props {
  kind: 'barrier' | 'group';
  id: string;
}

/** For the question before a barrier or group is deleted: the permissions and profiles that name it. */
export function DependantsNotice({ kind, id }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const errorWords = useErrorWords();
  const { data, error } = useDependants(id);
  const names = useProfiles()
    .filter(({ targets }) => targets.includes(id))
    .map(({ name }) => name)
    .join(', ');
  if (error) return <Notice tone="warn">{errorWords(error)}</Notice>;
  if (!data) return <Text tone="soft">{t('dependants.checking')}</Text>;
  if (data.permissions + data.profiles === 0)
    return <Text tone="soft">{t('dependants.none')}</Text>;

  const profiles = t('dependants.profiles', { count: data.profiles });
  return (
    <Notice tone="warn">
      {t(`dependants.${kind}`, {
        permissions: t('count', { count: data.permissions }),
        profiles: names ? `${profiles} (${names})` : profiles,
      })}
    </Notice>
  );
}
