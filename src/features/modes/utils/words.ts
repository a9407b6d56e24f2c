import type { TFunction } from 'i18next';
import type {
  SwitchIntent,
  TimedIntent,
} from '../../../../domain/policy/intent';
import { HOUR, MINUTE, SECOND } from '../../../../domain/time';
import type { Language } from '../../../../domain/vocabulary';
import { phrases } from '../../../../domain/words/phrases';
import type { SiteTime } from '../../../shared/utils/siteTimeFormat';

export interface Words {
  t: TFunction<'modes'>;
  time: SiteTime;
  language: Language;
}

export function stateWord({ t }: Words, on: boolean): string {
  return t(on ? 'state.on' : 'state.off');
}

/** "18 min 40 s": written as 18:40 it would read as a time of day. */
export function runningTime({ time }: Words, ms: number): string {
  const seconds = ms >= MINUTE && ms < HOUR ? ms % MINUTE : 0;
  return seconds >= SECOND
    ? `${time.duration(ms)} ${time.duration(seconds)}`
    : time.duration(ms);
}

export function fewNames({ t }: Words, names: readonly string[]): string {
  const distinct = [...new Set(names)];
  const shown = distinct.slice(0, 3).join(', ');
  const count = distinct.length - 3;
  return count > 0 ? t('andMore', { names: shown, count }) : shown;
}

export function whoAndWhen(
  { t, time }: Words,
  { by, note, since }: Omit<TimedIntent, 'until'>,
): string {
  const mark = [
    since && t('since', { time: time.moment(since) }),
    by && t('by', { name: by }),
  ]
    .filter(Boolean)
    .join(' ');
  return note ? `${mark}: ${note}` : mark;
}

function causeText(words: Words, intent: SwitchIntent): string {
  const { t, time } = words;
  const state = stateWord(words, intent.on);
  const { cause, since } = intent;
  switch (cause) {
    case 'user':
    case 'clock':
    case 'resume':
      return `${state} ${whoAndWhen(words, intent)}`.trim();
    case 'sunset':
    case 'sunrise':
    case 'timer':
      return since
        ? `${state} ${t(`cause.${cause}`, { time: time.moment(since) })}`
        : state;
    case 'night':
    case 'emergency':
    case 'lock':
      return phrases(state, t(`cause.${cause}`));
    case 'none':
      return state;
  }
}

/** A countdown in the last hour, and before that the time of day. */
export function nextChange(
  words: Words,
  { on, until }: Pick<SwitchIntent, 'on' | 'until'>,
  now: number,
): string | null {
  if (!until) return null;
  const { t, time } = words;
  const left = Date.parse(until) - now;
  const next = on ? 'off' : 'on';
  if (left <= HOUR) {
    return t(`next.${next}In`, { duration: runningTime(words, left) });
  }
  return left < 23 * HOUR
    ? t(`next.${next}At`, { time: time.time(until) })
    : t(`next.${next}Later`, { time: time.dateTime(until) });
}

/** "On since sunset, 16:21 · off at 08:14" */
export function switchText(
  words: Words,
  intent: SwitchIntent,
  now: number,
): string {
  return phrases(causeText(words, intent), nextChange(words, intent, now));
}
