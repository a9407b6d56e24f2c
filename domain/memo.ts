/** A cache for pure results. It starts afresh when full, so that it cannot grow for ever. */
export function memo<Key, Value>(
  limit: number,
): (key: Key, compute: () => Value) => Value {
  const known = new Map<Key, Value>();
  return (key, compute) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= limit) known.clear();
      value = compute();
      known.set(key, value);
    }
    return value;
  };
}
