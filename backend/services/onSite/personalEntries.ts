import { foldWords } from '../../../domain/access/search';
import type { Context } from '../../context';
import {
  entriesOfOrNoHolder,
  personsOf,
} from '../../database/queries/rollCalls';
import type { RollCallEntryRow } from '../../database/tables/rollCalls';
import type { DataSubject, PersonalRecords } from '../privacy/personalRecords';
import { describeEntry } from './entries';
import type { OnSite } from './onSite';
import type { RollCalls } from './rollCalls';
import { holderKey } from './sightings';

function isTheirName(typed: string, { query, blank }: DataSubject): boolean {
  return (
    blank(typed) !== typed ||
    (query.by === 'name' && foldWords(typed) === foldWords(query.value))
  );
}

/** A person's entries in roll calls. Who is on site is read from the history, and so follows an erasure. */
export function personalEntries(
  { db }: Context,
  { onSite, rollCalls }: { onSite: OnSite; rollCalls: RollCalls },
): PersonalRecords {
  async function entriesOf(subject: DataSubject): Promise<RollCallEntryRow[]> {
    const keys = (await personsOf(db, [...subject.holders])).map(holderKey);
    return (await entriesOfOrNoHolder(db, keys)).filter(
      ({ person, plate, holderName, lastSeenAt }) =>
        person === null
          ? holderName !== null && isTheirName(holderName, subject)
          : keys.includes(person) ||
            subject.owned({ key: person, value: plate }, lastSeenAt ?? 0),
    );
  }

  return {
    kind: 'rollCalls',
    find: async subject => ({
      // The staff who acted are other people.
      items: (await entriesOf(subject)).map(entry => {
        const {
          tickedBy: _by,
          letInBy: _letInBy,
          revision: _revision,
          ...theirs
        } = describeEntry(entry);
        return theirs;
      }),
      erase: () => rollCalls.erase(() => entriesOf(subject)),
    }),
    afterErasure: () => onSite.readAgain(),
  };
}
