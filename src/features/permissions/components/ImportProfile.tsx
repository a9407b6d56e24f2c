import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { MissingChoices, SearchChoiceInput } from '../../../shared/forms';
import { useProfileList } from '../api/profiles';
import { useProfileOptions } from '../hooks/useProfileOptions';

interface Props {
  value: string | undefined;
  onChange: (profileId: string | undefined) => void;
}

/** None is chosen at first, as a profile gives access to everyone in the file. */
export function ImportProfile({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const profiles = useProfileOptions();
  if (useProfileList().data?.items.length === 0)
    return (
      <Notice
        tone="warn"
        action={{
          label: t('addProfile'),
          onPress: () => navigation.navigate('ProfileForm'),
        }}
      >
        {t('noProfiles')}
      </Notice>
    );
  return (
    <>
      <MissingChoices list="/profiles" />{' '}
      <SearchChoiceInput
        label={t('profile')}
        hint={t('profileHint')}
        options={[{ value: '', label: t('noProfile') }, ...profiles]}
        value={value ?? ''}
        onChange={id => onChange(id || undefined)}
      />
    </>
  );
}
