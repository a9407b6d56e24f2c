import type { Alert, AlertCode, AlertFacts } from '../alert';
import type { ReaderProblem } from '../channelHealth';
import type { EventCounts } from '../hubMessages';
import type { Language, Position, Severity } from '../vocabulary';
import { EMERGENCY_WORDS } from './emergencies';

interface AlertWords {
  severity: Record<Severity, string>;
  title: Record<AlertCode, string>;
  /** Follows the name of the barrier, the locked target or the site. */
  detail: Record<AlertCode, string>;
  lastSeen: Record<Position, string>;
  dropped: Record<keyof EventCounts | 'from' | 'to', string>;
  readerCause: Record<ReaderProblem['cause'], string>;
  forcedUnlocked: string;
  drill: string;
  by: string;
  note: string;
  controller: string;
  serial: string;
  firmware: string;
  more: (count: number) => string;
  times: (count: number) => string;
  unacknowledged: string;
  panic: { locked: string; lockedNothing: string };
  dataFrom: (time: string) => string;
  jump: (from: string, to: string) => string;
}

export const ALERT_WORDS: Record<Language, AlertWords> = {
  en: {
    severity: { critical: 'Critical', warning: 'Warning', info: 'Info' },
    title: {
      emergency_lock: 'Emergency lock',
      not_secured: 'Not secured',
      fault: 'Fault',
      fire_input: 'Fire input',
      forced_open: 'Forced open',
      panic: 'Panic input',
      controller_offline: 'Controller offline',
      left_open: 'Left open',
      loop_stuck: 'Loop stuck',
      output_mismatch: 'Output not switched',
      reader_skipped: 'Reader not working',
      keypad_blocked: 'Keypad blocked',
      blocked_credential: 'Blocked credential',
      revoked_passage: 'Revoked credential let through',
      history_incomplete: 'History incomplete',
      credential_held_twice: 'Credential held twice',
      restored: 'Restored from a back-up',
      date_jumped: 'The date has jumped',
      webhook_failing: 'Webhook failing',
      emergency_released: 'All clear',
      test: 'Test alert',
    },
    detail: {
      emergency_lock: 'access is denied until the lock is released',
      not_secured: 'not confirmed shut under the emergency lock',
      fault: 'position unknown',
      fire_input: 'the fire input is active and overrides every lock',
      forced_open: 'opened while locked',
      panic: 'the panic input was triggered',
      controller_offline: 'no contact for over 60 seconds',
      left_open: 'still open, though it should have shut',
      loop_stuck: 'the loop has been occupied for 10 minutes',
      output_mismatch: 'relay not in the requested state',
      reader_skipped: "the hub keeps skipping a reader's messages",
      keypad_blocked: 'too many wrong PINs',
      blocked_credential: 'a blocked credential was presented and denied',
      revoked_passage:
        'a hub with no link opened for a credential that had been revoked or blocked meanwhile',
      history_incomplete:
        'the hub ran out of room in an outage and dropped events',
      credential_held_twice:
        'two permissions now have the same plate or tag; revoke one',
      restored:
        'later changes are lost, so repeat every revocation, lock and removal of a user since the back-up. API keys and webhooks are off until an admin switches them on',
      date_jumped:
        "the server's date has jumped, or it was off for long. Old records are kept until an admin confirms the date, or for a day",
      webhook_failing: 'events are not reaching another system',
      emergency_released: 'this emergency lock was released',
      test: 'this is only a test',
    },
    lastSeen: {
      open: 'last seen open',
      closed: 'last seen closed',
      opening: 'last seen opening',
      closing: 'last seen closing',
      unknown: 'last position unknown',
    },
    dropped: {
      passages: 'passages',
      denials: 'denials',
      alarms: 'alarms',
      from: 'from',
      to: 'until',
    },
    readerCause: {
      unreadable: 'unreadable',
      stale: 'wrong time',
      unauthorised: 'wrong secret',
    },
    forcedUnlocked: 'opened, and nobody had asked for it',
    drill: 'DRILL',
    by: 'By',
    note: 'Note',
    controller: 'Controller',
    serial: 'serial',
    firmware: 'firmware',
    more: count => `and ${count} more`,
    times: count => `${count} times`,
    unacknowledged: 'Nobody has acknowledged this alert',
    panic: {
      locked: 'it started an emergency lock',
      lockedNothing: 'it locked nothing',
    },
    dataFrom: time => `the data is from ${time}`,
    jump: (from, to) => `from ${from} to ${to}`,
  },
  de: {
    severity: { critical: 'Kritisch', warning: 'Warnung', info: 'Info' },
    title: {
      emergency_lock: 'Notfallsperre',
      not_secured: 'Nicht gesichert',
      fault: 'Störung',
      fire_input: 'Brandmeldeeingang',
      forced_open: 'Unbefugt geöffnet',
      panic: 'Panikeingang',
      controller_offline: 'Steuerung offline',
      left_open: 'Steht offen',
      loop_stuck: 'Schleife dauerbelegt',
      output_mismatch: 'Ausgang nicht geschaltet',
      reader_skipped: 'Leser gestört',
      keypad_blocked: 'Tastenfeld gesperrt',
      blocked_credential: 'Gesperrtes Zugangsmittel',
      revoked_passage: 'Widerrufenes Zugangsmittel durchgelassen',
      history_incomplete: 'Verlauf unvollständig',
      credential_held_twice: 'Zugangsmittel doppelt vergeben',
      restored: 'Aus einer Sicherung wiederhergestellt',
      date_jumped: 'Datumssprung',
      webhook_failing: 'Webhook gestört',
      emergency_released: 'Entwarnung',
      test: 'Testalarm',
    },
    detail: {
      emergency_lock: 'kein Zutritt, bis die Sperre aufgehoben wird',
      not_secured: 'trotz Notfallsperre nicht als geschlossen bestätigt',
      fault: 'Position unbekannt',
      fire_input: 'der Brandmeldeeingang ist aktiv und geht jeder Sperre vor',
      forced_open: 'wurde geöffnet, obwohl eine Sperre gilt',
      panic: 'der Panikeingang wurde ausgelöst',
      controller_offline: 'seit über 60 Sekunden kein Kontakt',
      left_open: 'noch offen, obwohl die Anlage geschlossen sein sollte',
      loop_stuck: 'die Schleife ist seit 10 Minuten belegt',
      output_mismatch: 'Relais nicht im verlangten Zustand',
      reader_skipped: 'der Hub verwirft immer wieder Meldungen eines Lesers',
      keypad_blocked: 'zu viele falsche PINs',
      blocked_credential:
        'ein Zugangsmittel von der Sperrliste wurde abgewiesen',
      revoked_passage:
        'ein Hub ohne Verbindung hat für ein Zugangsmittel geöffnet, das inzwischen widerrufen oder gesperrt war',
      history_incomplete:
        'der Hub hatte während eines Ausfalls keinen Platz mehr und hat Ereignisse verworfen',
      credential_held_twice:
        'zwei Berechtigungen haben jetzt dasselbe Kennzeichen oder denselben Transponder; widerrufen Sie eine',
      restored:
        'spätere Änderungen fehlen. Wiederholen Sie jeden Widerruf, jede Sperre und jedes Entfernen von Benutzern seit der Sicherung. API-Schlüssel und Webhooks sind aus, bis ein Admin sie einschaltet',
      date_jumped:
        'das Datum des Servers ist gesprungen, oder er war lange aus. Alte Einträge bleiben erhalten, bis ein Admin das Datum bestätigt, längstens einen Tag',
      webhook_failing: 'Ereignisse erreichen ein anderes System nicht',
      emergency_released: 'diese Notfallsperre wurde aufgehoben',
      test: 'dies ist nur ein Test',
    },
    lastSeen: {
      open: 'zuletzt offen',
      closed: 'zuletzt geschlossen',
      opening: 'zuletzt beim Öffnen',
      closing: 'zuletzt beim Schließen',
      unknown: 'letzte Position unbekannt',
    },
    dropped: {
      passages: 'Durchfahrten',
      denials: 'Abweisungen',
      alarms: 'Alarme',
      from: 'ab',
      to: 'bis',
    },
    readerCause: {
      unreadable: 'nicht lesbar',
      stale: 'falsche Uhrzeit',
      unauthorised: 'falsches Kennwort',
    },
    forcedUnlocked: 'wurde ohne Freigabe geöffnet',
    drill: 'ÜBUNG',
    by: 'Von',
    note: 'Notiz',
    controller: 'Steuerung',
    serial: 'Seriennummer',
    firmware: 'Firmware',
    more: count => `und ${count} weitere`,
    times: count => `${count}-mal`,
    unacknowledged: 'Niemand hat diesen Alarm quittiert',
    panic: {
      locked: 'eine Notfallsperre wurde ausgelöst',
      lockedNothing: 'nichts wurde gesperrt',
    },
    dataFrom: time => `Stand der Daten: ${time}`,
    jump: (from, to) => `von ${from} auf ${to}`,
  },
};

