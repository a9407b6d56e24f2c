import type { Message } from './message';
import type { ReaderOf } from './settings';
import { timeOf, Unreadable, type Sighting } from './sighting';

function digitsOf(number: string): string {
  return number.replace(/\D/g, '').replace(/^0+/, '');
}

/** A call has no `text`. The backend reads the number, since only it knows the site's country. */
export function callsIn(
  { fields }: Message,
  reader: ReaderOf<'phone'>,
): Sighting[] {
  const { from, to = '', text, id, time } = fields;
  if (from === undefined || from.length > 64)
    throw new Unreadable('it has no caller in the field "from"');
  if (reader.to && digitsOf(to) !== digitsOf(reader.to)) return [];
  const asks =
    text === undefined
      ? reader.calls
      : reader.text.some(
          word => word.toLowerCase() === text.trim().toLowerCase(),
        );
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
