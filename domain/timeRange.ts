import { dayBounds, type Span } from './siteTime';

const END_OF_TIME = 8.64e15;

/** A filter's `from` and `to`: a site date stands for its whole day, and an instant is included at either end. */
export function spanOf(
  { from, to }: { from?: string; to?: string },
  zone: string,
): Span {
  const boundsOf = (text: string): Span =>
    text.includes('T')
      ? { start: Date.parse(text), end: Date.parse(text) + 1 }
      : dayBounds(text, zone);
  return {
    start: from ? boundsOf(from).start : 0,
    end: to ? boundsOf(to).end : END_OF_TIME,
  };
}
