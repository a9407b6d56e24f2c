import type {
  BulkEdit,
  BulkResult,
  PermissionPatch,
} from '../../../domain/permission';
import type { Principal } from '../../principal';
import { found, Refusal } from '../../refusal';
import type { PermissionWriter } from './permissionWriter';
import type { StoredPermission } from './storedPermission';

function bulkFields(edit: BulkEdit, old: StoredPermission): PermissionPatch {
  const { addProfileId, removeProfileId, validTo, revoked } = edit;
  const profileIds = (edit.profileIds ?? old.profileIds)
    .filter(id => id !== removeProfileId)
    .concat(addProfileId ?? []);
  return {
    profileIds,
    ...(validTo !== undefined && { validTo }),
    ...(revoked && { revoked }),
  };
}

/** If any permission cannot take the change, none does, and the refusal names the first. */
export async function editInBulk(
  writer: PermissionWriter,
  principal: Principal,
  edit: BulkEdit,
  chosen: readonly StoredPermission[],
): Promise<BulkResult> {
  if ((edit.expectedCount ?? chosen.length) !== chosen.length) {
    const message = `The filter now matches ${chosen.length} permissions`;
    throw new Refusal(409, 'count_changed', message);
  }
  const { edits, unchanged, problems } = await writer.plan(
    chosen.map(old => ({ fields: bulkFields(edit, old), old })),
  );
  const [problem] = problems;
  if (problem) {
    const { status, code, message, details } = problem.refusal;
    const { id, holderName: name } = found(chosen[problem.index], 'permission');
    throw new Refusal(status, code, `"${name}": ${message}`, {
      ...details,
      related: [{ kind: 'permission', id, name }, ...(details.related ?? [])],
    });
  }
  await writer.commit(principal, edits);
  return { updated: edits.length, unchanged };
}
