import type { HubPolicy } from '../../domain/hubMessages';
import type { PersistentState } from '../persistentState';

function endTimesOf(policy: HubPolicy | null): string[] {
  if (!policy) return [];
  const outputs = Object.values(policy.outputs).map(({ until }) => until);
  return [policy.holdOpenUntil, policy.convoyUntil, ...outputs].filter(
    until => until !== null,
  );
}

/**
 * The end times in a channel's policy that the hub has seen pass. A backend that was away at that moment, and
 * whose date was then set back, sends the same hold again; without this list the gate would open a second time.
 */
export class EndedTimes {
  private running: string[] = [];
  private ended: string[];

  constructor(
    private readonly key: string,
    private readonly persistent: PersistentState,
  ) {
    this.ended = persistent.recall<string[]>(key) ?? [];
  }

  has(until: string): boolean {
    return this.ended.includes(until);
  }

  /** A time that has left the policy is forgotten: the backend knows that it ended. */
  review(policy: HubPolicy | null, runs: (until: string) => boolean): void {
    const times = endTimesOf(policy);
    const running = times.filter(runs);
    const ended = times.filter(
      until =>
        this.has(until) ||
        (this.running.includes(until) && !running.includes(until)),
    );
    if (ended.join() !== this.ended.join())
      this.persistent.keep(this.key, ended);
    this.running = running;
    this.ended = ended;
  }
}
