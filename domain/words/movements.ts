import type { Movement, MovementOutcome } from '../movement';
import type {
  Direction,
  Language,
  MovementMethod,
  MovementResult,
  ReasonCode,
} from '../vocabulary';

interface MovementWords {
  method: Record<MovementMethod, string>;
  direction: Record<Direction, string>;
  result: Record<MovementResult, string>;
  /** As they read after "Denied:" or "Granted:". */
  reason: Record<ReasonCode, string>;
  /** What the sensors saw after a grant. */
  outcome: Record<MovementOutcome, string>;
  fireInput: string;
  undelivered: string;
  flagged: string;
  decidedOffline: string;
}

export const MOVEMENT_WORDS: Record<Language, MovementWords> = {
  en: {
    method: {
      cloud: 'App',
      rfid: 'RFID',
      anpr: 'Plate',
      pin: 'PIN',
      keyswitch: 'Key switch',
      phone: 'Phone call',
      sms: 'SMS',
      vehicle_ai: 'Vehicle type',
      qr: 'QR code',
      remote: 'Remote control',
      loop: 'Loop',
    },
    direction: { in: 'In', out: 'Out', none: 'No direction' },
    result: { granted: 'Granted', denied: 'Denied' },
    reason: {
      emergency_lock: 'emergency lock',
      too_many_attempts: 'too many attempts',
      blocked: 'blocked',
      unknown_credential: 'unknown credential',
      revoked: 'revoked',
      outside_validity: 'outside validity',
      outside_weekly_window: 'outside weekly window',
      barrier_not_covered: 'barrier not covered',
      holiday: 'holiday',
      wrong_vehicle_class: 'wrong vehicle class',
      used_up: 'used up',
      barrier_locked: 'barrier locked',
      exit_needs_credential: 'exit needs credential',
      controller_offline: 'controller offline',
      barrier_busy: 'barrier busy',
      device_fault: 'device fault',
      valid_permission: 'valid permission',
      opened_by_operator: 'opened by operator',
      emergency_passage: 'emergency passage',
      free_exit: 'free exit',
      escape_route: 'escape route',
      fire_input: 'fire input',
      key_switch: 'key switch',
      convoy: 'convoy',
      held_open: 'held open',
      forced_open: 'forced open',
    },
    outcome: {
      passed: 'passed',
      nobody_passed: 'nobody passed',
      opened: 'opened',
      did_not_open: 'did not open',
    },
    fireInput: 'Fire input',
    undelivered: 'granted, but not carried out',
    flagged: 'time uncertain',
    decidedOffline: 'decided by the hub',
  },
  de: {
    method: {
      cloud: 'App',
      rfid: 'RFID',
      anpr: 'Kennzeichen',
      pin: 'PIN',
      keyswitch: 'Schlüsselschalter',
      phone: 'Anruf',
      sms: 'SMS',
      vehicle_ai: 'Fahrzeugtyp',
      qr: 'QR-Code',
      remote: 'Handsender',
      loop: 'Schleife',
    },
    direction: { in: 'Hinein', out: 'Hinaus', none: 'Ohne Richtung' },
    result: { granted: 'Gewährt', denied: 'Abgewiesen' },
    reason: {
      emergency_lock: 'Notfallsperre',
      too_many_attempts: 'zu viele Versuche',
      blocked: 'auf der Sperrliste',
      unknown_credential: 'unbekanntes Zugangsmittel',
      revoked: 'widerrufen',
      outside_validity: 'außerhalb der Gültigkeit',
      outside_weekly_window: 'außerhalb des Wochenfensters',
      barrier_not_covered: 'Anlage nicht enthalten',
      holiday: 'Feiertag',
      wrong_vehicle_class: 'falsche Fahrzeugklasse',
      used_up: 'aufgebraucht',
      barrier_locked: 'Anlage gesperrt',
      exit_needs_credential: 'Ausfahrt nur mit Berechtigung',
      controller_offline: 'Steuerung offline',
      barrier_busy: 'Anlage beschäftigt',
      device_fault: 'Gerätestörung',
      valid_permission: 'gültige Berechtigung',
      opened_by_operator: 'von der Leitstelle geöffnet',
      emergency_passage: 'Notdurchlass',
      free_exit: 'freie Ausfahrt',
      escape_route: 'Fluchtweg',
      fire_input: 'Brandmeldung',
      key_switch: 'Schlüsselschalter',
      convoy: 'Konvoi',
      held_open: 'offen gehalten',
      forced_open: 'unbefugt geöffnet',
    },
    outcome: {
      passed: 'passiert',
      nobody_passed: 'niemand passiert',
      opened: 'geöffnet',
      did_not_open: 'nicht geöffnet',
    },
    fireInput: 'Brandmeldeeingang',
    undelivered: 'gewährt, aber nicht ausgeführt',
    flagged: 'Zeit unsicher',
    decidedOffline: 'vom Hub entschieden',
  },
};

/** A fire opening is stored under `loop`, as no method stands for the fire input. */
export function methodWord(
  words: MovementWords,
  { method, reasonCode }: Pick<Movement, 'method' | 'reasonCode'>,
): string | null {
  if (reasonCode === 'fire_input') return words.fireInput;
  return method && words.method[method];
}
