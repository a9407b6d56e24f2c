import type { TFunction } from 'i18next';
import type { Barrier } from '../../../../domain/barrier';
import type { Language } from '../../../../domain/vocabulary';
import { EMERGENCY_WORDS } from '../../../../domain/words/emergencies';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';

export interface Reading {
  label: string;
  value: string;
  tone: Tone;
}

export interface Cause {
  icon: IconName;
  tone: Tone;
  text: string;
}

export interface Wording {
  t: TFunction;
  language: Language;
  /** A time in the site's zone, with its date unless it is today. */
  moment: (time: string) => string;
}

function positionFact(t: TFunction, barrier: Barrier, live: boolean): Reading {
  const label = t('fact.position');
  const word = t(`position.${barrier.position}`);
  if (barrier.position === 'unknown') {
    return { label, value: word, tone: 'warn' };
  }
  if (!live || barrier.link !== 'connected') {
    return { label: t('fact.lastPosition'), value: word, tone: 'soft' };
  }
  return {
    label: barrier.sensed ? label : t('fact.assumedPosition'),
    value: word,
    tone: barrier.position === 'closed' ? 'plain' : 'ok',
  };
}

/** Position, lock and link are independent, and the state word shows only one of them. */
export function factsOf(
  t: TFunction,
  barrier: Barrier,
  live: boolean,
): Reading[] {
  const link = live ? barrier.link : 'unknown';
  return [
    positionFact(t, barrier, live),
    {
      label: t('fact.lock'),
      value: t(`lock.${barrier.lock}`),
      tone: barrier.lock === 'none' ? 'plain' : 'danger',
    },
    {
      label: t('fact.link'),
      value: t(`link.${link}`),
      tone: link === 'connected' ? 'plain' : 'warn',
    },
  ];
}

function linkCause({ t, moment }: Wording, barrier: Barrier): Cause | null {
  if (barrier.link === 'connected') return null;
  const text = barrier.lastSeen
    ? t(`cause.${barrier.link}`, {
        position: t(`seenAs.${barrier.position}`),
        time: moment(barrier.lastSeen),
      })
    : t('cause.neverSeen');
  return { icon: 'lan-disconnect', tone: 'warn', text };
}

function emergencyCause(
  { t, language, moment }: Wording,
  barrier: Barrier,
  live: boolean,
): Cause | null {
  if (!barrier.emergency) return null;
  const { drill, since, secured, why } = barrier.emergency;
  const head = t(drill ? 'cause.drill' : 'cause.emergency', {
    time: moment(since),
  });
  const reason = EMERGENCY_WORDS[language].why[why ?? 'no_answer'];
  let tail = t('cause.notSecured', { reason });
  if (secured) tail = t(live ? 'cause.secured' : 'emergency:securedEarlier');
  else if (why === 'position_not_sensed') tail = reason;
  return { icon: 'shield-lock', tone: 'danger', text: `${head} ${tail}` };
}

function attributed(
  { t, moment }: Wording,
  key: string,
  mark: { by: string | null; note: string | null },
  time: string | null,
): string {
  const head = t(key, {
    context: mark.by ? 'by' : undefined,
    by: mark.by,
    time: time ? moment(time) : '',
  });
  return mark.note ? `${head}: ${mark.note}` : head;
}

/** What the hub has yet to do about an ordinary lock. */
function lockShortfall(barrier: Barrier): string | null {
  if (barrier.lock === 'emergency') return null;
  if (!barrier.lockConfirmed) return 'cause.notConfirmed';
  if (barrier.link !== 'connected' || barrier.position !== 'open') return null;
  return barrier.loopOccupied ? 'cause.openForVehicle' : 'cause.stillOpen';
}

function lockCause(wording: Wording, barrier: Barrier): Cause | null {
  const { t } = wording;
  const { locked } = barrier.intent;
  if (!locked) {
    const lingering =
      barrier.lock === 'none' && (barrier.lockOnSite ?? 'none') !== 'none';
    return lingering
      ? { icon: 'lock-alert', tone: 'warn', text: t('cause.stillLocked') }
      : null;
  }
  const head = attributed(wording, 'cause.locked', locked, locked.since);
  const shortfall = lockShortfall(barrier);
  const text = shortfall ? `${head}. ${t(shortfall)}` : head;
  return { icon: 'lock', tone: 'danger', text };
}

function holdCause(wording: Wording, barrier: Barrier): Cause | null {
  const { hold, windowSuspended } = barrier.intent;
  if (barrier.lock !== 'none') return null;
  const standing = hold ?? windowSuspended;
  if (!standing) return null;
  const kind = hold ? hold.cause : 'suspended';
  const key = `hold.${kind}.${standing.until ? 'until' : 'open'}`;
  return {
    icon: kind === 'operator' ? 'timer-outline' : 'calendar-clock',
    tone: 'glow',
    text: attributed(wording, key, standing, standing.until),
  };
}

function deviceCauses({ t }: Wording, barrier: Barrier): Cause[] {
  const causes: Cause[] = [];
  if (barrier.fire) {
    causes.push({ icon: 'fire', tone: 'danger', text: t('cause.fire') });
  }
  if (barrier.fault !== null) {
    const text = t('cause.fault', { fault: barrier.fault });
    causes.push({ icon: 'alert', tone: 'warn', text });
  } else if (barrier.position === 'unknown' && barrier.link === 'connected') {
    const text = t('cause.noPosition', { channel: barrier.channel });
    causes.push({ icon: 'alert', tone: 'warn', text });
  }
  return causes;
}

/** Why the barrier is as it is, gravest first. Empty when nothing is out of the ordinary. */
export function causesOf(
  wording: Wording,
  barrier: Barrier,
  live: boolean,
): Cause[] {
  return [
    emergencyCause(wording, barrier, live),
    linkCause(wording, barrier),
    ...deviceCauses(wording, barrier),
    lockCause(wording, barrier),
    holdCause(wording, barrier),
  ].filter(cause => cause !== null);
}
