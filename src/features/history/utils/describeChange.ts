import type { ActivityEntry, FieldChange } from '../../../../domain/activity';
import type { ActivityWording } from './describeActivity';
import { describeItems, describeValue } from './describeValue';

function describeChange(
  { subject, action }: ActivityEntry,
  { field, item, from, to }: FieldChange,
  wording: ActivityWording,
): string[] {
  const { t } = wording;
  const path = `${subject}.${field}`;
  const [first, ...inner] = field
    .split('.')
    .map(part => t(`activity.field.${part}`, { defaultValue: part }));
  const label = [item ?? first, ...inner].join(', ');

  if (Array.isArray(from) && Array.isArray(to)) {
    return Object.entries({ removed: from, added: to })
      .filter(([, items]) => items.length > 0)
      .map(([how, items]) =>
        t(`activity.${how}`, {
          field: label,
          items: describeItems(path, items, wording),
        }),
      );
  }
  if (from === null && to === null)
    return [t('activity.secretChanged', { field: label })];
  const shown = (value: unknown): string => describeValue(path, value, wording);
  if (action === 'created') return [`${label}: ${shown(to)}`];
  return [`${label}: ${shown(from)} → ${shown(to)}`];
}

/** What an edit changed, a line for each value. */
export function describeChanges(
  entry: ActivityEntry,
  wording: ActivityWording,
): string[] {
  return entry.changes.flatMap(change =>
    describeChange(entry, change, wording),
  );
}
