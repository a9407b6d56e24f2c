import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../domain/vocabulary';
import { editPreferences } from '../../store/preferences';
import { useLanguage } from '../hooks/time';
import type { Option } from '../types/option';
import { ChoiceDialog } from './ChoiceDialog';
import { IconButton } from './RoundButton';
import { Segments } from './Segments';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGES: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
];

function choose(language: Language): void {
  editPreferences(() => ({ language }));
}

export function LanguageSegments(): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('language')}
      options={LANGUAGES}
      value={useLanguage()}
      onChange={choose}
    />
  );
}

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon="translate"
        label={t('language')}
        onPress={() => setChoosing(true)}
      />
      <ChoiceDialog
        visible={choosing}
        title={t('language')}
        options={LANGUAGES}
        selected={[useLanguage()]}
        onPick={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
