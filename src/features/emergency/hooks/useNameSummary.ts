import { useTranslation } from 'react-i18next';

export const ALL_NAMED_UP_TO = 3;

/** "North gate, Fuel yard and 2 more". */
export function useNameSummary(): (
  things: readonly { name: string }[],
) => string {
  const { t } = useTranslation('emergency');
  return things => {
    const named =
      things.length > ALL_NAMED_UP_TO
        ? things.slice(0, ALL_NAMED_UP_TO - 1)
        : things;
    const names = named.map(thing => thing.name).join(', ');
    return named.length < things.length
      ? t('andMore', { names, count: things.length - named.length })
      : names;
  };
}
