import { useTranslation } from 'react-i18next';
import { alertTitle } from '../../../../domain/words/alerts';
import { phrases } from '../../../../domain/words/phrases';
import { useLanguage } from '../../../shared/hooks';
import type { Need } from '../../../store/desk';
import { useBarrier } from '../../../store/site';

/** What a card is about, in the few words that point to it from another card. */
export function useNeedTitle(need: Need | undefined): string | undefined {
  const { t } = useTranslation('desk');
  const language = useLanguage();
  const exit = useBarrier(need?.kind === 'exit' ? need.barrierId : undefined);
  switch (need?.kind) {
    case undefined:
      return undefined;
    case 'denial':
      return t('short.denial', { name: need.denial.movement.barrierName });
    case 'exit':
      return t('short.exit', { name: exit?.name });
    case 'alert':
      return phrases(alertTitle(need.alert, language), need.alert.name);
    case 'command':
    case 'commands':
      return t('short.command');
  }
}
