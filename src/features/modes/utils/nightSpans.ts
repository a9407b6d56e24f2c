import type { NightSetup } from '../../../../domain/night';
import type { SwitchIntent } from '../../../../domain/policy/intent';
import { nightTimeline } from '../../../../domain/policy/nightTimeline';
import type { Place } from '../../../../domain/policy/sun';
import {
  clockTimeOf,
  covers,
  dayAt,
  instantOnDay,
  minutesOf,
  type Span,
} from '../../../../domain/siteTime';
import { fromIso } from '../../../../domain/time';

const QUARTER_MINUTES = 6 * 60;

/** Five marks six hours apart, from the last one passed, so that most of the strip lies ahead. */
export function stripMarks(now: number, zone: string): number[] {
  const quarter = Math.floor(
    minutesOf(clockTimeOf(now, zone)) / QUARTER_MINUTES,
  );
  return [0, 1, 2, 3, 4].map(index =>
    instantOnDay(dayAt(now, zone), (quarter + index) * QUARTER_MINUTES, zone),
  );
}

/** When night is on within a range: by its rule, but where a user has switched it. */
export function nightSpans(
  barrier: Place & { night: NightSetup },
  intent: SwitchIntent | undefined,
  range: Span,
  zone: string,
): Span[] {
  const rule = nightTimeline(barrier.night, barrier, zone);
  const byHand =
    intent?.cause === 'user'
      ? {
          on: intent.on,
          start: fromIso(intent.since) ?? -Infinity,
          end: fromIso(intent.overrideUntil) ?? Infinity,
        }
      : null;
  const spans: Span[] = [];
  for (let start = range.start; start < range.end;) {
    const automatic = rule?.(start);
    let on = automatic?.value ?? false;
    let end = automatic?.until ?? Infinity;
    if (byHand && covers(byHand, start)) ({ on, end } = byHand);
    else if (byHand && start < byHand.start) end = Math.min(end, byHand.start);
    end = Math.min(end, range.end);
    const last = spans[spans.length - 1];
    if (on && last?.end === start) last.end = end;
    else if (on) spans.push({ start, end });
    start = end;
  }
  return spans;
}
