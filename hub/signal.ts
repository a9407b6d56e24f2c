import type { Cancel, Clock } from '../domain/clock';

/** A value that a device reports. `null` means that it cannot be read at present. */
export class Signal<Value> {
  private readonly watchers = new Set<(value: Value | null) => void>();

  constructor(private current: Value | null = null) {}

  get value(): Value | null {
    return this.current;
  }

  set(value: Value | null): void {
    if (value === this.current) return;
    this.current = value;
    for (const watcher of [...this.watchers]) watcher(value);
  }

  watch(watcher: (value: Value | null) => void): Cancel {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  }
}

/** A first reading, and the loss of one, pass at once: only a change of level can be bounce. */
export function conditioned(
  raw: Signal<boolean>,
  { invert, debounceMs }: { invert: boolean; debounceMs: number },
  clock: Clock,
): Signal<boolean> {
  const level = (): boolean | null =>
    raw.value === null ? null : raw.value !== invert;
  const clean = new Signal(level());
  let cancel: Cancel | undefined;
  raw.watch(value => {
    cancel?.();
    if (value === null || clean.value === null || debounceMs === 0) {
      clean.set(level());
    } else {
      cancel = clock.after(debounceMs, () => clean.set(level()));
    }
  });
  return clean;
}

export function derived<From, To>(
  source: Signal<From>,
  convert: (value: From) => To,
): Signal<To> {
  const result = new Signal(
    source.value === null ? null : convert(source.value),
  );
  source.watch(value => result.set(value === null ? null : convert(value)));
  return result;
}
