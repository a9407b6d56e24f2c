import { isDeepStrictEqual } from 'node:util';
import type { FieldChange } from '../../../domain/activity';

const SECRET_FIELD = /password|secret|hash|digest|token|key$/i;
const MAX_VALUE_LENGTH = 500;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function describe(value: unknown): string {
  if (Array.isArray(value)) return value.map(describe).join('; ');
  if (!isRecord(value)) return String(value);
  return Object.entries(value)
    .filter(([, each]) => each !== null && each !== undefined)
    .map(([field, each]) => `${field} ${describe(each)}`)
    .join(', ');
}

function shown(value: unknown): string | null {
  const text = value === null ? '' : describe(value);
  return text.length > MAX_VALUE_LENGTH
    ? `${text.slice(0, MAX_VALUE_LENGTH)}…`
    : text || null;
}

function without(list: unknown[], others: unknown[]): unknown[] {
  const known = new Set(others.map(describe));
  return list.filter(item => !known.has(describe(item)));
}

/** What differs, by dotted path. Of a list only the items removed and added; of a secret only that it changed. */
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
      if (isRecord(from) && isRecord(to))
        return changedFields(from, to, `${field}.`);
      if (Array.isArray(from) && Array.isArray(to)) {
        const [removed, added] = [
          shown(without(from, to)),
          shown(without(to, from)),
        ];
        return removed || added
          ? [{ field, from: removed, to: added, list: true }]
          : [];
      }
      return [{ field, from: shown(from), to: shown(to) }];
    },
  );
}
