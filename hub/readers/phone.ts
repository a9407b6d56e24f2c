import { normaliseValue } from '../../domain/access/credentials';
import { asTyped } from '../../domain/text';
import { textAt, valueAt } from '../fieldPath';
import { documentOf, isDocument, timeOf, type Message } from './message';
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

/** An SMS whose text was overlooked would pass for a call, and open whatever it says. */
function textIn(document: object): string | undefined {
  const text = textAt(document, 'text');
  if (text === undefined && (valueAt(document, 'text') ?? null) !== null)
    throw new Unreadable('its field "text" holds no text');
  return text;
}

/** Where the URL or a form has "from", the body gives only the text: an SMS that is itself JSON must not name its sender. */
function fieldsOf(message: Message): Partial<Record<string, string>> {
  const { fields, texts } = message;
  if (fields.from !== undefined) {
    const body = texts.find(
      text => text.trim() && !Object.values(fields).includes(text),
    );
    if (fields.text !== undefined || !body) return fields;
    const text = isDocument(body) ? textIn(documentOf(message)) : body;
    return { ...fields, text };
  }
  const document = documentOf(message);
  const [from, to, id, time] = ['from', 'to', 'id', 'time'].map(name =>
    textAt(document, name),
  );
  return { from, to, id, time, text: textIn(document) };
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
