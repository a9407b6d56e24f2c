import { type Movement, reasonOf } from '../../../domain/movement';
import { toIso } from '../../../domain/time';
import type { MovementWithHolder } from '../../database/queries/movements';
import type { CategoryRow } from '../../database/tables/history';
import type { PictureFolder } from '../pictures/pictureFolder';

export type HolderNames = Pick<
  MovementWithHolder,
  'permissionId' | 'holderName' | 'company'
>;
export type MovementFacts = Omit<MovementWithHolder, keyof HolderNames>;

export function describeMovement(
  row: MovementFacts,
  holder: HolderNames,
  category: CategoryRow,
  pictures: PictureFolder,
): Movement {
  const at = toIso(row.at);
  return {
    id: row.id,
    barrierId: category.barrierId,
    barrierName: category.barrierName,
    at,
    receivedAt: row.delay === 0 ? at : toIso(row.at + row.delay),
    direction: row.direction,
    method: category.method,
    result: category.result,
    outcome: row.outcome,
    decidedBy: row.decidedBy,
    denialId: row.denialId,
    reason: reasonOf(category.reasonCode),
    reasonCode: category.reasonCode,
    permissionId: holder.permissionId,
    holderName: holder.holderName,
    company: holder.company,
    plate: row.plate,
    reading: row.reading,
    vehicleClass: row.vehicleClass,
    userId: row.userId,
    userName: row.userName,
    note: row.note,
    flagged: row.flagged === 1,
    undelivered: row.undelivered === 1,
    hasPicture: pictures.has(row.id),
  };
}
