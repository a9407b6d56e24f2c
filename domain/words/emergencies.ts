import type {
  Emergency,
  EmergencyRecord,
  TimelineEntry,
  UnsecuredCause,
} from '../emergency';
import { capitalised } from '../text';
import type { Language } from '../vocabulary';
import { MOVEMENT_WORDS } from './movements';

interface EmergencyWords {
  lock: string;
  drill: string;
  partOf: (target: string) => string;
  panic: (barrier: string) => string;
  controller: (barrier: string) => string;
  afterDrill: (lockedBy: string, drillBy: string) => string;
  opened: string;
  moreOpenings: string;
  times: (count: number) => string;
  omitted: (count: number) => string;
  unrecorded: string;
  secured: string;
  notSecured: string;
  why: Record<UnsecuredCause, string>;
  entry: Record<TimelineEntry['kind'], string>;
}

export const EMERGENCY_WORDS: Record<Language, EmergencyWords> = {
  en: {
    lock: 'Emergency lock',
    drill: 'Emergency drill',
    partOf: target => `part of ${target}`,
    panic: barrier => `panic input at ${barrier}`,
    controller: barrier => `the controller of ${barrier}`,
    afterDrill: (by, drillBy) => `${by} (begun as a drill by ${drillBy})`,
    opened: 'Opened during the lock',
    moreOpenings:
      'Only the last openings are listed. The history has them all.',
    times: count => `last of ${count} times`,
    omitted: count => `Entries left out of this long timeline: ${count}.`,
    unrecorded:
      "The lock is in force, but not yet recorded. Free the server's disk: it is then stored, and can be released.",
    secured: 'Secured',
    notSecured: 'Not secured',
    why: {
      offline: 'Controller offline',
      no_answer: 'No answer from the controller',
      fire_input: 'Held open by the fire input',
      fault: 'Fault',
      forced_open: 'Forced open',
      standing_open: 'Open, and not closing',
      passage: 'Open for one passage',
      escape: 'Opened as an escape route',
      vehicle_on_loop: 'Vehicle on the loop, closes when clear',
      still_closing: 'Still closing',
      position_not_sensed: 'Locked, position not sensed',
      still_locked_on_site: 'Still locked on site',
    },
    entry: {
      locked: 'Locked',
      adopted: 'Found locked on site',
      asked_again: 'Asked again',
      widened: 'The rest locked too',
      made_real: 'No longer a drill',
      secured: 'Secured',
      unsecured: 'No longer secured',
      not_secured: 'Not secured',
      forced_open: 'Forced open',
      passage: 'One let through',
      note: 'Note',
      released: 'Released',
      released_on_site: "Released on the hub's machine",
    },
  },
  de: {
    lock: 'Notfallsperre',
    drill: 'Notfallsperre (Übung)',
    partOf: target => `Teil von ${target}`,
    panic: barrier => `Paniktaster an ${barrier}`,
    controller: barrier => `Steuerung von ${barrier}`,
    afterDrill: (by, drillBy) => `${by} (als Übung begonnen von ${drillBy})`,
    opened: 'Während der Sperre geöffnet',
    moreOpenings:
      'Nur die letzten Öffnungen sind aufgeführt. Der Verlauf enthält alle.',
    times: count => `letztes von ${count} Malen`,
    omitted: count =>
      `In diesem langen Ablauf ausgelassene Einträge: ${count}.`,
    unrecorded:
      'Die Sperre gilt, ist aber noch nicht gespeichert. Schaffen Sie Platz auf dem Server: Dann wird sie gespeichert und lässt sich aufheben.',
    secured: 'Gesichert',
    notSecured: 'Nicht gesichert',
    why: {
      offline: 'Steuerung offline',
      no_answer: 'Keine Antwort von der Steuerung',
      fire_input: 'Vom Brandmeldeeingang offen gehalten',
      fault: 'Störung',
      forced_open: 'Unbefugt geöffnet',
      standing_open: 'Offen und schließt nicht',
      passage: 'Für eine Durchfahrt geöffnet',
      escape: 'Als Fluchtweg geöffnet',
      vehicle_on_loop: 'Fahrzeug auf der Schleife, schließt danach',
      still_closing: 'Schließt noch',
      position_not_sensed: 'Gesperrt, Stellung nicht erfasst',
      still_locked_on_site: 'Vor Ort noch gesperrt',
    },
    entry: {
      locked: 'Gesperrt',
      adopted: 'Vor Ort gesperrt vorgefunden',
      asked_again: 'Erneut angefordert',
      widened: 'Auch der Rest gesperrt',
      made_real: 'Keine Übung mehr',
      secured: 'Gesichert',
      unsecured: 'Nicht mehr gesichert',
      not_secured: 'Nicht gesichert',
      forced_open: 'Unbefugt geöffnet',
      passage: 'Einmal durchgelassen',
      note: 'Notiz',
      released: 'Aufgehoben',
      released_on_site: 'Am Rechner des Hubs aufgehoben',
    },
  },
};

export function emergencyTitle(
  { name, drill, notLocked }: Pick<Emergency, 'name' | 'drill' | 'notLocked'>,
  language: Language,
): string {
  const words = EMERGENCY_WORDS[language];
  const what = notLocked.length > 0 ? words.partOf(name) : name;
  return `${words[drill ? 'drill' : 'lock']}: ${what}`;
}

export function lockedBy(
  { userId, startedBy, drillStartedBy, adopted }: Emergency,
  language: Language,
): string {
  const words = EMERGENCY_WORDS[language];
  const by = userId
    ? startedBy
    : words[adopted ? 'controller' : 'panic'](startedBy);
  return drillStartedBy ? words.afterDrill(by, drillStartedBy) : by;
}

export interface TimelineRow {
  at: string;
  kind: TimelineEntry['kind'] | 'attempt' | 'opening';
  what: string;
  detail: string;
}

/** An entry of these kinds names a barrier only when its panic input made it. */
const LOCKING: readonly TimelineEntry['kind'][] = [
  'locked',
  'asked_again',
  'widened',
  'made_real',
];

/** The record's entries, denied attempts and openings, as one list in time order. */
export function timelineRows(
  { timeline, attempts, openings }: EmergencyRecord,
  language: Language,
): TimelineRow[] {
  const words = EMERGENCY_WORDS[language];
  const { method, result, reason, outcome } = MOVEMENT_WORDS[language];
  const entries = timeline.map(
    ({ at, kind, barrierName, by, why, note, times }) =>
      barrierName && LOCKING.includes(kind)
        ? {
            at,
            kind,
            what: [words.entry[kind]],
            detail: [words.panic(barrierName)],
          }
        : {
            at,
            kind,
            what: [words.entry[kind], barrierName],
            detail: [
              by,
              why && words.why[why],
              note,
              times > 1 && words.times(times),
            ],
          },
  );
  const denials = attempts.map(attempt => ({
    at: attempt.at,
    kind: 'attempt' as const,
    what: [result.denied, attempt.barrierName],
    detail: [
      attempt.holderName,
      attempt.plate,
      attempt.userName,
      attempt.method && method[attempt.method],
    ],
  }));
  const granted = openings.map(opening => ({
    at: opening.at,
    kind: 'opening' as const,
    what: [words.opened, opening.barrierName],
    detail: [
      capitalised(reason[opening.reasonCode]),
      opening.holderName,
      opening.plate,
      opening.userName,
      opening.outcome && outcome[opening.outcome],
    ],
  }));
  return [...granted, ...entries, ...denials]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(row => ({
      ...row,
      what: row.what.filter(Boolean).join(': '),
      detail: row.detail.filter(Boolean).join(' · '),
    }));
}
