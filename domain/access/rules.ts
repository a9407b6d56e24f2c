import type { WeeklyWindow } from '../schedule';
import { siteDateOf, windowAt } from '../siteTime';
import type { Check } from './checks';

/** Where and when someone may pass: a permission's own rule, or a profile. */
export interface Rule {
  /** The profile's name. A permission's own rule has none. */
  name?: string;
  targets: readonly string[];
  weeklyWindows: readonly WeeklyWindow[];
  onHolidays?: boolean;
}

export interface PlaceAndTime {
  at: number;
  timezone: string;
  barrierId: string;
  groups: readonly { id: string; name: string }[];
  /** The site's holiday calendar, as dates like `2027-12-25`. */
  holidays: ReadonlySet<string>;
}

function checksOfRule(
  { at, timezone, barrierId, groups, holidays }: PlaceAndTime,
  { name, targets, weeklyWindows, onHolidays }: Rule,
): Check[] {
  const open =
    weeklyWindows.length > 0 ? windowAt(weeklyWindows, at, timezone) : null;
  const direct = targets.includes(barrierId);
  const group = direct
    ? undefined
    : groups.find(({ id }) => targets.includes(id));

  const checks: Check[] = [
    {
      check: 'weekly_window',
      passed: weeklyWindows.length === 0 || open !== null,
      windows: open ? [open.window] : [...weeklyWindows],
    },
    {
      check: 'coverage',
      passed: direct || group !== undefined,
      groupName: group?.name ?? null,
    },
  ];
  if (name) checks.unshift({ check: 'profile', passed: true, name });
  if (onHolidays === false) {
    const passed = !holidays.has(siteDateOf(at, timezone));
    checks.push({ check: 'holiday', passed });
  }
  return checks;
}

/** A rule for another barrier explains least, and one that only a holiday stops explains most. */
const DISTANCE: Partial<Record<Check['check'], number>> = {
  coverage: 4,
  weekly_window: 2,
  holiday: 1,
};

function distanceOf(checks: readonly Check[]): number {
  return checks.reduce(
    (sum, { check, passed }) => sum + (passed ? 0 : (DISTANCE[check] ?? 0)),
    0,
  );
}

/**
 * One rule must cover both the barrier and the time: the hours of one never apply to the
 * barriers of another. Returns the checks of the first rule that admits, or else of the nearest.
 */
export function checksOfRules(
  attempt: PlaceAndTime,
  rules: readonly Rule[],
): Check[] {
  const [nearest] = rules
    .map(rule => checksOfRule(attempt, rule))
    .sort((one, other) => distanceOf(one) - distanceOf(other));
  return nearest ?? checksOfRule(attempt, { targets: [], weeklyWindows: [] });
}
