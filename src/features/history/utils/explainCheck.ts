import type { TFunction } from 'i18next';
import type { Check, CheckOf } from '../../../../domain/access/checks';
import {
  credentialMethodOf,
  isSecret,
} from '../../../../domain/access/credentials';
import type { AccessAnswer, Movement } from '../../../../domain/movement';
import { phrases } from '../../../../domain/words/phrases';
import { patternInWords, patternsOf } from '../../../shared/forms';
import { dateTimeFrom } from '../../../shared/utils/dateTimeFrom';
import type { SiteTime } from '../../../shared/utils/siteTimeFormat';
import type { MovementWords } from '../hooks/useMovementWords';

/** A recorded movement, or the answer to "Would this get in?". */
export type Explained = Omit<AccessAnswer, 'method' | 'result'> &
  Pick<Movement, 'method'> &
  Partial<Pick<Movement, 'userName'>>;

export interface Wording {
  t: TFunction;
  time: SiteTime;
  words: MovementWords;
}

function validity(
  { validFrom, validTo, passed }: CheckOf<'validity'>,
  { at }: Explained,
  { t, time }: Wording,
): string {
  const facts = (end: string): Record<string, string> => ({
    date: dateTimeFrom(Date.parse(at), end, time),
    gap: time.duration(Math.abs(Date.parse(end) - Date.parse(at))),
  });
  if (passed)
    return validTo
      ? t('check.validity.until', facts(validTo))
      : t('check.validity.since', facts(validFrom));
  return validTo && at >= validTo
    ? t('check.validity.ended', facts(validTo))
    : t('check.validity.starts', facts(validFrom));
}

function credential(
  { anyOfClass, passed }: CheckOf<'credential'>,
  movement: Explained,
  { t, words }: Wording,
): string {
  const { method, reading, vehicleClass } = movement;
  const kind = method && credentialMethodOf(method);
  if (anyOfClass)
    return t('check.credential.anyOfClass', {
      name: words.classOf(anyOfClass),
    });
  if (kind && isSecret(kind)) return t(`check.credential.${kind}`);
  if (reading)
    return t('check.credential.readAs', {
      method: method && words.method[method],
      reading,
    });
  if (vehicleClass)
    return t('check.vehicle_class.seen', { seen: words.classOf(vehicleClass) });
  return t(passed ? 'check.credential.matched' : 'check.credential.unmatched', {
    method: method && words.method[method],
  });
}

/** The facts behind a check, in one line. */
export function factsOf(
  check: Check,
  movement: Explained,
  wording: Wording,
): string | null {
  const { t, time, words } = wording;
  switch (check.check) {
    case 'emergency_lock':
      return (
        check.lockName &&
        t(`check.emergency_lock.${check.drill ? 'drill' : 'on'}`, {
          name: check.lockName,
        })
      );
    case 'attempts':
      return (
        check.blockedUntil &&
        t('check.attempts.until', { time: time.seconds(check.blockedUntil) })
      );
    case 'block':
      return check.until
        ? t('check.block.until', {
            date: dateTimeFrom(Date.parse(movement.at), check.until, time),
          })
        : t('check.block.untilLifted');
    case 'profile':
      return check.name;
    case 'holiday':
      return t('check.holiday.rule');
    case 'entries':
      return t('check.entries.used', {
        used: check.used,
        most: check.maxEntries,
      });
    case 'copy':
      return t(`check.copy.${check.state}`);
    case 'controller':
      return t(`check.controller.${check.state}`);
    case 'credential':
      return credential(check, movement, wording);
    case 'revocation':
      if (check.revoked) return t(`check.revocation.${check.revoked}`);
      return (
        movement.holderName &&
        t('check.revocation.of', { name: movement.holderName })
      );
    case 'validity':
      return validity(check, movement, wording);
    case 'weekly_window':
      if (check.windows.length === 0) return t('check.weekly_window.anyTime');
      return t(
        check.passed
          ? 'check.weekly_window.within'
          : 'check.weekly_window.only',
        {
          windows: patternsOf(check.windows)
            .map(pattern => patternInWords(pattern, time.weekday))
            .join('; '),
        },
      );
    case 'coverage':
      if (check.groupName)
        return t('check.coverage.group', { name: check.groupName });
      if (!check.passed)
        return t('check.coverage.missing', { name: movement.barrierName });
      return t(
        movement.checks.some(each => each.check === 'profile')
          ? 'check.coverage.profile'
          : 'check.coverage.direct',
        { name: movement.barrierName },
      );
    case 'vehicle_class':
      return phrases(
        check.required &&
          t('check.vehicle_class.required', {
            required: words.classOf(check.required),
          }),
        check.seen
          ? t('check.vehicle_class.seen', { seen: words.classOf(check.seen) })
          : t('check.vehicle_class.unseen'),
      );
    case 'barrier_lock':
      return (
        [
          check.lockedBy &&
            t('check.barrier_lock.by', { name: check.lockedBy }),
          check.lockNote,
        ]
          .filter(Boolean)
          .join(': ') || null
      );
    case 'operator':
      return phrases(
        t(`commands:action.${check.action}.word`),
        movement.userName,
      );
    case 'hub':
    case 'delivery': {
      // The movement's own reason is that of the failed delivery, where there was one.
      const grantedAs = movement.checks.find(
        each => each.check === 'delivery',
      )?.grantedAs;
      const reason =
        (check.check === 'hub' && grantedAs) || movement.reasonCode;
      return t(`onSite.${reason}`, { defaultValue: words.reason[reason] });
    }
  }
}
