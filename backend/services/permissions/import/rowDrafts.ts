import { problemWithValue } from '../../../../domain/access/credentials';
import { isSameCredential } from '../../../../domain/access/matching';
import { foldWords } from '../../../../domain/access/search';
import type {
  CredentialInput,
  HolderKind,
  PermissionPatch,
} from '../../../../domain/permission';
import type { ImportField } from '../../../../domain/permissionImport';
import { DAY, toIso } from '../../../../domain/time';
import { storableTime, type StoredPermission } from '../storedPermission';
import { cellOf, damageOf, readCell, type Site } from './cells';
import type { Columns, Fault } from './columns';
import { type DateField, type DateOrder, readDate, writeDate } from './dates';
import { CREDENTIAL_FIELDS } from './headings';
import { type ListedHolder, listOf, oneLine } from './listedHolder';

export interface Reading extends Site {
  now: number;
  columns: Columns;
  orders: Record<DateField, DateOrder | null>;
  defaultProfileId: string | undefined;
}

const KINDS: [HolderKind, RegExp][] = [
  [
    'person',
    /^(person|employee|staff|visitor|mitarbeiter(in)?|besucher(in)?)$/,
  ],
  ['vehicle', /^(vehicle|car|van|lorry|truck|fahrzeug|kfz|pkw|lkw)$/],
];
const YES = /^(x|1|yes|true|ja|wahr)$/i;
const NO = /^(|0|no|false|nein|falsch)$/i;
const withoutZeros = (key: string): string => key.replace(/:0+/, ':');

/** Turns a row into the fields to save. A cell that says what an export would say changes nothing. */
export class RowDraft {
  readonly fields: PermissionPatch = {};
  readonly faults: Fault[] = [];
  /** The row names a permission or a credential that is revoked. */
  namesRevoked = false;

  constructor(
    private readonly listed: ListedHolder,
    readonly old: StoredPermission | undefined,
    private readonly reading: Reading,
  ) {}

  get row(): number {
    return this.listed.row.number;
  }

  read(): this {
    const { row, cells } = this.listed;
    if (this.reading.columns.isShifted(row))
      this.faults.push({
        field: null,
        cause:
          'This row has more cells than there are headings. Put a cell that holds the separator in quotation marks',
      });
    for (const [field, cell] of cells) {
      const cause = this.changed(field) && damageOf(cell, field);
      if (cause) this.refuse(field, cause);
    }
    if (this.faults.length > 0) return this;
    this.readHolder();
    this.readCredentials();
    this.readProfiles();
    this.readDates();
    this.readRevoked();
    return this;
  }

  keepsDates(): boolean {
    this.readDates();
    return (
      this.fields.validFrom === undefined && this.fields.validTo === undefined
    );
  }

  /** The cell, unless its column is absent or it is as exported. */
  private changed(field: ImportField): string | undefined {
    const cell = this.listed.cells.get(field);
    if (!this.old || cell === undefined) return cell;
    const exported = cellOf(this.old, field, this.reading);
    return cell === readCell(exported, field) ? undefined : cell;
  }

  private refuse(
    field: ImportField,
    cause: string,
    value = this.listed.cells.get(field),
  ): void {
    this.faults.push({ field, cause, value });
  }

  private readHolder(): void {
    const { fields, old, listed } = this;
    const { name, cells } = listed;
    if (!name && (!old || name === '')) this.refuse('name', 'Enter a name');
    else if (name && name !== oneLine(readCell(old?.holderName ?? '', 'name')))
      fields.holderName = name;

    const externalId = this.changed('externalId');
    if (externalId) fields.externalId = oneLine(externalId);
    // A staff number stays with its person, whatever they are called.
    else if (cells.get('externalId')) fields.nameChange = 'correction';
    const company = this.changed('company');
    if (company !== undefined) fields.company = oneLine(company);

    const kind = foldWords(this.changed('kind') ?? '');
    const known = KINDS.find(([, words]) => words.test(kind))?.[0];
    if (known || (!old && !kind)) fields.holderKind = known ?? 'person';
    else if (kind) this.refuse('kind', 'Write person or vehicle');
  }

