import type { ActivityEntry } from '../activity';
import { MANUAL_EXIT, NIGHT } from '../outputs';
import type { AutomaticAction, AutomaticCause } from '../policy/changes';
import type { Language } from '../vocabulary';

interface Words {
  reserved: Record<string, string>;
  action: Record<AutomaticAction, string>;
  cause: Record<AutomaticCause, string>;
}

const WORDS: Record<Language, Words> = {
  en: {
    reserved: { [NIGHT]: 'Night', [MANUAL_EXIT]: 'Manual exit' },
    action: {
      output_on: 'on',
      output_off: 'off',
      hold_on: 'Hold open began',
      hold_off: 'Hold open ended',
      convoy_off: 'Convoy off',
      lock: 'Locked',
      access_only: 'Schedule: access only',
      normally_closed: 'Schedule: normally closed',
      permanently_open: 'Schedule: permanently open',
    },
    cause: {
      resume: 'Back to automatic',
      timer: 'Its time ran out',
      clock: 'By the clock',
      sunset: 'Sunset',
      sunrise: 'Sunrise',
      night: 'Night switch',
      emergency: 'Emergency lock',
      emergency_release: 'Emergency lock released',
      lock: 'Locked',
      unlock: 'Unlocked',
      adopted: 'Found locked on site',
      schedule: 'By the schedule',
      setup: 'Set-up changed',
    },
  },
  de: {
    reserved: { [NIGHT]: 'Nacht', [MANUAL_EXIT]: 'Manuelle Ausfahrt' },
    action: {
      output_on: 'ein',
      output_off: 'aus',
      hold_on: 'Offenhalten begonnen',
      hold_off: 'Offenhalten beendet',
      convoy_off: 'Konvoi aus',
      lock: 'Gesperrt',
      access_only: 'Zeitplan: nur mit Berechtigung',
      normally_closed: 'Zeitplan: normal geschlossen',
      permanently_open: 'Zeitplan: dauerhaft offen',
    },
    cause: {
      resume: 'Zurück auf Automatik',
      timer: 'Zeit abgelaufen',
      clock: 'Nach Uhrzeit',
      sunset: 'Sonnenuntergang',
      sunrise: 'Sonnenaufgang',
      night: 'Nachtschaltung',
      emergency: 'Notfallsperre',
      emergency_release: 'Notfallsperre aufgehoben',
      lock: 'Gesperrt',
      unlock: 'Entsperrt',
      adopted: 'Vor Ort gesperrt vorgefunden',
      schedule: 'Nach Zeitplan',
      setup: 'Einrichtung geändert',
    },
  },
};

/** An activity entry of kind `automatic` in words, such as "Night on" and "Sunset". */
export function describeAutomatic(
  { action, outputName, outputLabel, reason }: ActivityEntry,
  language: Language,
): { what: string; why: string } {
  const words = WORDS[language];
  const done = words.action[action as AutomaticAction];
  return {
    what: outputName
      ? `${words.reserved[outputName] ?? outputLabel ?? outputName} ${done}`
      : done,
    why: words.cause[reason as AutomaticCause],
  };
}
