import type { Identity, ListGaps } from '../onSite';
import {
  progressOf,
  type EntryStatus,
  type RollCallCounts,
  type RollCallEntry,
} from '../rollCall';
import type { Language } from '../vocabulary';

const en = {
  title: 'Roll call',
  drillTitle: 'Roll call (drill)',
  status: {
    missing: 'Missing',
    safe: 'Safe',
    left: 'Left',
    probably_left: 'Probably left',
  } satisfies Record<EntryStatus, string>,
  progress: (accounted: number, total: number): string =>
    `${accounted} of ${total} accounted for`,
  unnamed: 'Name unknown',
  letIn: (who: string, by: string): string => `${who}, let in by ${by}`,
  lastSeen: (where: string, at: string): string => `Last seen: ${where}, ${at}`,
  added: 'Added by hand',
  entered: 'Entered during the roll call',
  wentBackIn: 'Went back in after being ticked off',
  ticked: (by: string, at: string): string => `Ticked off by ${by}, ${at}`,
  off: 'The list of who is on site is turned off, so people must be added by hand.',
  notSetUp:
    'No barrier is marked as a way off the site, so those who have left are listed too.',
  unnamedExits: (count: number, hours: number): string =>
    `${count} ${count === 1 ? 'exit' : 'exits'} in the last ${hours} h named nobody, so some of these may have left.`,
  offlineHubs: (names: string): string =>
    `No link to ${names}: passages there are not known yet.`,
};

const de: typeof en = {
  title: 'Appell',
  drillTitle: 'Appell (Übung)',
  status: {
    missing: 'Vermisst',
    safe: 'Sicher',
    left: 'Gegangen',
    probably_left: 'Wohl gegangen',
  },
  progress: (accounted, total) => `${accounted} von ${total} geklärt`,
  unnamed: 'Name unbekannt',
  letIn: (who, by) => `${who}, eingelassen von ${by}`,
  lastSeen: (where, at) => `Zuletzt gesehen: ${where}, ${at}`,
  added: 'Von Hand ergänzt',
  entered: 'Während des Appells gekommen',
  wentBackIn: 'Nach dem Abhaken wieder hineingegangen',
  ticked: (by, at) => `Abgehakt von ${by}, ${at}`,
  off: 'Die Anwesenheitsliste ist ausgeschaltet. Personen müssen von Hand ergänzt werden.',
  notSetUp:
    'Keine Anlage ist als Ausgang des Geländes markiert. Die Liste enthält daher auch, wer gegangen ist.',
  unnamedExits: (count, hours) =>
    `Bei ${count} ${count === 1 ? 'Ausfahrt' : 'Ausfahrten'} der letzten ${hours} Std. wurde niemand erkannt. Manche sind also vielleicht schon gegangen.`,
  offlineHubs: names =>
    `Keine Verbindung zu ${names}: Durchgänge dort sind noch nicht bekannt.`,
};

export const ROLL_CALL_WORDS: Record<Language, typeof en> = { en, de };

export function rollCallTitle(drill: boolean, language: Language): string {
  return ROLL_CALL_WORDS[language][drill ? 'drillTitle' : 'title'];
}

export function progressLine(
  counts: RollCallCounts,
  language: Language,
): string {
  const { accounted, total } = progressOf(counts);
  return ROLL_CALL_WORDS[language].progress(accounted, total);
}

export function personName(
  { holderName, plate, letInBy }: Identity,
  language: Language,
): string {
  const words = ROLL_CALL_WORDS[language];
  const who = plate ?? words.unnamed;
  if (holderName) return plate ? `${holderName} · ${plate}` : holderName;
  return letInBy ? words.letIn(who, letInBy) : who;
}

/** How an entry came to be as it is. `shown` writes a time. */
export function entryRemarks(
  entry: RollCallEntry,
  language: Language,
  shown: (time: string) => string,
): string[] {
  const words = ROLL_CALL_WORDS[language];
  const { barrierName, lastSeenAt, tickedBy, tickedAt } = entry;
  return [
    barrierName && lastSeenAt && words.lastSeen(barrierName, shown(lastSeenAt)),
    entry.origin !== 'listed' && words[entry.origin],
    entry.wentBackIn && words.wentBackIn,
    tickedBy && tickedAt && words.ticked(tickedBy, shown(tickedAt)),
  ].filter(remark => typeof remark === 'string');
}

export function gapLines(
  { state, hours, unnamedExits, offlineHubs }: ListGaps,
  language: Language,
): string[] {
  const words = ROLL_CALL_WORDS[language];
  if (state === 'off') return [words.off];
  return [
    state === 'not_set_up' && words.notSetUp,
    unnamedExits > 0 && words.unnamedExits(unnamedExits, hours),
    offlineHubs.length > 0 && words.offlineHubs(offlineHubs.join(', ')),
  ].filter(line => typeof line === 'string');
}
