import type { Barrier } from '../../../../domain/barrier';
import type {
  SwitchIntent,
  TimedIntent,
} from '../../../../domain/policy/intent';
import { capitalised } from '../../../../domain/text';
import { EMERGENCY_WORDS } from '../../../../domain/words/emergencies';
import { phrases } from '../../../../domain/words/phrases';
import type { Tone } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/platform/Icon';
import { labelOf, MODE_ICONS, OUTPUT_ICONS } from './outputs';
import { relayCaveat } from './relayReport';
import { whoPasses, whoAndWhen, type Words } from './words';

export interface HandoverItem {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** The screen that has the button to undo it. */
  changedOn: 'SiteMap' | 'NightAndOutputs';
}

type Marked = Omit<TimedIntent, 'until'> & Partial<TimedIntent>;
export type Author = Pick<Marked, 'by' | 'note'>;
type Found = Omit<HandoverItem, 'changedOn'> | false | null;

function markText(words: Words, mark: Marked): string {
  const { t, time } = words;
  return phrases(
    whoAndWhen(words, mark),
    mark.until
      ? t('until', { time: time.moment(mark.until) })
      : t('handover.noEnd'),
  );
}

function barrierItems(
  words: Words,
  barrier: Barrier,
  emergencyBy: Author | undefined,
): Found[] {
  const { t, time } = words;
  const { emergency, intent, lastSeen, fault } = barrier;
  const offline = barrier.link === 'offline';
  const unconfirmed = !barrier.lockConfirmed && t('unconfirmed');
  return [
    emergency && {
      icon: 'shield-lock',
      tone: 'danger',
      title:
        EMERGENCY_WORDS[words.language][emergency.drill ? 'drill' : 'lock'],
      detail: phrases(
        markText(words, {
          by: null,
          note: null,
          ...emergencyBy,
          since: emergency.since,
        }),
        unconfirmed,
      ),
    },
    intent.locked && {
      icon: 'lock',
      tone: 'danger',
      title: t('handover.locked'),
      detail: phrases(markText(words, intent.locked), unconfirmed),
    },
    barrier.lock === 'none' &&
      !barrier.lockConfirmed && {
        icon: 'lock-alert',
        tone: 'danger',
        title: t('handover.stillLocked'),
        detail: t('handover.unlockUnconfirmed'),
      },
    !offline &&
      barrier.fire && {
        icon: 'fire',
        tone: 'danger',
        title: t('handover.fire'),
        detail: t('handover.fireOpens'),
      },
    offline && {
      icon: 'lan-disconnect',
      tone: 'warn',
      title: t('handover.offline'),
      detail: lastSeen
        ? t('since', { time: time.moment(lastSeen) })
        : t('handover.neverSeen'),
    },
    !offline &&
      fault !== null && {
        icon: 'alert',
        tone: 'warn',
        title: t('handover.fault'),
        detail: fault,
      },
    barrier.link === 'connected' &&
      barrier.sensed &&
      barrier.position === 'open' &&
      barrier.keptOpen === false && {
        icon: 'door-open',
        tone: 'warn',
        title: t('handover.standsOpen'),
        detail: t('handover.notHeld'),
      },
    intent.hold?.cause === 'operator' && {
      icon: 'boom-gate-up',
      tone: 'warn',
      title: t('handover.held'),
      detail: markText(words, intent.hold),
    },
  ];
}

/** Off by hand is only unusual where it overrides a rule. */
function isUnusual({ cause, on, overriding }: SwitchIntent): boolean {
  return overriding || (on && (cause === 'user' || cause === 'emergency'));
}

function modeItems(words: Words, barrier: Barrier): Found[] {
  const { t } = words;
  const { intent, nightRelay } = barrier;
  const switched = (
    icon: IconName,
    name: string,
    wish: SwitchIntent | undefined,
    relay: Barrier['nightRelay'] | null,
  ): Found => {
    if (!wish || !(isUnusual(wish) || relay?.mismatch)) return null;
    const caveat = relay && relayCaveat(words, barrier.link, relay, wish);
    return {
      icon,
      tone: caveat?.warns ? 'warn' : 'glow',
      title: caveat
        ? name
        : t(wish.on ? 'handover.on' : 'handover.off', { name }),
      detail: phrases(
        caveat?.text,
        wish.cause === 'emergency' && t('cause.emergency'),
        markText(words, wish),
      ),
    };
  };
  return [
    barrier.exitWaitingSince !== null && {
      icon: whoPasses(barrier) ? 'walk' : 'car',
      tone: 'warn',
      title: t('handover.waiting', { context: whoPasses(barrier) }),
      detail: t('since', { time: words.time.moment(barrier.exitWaitingSince) }),
    },
    intent.convoy && {
      icon: MODE_ICONS.convoy,
      tone: 'warn',
      title: t('convoy.title'),
      detail: markText(words, intent.convoy),
    },
    intent.windowSuspended && {
      icon: 'calendar-remove',
      tone: 'glow',
      title: t('handover.suspended'),
      detail: markText(words, intent.windowSuspended),
    },
    switched(
      MODE_ICONS.night,
      t('night.section'),
      intent.night,
      nightRelay.on === null ? null : nightRelay,
    ),
    switched(MODE_ICONS.manualExit, t('exit.title'), intent.manualExit, null),
    ...barrier.outputs.map(output =>
      switched(
        OUTPUT_ICONS[output.icon],
        labelOf(output),
        intent.outputs[output.name],
        output,
      ),
    ),
  ];
}

/** All that is not in its usual state at one barrier, the gravest first. */
export function handoverItems(
  words: Words,
  barrier: Barrier,
  emergencyBy: Author | undefined,
): HandoverItem[] {
  const on = (
    changedOn: HandoverItem['changedOn'],
    found: Found[],
  ): HandoverItem[] =>
    found.flatMap(item =>
      item ? { ...item, detail: capitalised(item.detail), changedOn } : [],
    );
  return [
    ...on('SiteMap', barrierItems(words, barrier, emergencyBy)),
    ...on('NightAndOutputs', modeItems(words, barrier)),
  ];
}
