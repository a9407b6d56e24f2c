import { callerNumber } from '../../../../domain/access/callerNumber';
import { normaliseValue } from '../../../../domain/access/credentials';
import { type Digest, keyOf } from '../../../../domain/access/matching';
import { foldWords } from '../../../../domain/access/search';
import { MOST_CREDENTIALS } from '../../../../domain/permission';
import type { ImportField } from '../../../../domain/permissionImport';
import type { Columns } from './columns';
import { CREDENTIAL_FIELDS, type CredentialField } from './headings';
import type { Row } from './sheets';

export interface ListedCredential {
  method: CredentialField;
  value: string;
  key: string;
}

/** A row, read far enough to find whose it is. */
export interface ListedHolder {
  row: Row;
  cells: Map<ImportField, string>;
  /** Undefined if the file has no column for it. */
  name: string | undefined;
  credentials: ListedCredential[];
}

export function listOf(cell: string, separators = /[\r\n,;|]/): string[] {
  return cell
    .split(separators, 5 * MOST_CREDENTIALS)
    .map(part => part.trim())
    .filter(Boolean);
}

export function oneLine(cell: string): string {
  return cell.replace(/\s+/g, ' ').normalize();
}

/** Beside a column of first names, "Name" is usually the last name. */
function nameIn(cells: ListedHolder['cells']): string | undefined {
  const [name, first, last] = (['name', 'firstName', 'lastName'] as const).map(
    field => cells.get(field),
  );
  if ((name ?? first ?? last) === undefined) return undefined;
  const isWhole =
    name &&
    (last ||
      (` ${foldWords(name)} `.includes(` ${foldWords(first ?? '')} `) &&
        name !== first));
  return oneLine(
    isWhole ? name : [first, name || last].filter(Boolean).join(' '),
  );
}

export function listedHolder(
  row: Row,
  columns: Columns,
  country: string,
  digest: Digest,
): ListedHolder {
  const cells = columns.cellsOf(row);
  const credentials = CREDENTIAL_FIELDS.flatMap(method =>
    // A slash parts two plates, but also an area code from its number.
    listOf(
      cells.get(method) ?? '',
      method === 'plate' ? /[\r\n,;|/]/ : undefined,
    ).map(text => {
      const value = normaliseValue(
        method,
        method === 'phone' ? callerNumber(text, country) : text,
      );
      return { method, value, key: keyOf(digest, method, value) };
    }),
  );
  return { row, cells, name: nameIn(cells), credentials };
}
