import type { ImportField } from '../../../../domain/permissionImport';
import type { Profile } from '../../../../domain/profile';
import { asTyped } from '../../../../domain/text';
import type { StoredPermission } from '../storedPermission';
import { writeDate } from './dates';
import { isCredentialField } from './headings';

export interface Site {
  timezone: string;
  country: string;
  profiles: ReadonlyMap<string, Profile>;
}

const NOTHING =
  /^([-–—/.]+|n\/a|n\.a\.|k\. ?a\.|null|none|keine?|unlimited|never|unbefristet|unbegrenzt)$/i;

const THOUSANDS = /^[1-9]\d{0,2}([.,]\d{3})+([.,]\d\d)?$/;
const DECIMALS = /^\d+[.,]\d\d?$/;

/** Takes off what keeps a spreadsheet from reading a text as a number or a formula. */
function plainCell(cell: string): string {
  // Within a name, Persian and other scripts need their invisible joiners.
  return cell
    .replace(/^\p{Cf}+|\p{Cf}$/gu, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+\-@＝＋－＠])/, '');
}

/** A program that takes ids for numbers writes 1001 as `1001.0` or `1 001`. */
function plainId(cell: string): string {
  return asTyped(cell)
    .replace(/^(\d+)[.,]0+$/, '$1')
    .replace(/^[1-9]\d{0,2}( \d{3})+$/, digits => digits.replaceAll(' ', ''));
}

/** Empty also where a cell says that it has nothing, such as with a dash. */
export function readCell(cell: string, field: ImportField): string {
  const text = plainCell(cell);
  if (NOTHING.test(text) && !/name$/i.test(field)) return '';
  return field === 'externalId' ? plainId(text) : text;
}

/** What a spreadsheet or another program did to a cell, so that its value is lost. */
export function damageOf(cell: string, field: ImportField): string | null {
  if (/^#(#+|N\/A|NV|[A-Z/0]+[!?])$/.test(cell))
    return 'This cell holds a spreadsheet error';
  if (/\uFFFD|Ã[\u0080-¿Ÿœ–„]/.test(cell))
    return 'Letters in this cell are garbled. Export the list again as UTF-8';
  if (!isCredentialField(field) && field !== 'externalId') return null;
  if (/(^|[\s;|])\d([.,]\d+)?e\+\d+/i.test(cell))
    return 'The spreadsheet has rounded this number. Format the column as text, and enter it again';
  const isFormatted =
    field === 'externalId'
      ? THOUSANDS.test(cell)
      : THOUSANDS.test(cell) || DECIMALS.test(cell);
  if (isFormatted && field !== 'phone')
    return 'This looks like a number with decimals or thousands. Format the column as text, and put a semicolon between several ids';
  return null;
}

/** A permission's cell in an export. It holds no secret and no revoked credential. */
export function cellOf(
  permission: StoredPermission,
  field: ImportField,
  site: Site,
): string {
  switch (field) {
    case 'id':
      return permission.id;
    case 'name':
      return permission.holderName;
    case 'kind':
      return permission.holderKind;
    case 'company':
    case 'externalId':
      return permission[field] ?? '';
    case 'rfid':
    case 'plate':
    case 'phone':
    case 'remote':
    case 'keyswitch':
      return permission.credentials
        .filter(({ method, revoked }) => method === field && !revoked)
        .map(({ value }) => value)
        .join('; ');
    case 'profiles':
      return permission.profileIds
        .map(id => site.profiles.get(id)?.name)
        .join('; ');
    case 'validFrom':
    case 'validTo': {
      const time = permission[field];
      return time === null ? '' : writeDate(time, field, site.timezone);
    }
    case 'revoked':
      return permission.revoked ? 'x' : '';
    case 'firstName':
    case 'lastName':
    case 'pin':
      return '';
  }
}
