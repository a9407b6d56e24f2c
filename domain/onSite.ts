import { z } from 'zod';
import { plateKey } from './access/credentials';
import { foldWords } from './access/search';
import { id, instant, line, pageOf, pageQuery } from './fields';

export const DEFAULT_ON_SITE_HOURS = 18;

/** Who somebody is, as far as the readers and the desk know. */
export const identity = z.object({
  /** Null for a vehicle or a tag that the desk let in without a permission. */
  holderName: z.string().nullable(),
  company: z.string().nullable(),
  plate: z.string().nullable(),
  /** The operator who opened for them at their last passage. */
  letInBy: z.string().nullable(),
});
export type Identity = z.infer<typeof identity>;

const personOnSite = identity.extend({
  /** The movement in which they were last seen. */
  id,
  permissionId: id.nullable(),
  barrierId: id,
  barrierName: z.string(),
  lastSeenAt: instant,
});
export type PersonOnSite = z.infer<typeof personOnSite>;

/** `not_set_up`: no barrier is marked `leavesSite`, so nobody is ever seen to leave. */
const onSiteState = z.enum(['on', 'not_set_up', 'off']);
export type OnSiteState = z.infer<typeof onSiteState>;

/** Why the readers' list may be wrong. */
export const listGaps = z.object({
  state: onSiteState,
  /** Somebody unseen for this long has probably left. */
  hours: z.number(),
  /** Passages out of the site in those hours that named nobody, such as over an exit loop. */
  unnamedExits: z.number(),
  /** Passages at their barriers are not known yet. */
  offlineHubs: z.array(z.string()),
});
export type ListGaps = z.infer<typeof listGaps>;

export const onSiteCount = listGaps.extend({
  /** Null unless the state is `on`. */
  count: z.number().nullable(),
});
export type OnSiteCount = z.infer<typeof onSiteCount>;

export const onSiteQuery = pageQuery.extend({
  /** The start of a word in a name or a company, or any part of a plate. */
  q: line(100).optional(),
});
export type OnSiteQuery = z.infer<typeof onSiteQuery>;

export const onSitePage = pageOf(personOnSite).extend(onSiteCount.shape);
export type OnSitePage = z.infer<typeof onSitePage>;

/** A person's words, folded once, since lists of thousands are sorted and searched by them. */
export interface ListingKeys {
  /** By company and then by name, with those of no company last. */
  order: string;
  words: string;
  plate: string;
}

export function listingKeysOf(who: Identity): ListingKeys {
  const company = foldWords(who.company ?? '');
  const name = foldWords(who.holderName ?? who.plate ?? '');
  return {
    order: `${who.company ? 0 : 1}${company}\t${name}`,
    words: ` ${name} ${company}`,
    plate: who.plate ? plateKey(who.plate) : '',
  };
}

export function inListOrder(
  { keys: { order: a } }: { keys: ListingKeys },
  { keys: { order: b } }: { keys: ListingKeys },
): number {
  return a === b ? 0 : a < b ? -1 : 1;
}

/** The words may come in any order. An empty text finds everybody. */
export function listingSearch(text = ''): (keys: ListingKeys) => boolean {
  if (!text.trim()) return () => true;
  const starts = foldWords(text)
    .split(' ')
    .map(word => ` ${word}`);
  const plate = plateKey(text);
  return keys =>
    starts.every(start => keys.words.includes(start)) ||
    (plate !== '' && keys.plate.includes(plate));
}
