import type { Barrier } from '../../../domain/barrier';
import type { Alert } from '../../../domain/alert';
import type { Movement } from '../../../domain/movement';
import { toIso } from '../../../domain/time';
import type { WebhookTopic } from '../../../domain/webhook';
import type { Database } from '../../database';
import { alertById } from '../../database/queries/alerts';
import { findEmergency } from '../../database/queries/emergencies';
import { movementById } from '../../database/queries/movements';
import type { EmergencyRow } from '../../database/tables/site';

/** What each topic's events are made from. */
export interface Subjects {
  movement: Movement;
  alert: Alert;
  emergency: EmergencyRow;
  barrier: Barrier;
}

function pick<Whole extends object, Key extends keyof Whole>(
  whole: Whole | undefined,
  ...keys: Key[]
): object {
  return Object.fromEntries(keys.map(key => [key, whole?.[key] ?? null]));
}

/** Each field is named, so that one that is added to a record later does not leave the site unnoticed. */
export const EVENT_DATA: {
  [Topic in WebhookTopic]: (subject: Subjects[Topic]) => object;
} = {
  movement: movement =>
    pick(
      movement,
      'id',
      'barrierId',
      'barrierName',
      'at',
      'direction',
      'method',
      'result',
      'outcome',
      'reasonCode',
      'decidedBy',
      'denialId',
    ),
  alert: alert =>
    pick(
      alert,
      'id',
      'code',
      'severity',
      'state',
      'name',
      'message',
      'at',
      'count',
      'drill',
      'barrierId',
      'controllerId',
      'emergencyId',
    ),
  emergency: lock => ({
    ...pick(lock, 'id', 'name', 'barrierId', 'groupId'),
    site: !lock.barrierId && !lock.groupId,
    drill: lock.drill === 1,
    startedAt: toIso(lock.startedAt),
    releasedAt: toIso(lock.releasedAt),
  }),
  barrier: barrier => ({
    ...pick(barrier, 'id', 'name', 'state', 'position', 'sensed'),
    ...pick(barrier, 'lock', 'lockConfirmed', 'link', 'fire'),
    secured: barrier.emergency?.secured ?? null,
  }),
};

/** Read from the record only when the event is sent, so erasure and retention reach whatever still waits. */
export async function personalData(
  db: Database,
  topic: WebhookTopic,
  id: string,
): Promise<object> {
  switch (topic) {
    case 'movement':
      return pick(
        await movementById(db, id),
        'permissionId',
        'holderName',
        'company',
        'plate',
        'userName',
        'note',
      );
    case 'alert': {
      const row = await alertById(db.read, id);
      return { by: row?.userName ?? null, ...pick(row, 'note', 'ackByName') };
    }
    case 'emergency':
      return pick(
        await findEmergency(db, id),
        'startedBy',
        'releasedBy',
        'note',
      );
    case 'barrier':
      return {};
  }
}
