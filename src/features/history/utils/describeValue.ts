import type { PanicTarget } from '../../../../domain/barrier';
import { id } from '../../../../domain/fields';
import type { OutputSetup } from '../../../../domain/outputs';
import type { Place } from '../../../../domain/plan';
import { isSunEdge } from '../../../../domain/policy/nightTimeline';
import type { Schedule } from '../../../../domain/schedule';
import type { Severity } from '../../../../domain/vocabulary';
import { ALERT_WORDS } from '../../../../domain/words/alerts';
import { patternInWords, patternsOf } from '../../../shared/forms';
import type { ActivityWording } from './describeActivity';

// An edit's values are stored as data, so that each reader gets them in their own language.

type Describe<Value = never> = (
  value: Value,
  wording: ActivityWording,
) => string;

const MOST_LISTED = 12;

const wordUnder =
  (key: string): Describe<string> =>
  (value, { t }) =>
    t(`${key}.${value}`);

const moment: Describe<string> = (at, { time }) => time.full(at);

const nameOf: Describe<string> = (value, { t, names }) =>
  id.safeParse(value).success
    ? (names.get(value) ?? t('activity.deleted'))
    : value;

const nightEdge: Describe<string> = (edge, { t }) =>
  isSunEdge(edge) ? t(`modes:nightSetup.kind.${edge}`) : edge;

const panicTarget: Describe<PanicTarget> = (target, wording) =>
  'site' in target
    ? wording.t('common:wholeSite')
    : nameOf('groupId' in target ? target.groupId : target.barrierId, wording);

const percent: Describe<number> = share => `${Math.round(share * 100)}%`;

const place: Describe<Place> = ({ planId, x, y }, wording) =>
  `${nameOf(planId, wording)} (${percent(x, wording)}, ${percent(y, wording)})`;

const credential: Describe<{
  method: string;
  value: string | null;
  revoked: boolean;
}> = ({ method, value, revoked }, { t }) =>
  [t(`permissions:method.${method}`), value, revoked && t('activity.revoked')]
    .filter(Boolean)
    .join(' ');

const exception: Describe<Schedule['exceptions'][number]> = (
  { date, mode },
  { t, time },
) => `${time.calendarDate(date)} (${t(`schedules:mode.${mode}`)})`;

/** By subject and field; for a list, of one item. Any other value is shown as it was typed. */
const VALUES: Record<string, Describe | undefined> = {
  'apiKey.expiresAt': moment,
  'apiKey.role': wordUnder('common:role'),
  'barrier.controllerId': nameOf,
  'barrier.night.from': nightEdge,
  'barrier.night.to': nightEdge,
  'barrier.outputs': ({ label, name }: OutputSetup) => label ?? name,
  'barrier.outputs.icon': wordUnder('modes:outputSetup.icons'),
  'barrier.outputs.inEmergency': wordUnder('modes:outputSetup.emergency'),
  'barrier.outputs.kind': wordUnder('modes:outputSetup.kinds'),
  'barrier.panicTarget': panicTarget,
  'barrier.place': place,
  'barrier.place.planId': nameOf,
  'barrier.place.x': percent,
  'barrier.place.y': percent,
  'barrier.scheduleId': nameOf,
  'barrier.type': wordUnder('common:barrierType'),
  'block.credentials': credential,
  'block.until': moment,
  'group.barrierIds': nameOf,
  'group.scheduleId': nameOf,
  'holiday.date': (date: string, { time }) => time.calendarDate(date),
  'permission.credentials': credential,
  'permission.holderKind': wordUnder('permissions:kind'),
  'permission.targets': nameOf,
  'permission.validFrom': moment,
  'permission.validTo': moment,
  'permission.vehicleClass': (name: string, { words }) => words.classOf(name),
  'profile.targets': nameOf,
  'recipient.channel': wordUnder('alerts:form.channels'),
  'recipient.language': wordUnder('alerts:form.languages'),
  'recipient.severities': (severity: Severity, { language }) =>
    ALERT_WORDS[language].severity[severity],
  'schedule.exceptions': exception,
  'schedule.holidayMode': wordUnder('schedules:mode'),
  'user.role': wordUnder('common:role'),
  'webhook.events': wordUnder('integrations:webhooks.topic'),
};

const WINDOW_LISTS = [
  'permission.weeklyWindows',
  'profile.weeklyWindows',
  'schedule.windows',
];

function windowsInWords(
  windows: Schedule['windows'],
  { t, time }: ActivityWording,
): string[] {
  return patternsOf(windows).map(
    pattern =>
      patternInWords(pattern, time.weekday) +
      (pattern.mode ? ` (${t(`schedules:mode.${pattern.mode}`)})` : ''),
  );
}

/** `path` is the subject and the field, such as `barrier.night.from`. */
export function describeValue(
  path: string,
  value: unknown,
  wording: ActivityWording,
): string {
  const { t } = wording;
  if (value === null) return t('activity.nothing');
  if (typeof value === 'boolean') return t(`activity.${value}`);
  return VALUES[path]?.(value as never, wording) ?? String(value);
}

export function describeItems(
  path: string,
  items: readonly unknown[],
  wording: ActivityWording,
): string {
  const all = WINDOW_LISTS.includes(path)
    ? windowsInWords(items as Schedule['windows'], wording)
    : items.map(item => describeValue(path, item, wording));
  const names = all.slice(0, MOST_LISTED).join('; ');
  const count = all.length - MOST_LISTED;
  return count > 0 ? wording.t('modes:andMore', { names, count }) : names;
}
