/** Only what was edited, and the version that it was edited from, so that a form left open cannot undo another admin's change. */
export function changesTo(saved: object, values: object): object {
  const before = new Map<string, unknown>(Object.entries(saved));
  const changes = Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(before.get(key)),
    ),
  );
  return { ...changes, version: before.get('version') };
}
