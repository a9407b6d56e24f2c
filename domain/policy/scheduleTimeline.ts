import { memo } from '../memo';
import {
  scheduleMode,
  type ScheduleTimes,
  type ScheduleMode,
} from '../schedule';
import {
  dayAt,
  dayOfDate,
  instantOnDay,
  spanOnDay,
  weekdayOfDay,
  windowAt,
} from '../siteTime';
import { timelineOf, type Rule, type Timeline } from './timeline';

/** Two weeks and a margin: a clock change can swallow one week's only window. */
const SEARCH_DAYS = 17;

function ruleOf(schedule: ScheduleTimes): Omit<
  Rule<ScheduleMode>,
  'daysFrom'
> & {
  exceptionDays: number[];
} {
  const { timezone, windows } = schedule;
  const exceptions = new Map(
    schedule.exceptions.map(({ date, mode }) => [dayOfDate(date), mode]),
  );
  return {
    exceptionDays: [...exceptions.keys()],
    valueAt(time) {
      const exception = exceptions.get(dayAt(time, timezone));
      if (exception) return exception;
      const found = windowAt(windows, time, timezone);
      if (!found) return 'normally_closed';
      const { mode } = found.window;
      // An open window that an exception kept shut must not open at midnight for its last hours.
      const calledOff =
        mode === 'permanently_open' &&
        (exceptions.get(found.day) ?? mode) !== mode;
      return calledOff ? 'normally_closed' : mode;
    },
    edgesOf(day) {
      const weekday = weekdayOfDay(day);
      return windows
        .filter(window => window.day === weekday)
        .map(window => spanOnDay(day, window, timezone))
        .flatMap(({ start, end }) => [start, end])
        .concat(instantOnDay(day, 0, timezone));
    },
  };
}

function strictestOf(schedules: readonly ScheduleTimes[]): Rule<ScheduleMode> {
  const rules = schedules.map(ruleOf);
  return {
    valueAt(time) {
      const modes = rules.map(rule => rule.valueAt(time));
      return (
        scheduleMode.options.find(mode => modes.includes(mode)) ??
        'normally_closed'
      );
    },
    edgesOf: day => rules.flatMap(rule => rule.edgesOf(day)),
    // Away from exceptions every week is alike, so only the weeks beside them need a look.
    daysFrom(today, step) {
      const days = new Set<number>();
      for (const from of [today, ...rules.flatMap(r => r.exceptionDays)]) {
        for (let ahead = -2; ahead < SEARCH_DAYS; ahead++) {
          days.add(from + ahead * step);
        }
      }
      return [...days]
        .filter(day => (day - today) * step >= 0)
        .sort((one, other) => (one - other) * step);
    },
  };
}

const timelines = memo<string, Timeline<ScheduleMode>>(2000);
const serials = new WeakMap<ScheduleTimes, number>();
let lastSerial = 0;

/** An edit makes a new object, so identity tells the versions of a schedule apart. */
function serialOf(schedule: ScheduleTimes): number {
  const serial = serials.get(schedule) ?? ++lastSerial;
  serials.set(schedule, serial);
  return serial;
}

/** The strictest mode among the schedules, each read in its own zone. */
export function scheduleTimeline(
  schedules: readonly ScheduleTimes[],
): Timeline<ScheduleMode> {
  return timelines(schedules.map(serialOf).join(), () =>
    timelineOf(strictestOf(schedules)),
  );
}