  /** A filled cell lists all that the holder has of its kind, so any other is revoked. An empty one changes nothing. */
  private readCredentials(): void {
    const held = this.old?.credentials ?? [];
    const methods = CREDENTIAL_FIELDS.filter(method => this.changed(method));
    const listed = this.listed.credentials
      .filter(({ method }) => methods.includes(method))
      .filter(
        (each, index, all) =>
          all.findIndex(other => other.key === each.key) === index,
      );
    const credentials = held.map((each): CredentialInput => {
      const isListed = listed.some(other => isSameCredential(each, other));
      const isDropped =
        !isListed && methods.some(method => method === each.method);
      return {
        id: each.id,
        method: each.method,
        revoked: each.revoked || isDropped,
      };
    });
    for (const { method, value, key } of listed) {
      const same = held.filter(each => isSameCredential(each, { key, value }));
      const problem = problemWithValue(method, value);
      if (same.length > 0)
        this.namesRevoked ||= same.every(each => each.revoked);
      else if (problem) this.refuse(method, problem, value);
      else if (
        held.some(
          each =>
            each.key.length > key.length &&
            withoutZeros(each.key) === withoutZeros(key),
        )
      )
        this.refuse(
          method,
          'This id has lost the zeros at its start. Format the column as text, and enter it again',
          value,
        );
      else credentials.push({ method, value });
    }
    this.fields.credentials = credentials;
    if (!this.old && listed.length === 0) {
      const field =
        CREDENTIAL_FIELDS.find(each => this.listed.cells.has(each)) ?? null;
      this.faults.push({ field, cause: 'Add a credential' });
    }
  }

  private readProfiles(): void {
    const { profiles, defaultProfileId } = this.reading;
    const cell = this.changed('profiles');
    if (!cell) {
      if (this.old) return;
      if (defaultProfileId) this.fields.profileIds = [defaultProfileId];
      else
        this.refuse(
          'profiles',
          'This row names no profile. Choose one for such rows',
        );
      return;
    }
    const idOf = (name: string): string | undefined =>
      [...profiles.values()].find(
        each => each.name.toLowerCase() === oneLine(name).toLowerCase(),
      )?.id;
    // A profile's own name may hold a comma.
    const names = idOf(cell)
      ? [cell]
      : listOf(cell, /[\r\n;|]/).flatMap(part =>
          idOf(part) ? part : listOf(part),
        );
    for (const name of names.filter(each => !idOf(each)))
      this.refuse('profiles', 'No such profile', name);
    const ids = new Set(names.flatMap(name => idOf(name) ?? []));
    const before = this.old?.profileIds ?? [];
    if (ids.size !== before.length || before.some(id => !ids.has(id)))
      this.fields.profileIds = [...ids];
  }

  private readDates(): void {
    const { fields, old } = this;
    const [from, to] = [this.dateIn('validFrom'), this.dateIn('validTo')];
    if (to !== undefined) fields.validTo = toIso(to);
    if (from) fields.validFrom = toIso(from);
    // One whose end has passed is entered as expired.
    else if (!old)
      fields.validFrom = toIso(
        to && to <= this.reading.now ? to - DAY : this.reading.now,
      );
  }

  /** Null for an emptied cell, and undefined for no change. */
  private dateIn(field: DateField): number | null | undefined {
    const { orders, timezone } = this.reading;
    const cell = this.changed(field);
    if (!cell) return cell === '' ? null : undefined;
    const read = readDate(cell, field, orders[field], timezone);
    if (typeof read === 'string') {
      this.refuse(
        field,
        read === 'ambiguous'
          ? 'Nothing in this column says whether the day or the month comes first. Write dates like 2027-12-24 or 24.12.2027'
          : 'This is no date. Write it like 2027-12-24 or 24.12.2027',
      );
      return undefined;
    }
    const time = storableTime(
      new Date(Math.min(read, Date.UTC(9999, 11, 31))).toISOString(),
    );
    const before = this.old && cellOf(this.old, field, this.reading);
    return writeDate(time, field, timezone) === before ? undefined : time;
  }

  private readRevoked(): void {
    const cell = this.listed.cells.get('revoked') ?? '';
    if (YES.test(cell)) this.fields.revoked = true;
    else if (!NO.test(cell))
      this.refuse('revoked', 'Write x or yes to revoke, or leave it empty');
    else this.namesRevoked ||= Boolean(this.old?.revoked);
  }
}
