import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { instant } from '../../../domain/fields';
import { weeklyWindow } from '../../../domain/schedule';
import { Notice } from '../components/Notice';
import { useSiteTime } from '../hooks/time';
import type { FormHost, ShownField } from './formContext';
import { isRecord } from './merge';
import type { TheirChange } from './merge';

// The notice sits above Save, where it must leave room for the form.
const MOST_CHANGES = 4;
const MOST_ITEMS = 5;

function listed(items: string[]): string {
  return (
    items.slice(0, MOST_ITEMS).join(', ') +
    (items.length > MOST_ITEMS ? ', …' : '')
  );
}

/** Puts another user's change into words, or gives none for what the form does not show. */
function useChangeWords(
  shownFields: FormHost['shownFields'],
): (change: TheirChange) => string[] {
  const { t, i18n } = useTranslation();
  const time = useSiteTime();

  function wordsFor(value: unknown, field: ShownField | undefined): string {
    const option = field?.options?.find(each => each.value === value);
    if (option) return option.label;
    if ((value ?? '') === '') return t('meanwhile.empty');
    if (field?.options) return t('meanwhile.entry');
    if (typeof value === 'boolean')
      return t(value ? 'meanwhile.on' : 'meanwhile.off');
    const moment = instant.safeParse(value).data;
    if (moment) return time.full(moment);
    const window = weeklyWindow.safeParse(value).data;
    if (window)
      return `${time.weekday(window.day)} ${window.start}–${window.end}`;
    if (isRecord(value))
      return wordsFor(
        value.name ?? value.date ?? value.value ?? t('meanwhile.entry'),
        field,
      );
    return String(value);
  }

  return change => {
    const field = shownFields.get(change.path);
    const [root] = change.path.split('.');
    const logged = `history:activity.field.${root}`;
    const label = field?.label ?? (i18n.exists(logged) ? t(logged) : null);
    if (!label) return [];
    if (change.kind === 'value')
      return [
        t(change.overruled ? 'meanwhile.overruled' : 'meanwhile.now', {
          label,
          value: wordsFor(change.value, field),
        }),
      ];
    return (['added', 'removed'] as const)
      .filter(kind => change[kind].length > 0)
      .map(kind =>
        t(`meanwhile.${kind}`, {
          label,
          items: listed(change[kind].map(item => wordsFor(item, field))),
        }),
      );
  };
}

export function TheirChangesNotice({
  changes,
  shownFields,
}: {
  changes: TheirChange[];
  shownFields: FormHost['shownFields'];
}): ReactElement {
  const { t } = useTranslation();
  const sentences = changes.flatMap(useChangeWords(shownFields));
  const more = sentences.length - MOST_CHANGES;
  const lines = [
    t('meanwhile.title'),
    ...sentences.slice(0, MOST_CHANGES).map(each => `• ${each}`),
    ...(more > 0 ? [`• ${t('meanwhile.more', { more })}`] : []),
    t('meanwhile.saveAgain'),
  ];
  return (
    <Notice tone="warn">
      {sentences.length > 0 ? lines.join('\n') : t('meanwhile.elsewhere')}
    </Notice>
  );
}
