import { causeOf, type Log } from './log';
import { Signal } from './signal';
import type { Store } from './store';

/** Gathers one tick's writes into one commit. A failing disk is a fault, and stops no barrier. */
export class PersistentState {
  readonly trouble = new Signal<string>();
  private readonly atStart: Map<string, string>;
  private readonly unsaved = new Map<string, string | null>();

  constructor(
    private readonly store: Store,
    private readonly log: Log,
    private readonly onWrite: () => void,
  ) {
    this.atStart = store.load();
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
}
