import { isDeepStrictEqual } from 'node:util';
import type { FieldChange } from '../../../domain/activity';

const SECRET_FIELD = /password|secret|hash|digest|token|key$/i;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isNamed(value: unknown): value is { name: string; label?: string } {
  return isRecord(value) && typeof value.name === 'string';
}

function without(list: unknown[], others: unknown[]): unknown[] {
  const identity = (item: unknown): string =>
    JSON.stringify(isNamed(item) ? item.name : item);
  const known = new Set(others.map(identity));
  return list.filter(item => !known.has(identity(item)));
}

/** The items removed and added, and what changed within one that kept its name, such as an output. */
function changedItems(
  field: string,
  before: unknown[],
  after: unknown[],
): FieldChange[] {
  const [from, to] = [without(before, after), without(after, before)];
  const within = after.filter(isNamed).flatMap(item => {
    const old = before.filter(isNamed).find(({ name }) => name === item.name);
    return changedFields(old ?? item, item, `${field}.`).map(change => ({
      ...change,
      item: item.label ?? item.name,
    }));
  });
  return from.length + to.length > 0
    ? [{ field, from, to }, ...within]
    : within;
}

/** What differs, by dotted path. Of a secret, only that it changed. */
export function changedFields(
  before: object,
  after: object,
  path = '',
): FieldChange[] {
  const [old, next] = [
    new Map<string, unknown>(Object.entries(before)),
    new Map<string, unknown>(Object.entries(after)),
  ];
  return [...new Set([...old.keys(), ...next.keys()])].flatMap(
    (key): FieldChange[] => {
      const [from, to, field] = [
        old.get(key) ?? null,
        next.get(key) ?? null,
        path + key,
      ];
      if (isDeepStrictEqual(from, to)) return [];
      if (SECRET_FIELD.test(key)) return [{ field, from: null, to: null }];
      if (Array.isArray(from) && Array.isArray(to))
        return changedItems(field, from, to);
      // An object of one field, such as a panic target, is a single value.
      if (isRecord(from) && isRecord(to) && Object.keys(to).length > 1)
        return changedFields(from, to, `${field}.`);
      return [{ field, from, to }];
    },
  );
}

/** The fields of a new record that say something, as changes from nothing. Secrets are left out. */
export function filledFields(record: object): FieldChange[] {
  return Object.entries(record).flatMap(([field, to]: [string, unknown]) => {
    const isEmpty = Array.isArray(to) ? to.length === 0 : !to;
    if (isEmpty || SECRET_FIELD.test(field)) return [];
    return { field, from: Array.isArray(to) ? [] : null, to };
  });
}
