import type { TFunction } from 'i18next';
import type { Barrier } from '../../../../domain/barrier';
import type { NightSetup } from '../../../../domain/night';
import { MANUAL_EXIT, NIGHT } from '../../../../domain/outputs';
import type {
  SwitchIntent,
  TimedIntent,
} from '../../../../domain/policy/intent';
import { isSunEdge } from '../../../../domain/policy/nightTimeline';
import { minutesOf } from '../../../../domain/siteTime';
import { HOUR, MINUTE, SECOND } from '../../../../domain/time';
import type { Language } from '../../../../domain/vocabulary';
import { phrases } from '../../../../domain/words/phrases';
import type { SiteTime } from '../../../shared/utils/siteTimeFormat';
import { isPassedOnFoot } from '../../commands';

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

/** "30 min before sunset", or a time of day. */
function edgeText(
  { t, time }: Words,
  night: NightSetup,
  end: 'from' | 'to',
): string {
  const edge = night[end];
  const offset = night[`${end}OffsetMinutes`];
  if (!isSunEdge(edge))
    return new Date((minutesOf(edge ?? '') + offset) * MINUTE)
      .toISOString()
      .slice(11, 16);
  const sun = t(`edge.${edge}`);
  if (offset === 0) return sun;
  const duration = time.duration(Math.abs(offset) * MINUTE);
  return t(offset < 0 ? 'edge.before' : 'edge.after', { duration, sun });
}

/** The rule that has taken a switch back from a user. */
function ruleText(
  words: Words,
  { night, outputs }: Barrier,
  name: string,
): string | false {
  const { t } = words;
  if (name === NIGHT)
    return (
      night.from !== null &&
      t('cause.nightRule', {
        from: edgeText(words, night, 'from'),
        to: edgeText(words, night, 'to'),
      })
    );
  const follows =
    name === MANUAL_EXIT
      ? night.manualExit
      : outputs.some(each => each.name === name && each.followsNight);
  return follows && t('cause.night');
}

function causeText(
  words: Words,
  barrier: Barrier,
  name: string,
  intent: SwitchIntent,
): string {
  const { t, time } = words;
  const state = stateWord(words, intent.on);
  const { cause, since } = intent;
  const when = since && { time: time.moment(since) };
  switch (cause) {
    case 'user':
    case 'clock':
      return `${state} ${whoAndWhen(words, intent)}`.trim();
    case 'resume':
    case 'timer':
      return phrases(
        when ? `${state} ${t(`cause.${cause}`, when)}` : state,
        ruleText(words, barrier, name),
      );
    case 'sunset':
    case 'sunrise': {
      const edge = edgeText(words, barrier.night, intent.on ? 'from' : 'to');
      return when ? `${state} ${t('cause.sun', { ...when, edge })}` : state;
    }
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
  barrier: Barrier,
  outputName: string,
  intent: SwitchIntent,
  now: number,
): string {
  return phrases(
    causeText(words, barrier, outputName, intent),
    nextChange(words, intent, now),
  );
}

/** The phrase variant for a barrier that people pass on foot. */
export function whoPasses(
  barrier: Pick<Barrier, 'type'> | undefined,
): 'onFoot' | undefined {
  return barrier && isPassedOnFoot(barrier.type) ? 'onFoot' : undefined;
}
