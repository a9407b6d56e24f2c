import { foldWords } from '../../../../domain/access/search';
import {
  type ImportField,
  importField,
} from '../../../../domain/permissionImport';

/** The English heading of an export comes first, and the German one second. */
export const HEADINGS: Record<
  ImportField,
  readonly [string, string, ...string[]]
> = {
  id: ['id', 'id', 'permission id'],
  name: [
    'name',
    'Name',
    'holder',
    'holder name',
    'full name',
    'display name',
    'employee',
    'employee name',
    'Inhaber',
    'Mitarbeiter',
    'Vor- und Nachname',
    'Name, Vorname',
    'vollständiger Name',
  ],
  firstName: ['first_name', 'Vorname', 'given name', 'forename'],
  lastName: [
    'last_name',
    'Nachname',
    'surname',
    'family name',
    'Familienname',
    'Zuname',
  ],
  kind: ['kind', 'Art', 'holder kind'],
  company: [
    'company',
    'Firma',
    'company name',
    'firm',
    'employer',
    'tenant',
    'organisation',
    'organization',
    'Firmenname',
    'Unternehmen',
    'Mieter',
    'Arbeitgeber',
  ],
  externalId: [
    'external_id',
    'Personalnummer',
    'employee id',
    'employee number',
    'staff id',
    'staff number',
    'personnel number',
    'externe ID',
    'Pers.-Nr.',
    'Mitarbeiternummer',
  ],
  rfid: [
    'rfid',
    'Ausweis',
    'RFID tag',
    'tag',
    'tag id',
    'badge',
    'badge id',
    'card',
    'card id',
    'fob',
    'Karte',
    'Kartennummer',
    'Chip',
    'Transponder',
  ],
  plate: [
    'plate',
    'Kennzeichen',
    'number plate',
    'licence plate',
    'license plate',
    'registration',
    'Kfz-Kennzeichen',
    'Autokennzeichen',
    'amtliches Kennzeichen',
    'Nummernschild',
  ],
  phone: [
    'phone',
    'Telefon',
    'telephone',
    'tel',
    'mobile',
    'mobile phone',
    'cell phone',
    'Handy',
    'Mobil',
    'Mobiltelefon',
    'Rufnummer',
  ],
  pin: ['pin', 'PIN', 'PIN code'],
  remote: [
    'remote',
    'Handsender',
    'remote control',
    'Fernbedienung',
    'Funksender',
  ],
  keyswitch: ['keyswitch', 'Schlüsselschalter'],
  profiles: [
    'profiles',
    'Profile',
    'access profile',
    'Profil',
    'Zutrittsprofil',
  ],
  validFrom: [
    'valid_from',
    'Gültig ab',
    'from',
    'start',
    'start date',
    'Gültig von',
    'von',
    'ab',
    'Beginn',
  ],
  validTo: [
    'valid_to',
    'Gültig bis',
    'valid until',
    'to',
    'until',
    'end',
    'end date',
    'expires',
    'expiry',
    'expiry date',
    'bis',
    'Ende',
    'Ablauf',
    'Ablaufdatum',
  ],
  revoked: ['revoked', 'Widerrufen'],
};

/** What "Ausweis-Nr. 2", "Ausweise (RFID)" and "Ausweisnummer" have in common. */
function stemOf(heading: string): string {
  return foldWords(heading.slice(0, 100).replace(/\(.*\)/, ''))
    .replace(/\s|\d$/g, '')
    .replace(/([aou])e(?=.)/g, '$1')
    .replace(/(?<=.)(number|nummer|nr|no)s?$/, '#')
    .replace(/[es]+$/, '');
}

const FIELDS = new Map(
  importField.options.flatMap(field =>
    HEADINGS[field].map(heading => [stemOf(heading), field] as const),
  ),
);

export const CREDENTIAL_FIELDS = [
  'rfid',
  'plate',
  'phone',
  'pin',
  'remote',
  'keyswitch',
] as const;
export type CredentialField = (typeof CREDENTIAL_FIELDS)[number];

export function isCredentialField(
  field: ImportField | null,
): field is CredentialField {
  return CREDENTIAL_FIELDS.some(each => each === field);
}

export function fieldOf(heading: string): ImportField | null {
  const stem = stemOf(heading);
  const numbered = FIELDS.get(stem.replace(/#$/, '')) ?? null;
  return FIELDS.get(stem) ?? (isCredentialField(numbered) ? numbered : null);
}
