import { normaliseValue } from '../../domain/access/credentials';
import { asTyped } from '../../domain/text';
import { textAt } from '../fieldPath';
import { documentOf, timeOf, type Message } from './message';
import type { ReaderOf } from './settings';
import { Unreadable, type Sighting } from './sighting';

/** Shorter numbers are extensions, which must match whole. */
const SHORTEST_NATIONAL = 6;

/** The hub does not know the site's country, so a national number stands for itself under any country code. */
function isSameLine(first: string, second: string): boolean {
  const [ours = '', theirs = ''] = [first, second].map(number =>
    normaliseValue('phone', number).replace(/^00/, '+'),
  );
  const digitsOf = (number: string): string =>
    number.replace(/\D/g, '').replace(/^0+/, '');
  const isNationalFormOf = (national: string, full: string): boolean => {
    const digits = digitsOf(national);
    return (
      !national.startsWith('+') &&
      !full.startsWith('0') &&
      digits.length >= SHORTEST_NATIONAL &&
      new RegExp(`^\\d{1,3}0?${digits}$`).test(digitsOf(full))
    );
  };
  return (
    digitsOf(ours) === digitsOf(theirs) ||
    isNationalFormOf(ours, theirs) ||
    isNationalFormOf(theirs, ours)
  );
}

/** Phones add a capital and a full stop by themselves. */
function wordingOf(text: string): string {
  return asTyped(text)
    .toLowerCase()
    .replace(/[\s.!。]+/gu, ' ')
    .trim();
}

/** Where the request has a field "from", nothing else is parsed: an SMS that is itself JSON must not name its sender. */
function fieldsOf(message: Message): Partial<Record<string, string>> {
  if (message.fields.from !== undefined) return message.fields;
  const document = documentOf(message);
  return Object.fromEntries(
    ['from', 'to', 'text', 'id', 'time'].map(name => [
      name,
      textAt(document, name),
    ]),
  );
}

/** A call has no `text`. The backend reads the number, since only it knows the site's country. */
export function callsIn(
  message: Message,
  reader: ReaderOf<'phone'>,
): Sighting[] {
  const { from, to = '', text, id, time } = fieldsOf(message);
  if (from === undefined || from.length > 64)
    throw new Unreadable('it has no caller in the field "from"');
  if (reader.to && !isSameLine(to.slice(0, 64), reader.to)) return [];
  const asks =
    text === undefined
      ? reader.calls
      : reader.text.some(word => wordingOf(word) === wordingOf(text));
  if (!asks) return [];
  return [
    {
      method: text === undefined ? 'phone' : 'sms',
      // A "+" that the gateway did not encode arrives as a space.
      value: from.replace(/^ (?=[1-9])/, '+').trim() || null,
      id: id?.slice(0, 100),
      time: time === undefined ? undefined : timeOf(time),
    },
  ];
}
