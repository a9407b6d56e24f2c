import { useTranslation } from 'react-i18next';
import type { Permission } from '../../../../domain/permission';
import type { Profile } from '../../../../domain/profile';
import type { WeeklyWindow } from '../../../../domain/schedule';
import { patternInWords, patternsOf } from '../../../shared/forms';
import {
  useBarrierOptions,
  useGroups,
  useSiteTime,
} from '../../../shared/hooks';
import { useProfiles } from '../api/profiles';
import { useTargetOptions } from './useTargetOptions';

type Access = Pick<Permission, 'targets' | 'profileIds'>;

interface AccessWords {
  targets: (ids: readonly string[]) => string;
  windows: (windows: readonly WeeklyWindow[]) => string;
  profilesOf: (access: Access) => Profile[];
  /** Its profiles by name, and then its own barriers and groups. */
  summary: (access: Access) => string;
  /** Every barrier that it reaches, by name. */
  gates: (access: Access) => string[];
  /** The weekly hours and holidays that narrow its validity, where every one of its rules has them. */
  limits: (access: Access & Pick<Permission, 'weeklyWindows'>) => string[];
}

/** Where and when a permission or a profile admits. */
export function useAccessWords(): AccessWords {
  const { t } = useTranslation('permissions');
  const { weekday } = useSiteTime();
  const options = useTargetOptions();
  const barriers = useBarrierOptions();
  const groups = useGroups();
  const profiles = useProfiles();

  const targetNames = (ids: readonly string[]): string[] =>
    options.filter(({ value }) => ids.includes(value)).map(each => each.label);
  const profilesOf = ({ profileIds }: Access): Profile[] =>
    profiles.filter(({ id }) => profileIds.includes(id));
  const patterns = (windows: readonly WeeklyWindow[]): string[] =>
    patternsOf(windows).map(pattern => patternInWords(pattern, weekday));

  return {
    profilesOf,
    targets: ids => targetNames(ids).join(', ') || t('none'),
    windows: windows => patterns(windows).join('\n') || t('anyTime'),
    limits: access => {
      const rules = [
        { ...access, onHolidays: true },
        ...profilesOf(access),
      ].filter(({ targets }) => targets.length > 0);
      if (rules.length === 0) return [];
      const hours = rules.map(({ weeklyWindows }) => patterns(weeklyWindows));
      return [
        ...(hours.every(each => each.length > 0) ? new Set(hours.flat()) : []),
        ...(rules.some(({ onHolidays }) => onHolidays)
          ? []
          : [t('profiles:notOnHolidays')]),
      ];
    },
    summary: access =>
      [
        ...profilesOf(access).map(({ name }) => name),
        ...targetNames(access.targets),
      ].join(', '),
    gates: access => {
      const ids = [access, ...profilesOf(access)]
        .flatMap(({ targets }) => targets)
        .flatMap(id => groups.find(each => each.id === id)?.barrierIds ?? id);
      return barriers
        .filter(({ value }) => ids.includes(value))
        .map(({ label }) => label);
    },
  };
}
