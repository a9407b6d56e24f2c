import type { TFunction } from 'i18next';
import type { ActivityEntry } from '../../../../domain/activity';
import { ANSWERED_LATE, DISMISSED } from '../../../../domain/command';
import { SECOND } from '../../../../domain/time';
import type { Language } from '../../../../domain/vocabulary';
import { describeAutomatic } from '../../../../domain/words/automatic';
import { phrases } from '../../../../domain/words/phrases';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';
import type { SiteTime } from '../../../shared/utils/siteTimeFormat';
import { commandReasonText } from '../../commands';
import type { MovementWords } from '../hooks/useMovementWords';

export interface ActivityWording {
  t: TFunction;
  time: SiteTime;
  language: Language;
  words: MovementWords;
  names: ReadonlyMap<string, string>;
}

export interface DescribedActivity {
  icon: IconName;
  tone: Tone;
  what: string;
  /** How it ended, or what caused it. */
  outcome?: string;
}

function command(
  {
    action,
    outputName,
    outputLabel,
    durationSeconds,
    drill,
    status,
    reason,
  }: ActivityEntry,
  { t, time }: ActivityWording,
): DescribedActivity {
  const output =
    outputName &&
    (t(`commands:reservedOutput.${outputName}`, { defaultValue: '' }) ||
      outputLabel ||
      outputName);
  const what = phrases(
    [t(`commands:action.${action}.word`), output].filter(Boolean).join(': '),
    durationSeconds && time.duration(durationSeconds * SECOND),
    drill && t('activity.drill'),
  );
  if (reason === DISMISSED)
    return {
      icon: 'check',
      tone: 'soft',
      what,
      outcome: t('activity.dismissed'),
    };
  if (status === 'done')
    return {
      icon: 'gesture-tap-button',
      tone: 'ok',
      what,
      outcome: phrases(
        t('activity.done'),
        reason === ANSWERED_LATE && t('commands:member.late'),
      ),
    };
  const outcome =
    status === 'timeout'
      ? t('activity.timeout')
      : t('activity.failed', { reason: commandReasonText(t, reason) });
  return { icon: 'gesture-tap-button', tone: 'warn', what, outcome };
}

export function describeActivity(
  entry: ActivityEntry,
  wording: ActivityWording,
): DescribedActivity {
  const { t } = wording;
  const { action } = entry;
  const subject = t(`activity.subject.${entry.subject}`, {
    defaultValue: entry.subject ?? '',
  });
  switch (entry.kind) {
    case 'command':
      return command(entry, wording);
    case 'automatic': {
      const { what, why } = describeAutomatic(entry, wording.language);
      return { icon: 'clock-outline', tone: 'soft', what, outcome: why };
    }
    case 'sign_in':
      return {
        icon: 'login',
        tone: action === 'signed_in' ? 'soft' : 'warn',
        what: t(`activity.action.${action}`),
      };
    case 'edit':
      return {
        icon: 'pencil-outline',
        tone: 'glow',
        what: t(`activity.action.${action}`, { subject }),
      };
    case 'export':
      if (action === 'viewed')
        return {
          icon: 'eye-outline',
          tone: 'soft',
          what: t('activity.action.viewed', { subject }),
        };
      return {
        icon: 'export-variant',
        tone: 'glow',
        what: t('activity.action.exported', {
          subject,
          format: action.toUpperCase(),
        }),
      };
  }
}
