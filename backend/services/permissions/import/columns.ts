import {
  IGNORED,
  type ImportField,
  type ImportProblem,
  type ImportQuery,
  type ImportResult,
} from '../../../../domain/permissionImport';
import { readCell } from './cells';
import { fieldOf, isCredentialField } from './headings';
import type { Row, Table } from './sheets';

const SHOWN_LENGTH = 100;

/** Why a row cannot be imported. */
export interface Fault {
  field: ImportField | null;
  cause: string;
  value?: string;
  otherRow?: number;
  otherHolder?: string;
}

/** Which column of a file holds which field. */
export class Columns {
  private readonly headings: string[];
  private readonly fields: (ImportField | null)[];

  constructor(
    private readonly table: Table,
    chosen: ImportQuery['columns'],
  ) {
    this.headings = table.header.cells.map(cell =>
      cell.trim().slice(0, SHOWN_LENGTH),
    );
    this.fields = this.headings.map((heading, index) => {
      const field = chosen ? (chosen[index] ?? IGNORED) : fieldOf(heading);
      return field === IGNORED ? null : field;
    });
  }

  has(field: ImportField): boolean {
    return this.fields.includes(field);
  }

  /** A field's columns, such as two for plates, give one text. A field that a short line of CSV does not reach is left out. */
  cellsOf({ cells }: Row): Map<ImportField, string> {
    const found = new Map<ImportField, string>();
    this.fields.forEach((field, index) => {
      const cell = cells[index] ?? (this.isCsv() ? undefined : '');
      if (!field || cell === undefined) return;
      const said = readCell(cell, field);
      found.set(field, [found.get(field), said].filter(Boolean).join('\n'));
    });
    return found;
  }

  /** A delimiter inside a cell without quotes moves every later cell to the right. */
  isShifted({ cells }: Row): boolean {
    const extra = cells.slice(this.headings.length);
    return this.isCsv() && extra.some(cell => cell.trim());
  }

  /** What keeps every row from being read. */
  faults(): Fault[] {
    const faults: Fault[] = [];
    const names = (['name', 'lastName', 'id', 'externalId'] as const).some(
      field => this.has(field),
    );
    if (!names)
      faults.push({
        field: null,
        cause:
          'No column holds the name. Give the columns headings, or say what each one holds',
      });
    this.fields.forEach((field, index) => {
      const repeats = field && this.fields.indexOf(field) < index;
      if (repeats && field !== 'profiles' && !isCredentialField(field))
        faults.push({
          field,
          cause: 'Two columns hold this. Ignore one of them',
          value: this.headings[index],
        });
    });
    return faults;
  }

  problem(
    row: number,
    { field, cause, value, otherRow, otherHolder }: Fault,
  ): ImportProblem {
    const shown =
      field === 'pin' ? null : value?.slice(0, SHOWN_LENGTH) || null;
    const other = otherRow ? `row ${otherRow}` : otherHolder;
    return {
      row,
      column: this.headingOf(field),
      message: `${cause}${other ? ` (${other})` : ''}${shown ? `: ${shown}` : ''}`,
      cause,
      value: shown,
      otherRow: otherRow ?? null,
      otherHolder: otherHolder ?? null,
    };
  }

  describe(): ImportResult['columns'] {
    const top = this.table.rows.slice(0, 50);
    return this.headings.map((heading, index) => {
      const field = this.fields[index] ?? null;
      const cell =
        top.find(({ cells }) => cells[index]?.trim())?.cells[index] ?? '';
      const isPin = field === 'pin' || fieldOf(heading) === 'pin';
      return {
        heading,
        field,
        example: cell && isPin ? '••••' : cell.slice(0, SHOWN_LENGTH),
      };
    });
  }

  private isCsv(): boolean {
    return this.table.name === null;
  }

  private headingOf(field: ImportField | null): string | null {
    const held = field === 'name' && !this.has(field) ? 'lastName' : field;
    return (held && this.headings[this.fields.indexOf(held)]) ?? null;
  }
}
