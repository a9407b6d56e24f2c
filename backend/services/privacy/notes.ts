import { setImmediate } from 'node:timers/promises';
import type { ActivityEntry } from '../../../domain/activity';
import type { Database } from '../../database';
import {
  distinctValues,
  NOTE_COLUMNS,
  replaceValue,
  rowsHolding,
  type NoteColumn,
} from '../../database/queries/notes';
import { packChecks, unpackChecks } from '../history/packedChecks';
import { withoutMentions } from './mentions';
import { portionsOf } from './portions';

type Rewrite = (text: string) => string;

/** Rewrites the typed texts in a stored value. */
const REWRITERS: Record<
  NoteColumn['column'],
  (stored: string, note: Rewrite) => string
> = {
  note: (stored, note) => note(stored),
  checks: (stored, note) =>
    packChecks(
      unpackChecks(stored).map(check =>
        check.check === 'barrier_lock' && check.lockNote
          ? { ...check, lockNote: note(check.lockNote) }
          : check,
      ),
    ),
  detail(stored, note) {
    const detail = JSON.parse(stored) as Partial<ActivityEntry>;
    detail.note &&= note(detail.note);
    // The only trace of a credential that was taken off a permission before it was ever read.
    for (const change of detail.changes ?? []) {
      if (change.field !== 'credentials') continue;
      change.from &&= note(change.from);
      change.to &&= note(change.to);
    }
    return JSON.stringify(detail);
  },
};

/** Where a person is mentioned in records that are not theirs. */
export interface Mentions {
  /** Each text once, however many records repeat it. */
  notes: string[];
  places: { column: NoteColumn; replacements: Map<string, string> }[];
}

/** `own` are stored values that count as the person's records already. */
export async function findMentions(
  db: Database,
  spellings: readonly string[],
  own: ReadonlySet<string | null>,
): Promise<Mentions> {
  const notes = new Set<string>();
  const places: Mentions['places'] = [];
  for (const column of spellings.length > 0 ? NOTE_COLUMNS : []) {
    const replacements = new Map<string, string>();
    for (const portion of portionsOf(
      await distinctValues(db.longRead, column),
    )) {
      for (const stored of portion) {
        const blanked = REWRITERS[column.column](stored, text => {
          const rest = withoutMentions(text, spellings);
          if (rest !== text && !own.has(stored)) notes.add(text);
          return rest;
        });
        if (blanked !== stored) replacements.set(stored, blanked);
      }
      await setImmediate();
    }
    places.push({ column, replacements });
  }
  return { notes: [...notes].sort(), places };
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
