/** The value at a dotted path such as `data.results.0.plate`; `*` stands for `index`. */
export function valueAt(document: unknown, path: string, index = 0): unknown {
  let value = document;
  for (const step of path.split('.')) {
    const key = step === '*' ? index : step;
    if (
      typeof value !== 'object' ||
      value === null ||
      !Object.hasOwn(value, key)
    )
      return undefined;
    value = (value as Record<string | number, unknown>)[key];
  }
  return value;
}

/** Only a plain value has a text. An integer too long for JSON to carry exactly has lost its last digits. */
export function textAt(
  document: unknown,
  path: string,
  index = 0,
): string | undefined {
  const value = valueAt(document, path, index);
  if (typeof value === 'string') return value.trim();
  const exact =
    typeof value === 'number' && Math.abs(value) <= Number.MAX_SAFE_INTEGER;
  return exact || typeof value === 'boolean' ? String(value) : undefined;
}
