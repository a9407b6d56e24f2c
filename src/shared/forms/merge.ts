/** One thing that another user changed while the form was open. */
export type TheirChange = { path: string } & (
  | { kind: 'value'; value: unknown; overruled: boolean }
  | { kind: 'list'; added: unknown[]; removed: unknown[] }
);

function same(one: unknown, other: unknown): boolean {
  return JSON.stringify(one ?? null) === JSON.stringify(other ?? null);
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** An item is known by its id, name or date, whichever it has, and else by all that it holds. */
function identityOf(item: unknown): string {
  const key = isRecord(item) && (item.id ?? item.name ?? item.date);
  return JSON.stringify(key || item);
}

function byIdentity(list: unknown[]): Map<string, unknown> {
  return new Map(list.map(item => [identityOf(item), item]));
}

/** Brings another user's changes into a form. Where both changed the same thing, the typing stays. */
export function merge<Values>(
  versions: Record<'opened' | 'mine' | 'theirs', Values>,
): { values: Values; changes: TheirChange[] } {
  const changes: TheirChange[] = [];

  function mergeLists(
    path: string,
    opened: unknown[],
    mine: unknown[],
    theirs: unknown[],
  ): unknown[] {
    const [before, own, now] = [
      byIdentity(opened),
      byIdentity(mine),
      byIdentity(theirs),
    ];
    const added = [...now].filter(([key]) => !before.has(key) && !own.has(key));
    const removed = [...before].filter(
      ([key]) => !now.has(key) && own.has(key),
    );
    if (added.length + removed.length > 0)
      changes.push({
        path,
        kind: 'list',
        added: added.map(([, item]) => item),
        removed: removed.map(([, item]) => item),
      });
    const kept = mine.flatMap((item, index) => {
      const key = identityOf(item);
      if (!now.has(key)) return before.has(key) ? [] : [item];
      return [mergeAt(`${path}.${index}`, before.get(key), item, now.get(key))];
    });
    return [...kept, ...added.map(([, item]) => item)];
  }

  function mergeAt(
    path: string,
    opened: unknown,
    mine: unknown,
    theirs: unknown,
  ): unknown {
    if (same(opened, theirs) || same(mine, theirs)) return mine;
    if (Array.isArray(opened) && Array.isArray(mine) && Array.isArray(theirs))
      return mergeLists(path, opened, mine, theirs);
    if (isRecord(opened) && isRecord(mine) && isRecord(theirs))
      return Object.fromEntries(
        Object.keys({ ...mine, ...theirs }).map(key => [
          key,
          mergeAt(
            path ? `${path}.${key}` : key,
            opened[key],
            mine[key],
            theirs[key],
          ),
        ]),
      );
    const overruled = !same(opened, mine);
    changes.push({ path, kind: 'value', value: theirs, overruled });
    return overruled ? mine : theirs;
  }

  const { opened, mine, theirs } = versions;
  return { values: mergeAt('', opened, mine, theirs) as Values, changes };
}
