import { setImmediate } from 'node:timers/promises';
import type { Check } from '../../../domain/access/checks';
import type { ActivityEntry } from '../../../domain/activity';
import type { ManualState } from '../../../domain/policy/manualState';
import type { Database } from '../../database';
import {
  distinctValues,
  NOTE_COLUMNS,
  replaceValue,
  rowsHolding,
  type NoteColumn,
} from '../../database/queries/notes';
import { rewriteNoteIn } from '../../delivery/compose';
import { withoutMentions, type Rewrite, type Signs } from './mentions';
import { portionsOf } from '../portions';
import { rewriteManualState } from './notesInMemory';

const TYPED_FIELDS = ['host', 'reason'];
const SIDES = ['from', 'to'] as const;

/** Rewrites the typed texts in a stored value. */
const REWRITERS: Record<
  NoteColumn['column'],
  (stored: string, note: Rewrite) => string
> = {
  note: (stored, note) => note(stored),
  host: (stored, note) => note(stored),
  reason: (stored, note) => note(stored),
  text: rewriteNoteIn,
  body: (stored, note) =>
    JSON.stringify(rewriteManualState(JSON.parse(stored) as ManualState, note)),
  checks: (stored, note) =>
    JSON.stringify(
      (JSON.parse(stored) as Check[]).map(check =>
        check.check === 'barrier_lock' && check.lockNote
          ? { ...check, lockNote: note(check.lockNote) }
          : check,
      ),
    ),
  detail(stored, note) {
    const detail = JSON.parse(stored) as Partial<ActivityEntry>;
    detail.note &&= note(detail.note);
    for (const change of detail.changes ?? []) {
      for (const side of TYPED_FIELDS.includes(change.field) ? SIDES : [])
        if (typeof change[side] === 'string') change[side] = note(change[side]);
      if (change.field !== 'credentials') continue;
      const credentials = [change.from, change.to].flat();
      for (const each of credentials as { value: string | null }[])
        each.value &&= note(each.value);
    }
    return JSON.stringify(detail);
  },
};

/** Where a person is mentioned in records that are not theirs. */
export interface Mentions {
  /** Each text once, however many records repeat it. */
  notes: string[];
  /** Those with an unsure sign, confirmed or not. */
  unsureNotes: string[];
  blank: Rewrite;
  places: { column: NoteColumn; replacements: Map<string, string> }[];
}

/** `own` are stored values that count as the person's records already. */
export async function findMentions(
  db: Database,
  { sure, unsure, confirmedNotes }: Signs,
  own: ReadonlySet<string | null>,
): Promise<Mentions> {
  const notes = new Set<string>();
  const unsureNotes = new Set<string>();
  const all = [...sure, ...unsure];
  const confirmed = new Set(confirmedNotes);
  const blank: Rewrite = text =>
    withoutMentions(text, confirmed.has(text) ? all : sure);
  const places: Mentions['places'] = [];
  for (const column of all.length > 0 ? NOTE_COLUMNS : []) {
    const replacements = new Map<string, string>();
    for (const portion of portionsOf(
      await distinctValues(db.longRead, column),
    )) {
      for (const stored of portion) {
        const blanked = REWRITERS[column.column](stored, text => {
          const withoutAny = withoutMentions(text, all);
          if (withoutAny === text) return text;
          const rest = blank(text);
          if (own.has(stored)) return rest;
          if (rest !== text) notes.add(text);
          if (withoutAny !== withoutMentions(text, sure)) unsureNotes.add(text);
          return rest;
        });
        if (blanked !== stored) replacements.set(stored, blanked);
      }
      await setImmediate();
    }
    places.push({ column, replacements });
  }
  return {
    notes: [...notes].sort(),
    unsureNotes: [...unsureNotes].sort(),
    blank,
    places,
  };
}

export async function eraseMentions(
  db: Database,
  { places }: Mentions,
): Promise<void> {
  for (const { column, replacements } of places) {
    for (const values of portionsOf([...replacements.keys()])) {
      const rows = await rowsHolding(db.longRead, column, values);
      for (const portion of portionsOf(rows)) {
        await db.commit(
          portion.map(row =>
            replaceValue(column, row, replacements.get(row.value) ?? row.value),
          ),
        );
      }
    }
  }
}
