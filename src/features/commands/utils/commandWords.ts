import type { TFunction } from 'i18next';
import type { CommandRun } from '../types';

/** Another maker's hub may give a reason of its own, which is shown as it came. */
export function commandReasonText(t: TFunction, reason: string | null): string {
  const code = reason ?? 'refused';
  return t([`commands:reason.${code}`, 'commands:otherReason'], {
    reason: code.replace(/_/g, ' '),
  });
}

export function failureTitle(t: TFunction, run: CommandRun): string {
  const outcome = run.reason === 'outcome_unknown' ? 'unknown' : run.status;
  return t(`commands:ended.${outcome}`, {
    action: t(`commands:action.${run.input.action}.word`),
  });
}
