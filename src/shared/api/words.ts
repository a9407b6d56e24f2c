import { useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { problemInWords } from '../../i18n';
import { ApiError } from './errors';
import { SessionContext } from './session';

export function useProblemWords(): (sentence: string) => string {
  const { language } = useTranslation().i18n;
  return useCallback(
    sentence => problemInWords(sentence, language),
    [language],
  );
}

export function useErrorWords(): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  const problemWords = useProblemWords();
  const kind = useContext(SessionContext)?.instance.kind;
  return useCallback(
    error => {
      if (!(error instanceof ApiError)) return t('errors.unexpected');
      if (error.code === 'unreachable' && kind === 'onprem') {
        return t('errors.unreachable_onprem');
      }
      const key = `common:errors.${error.code}`;
      const [problem] = Object.values(error.fields);
      const words =
        error.code === 'invalid_input' && problem
          ? problemWords(problem)
          : i18n.exists(key)
            ? t(key)
            : problemWords(error.message);
      const names = error.related.map(thing => thing.name).join(', ');
      return names ? `${words.replace(/\.$/, '')}: ${names}` : words;
    },
    [t, i18n, kind, problemWords],
  );
}
