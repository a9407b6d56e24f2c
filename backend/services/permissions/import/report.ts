import {
  CHANGES_LISTED,
  type ImportChange,
  type ImportField,
  importField,
} from '../../../../domain/permissionImport';
import type { Refusal } from '../../../refusal';
import type { Edit } from '../permissionRows';
import type { StoredPermission } from '../storedPermission';
import { cellOf, type Site } from './cells';
import type { Fault } from './columns';
import type { RowDraft } from './rowDrafts';

const FIELD_OF: Record<string, ImportField> = {
  holderName: 'name',
  profileIds: 'profiles',
  targets: 'profiles',
};

/** The writer's refusal of a row, in the file's terms. `rowOf` finds the row of another permission. */
export function faultOf(
  { details, message }: Refusal,
  { fields, old }: RowDraft,
  rowOf: (id: string) => number | undefined,
): Fault {
  const [path = '', cause = message] =
    Object.entries(details.fields ?? {})[0] ?? [];
  const [name = '', index] = path.split('.');
  const credential =
    name === 'credentials' ? fields.credentials?.[Number(index)] : undefined;
  const other = details.related?.[0];
  const value =
    credential?.value ??
    old?.credentials.find(({ id }) => id === credential?.id)?.value;
  const field =
    importField.safeParse(credential?.method ?? FIELD_OF[name] ?? name).data ??
    null;
  return {
    field,
    cause,
    value: (field && value) ?? undefined,
    otherRow: other && rowOf(other.id),
    otherHolder: other?.name,
  };
}

function fieldsChanged(
  { before, after }: Edit,
  site: Site,
): ImportChange['fields'] {
  const pinsOf = (permission?: StoredPermission): string =>
    permission?.credentials
      .flatMap(each => (each.method === 'pin' && !each.revoked ? each.key : []))
      .join() ?? '';
  return importField.options.flatMap(field => {
    if (field === 'id' || (!before && field === 'name')) return [];
    if (field === 'pin') {
      const [from, to] = [pinsOf(before), pinsOf(after)];
      return from === to
        ? []
        : { field, from: from && '••••', to: to && '••••' };
    }
    const [from, to] = [
      before ? cellOf(before, field, site) : '',
      cellOf(after, field, site),
    ];
    return from === to ? [] : { field, from, to };
  });
}

/** Changed holders come first, since a change can take access away. */
export function changesOf(
  edits: readonly (Edit & { row: number })[],
  site: Site,
): ImportChange[] {
  return [
    ...edits.filter(({ before }) => before),
    ...edits.filter(({ before }) => !before),
  ]
    .slice(0, CHANGES_LISTED)
    .map(edit => ({
      row: edit.row,
      holderName: edit.after.holderName,
      created: !edit.before,
      fields: fieldsChanged(edit, site),
    }));
}
