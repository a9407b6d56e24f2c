import type { Barrier } from '../../../../domain/barrier';
import { nightTimeline } from '../../../../domain/policy/nightTimeline';
import { DAY } from '../../../../domain/time';
import { labelOf, type Output } from './outputs';
import { fewNames, type Words } from './words';

/** Whether night decides, right now, if this barrier stands open. */
function holdTurnsOnNight({ night, intent, lock }: Barrier): boolean {
  return (
    night.suspendsOpenWindows &&
    lock === 'none' &&
    intent.scheduleMode === 'permanently_open' &&
    intent.windowSuspended === null &&
    intent.hold?.cause !== 'operator'
  );
}

function followsNow({ lock }: Barrier, output: Output): boolean {
  const forced =
    (lock !== 'none' && output.movesBarrier) ||
    (lock === 'emergency' && output.inEmergency !== 'keep');
  return output.followsNight && !forced;
}

/** What switching night on or off changes at these barriers, a sentence each. */
export function nightEffects(
  words: Words,
  barriers: readonly Barrier[],
  on: boolean,
): string[] {
  const changing = barriers.filter(
    each => each.intent.night.on !== on && each.link !== 'offline',
  );
  const affected = {
    barriers: changing.filter(holdTurnsOnNight).map(each => each.name),
    outputs: changing.flatMap(each =>
      each.outputs
        .filter(output => followsNow(each, output) && output.on !== on)
        .map(labelOf),
    ),
    relay: changing
      .filter(each => each.nightRelay.on !== null)
      .map(each => each.name),
    exit: changing.filter(each => each.night.manualExit).map(each => each.name),
  };
  return Object.entries(affected)
    .filter(([, names]) => names.length > 0)
    .map(([kind, names]) =>
      words.t(`effect.${kind}.${on ? 'on' : 'off'}`, {
        names: fewNames(words, names),
        count: new Set(names).size,
      }),
    );
}

/** What handing night back to its rule changes. */
export function resumeEffects(
  words: Words,
  barriers: readonly Barrier[],
  now: number,
): string[] {
  const ruleSays = (each: Barrier): boolean =>
    nightTimeline(each.night, each, words.time.zone)?.(now).value ?? false;
  return [true, false].flatMap(on =>
    nightEffects(
      words,
      barriers.filter(each => ruleSays(each) === on),
      on,
    ),
  );
}

/** How long night stays as a user switches it. */
export function overrideLasts(
  { t, time }: Words,
  barriers: readonly Barrier[],
  now: number,
): string {
  const ends = new Set(
    barriers.map(each => {
      const rule = nightTimeline(each.night, each, time.zone);
      return rule && Math.min(rule(now).until ?? Infinity, now + DAY);
    }),
  );
  const [end] = ends;
  if (ends.size > 1) return t('night.lastsEach');
  return end
    ? t('night.lastsUntil', { time: time.moment(end) })
    : t('night.stays');
}

/** "At night: open windows are suspended, Floodlight on." */
export function nightSummary(words: Words, barrier: Barrier): string {
  const { t } = words;
  const followers = barrier.outputs.filter(each => each.followsNight);
  const parts = [
    barrier.night.suspendsOpenWindows && t('night.does.suspends'),
    followers.length > 0 &&
      t('night.does.outputs', {
        names: fewNames(words, followers.map(labelOf)),
      }),
    barrier.night.manualExit && t('night.does.manualExit'),
    t('night.does.permissions'),
  ];
  return t('night.does.summary', { list: parts.filter(Boolean).join(', ') });
}
