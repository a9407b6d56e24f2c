import type { Check, CheckOf } from '../../../domain/access/checks';

/** Each check's stored letter, and the order of its facts. Stored rows depend on both: only ever append. */
const LAYOUTS: {
  [Name in Check['check']]: [string, ...(keyof CheckOf<Name>)[]];
} = {
  emergency_lock: ['e', 'lockName', 'drill'],
  attempts: ['a', 'blockedUntil'],
  credential: ['c', 'anyOfClass'],
  revocation: ['r', 'revoked'],
  validity: ['v', 'validFrom', 'validTo'],
  weekly_window: ['w', 'windows'],
  coverage: ['g', 'groupName'],
  vehicle_class: ['k', 'required', 'seen'],
  barrier_lock: ['l', 'lockedBy', 'lockNote'],
  operator: ['o', 'action'],
  hub: ['h'],
  delivery: ['d'],
};
const BY_LETTER = new Map(
  Object.entries(LAYOUTS).map(([check, [letter, ...fields]]) => [
    letter,
    { check, fields },
  ]),
);

/** A check is its letter, a capital if it failed, followed by its facts if it has any: about 70 bytes for a decision. */
export function packChecks(checks: readonly Check[]): string {
  return JSON.stringify(
    checks.map(check => {
      const [letter, ...fields] = LAYOUTS[check.check];
      const facts = fields.map(
        (field): unknown => Reflect.get(check, field) ?? null,
      );
      const mark = check.passed ? letter : letter.toUpperCase();
      return facts.every(fact => fact === null) ? mark : [mark, ...facts];
    }),
  );
}

export function unpackChecks(packed: string): Check[] {
  return (JSON.parse(packed) as (string | [string, ...unknown[]])[]).map(
    entry => {
      const [mark, ...facts] = typeof entry === 'string' ? [entry] : entry;
      const layout = BY_LETTER.get(mark.toLowerCase());
      if (!layout)
        throw new Error(`A movement has the unknown check "${mark}"`);
      const named = Object.fromEntries(
        layout.fields.map((field, index) => [field, facts[index] ?? null]),
      );
      return {
        check: layout.check,
        passed: mark === mark.toLowerCase(),
        ...named,
      } as Check;
    },
  );
}
