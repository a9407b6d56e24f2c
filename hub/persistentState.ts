import type { Cancel, Clock } from '../domain/clock';
import { SECOND } from '../domain/time';
import { causeOf, type Log } from './log';
import { Signal } from './signal';
import type { Store } from './store';

/** Kept until every channel has a policy again, so that a restart does not hide the loss. */
const LOST = 'lost';
/** Scrubbing waits for the disk, so it is done once for all that was removed within this time. */
const SCRUB_AFTER_MS = 5 * SECOND;

/** Gathers one tick's writes into one commit. A failing disk is a fault, and stops no barrier. */
export class PersistentState {
  readonly trouble = new Signal<string>();
  private wasLost: boolean;
  private cancelScrub: Cancel | undefined;
  private readonly atStart: Map<string, string>;
  private readonly unsaved = new Map<string, string | null>();

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly onWrite: () => void,
  ) {
    this.atStart = store.load();
    this.wasLost = Boolean(store.lost) || this.atStart.has(LOST);
    if (store.lost) this.keep(LOST, true);
    // A power cut may have come before the last run's scrub.
    this.scrubSoon();
  }

  /** Whether stored policies were lost, and have not all come again. */
  get lost(): boolean {
    return this.wasLost;
  }

  recovered(): void {
    this.wasLost = false;
    this.forget(LOST);
  }

  /** What the last run left under a key. It can be taken once. */
  recall<Value>(key: string): Value | undefined {
    const text = this.atStart.get(key);
    this.atStart.delete(key);
    return text === undefined ? undefined : (JSON.parse(text) as Value);
  }

  recallAll<Value>(prefix: string): Value[] {
    return [...this.atStart.keys()]
      .filter(key => key.startsWith(prefix))
      .map(key => this.recall(key) as Value);
  }

  keep(key: string, value: unknown): void {
    this.unsaved.set(key, JSON.stringify(value));
    this.onWrite();
  }

  forget(key: string): void {
    this.unsaved.set(key, null);
    this.scrubSoon();
    this.onWrite();
  }

  save(): void {
    if (this.unsaved.size === 0) return;
    try {
      this.store.commit(this.unsaved);
      this.unsaved.clear();
      this.trouble.set(null);
    } catch (error) {
      if (!this.trouble.value)
        this.log.warn(`Cannot write to disk: ${causeOf(error)}`);
      this.trouble.set('The hub cannot write to its disk');
    }
  }

  stop(): void {
    this.cancelScrub?.();
  }

  /** Delivered plates and numbers must not stay readable in the store's log. */
  private scrubSoon(): void {
    this.cancelScrub ??= this.clock.after(SCRUB_AFTER_MS, () => {
      this.cancelScrub = undefined;
      this.save();
      try {
        this.store.scrub();
        if (this.trouble.value) this.scrubSoon();
      } catch {
        this.scrubSoon();
      }
    });
  }
}