export type Wordable = Pick<Alert, 'code' | 'name' | 'facts' | 'drill'>;

export function alertTitle(
  { code, drill }: Wordable,
  language: Language,
): string {
  const words = ALERT_WORDS[language];
  return drill ? `${words.drill}: ${words.title[code]}` : words.title[code];
}

function describeDropped(
  { counts, from, to }: NonNullable<AlertFacts['dropped']>,
  words: AlertWords['dropped'],
): string {
  return [
    ...(['passages', 'denials', 'alarms'] as const).map(
      kind => counts[kind] > 0 && `${words[kind]}: ${counts[kind]}`,
    ),
    from && `${words.from} ${from}`,
    to && `${words.to} ${to}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function alertDetail(
  { code, name, facts }: Wordable,
  language: Language,
): string {
  const words = ALERT_WORDS[language];
  const particular =
    (facts.why && EMERGENCY_WORDS[language].why[facts.why]) ??
    (facts.lastPosition &&
      [facts.controller, words.lastSeen[facts.lastPosition]]
        .filter(Boolean)
        .join(', ')) ??
    (facts.locked === undefined
      ? undefined
      : words.panic[facts.locked ? 'locked' : 'lockedNothing']) ??
    (facts.dataFrom && words.dataFrom(facts.dataFrom)) ??
    (facts.jump && words.jump(facts.jump.from, facts.jump.to)) ??
    (facts.dropped && describeDropped(facts.dropped, words.dropped)) ??
    facts.readers
      ?.map(({ reader, cause }) => `${reader}: ${words.readerCause[cause]}`)
      .join(', ') ??
    facts.webhooks?.join(', ') ??
    facts.outputs?.join(', ');
  const detail =
    facts.fault || (facts.unlocked ? words.forcedUnlocked : words.detail[code]);
  return particular
    ? `${name}: ${detail} (${particular})`
    : `${name}: ${detail}`;
}
